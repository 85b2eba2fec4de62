import { z } from 'zod'

import { getPeriodId } from '@/lib/periods'
import { createAmountField, timestampField } from '@/lib/record-fields'

export const VAT_PERIOD_DEFAULTS = {
  autoSync: true,
  manualSalesSupply: null,
  manualPurchaseSupply: null,
  preliminaryPaid: 0,
} as const

/** A signed sum: a bigint in a row, and an integer or a decimal string in JSON. */
const sumField = z
  .union([z.bigint(), z.int(), z.string().regex(/^-?\d{1,19}$/)], {
    error: ({ input }) => `must be an integer or a decimal string, received ${String(input)}`,
  })
  .transform((sum) => BigInt(sum))

/** What every stored period satisfies, whether it was typed or restored. */
export const vatPeriodSchema = z
  .strictObject({
    id: z.string(),
    year: z.int().min(1000).max(9999),
    half: z.literal([1, 2]),
    autoSync: z.boolean(),
    manualSalesSupply: sumField.nullable(),
    manualPurchaseSupply: sumField.nullable(),
    preliminaryPaid: createAmountField(0).default(VAT_PERIOD_DEFAULTS.preliminaryPaid),
    updatedAt: timestampField,
  })
  .refine((period) => period.id === getPeriodId(period), {
    path: ['id'],
    error: 'must be year and half as YYYY-H',
  })
