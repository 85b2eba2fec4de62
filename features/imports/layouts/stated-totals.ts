/** Compares the rows that were read with the totals that the file itself states. */

import { parseAmountCell, roundToWon } from './amount-cell'
import type { Table } from './layout'
import { normalizeLabel, type Cell, type SheetRow } from './sheet'

export type TotalsCheck =
  | { status: 'absent' | 'matched' }
  | { status: 'mismatched'; field: TotalField; statedValue: number; readValue: number }

export type TotalField = 'supply' | 'vat' | 'total' | 'amount' | 'rowCount'

export interface ReadRow extends SheetRow {
  isCreditNote: boolean
}

const TITLE_PATTERNS: Partial<Record<TotalField, RegExp>> = {
  supply: /총공급가액:?\|*(-?[\d,]+)/,
  vat: /총(?:세액|부가세):?\|*(-?[\d,]+)/,
  total: /총(?:합계|사용|매입|매출)?금액:?\|*(-?[\d,]+)/,
  rowCount: /총([\d,]+)건/,
}

const TOTAL_LABEL = /^[[(<]?.{0,10}(합계|총계|총합|총액)|^[[(<]?(계|total|grandtotal|sum)[\])>:]?$/
const SUBTOTAL_LABEL = /^[[(<]?.{0,10}(소계|월계|일계|누계|subtotal)[\])>:]?$/
const BARE_SUMMARY_LABEL = /^[[(<]?(합계|총계|소계|월계|일계|누계)[\])>]?$/

function hasLabel({ cells }: SheetRow, pattern: RegExp): boolean {
  return cells.some((cell) => typeof cell === 'string' && pattern.test(normalizeLabel(cell)))
}

export const hasTotalLabel = (row: SheetRow) => hasLabel(row, TOTAL_LABEL)
export const hasSubtotalLabel = (row: SheetRow) => hasLabel(row, SUBTOTAL_LABEL)
/** Stricter than the two above, for a row that has a date and so may be a transaction. */
export const hasBareSummaryLabel = (row: SheetRow) => hasLabel(row, BARE_SUMMARY_LABEL)

function listAmounts(cells: Cell[]): number[] {
  return cells.map(parseAmountCell).filter((amount) => typeof amount === 'number')
}

function addAmounts(amounts: number[]): number {
  return roundToWon(amounts.reduce((sum, amount) => sum + amount, 0))
}

/** A total row states either everything above it, or the rows since the previous total row. */
function listStatedValues(table: Table, totalRows: SheetRow[], field: TotalField): number[] {
  const title = table.titleRows.flatMap((row) => row.cells.map(normalizeLabel)).join('|')
  const titleValues = listAmounts([TITLE_PATTERNS[field]?.exec(title)?.[1]])
  if (field === 'rowCount' || titleValues.length > 0) return titleValues
  const amounts = listAmounts(totalRows.map(({ cells }) => cells[table.columns[field] ?? -1]))
  return amounts.length === 0 ? [] : [addAmounts(amounts.slice(-1)), addAmounts(amounts)]
}

/** A file that writes cancellations without a sign may have added or subtracted them. */
function listReadValues(table: Table, readRows: ReadRow[], field: TotalField): number[] {
  if (field === 'rowCount') return [readRows.length]
  const column = table.columns[field]
  if (column === undefined) return []
  const listColumn = (isCreditNote: boolean) =>
    listAmounts(
      readRows.filter((row) => row.isCreditNote === isCreditNote).map((row) => row.cells[column]),
    )
  const amounts = listColumn(false)
  const credits = listColumn(true)
  return [
    addAmounts(amounts.concat(credits.map((amount) => -Math.abs(amount)))),
    addAmounts(amounts.concat(credits)),
  ]
}

export function checkTotals(table: Table, readRows: ReadRow[], totalRows: SheetRow[]): TotalsCheck {
  let status: 'absent' | 'matched' = 'absent'
  for (const field of ['supply', 'vat', 'total', 'amount', 'rowCount'] as const) {
    const statedValues = listStatedValues(table, totalRows, field)
    const [statedValue] = statedValues
    if (statedValue === undefined) continue
    const readValues = listReadValues(table, readRows, field)
    const [readValue] = readValues
    if (readValue === undefined) continue
    if (!statedValues.some((value) => readValues.includes(value))) {
      return { status: 'mismatched', field, statedValue, readValue }
    }
    status = 'matched'
  }
  return { status }
}
