import { writeLedger, type ServiceContext } from '@/db/service-context'
import { addTotalsOfType, getEstimateSums, type EstimateSums } from '@/features/transactions/totals'
import { listTaxClassTotals } from '@/features/transactions/totals-repository'
import { getPeriodBounds, getPeriodId, listPeriodMonths, type Period } from '@/lib/periods'

import type { PeriodFigures } from './estimate'
import { getPeriodFigures, upsertVatPeriod } from './payment-repository'
import { vatPeriodSchema } from './vat-period-schema'

/** The supply amounts of every transaction in the month, as the calendar shows them. */
export interface MonthSupply {
  month: string
  sale: bigint
  purchase: bigint
}

export interface PeriodOverview {
  period: Period
  figures: PeriodFigures
  sums: EstimateSums
  months: MonthSupply[]
}

export function readPeriodOverview(
  context: ServiceContext,
  period: Period,
): Promise<PeriodOverview> {
  return context.database.read(async (executor) => {
    const totals = await listTaxClassTotals(executor, getPeriodBounds(period))
    const months = listPeriodMonths(period).map((month) => {
      const monthTotals = totals.filter((row) => row.month === month)
      return {
        month,
        sale: addTotalsOfType(monthTotals, 'sale').supplyAmount,
        purchase: addTotalsOfType(monthTotals, 'purchase').supplyAmount,
      }
    })
    const figures = await getPeriodFigures(executor, period)
    return { period, figures, sums: getEstimateSums(totals), months }
  })
}

export function savePeriodFigures(
  context: ServiceContext,
  { period, figures }: { period: Period; figures: PeriodFigures },
): Promise<void> {
  const row = {
    id: getPeriodId(period),
    ...period,
    ...figures,
    updatedAt: context.getNow().toISOString(),
  }
  return writeLedger(context, (executor) => upsertVatPeriod(executor, vatPeriodSchema.parse(row)))
}
