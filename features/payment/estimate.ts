import type { VatPeriod } from '@/db/schema'
import type { EstimateSums } from '@/features/transactions/totals'
import { calculatePayment, type Payment } from '@/lib/vat'

/** What the user stores for a period. */
export type PeriodFigures = Pick<
  VatPeriod,
  'autoSync' | 'manualSalesSupply' | 'manualPurchaseSupply' | 'preliminaryPaid'
>

export type SupplySums = Pick<EstimateSums, 'salesSupply' | 'purchaseSupply'>

export type TaxResult = 'payable' | 'refundable' | 'nothingDue'

/** An empty manual figure counts as 0. */
export function getManualSums(figures: PeriodFigures): SupplySums {
  return {
    salesSupply: figures.manualSalesSupply ?? 0n,
    purchaseSupply: figures.manualPurchaseSupply ?? 0n,
  }
}

export function calculateEstimate(figures: PeriodFigures, calendarSums: SupplySums): Payment {
  const sums = figures.autoSync ? calendarSums : getManualSums(figures)
  return calculatePayment({ ...sums, preliminaryPaid: BigInt(figures.preliminaryPaid) })
}

/** A refund is shown as a label and a positive amount. */
export function describeNetTax(netTax: bigint): { result: TaxResult; amount: bigint } {
  if (netTax < 0n) return { result: 'refundable', amount: -netTax }
  return { result: netTax === 0n ? 'nothingDue' : 'payable', amount: netTax }
}
