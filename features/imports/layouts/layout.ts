import type { EvidenceType, TaxCategory, TransactionType } from '@/lib/ledger'
import type { VatAmounts } from '@/lib/vat'

import type { ImportRow, ListKind, ListOptions, TransactionContent } from '../import-row'
import type { RowReader } from './row-reader'
import type { SheetRow } from './sheet'

export type LayoutName =
  | 'taxInvoices'
  | 'exemptInvoices'
  | 'cardPurchases'
  | 'cashReceipts'
  | 'cardSales'
  | 'ownSpreadsheet'
  | 'appExport'

export type Field =
  | 'date'
  | 'type'
  | 'supply'
  | 'vat'
  | 'total'
  | 'amount'
  | 'saleAmount'
  | 'purchaseAmount'
  | 'untaxed'
  | 'name'
  | 'businessNumber'
  | 'memo'
  | 'approvalNumber'
  | 'status'
  | 'category'
  | 'evidence'
  | 'fixedAsset'
  | 'creditNote'
  | 'basis'
  | 'id'
  | 'supplierNumber'
  | 'buyerNumber'

/** The column index of each field that the header has. */
export type Columns = Partial<Record<Field, number>>

/** A sheet whose header was recognised. */
export interface Table {
  layout: Layout
  sheetName: string
  usesDate1904: boolean
  titleRows: SheetRow[]
  /** The header's cells, normalised. */
  headers: string[]
  columns: Columns
  bodyRows: SheetRow[]
}

/** What a layout reads from a row. The amounts are negative for a credit note. */
export interface Entry
  extends
    Partial<Pick<TransactionContent, 'enteredBasis' | 'isFixedAsset'>>,
    Partial<
      Pick<ImportRow, 'businessNumber' | 'transactionId' | 'isVatAssumed' | 'isCategoryStated'>
    > {
  kind: ListKind
  /** With `kind`, what the row's key is made of. */
  identity: (string | number)[]
  /** Whether rows with the same identity are separate transactions, like two equal tolls. */
  canRepeat: boolean
  date: string
  type: TransactionType
  amounts: VatAmounts
  evidenceType: EvidenceType
  taxCategory: TaxCategory
  name?: string
  memo?: string
}

/** Returns an option's value. The preview asks about every option that a layout reads. */
export type OptionGetter = <Name extends keyof ListOptions>(
  name: Name,
) => NonNullable<ListOptions[Name]>

export interface Layout {
  name: LayoutName
  /** Null when the normalised headers are not this layout's. */
  findColumns(headers: string[]): Columns | null
  /** The returned function throws RowError for a row that it cannot read. */
  createEntryReader(table: Table, getOption: OptionGetter): (row: RowReader) => Entry[]
}

/** @param aliases each field's normalised headers; the first that the sheet has is taken */
export function matchColumns(
  headers: string[],
  aliases: Partial<Record<Field, readonly string[]>>,
): Columns {
  return Object.fromEntries(
    Object.entries(aliases).flatMap(([field, names]) => {
      const name = names.find((alias) => headers.includes(alias))
      return name === undefined ? [] : [[field, headers.indexOf(name)]]
    }),
  )
}

export function hasColumns(columns: Columns, ...fields: Field[]): boolean {
  return fields.every((field) => columns[field] !== undefined)
}
