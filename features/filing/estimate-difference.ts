import { calculateEstimate } from '@/features/payment/estimate'
import { getEstimateSums } from '@/features/transactions/totals'
import { getPeriodBounds } from '@/lib/periods'
import { calculatePayment } from '@/lib/vat'

import { selectTotals, type FilingSources, type Worksheet } from './worksheet'

const DIFFERENCE_REASONS = [
  'manualFigures',
  'otherQuarter',
  'preliminaryPaid',
  'salesVat',
  'purchaseVat',
  'otherInputTax',
  'eFilingCredit',
  'otherCredit',
  'cardCredit',
  'unpaidRefund',
] as const

export type DifferenceReason = (typeof DIFFERENCE_REASONS)[number]

export interface EstimateDifference {
  /** The net tax on the VAT Payment tab. */
  estimate: bigint
  /** The amounts that are not 0. Added to `estimate`, they give line 30. */
  items: { reason: DifferenceReason; amount: bigint }[]
}

/** Each amount is computed from its own cause. None is a remainder that hides an error. */
export function explainDifference(
  { yearTotals, figures }: FilingSources,
  { key, totals, lines, credits, choices }: Worksheet,
): EstimateDifference {
  const periodSums = getEstimateSums(selectTotals(yearTotals, getPeriodBounds(key.period)))
  const estimate = calculateEstimate(figures, periodSums)
  const periodTax = calculatePayment({ ...periodSums, preliminaryPaid: 0n })
  const rangeTax = calculatePayment({ ...getEstimateSums(totals), preliminaryPaid: 0n })
  const otherInputTax = BigInt(choices.otherInputTax)

  const amounts: Record<DifferenceReason, bigint> = {
    manualFigures: periodTax.netTax - estimate.taxBeforePreliminary,
    otherQuarter: rangeTax.netTax - periodTax.netTax,
    preliminaryPaid: BigInt(figures.preliminaryPaid) - lines[24].tax,
    salesVat: lines[9].tax - rangeTax.outputTax,
    purchaseVat: rangeTax.inputTax - (lines[18].tax - otherInputTax),
    otherInputTax: -otherInputTax,
    eFilingCredit: -credits.eFilingCredit,
    otherCredit: -credits.otherCredit,
    cardCredit: -credits.cardCredit,
    unpaidRefund: -lines[23].tax,
  }
  const items = DIFFERENCE_REASONS.map((reason) => ({ reason, amount: amounts[reason] }))
  return { estimate: estimate.netTax, items: items.filter(({ amount }) => amount !== 0n) }
}
