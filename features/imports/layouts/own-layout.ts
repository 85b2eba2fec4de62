/** The user's own spreadsheet. The app's export is one with an id and every tax field. */

import { hasVat, type TaxCategory, type TransactionType } from '@/lib/ledger'
import { getNameKey } from '@/lib/names'
import { idField } from '@/lib/record-fields'
import { calculateAmountsWithVat } from '@/lib/vat'

import { hashText } from '../import-keys'
import { roundToWon } from './amount-cell'
import { applyCancellation, classifyAmounts, splitAmount, type TaxedAmounts } from './entry-amounts'
import { hasColumns, matchColumns } from './layout'
import type { Columns, Entry, Field, Layout, OptionGetter } from './layout'
import { createTypeReader } from './own-type-reader'
import * as vocabulary from './own-vocabulary'
import type { RowReader } from './row-reader'
import { isBlankCell } from './sheet'

const AMOUNT_FIELDS = ['supply', 'total', 'amount', 'saleAmount', 'purchaseAmount'] as const

/** A row's amounts as the file has them. At least one of `supply` and `total` is a number. */
interface WrittenAmounts {
  supply: number | null
  vat: number | null
  total: number | null
}

function findOwnColumns(headers: string[]): Columns | null {
  const columns = matchColumns(headers, vocabulary.OWN_HEADERS)
  const hasAmount = AMOUNT_FIELDS.some((field) => hasColumns(columns, field))
  return hasAmount && hasColumns(columns, 'date') ? columns : null
}

/** Null when the cell is empty. */
function readChoice<Value extends string>(
  row: RowReader,
  field: Field,
  labels: Record<Value, string[]>,
): Value | null {
  const label = row.readLabel(field)
  if (label === '' || label === '-') return null
  for (const value in labels) if (labels[value].includes(label)) return value
  throw row.createError('unknownValue', field)
}

/** @param amountField a column such as 금액, which may or may not include VAT */
function readWrittenAmounts(
  row: RowReader,
  amountField: Field,
  getOption: OptionGetter,
): Omit<WrittenAmounts, 'vat'> {
  const supply = row.readExactAmount('supply')
  const total = row.readExactAmount('total')
  if (supply !== null) return { supply, total }
  const amount = row.readExactAmount(amountField)
  if (total !== null) return { supply: amount === total ? null : amount, total }
  if (amount === null) throw row.createError('missingAmount')
  return getOption('basis') === 'supply' ? { supply: amount, total } : { supply, total: amount }
}

function resolveAmounts(
  row: RowReader,
  { supply, vat, total }: WrittenAmounts,
  taxClass: { type: TransactionType; statedCategory: TaxCategory | null },
  getOption: OptionGetter,
): TaxedAmounts {
  const { type, statedCategory } = taxClass
  const hasBothAmounts = supply !== null && total !== null
  if (hasBothAmounts && vat !== null && Math.abs(supply + vat - total) >= 1) {
    throw row.createError('totalMismatch', 'total')
  }
  const enteredBasis = supply === null ? 'total' : 'supply'
  const amount = roundToWon(supply ?? total ?? 0)
  const statedVat = hasBothAmounts ? roundToWon(total) - amount : vat && roundToWon(vat)

  if (statedVat === null && hasVat(statedCategory ?? 'taxable')) {
    const taxCategory = statedCategory ?? 'taxable'
    return { ...splitAmount(amount, enteredBasis), taxCategory, isVatAssumed: !statedCategory }
  }
  const amounts = calculateAmountsWithVat(amount, enteredBasis, statedVat ?? 0)
  return statedCategory
    ? { amounts, enteredBasis, taxCategory: statedCategory }
    : { enteredBasis, ...classifyAmounts(amounts, type, getOption) }
}

const createEntryReader: Layout['createEntryReader'] = (table, getOption) => {
  const readType = createTypeReader(table, getOption)
  const hasVatColumn = table.bodyRows.some(
    ({ cells }) => !isBlankCell(cells[table.columns.vat ?? -1]),
  )

  function readEntry(row: RowReader, date: string, type: TransactionType, field: Field): Entry {
    const { supply, total } = readWrittenAmounts(row, field, getOption)
    // Among filled VAT cells an empty one means 0, unless the other two amounts give the VAT.
    const emptyVat = hasVatColumn && (supply === null || total === null) ? 0 : null
    const written = { supply, total, vat: row.readExactAmount('vat') ?? emptyVat }
    const statedCategory = readChoice(row, 'category', vocabulary.CATEGORY_LABELS)
    const taxed = resolveAmounts(row, written, { type, statedCategory }, getOption)
    const isCancelled =
      readChoice(row, 'creditNote', vocabulary.FLAG_LABELS) === 'set' ||
      vocabulary.CANCELLATION_PATTERN.test(row.readLabel('type'))

    const name = row.readText('name')
    const memo = row.readText('memo')
    const id = row.readText('id')
    const transactionId = id !== '' && idField.safeParse(id).success ? id : null
    // The amount as written, so that another answer about its basis gives the same key.
    const writtenAmount = roundToWon(supply ?? total ?? 0)
    const contentHash = hashText(getNameKey(`${name}|${memo}|${isCancelled}`))
    return {
      kind: transactionId ? 'export' : 'sheet',
      identity: transactionId ? [transactionId] : [date, type, writtenAmount, contentHash],
      canRepeat: transactionId === null,
      transactionId,
      date,
      type,
      taxCategory: taxed.taxCategory,
      isVatAssumed: taxed.isVatAssumed,
      isCategoryStated: statedCategory !== null,
      amounts: applyCancellation(taxed.amounts, isCancelled),
      enteredBasis: readChoice(row, 'basis', vocabulary.BASIS_LABELS) ?? taxed.enteredBasis,
      evidenceType:
        readChoice(row, 'evidence', vocabulary.EVIDENCE_LABELS) ?? getOption('evidenceType'),
      isFixedAsset: readChoice(row, 'fixedAsset', vocabulary.FLAG_LABELS) === 'set',
      name,
      businessNumber: row.readBusinessNumber('businessNumber'),
      memo,
    }
  }

  return (row) => {
    const date = row.readDate()
    const types = (['sale', 'purchase'] as const).filter((type) => row.readAmount(`${type}Amount`))
    if (types.length === 0) return [readEntry(row, date, readType(row), 'amount')]
    // One supply, VAT or total cell cannot belong to both a sale and a purchase.
    const sharedField = (['supply', 'vat', 'total'] as const).find((field) => row.readAmount(field))
    if (types.length > 1 && sharedField) throw row.createError('unknownType', sharedField)
    return types.map((type) => readEntry(row, date, type, `${type}Amount`))
  }
}

export const appExportLayout: Layout = {
  name: 'appExport',
  findColumns(headers) {
    const columns = findOwnColumns(headers)
    return columns && hasColumns(columns, 'id', 'basis') ? columns : null
  },
  createEntryReader,
}

export const ownSpreadsheetLayout: Layout = {
  name: 'ownSpreadsheet',
  findColumns(headers) {
    // Another program's 거래ID is not one of our transaction ids.
    const { id: _id, ...columns } = findOwnColumns(headers) ?? {}
    return hasColumns(columns, 'date') ? columns : null
  },
  createEntryReader,
}
