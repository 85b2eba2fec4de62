import { buildKey } from '../import-keys'
import type { ImportRow, ListOptions, RowProblem } from '../import-row'
import { parseAmountCell } from './amount-cell'
import { convertEntry, findEntryProblem, hasOverlongText } from './convert-entry'
import type { Entry, LayoutName, OptionGetter, Table } from './layout'
import { RowError, RowReader } from './row-reader'
import { isBlankCell, normalizeLabel, type SheetRow } from './sheet'
import { checkTotals, hasBareSummaryLabel, hasSubtotalLabel, hasTotalLabel } from './stated-totals'
import type { ReadRow, TotalsCheck } from './stated-totals'

/** The transactions of one table, under the user's options. */
export interface ImportList {
  layoutName: LayoutName
  rows: ImportRow[]
  /** Months whose card sales are 0. They add nothing, but replace an earlier total. */
  emptiedRows: ImportRow[]
  problems: RowProblem[]
  /** Total, subtotal and repeated header rows. */
  summaryRowNumbers: number[]
  /** Rows whose name or memo was cut to the app's limit. */
  shortenedRowNumbers: number[]
  /** The options that the rows depend on. */
  askedOptions: (keyof ListOptions)[]
  totalsCheck: TotalsCheck
}

/** An unfilled row of a template: at most a row number and formulas that give 0. */
function isUnfilled({ columns }: Table, { cells }: SheetRow): boolean {
  return Object.values(columns).every(
    (index) => isBlankCell(cells[index]) || parseAmountCell(cells[index]) === 0,
  )
}

function isRepeatedHeader({ columns, headers }: Table, { cells }: SheetRow): boolean {
  return Object.values(columns).every((index) => normalizeLabel(cells[index]) === headers[index])
}

export function readList(table: Table, options: ListOptions): ImportList {
  const askedOptions = new Set<keyof ListOptions>()
  // Until the user answers, the preview shows the rows as sales at their supply price.
  const answers = { ...options, type: options.type ?? 'sale', basis: options.basis ?? 'supply' }
  const getOption: OptionGetter = (name) => {
    askedOptions.add(name)
    return answers[name] as NonNullable<ListOptions[typeof name]>
  }
  const readEntries = table.layout.createEntryReader(table, getOption)

  const list: Omit<ImportList, 'askedOptions' | 'totalsCheck'> = {
    layoutName: table.layout.name,
    rows: [],
    emptiedRows: [],
    problems: [],
    summaryRowNumbers: [],
    shortenedRowNumbers: [],
  }
  const readRows: ReadRow[] = []
  const totalRows: SheetRow[] = []
  const occurrenceCounts = new Map<string, number>()

  function addEntry(entry: Entry, rowNumber: number): boolean {
    const identity = buildKey(entry.kind, ...entry.identity)
    const occurrenceIndex = occurrenceCounts.get(identity) ?? 0
    const row = convertEntry(entry, entry.canRepeat ? `${identity}#${occurrenceIndex}` : identity)
    const cause = occurrenceIndex > 0 && !entry.canRepeat ? 'repeatedRow' : findEntryProblem(entry)
    if (cause) list.problems.push({ rowNumber, cause, cell: null })
    if (cause && cause !== 'zeroAmount') return false

    occurrenceCounts.set(identity, occurrenceIndex + 1)
    if (!cause) list.rows.push(row)
    else if (entry.kind === 'cardSales') list.emptiedRows.push(row)
    if (!cause && hasOverlongText(entry)) list.shortenedRowNumbers.push(rowNumber)
    return true
  }

  function addRow(row: SheetRow): void {
    const reader = new RowReader(table, row)
    if (row.defect) throw reader.createError(row.defect)
    const entries = readEntries(reader)
    if (list.layoutName === 'ownSpreadsheet' && hasBareSummaryLabel(row)) {
      throw reader.createError('subtotal')
    }
    const [added] = entries.filter((entry) => addEntry(entry, row.rowNumber))
    if (added) readRows.push({ ...row, isCreditNote: added.amounts.supplyAmount < 0 })
  }

  function addUnreadableRow(row: SheetRow, problem: RowProblem): void {
    const hasNoDate = problem.cause === 'missingDate' || problem.cause === 'invalidDate'
    if (hasNoDate && (hasSubtotalLabel(row) || isRepeatedHeader(table, row))) {
      list.summaryRowNumbers.push(row.rowNumber)
    } else if (hasNoDate && hasTotalLabel(row)) {
      list.summaryRowNumbers.push(row.rowNumber)
      totalRows.push(row)
    } else if (row.defect || !isUnfilled(table, row)) {
      list.problems.push(problem)
    }
  }

  for (const row of table.bodyRows) {
    try {
      addRow(row)
    } catch (error) {
      if (!(error instanceof RowError)) throw error
      addUnreadableRow(row, error.problem)
    }
  }
  const totalsCheck = checkTotals(table, readRows, totalRows)
  return { ...list, askedOptions: [...askedOptions], totalsCheck }
}
