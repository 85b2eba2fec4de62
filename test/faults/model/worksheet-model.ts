/** What the return worksheet and its invoice summaries must show. */

import { listHalfYearMonths, selectMonths, splitTotal, sumField } from './entry'
import type { Category, Entry, Evidence, Ledger, ReturnRecord } from './entry'

export type ReturnKind = 'preliminary' | 'final'

const RECEIPTS: Evidence[] = ['card', 'cashReceipt']
const INVOICED_CATEGORIES: Category[] = ['taxable', 'zeroRated', 'nonDeductible']
const NO_AMOUNTS = { otherInputTax: 0, otherCredit: 0, isEarlyRefund: false }
const DEFAULT_CHOICES = {
  businessType: 'soleProprietor',
  claimsCardCredit: false,
  claimsEFilingCredit: true,
} as const

/** The own record, or else the nearest earlier one, or else the earliest. */
function findChoices({ returns }: Ledger, periodId: string, kind: ReturnKind): ReturnRecord {
  const toSortKey = (id: string) => id.replace('preliminary', 'a')
  const id = `${periodId}-${kind}`
  const ids = Object.keys(returns).sort((a, b) => (toSortKey(a) < toSortKey(b) ? -1 : 1))
  const sourceId = ids.findLast((other) => toSortKey(other) <= toSortKey(id)) ?? ids[0] ?? ''
  return returns[id] ?? { ...(returns[sourceId] ?? DEFAULT_CHOICES), ...NO_AMOUNTS }
}

export function listExpectedReturnKinds(ledger: Ledger, periodId: string): ReturnKind[] {
  const isQuarterly = findChoices(ledger, periodId, 'final').businessType === 'quarterlyCorporation'
  return isQuarterly ? ['preliminary', 'final'] : ['final']
}

function selectReturnEntries(ledger: Ledger, periodId: string, kind: ReturnKind): Entry[] {
  const months = listHalfYearMonths(periodId)
  if (listExpectedReturnKinds(ledger, periodId).length === 1) return selectMonths(ledger, months)
  return selectMonths(ledger, kind === 'preliminary' ? months.slice(0, 3) : months.slice(3))
}

function sumLine(entries: Entry[]) {
  return { amount: sumField(entries, 'supply'), tax: sumField(entries, 'vat') }
}

function splitLine(entries: Entry[]) {
  const { supply, vat } = splitTotal(sumField(entries, 'supply') + sumField(entries, 'vat'))
  return { amount: supply, tax: vat }
}

function calculateSupplyLines(entries: Entry[], otherInputTax: bigint) {
  const select = (type: Entry['type'], categories: Category[], evidence: Evidence[]) =>
    entries.filter(
      (entry) =>
        entry.type === type &&
        categories.includes(entry.category) &&
        evidence.includes(entry.evidence),
    )
  const invoicedPurchases = select('purchase', INVOICED_CATEGORIES, ['taxInvoice'])
  const receiptPurchases = sumLine(select('purchase', ['taxable'], RECEIPTS))

  const sales = {
    1: sumLine(select('sale', ['taxable'], ['taxInvoice'])),
    3: splitLine(select('sale', ['taxable'], RECEIPTS)),
    4: splitLine(select('sale', ['taxable'], ['none'])),
    5: sumLine(select('sale', ['zeroRated'], ['taxInvoice'])),
    6: sumLine(select('sale', ['zeroRated'], [...RECEIPTS, 'none'])),
  }
  const line15 = { amount: receiptPurchases.amount, tax: receiptPurchases.tax + otherInputTax }
  const line16 = {
    amount: sumField(invoicedPurchases, 'supply') + line15.amount,
    tax: sumField(invoicedPurchases, 'vat') + line15.tax,
  }
  const line17 = sumLine(select('purchase', ['nonDeductible'], ['taxInvoice']))
  return {
    ...sales,
    9: {
      amount: Object.values(sales).reduce((sum, line) => sum + line.amount, 0n),
      tax: Object.values(sales).reduce((sum, line) => sum + line.tax, 0n),
    },
    10: sumLine(invoicedPurchases.filter((entry) => !entry.isFixedAsset)),
    12: sumLine(invoicedPurchases.filter((entry) => entry.isFixedAsset)),
    15: line15,
    16: line16,
    17: line17,
    18: { amount: line16.amount - line17.amount, tax: line16.tax - line17.tax },
  }
}

/** `amount`, limited to the range from 0 to `maximum`. */
function clampCredit(amount: bigint, maximum: bigint): bigint {
  if (amount < 0n || maximum < 0n) return 0n
  return amount > maximum ? maximum : amount
}

function calculateCardCredit(ledger: Ledger, periodId: string, cardSalesTotal: bigint): bigint {
  const [perMille, annualCap] = periodId < '2028' ? [13n, 10_000_000n] : [10n, 5_000_000n]
  const usedCredit = periodId.endsWith('2')
    ? getExpectedLines(ledger, `${periodId.slice(0, 4)}-1`, 'final')[20].tax
    : 0n
  return clampCredit((cardSalesTotal * perMille) / 1000n, annualCap - usedCredit)
}

function calculateUnpaidRefund(ledger: Ledger, periodId: string): bigint {
  const { tax } = getExpectedLines(ledger, periodId, 'preliminary')[30]
  return tax < 0n && !findChoices(ledger, periodId, 'preliminary').isEarlyRefund ? -tax : 0n
}

export function getExpectedLines(ledger: Ledger, periodId: string, kind: ReturnKind) {
  const choices = findChoices(ledger, periodId, kind)
  const { businessType } = findChoices(ledger, periodId, 'final')
  const isQuarterly = businessType === 'quarterlyCorporation'
  const entries = selectReturnEntries(ledger, periodId, kind)
  const lines = calculateSupplyLines(entries, BigInt(choices.otherInputTax))
  const net = lines[9].tax - lines[18].tax

  const hasSupply = lines[9].amount !== 0n || lines[16].amount !== 0n
  // The return of 2025-2 is the last one that is due before 2026-02-27.
  const eFilingAmount = periodId <= '2025-2' ? 10_000n : 5_000n
  const eFiling = choices.claimsEFilingCredit && kind === 'final' && hasSupply ? eFilingAmount : 0n
  const line19 = eFiling + clampCredit(BigInt(choices.otherCredit), net - eFiling)
  const line20 =
    choices.claimsCardCredit && businessType === 'soleProprietor'
      ? clampCredit(
          calculateCardCredit(ledger, periodId, lines[3].amount + lines[3].tax),
          net - line19,
        )
      : 0n
  const line23 = isQuarterly && kind === 'final' ? calculateUnpaidRefund(ledger, periodId) : 0n
  const line24 = isQuarterly ? 0n : BigInt(ledger.periods[periodId]?.preliminaryPaid ?? 0)

  const toTaxLine = (tax: bigint) => ({ amount: null, tax })
  return {
    ...lines,
    net: toTaxLine(net),
    19: toTaxLine(line19),
    20: toTaxLine(line20),
    21: toTaxLine(line19 + line20),
    23: toTaxLine(line23),
    24: toTaxLine(line24),
    30: toTaxLine(net - line19 - line20 - line23 - line24),
  }
}

/** Count, supply and VAT by counterparty name. No counterparty is the empty name. */
export function getExpectedInvoiceSummary(
  ledger: Ledger,
  { periodId, kind, type }: { periodId: string; kind: ReturnKind; type: Entry['type'] },
) {
  const invoices = selectReturnEntries(ledger, periodId, kind).filter(
    (entry) =>
      entry.type === type && entry.evidence === 'taxInvoice' && entry.category !== 'exempt',
  )
  const summary: Record<string, [number, bigint, bigint]> = {}
  for (const { name, supply, vat } of invoices) {
    const [count, supplySum, vatSum] = summary[name ?? ''] ?? [0, 0n, 0n]
    summary[name ?? ''] = [count + 1, supplySum + supply, vatSum + vat]
  }
  return summary
}
