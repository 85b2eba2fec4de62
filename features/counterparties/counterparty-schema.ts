import { z } from 'zod'

import { BUSINESS_NUMBER_PATTERN } from '@/lib/business-number'
import { MAX_NAME_LENGTH } from '@/lib/ledger'
import { createTextField, idField, timestampField } from '@/lib/record-fields'

/** What every stored counterparty satisfies, whether it was typed, restored or imported. */
export const counterpartySchema = z.strictObject({
  id: idField,
  name: createTextField(MAX_NAME_LENGTH).regex(/\S/, { error: 'must not be blank' }),
  lastUsedAt: timestampField,
  useCount: z.int().min(0),
  businessNumber: z.string().regex(BUSINESS_NUMBER_PATTERN).nullable().default(null),
})
