import type { Executor } from '@/db/database'
import { vatReturns, type VatReturn } from '@/db/schema'

/** At most four a year. */
export async function listVatReturns(executor: Executor): Promise<VatReturn[]> {
  return executor.select().from(vatReturns)
}

export async function upsertVatReturn(executor: Executor, row: VatReturn): Promise<void> {
  await executor
    .insert(vatReturns)
    .values(row)
    .onConflictDoUpdate({ target: vatReturns.id, set: row })
}
