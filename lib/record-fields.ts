/** Field schemas that several records share. */

import { z } from 'zod'

import { isValidDate } from './dates'
import { countCharacters } from './ledger'
import { MAX_AMOUNT } from './vat'

export const idField = z.string().min(1).max(64)
export const timestampField = z.iso.datetime({ offset: true })
export const dateField = z.string().refine(isValidDate, {
  error: ({ input }) => `must be a real date as YYYY-MM-DD, received ${String(input)}`,
})

export function createAmountField(minimum: number, maximum = MAX_AMOUNT) {
  const error = ({ input }: { input: unknown }) =>
    `must be an integer from ${minimum} to ${maximum}, received ${String(input)}`
  return z.int({ error }).min(minimum, { error }).max(maximum, { error })
}

export function createTextField(maxLength: number) {
  return z
    .string()
    .refine((text) => text.length <= maxLength || countCharacters(text) <= maxLength, {
      error: `must be at most ${maxLength} characters`,
    })
}
