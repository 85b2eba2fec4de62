import type { Transaction } from '@/db/schema'
import type { AmountBasis, EvidenceType, TaxCategory, TransactionType } from '@/lib/ledger'

/** Two rows from the same kind of list are never the same transaction. */
export type ListKind = 'invoice' | 'cardPurchase' | 'cashReceipt' | 'cardSales' | 'sheet' | 'export'

/** The fields of a transaction that a file can state. */
export type TransactionContent = Omit<
  Transaction,
  'id' | 'counterpartyId' | 'createdAt' | 'updatedAt'
>

export interface ImportRow {
  /** Identifies the row in every file that holds it. It starts with `kind`. */
  key: string
  kind: ListKind
  content: TransactionContent
  counterpartyName: string | null
  businessNumber: string | null
  /** Set by the app's own export. */
  transactionId: string | null
  /** The row has one amount and no tax category, so its VAT at 10% is an assumption. */
  isVatAssumed: boolean
  /** The row's tax category is from a spreadsheet's cell, and not derived from its amounts. */
  isCategoryStated: boolean
}

export type ProblemCause =
  | 'missingDate'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'ambiguousAmount'
  | 'zeroAmount'
  | 'amountTooLarge'
  | 'vatWithoutSupply'
  | 'totalMismatch'
  | 'unknownType'
  | 'unknownValue'
  | 'categoryConflict'
  | 'invalidApprovalNumber'
  | 'repeatedRow'
  | 'subtotal'
  | 'extraCells'
  | 'cutOff'

export interface RowProblem {
  rowNumber: number
  cause: ProblemCause
  /** The offending cell, such as `B7`, and its text. */
  cell: { address: string; text: string } | null
}

export type ZeroVatCategory = Exclude<TaxCategory, 'nonDeductible'>

/** What the preview asks when a list does not say it. */
export interface ListOptions {
  type: TransactionType | null
  basis: AmountBasis | null
  evidenceType: EvidenceType
  zeroVatCategory: ZeroVatCategory
}

export const DEFAULT_LIST_OPTIONS: ListOptions = {
  type: null,
  basis: null,
  evidenceType: 'taxInvoice',
  zeroVatCategory: 'taxable',
}
