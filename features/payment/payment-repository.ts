import { eq } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { vatPeriods, type VatPeriod } from '@/db/schema'
import { getPeriodId, type Period } from '@/lib/periods'

import type { PeriodFigures } from './estimate'
import { VAT_PERIOD_DEFAULTS } from './vat-period-schema'

/** The defaults when the period has never been saved. */
export async function getPeriodFigures(executor: Executor, period: Period): Promise<PeriodFigures> {
  const { autoSync, manualSalesSupply, manualPurchaseSupply, preliminaryPaid } = vatPeriods
  const figures = await executor
    .select({ autoSync, manualSalesSupply, manualPurchaseSupply, preliminaryPaid })
    .from(vatPeriods)
    .where(eq(vatPeriods.id, getPeriodId(period)))
    .get()
  return figures ?? VAT_PERIOD_DEFAULTS
}

export async function upsertVatPeriod(executor: Executor, row: VatPeriod): Promise<void> {
  await executor
    .insert(vatPeriods)
    .values(row)
    .onConflictDoUpdate({ target: vatPeriods.id, set: row })
}
