/** The model states the product's rules a second time, so no model file imports product code. */

export type Evidence = 'taxInvoice' | 'card' | 'cashReceipt' | 'none'
export type Category = 'taxable' | 'zeroRated' | 'exempt' | 'nonDeductible'

/** A transaction. Its amounts are negative for a credit note. */
export interface Entry {
  date: string
  type: 'sale' | 'purchase'
  supply: bigint
  vat: bigint
  evidence: Evidence
  category: Category
  isFixedAsset: boolean
  name: string | null
}

export interface PeriodRecord {
  autoSync: boolean
  manualSalesSupply: bigint | null
  manualPurchaseSupply: bigint | null
  preliminaryPaid: number
}

export interface ReturnRecord {
  businessType: 'soleProprietor' | 'smallCorporation' | 'quarterlyCorporation'
  claimsCardCredit: boolean
  claimsEFilingCredit: boolean
  otherInputTax: number
  otherCredit: number
  isEarlyRefund: boolean
}

/** What a backup holds. Periods are keyed as `2026-2`, and returns as `2026-2-final`. */
export interface Ledger<LedgerEntry extends Entry = Entry> {
  entries: readonly LedgerEntry[]
  periods: Readonly<Record<string, PeriodRecord>>
  returns: Readonly<Record<string, ReturnRecord>>
}

export function sumField(entries: readonly Entry[], field: 'supply' | 'vat'): bigint {
  return entries.reduce((sum, entry) => sum + entry[field], 0n)
}

export function getTotal({ supply, vat }: Pick<Entry, 'supply' | 'vat'>): bigint {
  return supply + vat
}

/** supply = total ÷ 1.1, rounded to the nearest won. */
export function splitTotal(total: bigint): Pick<Entry, 'supply' | 'vat'> {
  const [quotient, remainder] = [(total * 10n) / 11n, (total * 10n) % 11n]
  const rounding = remainder > 5n ? 1n : remainder < -5n ? -1n : 0n
  return { supply: quotient + rounding, vat: total - quotient - rounding }
}

export function listMonths(year: string, firstMonth: number, monthCount: number): string[] {
  return Array.from(
    { length: monthCount },
    (_, index) => `${year}-${String(firstMonth + index).padStart(2, '0')}`,
  )
}

export function listHalfYearMonths(periodId: string): string[] {
  return listMonths(periodId.slice(0, 4), periodId.endsWith('1') ? 1 : 7, 6)
}

export function selectMonths({ entries }: Ledger, months: string[]): Entry[] {
  return entries.filter(({ date }) => months.includes(date.slice(0, 7)))
}
