import type { VatReturn } from '@/db/schema'
import type { PeriodFigures } from '@/features/payment/estimate'
import type { TaxClassTotals, Totals } from '@/features/transactions/totals-repository'
import { getMonth, type DateRange } from '@/lib/dates'
import { getPreviousPeriod } from '@/lib/periods'
import { calculateSupplyFromTotal } from '@/lib/vat'

import { calculateCredits, type Credits } from './credits'
import { resolveReturn } from './return-choices'
import { filesQuarterly, getReturnRange, type ReturnKey } from './return-keys'
import type { LineId, ReturnLine } from './return-lines'
import { getRuleValue, TAX_RULES } from './tax-rules'
import { addGroupTotals, type TransactionGroup } from './transaction-groups'

/** Everything that the returns of one period derive from. */
export interface FilingSources {
  /** From January 1 to the period's end, because the card credit has an annual cap. */
  yearTotals: readonly TaxClassTotals[]
  records: readonly VatReturn[]
  figures: PeriodFigures
}

export interface Worksheet {
  key: ReturnKey
  choices: VatReturn
  range: DateRange
  /** The totals of the months in `range`. */
  totals: TaxClassTotals[]
  lines: Record<LineId, ReturnLine>
  credits: Credits
  /** Line 30 without the part under 10 won. Negative is a refund. */
  settledTax: bigint
}

interface SupplyLine {
  amount: bigint
  tax: bigint
}

/** @param range whole months */
export function selectTotals(rows: readonly TaxClassTotals[], range: DateRange): TaxClassTotals[] {
  const [firstMonth, lastMonth] = [getMonth(range.startDate), getMonth(range.endDate)]
  return rows.filter(({ month }) => month >= firstMonth && month <= lastMonth)
}

function toStoredLine({ supplyAmount, vatAmount }: Totals): SupplyLine {
  return { amount: supplyAmount, tax: vatAmount }
}

/** Hometax takes card and cash sales as one VAT-inclusive sum, and splits that. */
function toSplitLine({ supplyAmount, vatAmount }: Totals): SupplyLine {
  const amount = calculateSupplyFromTotal(supplyAmount + vatAmount)
  return { amount, tax: supplyAmount + vatAmount - amount }
}

function addLines(lines: SupplyLine[]): SupplyLine {
  return lines.reduce((sum, line) => ({
    amount: sum.amount + line.amount,
    tax: sum.tax + line.tax,
  }))
}

function toTaxLine(tax: bigint): ReturnLine {
  return { amount: null, tax }
}

/** Lines 1 to 18. */
function buildSupplyLines(totals: readonly TaxClassTotals[], otherInputTax: bigint) {
  const sumStored = (group: TransactionGroup) => toStoredLine(addGroupTotals(totals, group))
  const sumAndSplit = (group: TransactionGroup) => toSplitLine(addGroupTotals(totals, group))
  const sales = {
    1: sumStored('1'),
    3: sumAndSplit('3'),
    4: sumAndSplit('4'),
    5: sumStored('5'),
    6: sumStored('6'),
  }
  const purchases = {
    10: sumStored('10'),
    12: sumStored('12'),
    15: addLines([sumStored('15'), { amount: 0n, tax: otherInputTax }]),
  }
  const allPurchases = addLines(Object.values(purchases))
  const nonDeductible = sumStored('17')
  return {
    ...sales,
    9: addLines(Object.values(sales)),
    ...purchases,
    16: allPurchases,
    17: nonDeductible,
    18: {
      amount: allPurchases.amount - nonDeductible.amount,
      tax: allPurchases.tax - nonDeductible.tax,
    },
  }
}

function getUsedCardCredit(sources: FilingSources, { period }: ReturnKey): bigint {
  if (period.half === 1) return 0n
  const firstReturn: ReturnKey = { period: getPreviousPeriod(period), kind: 'final' }
  // The credit does not depend on `sources.figures`, which belong to Period 2.
  return buildWorksheet(sources, firstReturn).credits.cardCredit
}

/** The refund of a quarterly corporation's preliminary return that waits for the final one. */
function getUnpaidRefund(sources: FilingSources, { period, kind }: ReturnKey): bigint {
  if (kind === 'preliminary') return 0n
  const { lines, choices } = buildWorksheet(sources, { period, kind: 'preliminary' })
  return lines[30].tax < 0n && !choices.isEarlyRefund ? -lines[30].tax : 0n
}

/** @param key a preliminary key only for a quarterly corporation */
export function buildWorksheet(sources: FilingSources, key: ReturnKey): Worksheet {
  const choices = resolveReturn(sources.records, key)
  const range = getReturnRange(key, choices.businessType)
  const totals = selectTotals(sources.yearTotals, range)
  const supplyLines = buildSupplyLines(totals, BigInt(choices.otherInputTax))

  const taxBeforeCredits = supplyLines[9].tax - supplyLines[18].tax
  const credits = calculateCredits(key, choices, {
    taxBeforeCredits,
    cardSalesTotal: supplyLines[3].amount + supplyLines[3].tax,
    usedCardCredit: getUsedCardCredit(sources, key),
    hasSalesOrPurchases: supplyLines[9].amount !== 0n || supplyLines[16].amount !== 0n,
  })
  const allCredits = credits.eFilingCredit + credits.otherCredit + credits.cardCredit

  const isQuarterly = filesQuarterly(choices.businessType)
  const unpaidRefund = isQuarterly ? getUnpaidRefund(sources, key) : 0n
  const noticeTax = isQuarterly ? 0n : BigInt(sources.figures.preliminaryPaid)
  const finalTax = taxBeforeCredits - allCredits - unpaidRefund - noticeTax

  const lines = {
    ...supplyLines,
    net: toTaxLine(taxBeforeCredits),
    19: toTaxLine(credits.eFilingCredit + credits.otherCredit),
    20: toTaxLine(credits.cardCredit),
    21: toTaxLine(allCredits),
    23: toTaxLine(unpaidRefund),
    24: toTaxLine(noticeTax),
    30: toTaxLine(finalTax),
  }
  const settledTax = finalTax - (finalTax % getRuleValue(TAX_RULES.paymentUnit, range.endDate))
  return { key, choices, range, totals, lines, credits, settledTax }
}
