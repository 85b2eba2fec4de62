import { describe, expect, it } from 'vitest'

import { VAT_PERIOD_DEFAULTS, vatPeriodSchema } from './vat-period-schema'

const RECORD = {
  ...VAT_PERIOD_DEFAULTS,
  id: '2026-2',
  year: 2026,
  half: 2,
  updatedAt: '2026-12-15T01:00:00.000Z',
}

describe('vatPeriodSchema', () => {
  it.each([
    [0, 0n],
    [-5, -5n],
    ['9007199254740993', 2n ** 53n + 1n],
    ['-9007199254740993', -(2n ** 53n) - 1n],
  ])('reads the JSON sum %j as a bigint', (manualSalesSupply, expected) => {
    expect(vatPeriodSchema.parse({ ...RECORD, manualSalesSupply }).manualSalesSupply).toBe(expected)
  })

  it.each([
    ['an id of another period', { id: '2026-1' }],
    ['a fractional sum', { manualSalesSupply: 1.5 }],
    ['a number that is not exact', { manualSalesSupply: 2 ** 53 }],
    ['text that is not a number', { manualPurchaseSupply: '12a' }],
    ['a negative preliminary tax', { preliminaryPaid: -1 }],
    ['a preliminary tax above the limit', { preliminaryPaid: 10 ** 13 }],
    ['an unknown key', { note: '' }],
  ])('refuses %s', (_name, fields) => {
    expect(vatPeriodSchema.safeParse({ ...RECORD, ...fields }).success).toBe(false)
  })
})
