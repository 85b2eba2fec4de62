import { z } from 'zod'

import { BUSINESS_TYPES } from '@/lib/ledger'
import { createAmountField } from '@/lib/record-fields'

import { parseReturnId } from './return-keys'

export const VAT_RETURN_DEFAULTS = {
  businessType: 'soleProprietor',
  claimsCardCredit: false,
  claimsEFilingCredit: true,
  otherInputTax: 0,
  otherCredit: 0,
  isEarlyRefund: false,
} as const

/** What every stored return satisfies, whether it was typed or restored. */
export const vatReturnSchema = z
  .strictObject({
    id: z.string().refine((id) => parseReturnId(id) !== null, {
      error: ({ input }) => `must be YYYY-H-preliminary or YYYY-H-final, received ${String(input)}`,
    }),
    businessType: z.enum(BUSINESS_TYPES).default(VAT_RETURN_DEFAULTS.businessType),
    claimsCardCredit: z.boolean().default(VAT_RETURN_DEFAULTS.claimsCardCredit),
    claimsEFilingCredit: z.boolean().default(VAT_RETURN_DEFAULTS.claimsEFilingCredit),
    otherInputTax: createAmountField(0).default(VAT_RETURN_DEFAULTS.otherInputTax),
    otherCredit: createAmountField(0).default(VAT_RETURN_DEFAULTS.otherCredit),
    isEarlyRefund: z.boolean().default(VAT_RETURN_DEFAULTS.isEarlyRefund),
  })
  .refine(({ id, isEarlyRefund }) => !isEarlyRefund || parseReturnId(id)?.kind !== 'final', {
    path: ['isEarlyRefund'],
    error: 'must be false on a final return',
  })
