import { describe, expect, it } from 'vitest'

import { MAX_AMOUNT } from '@/lib/vat'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { readMonthSummary } from './calendar-service'

describe('readMonthSummary', () => {
  it('counts the first and last day of the month only', async () => {
    const context = await createTestContext()
    for (const date of ['2026-11-30', '2026-12-01', '2026-12-31', '2027-01-01']) {
      await addTransaction(context, { date })
    }

    expect((await readMonthSummary(context, '2026-12')).salesSupply).toBe(200_000n)
  })

  it('subtracts a credit note from its day', async () => {
    const context = await createTestContext()
    await addTransaction(context, { supplyAmount: 100_000 })
    await addTransaction(context, { supplyAmount: 130_000, isCreditNote: true })

    expect((await readMonthSummary(context, '2026-12')).sumsByDate).toEqual({
      '2026-12-15': { sale: -30_000n },
    })
  })

  it('leaves a non-deductible purchase out of the net VAT', async () => {
    const context = await createTestContext()
    await addTransaction(context, { supplyAmount: 500_000 })
    await addTransaction(context, { type: 'purchase', taxCategory: 'nonDeductible' })

    expect(await readMonthSummary(context, '2026-12')).toMatchObject({
      purchaseSupply: 100_000n,
      netVat: 50_000n,
    })
  })

  it('sums exactly beyond 2^53', async () => {
    const context = await createTestContext()
    for (let index = 0; index < 1001; index += 1) {
      await addTransaction(context, { supplyAmount: MAX_AMOUNT })
    }

    expect((await readMonthSummary(context, '2026-12')).salesSupply).toBe(10_009_999_999_998_999n)
  })
})
