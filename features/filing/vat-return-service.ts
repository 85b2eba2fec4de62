import type { VatReturn } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'

import { listVatReturns, upsertVatReturn } from './filing-repository'
import { applyReturn } from './return-choices'
import { vatReturnSchema } from './vat-return-schema'

export function readVatReturns(context: ServiceContext): Promise<VatReturn[]> {
  return context.database.read(listVatReturns)
}

export function saveVatReturn(context: ServiceContext, input: VatReturn): Promise<void> {
  return writeLedger(context, async (executor) => {
    const stored = await listVatReturns(executor)
    for (const record of applyReturn(stored, vatReturnSchema.parse(input))) {
      if (!stored.includes(record)) await upsertVatReturn(executor, record)
    }
  })
}
