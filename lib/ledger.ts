/** The vocabulary of the ledger. The first value of each tax list is its default. */

export const TRANSACTION_TYPES = ['sale', 'purchase'] as const
export const AMOUNT_BASES = ['supply', 'total'] as const
export const EVIDENCE_TYPES = ['taxInvoice', 'card', 'cashReceipt', 'none'] as const
export const TAX_CATEGORIES = ['taxable', 'zeroRated', 'exempt', 'nonDeductible'] as const
export const BUSINESS_TYPES = [
  'soleProprietor',
  'smallCorporation',
  'quarterlyCorporation',
] as const

export type TransactionType = (typeof TRANSACTION_TYPES)[number]
export type AmountBasis = (typeof AMOUNT_BASES)[number]
export type EvidenceType = (typeof EVIDENCE_TYPES)[number]
export type TaxCategory = (typeof TAX_CATEGORIES)[number]
export type BusinessType = (typeof BUSINESS_TYPES)[number]

export const MAX_MEMO_LENGTH = 200
export const MAX_NAME_LENGTH = 60

/** The fields that decide how a transaction is taxed. */
export interface TaxClass {
  type: TransactionType
  evidenceType: EvidenceType
  taxCategory: TaxCategory
  isFixedAsset: boolean
}

export function hasVat(taxCategory: TaxCategory): boolean {
  return taxCategory === 'taxable' || taxCategory === 'nonDeductible'
}

/** The estimate sums taxable sales, and taxable purchases that have evidence. */
export function isInEstimate({ type, evidenceType, taxCategory }: TaxClass): boolean {
  return taxCategory === 'taxable' && (type === 'sale' || evidenceType !== 'none')
}

/** A credit note is stored positive and subtracts wherever it is shown or summed. */
export function applySign(amount: number, isCreditNote: boolean): number {
  return isCreditNote && amount !== 0 ? -amount : amount
}

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length
}
