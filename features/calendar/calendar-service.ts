import type { ServiceContext } from '@/db/service-context'
import { addTotalsOfType, getEstimateSums } from '@/features/transactions/totals'
import { listDailyTotals, listTaxClassTotals } from '@/features/transactions/totals-repository'
import { getMonthBounds } from '@/lib/dates'
import type { TransactionType } from '@/lib/ledger'
import { calculatePayment } from '@/lib/vat'

/** Supply sums. A type with no transaction that day is absent. */
export type DaySums = Partial<Record<TransactionType, bigint>>

export interface MonthSummary {
  month: string
  sumsByDate: Record<string, DaySums>
  salesSupply: bigint
  purchaseSupply: bigint
  netVat: bigint
  isEmpty: boolean
}

export function readMonthSummary(context: ServiceContext, month: string): Promise<MonthSummary> {
  const range = getMonthBounds(month)
  return context.database.read(async (executor) => {
    const dailyTotals = await listDailyTotals(executor, range)
    const estimateSums = getEstimateSums(await listTaxClassTotals(executor, range))

    const sumsByDate: Record<string, DaySums> = {}
    for (const { date, type, supplyAmount } of dailyTotals) {
      sumsByDate[date] = { ...sumsByDate[date], [type]: supplyAmount }
    }
    return {
      month,
      sumsByDate,
      salesSupply: addTotalsOfType(dailyTotals, 'sale').supplyAmount,
      purchaseSupply: addTotalsOfType(dailyTotals, 'purchase').supplyAmount,
      netVat: calculatePayment({ ...estimateSums, preliminaryPaid: 0n }).netTax,
      isEmpty: dailyTotals.length === 0,
    }
  })
}
