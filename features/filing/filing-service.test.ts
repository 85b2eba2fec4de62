import { beforeEach, describe, expect, it, vi } from 'vitest'

import { getPeriodBounds } from '@/lib/periods'
import { addPeriodFigures, addVatReturn, PERIOD_1, PERIOD_2 } from '@/test/filing-fixtures'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { readInvoiceSummary, readPreliminaryOffer } from './filing-service'
import { calculateNotice } from './preliminary-notice'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('calculateNotice', () => {
  it.each([
    [999_999n, 0n],
    [1_000_000n, 500_000n],
    [2_345_678n, 1_172_000n],
    [-4_000_000n, 0n],
  ])('turns a base of %s into %s', (baseTax, expected) => {
    expect(calculateNotice(baseTax, '2026-07-01')).toBe(expected)
  })
})

describe('readPreliminaryOffer', () => {
  const addPeriod1Sale = (supplyAmount: number) =>
    addTransaction(context, { date: '2026-03-02', supplyAmount })

  it('offers nothing after a period without figures', async () => {
    expect(await readPreliminaryOffer(context, PERIOD_2)).toBeNull()
  })

  it('offers half of the previous tax after its credits', async () => {
    await addPeriod1Sale(40_000_000)

    expect(await readPreliminaryOffer(context, PERIOD_2)).toEqual({
      amount: 1_997_000n,
      source: 'calendar',
    })
  })

  it('does not subtract the previous period’s own notice', async () => {
    await addPeriod1Sale(40_000_000)
    await addPeriodFigures(context, { preliminaryPaid: 3_000_000 }, PERIOD_1)

    expect(await readPreliminaryOffer(context, PERIOD_2)).toMatchObject({ amount: 1_997_000n })
  })

  it('reads the previous year for Period 1', async () => {
    await addVatReturn(context)
    await addTransaction(context, { date: '2025-12-31', supplyAmount: 20_000_000 })

    expect(await readPreliminaryOffer(context, PERIOD_1)).toMatchObject({ amount: 1_000_000n })
  })

  it('uses the typed totals of a manual period in place of its calendar', async () => {
    await addVatReturn(context)
    await addPeriod1Sale(90_000_000)
    await addPeriodFigures(context, { autoSync: false, manualSalesSupply: 30_000_000n }, PERIOD_1)

    expect(await readPreliminaryOffer(context, PERIOD_2)).toEqual({
      amount: 1_500_000n,
      source: 'manual',
    })
  })

  it('offers nothing after a manual period with empty totals', async () => {
    await addPeriod1Sale(90_000_000)
    await addPeriodFigures(context, { autoSync: false }, PERIOD_1)

    expect(await readPreliminaryOffer(context, PERIOD_2)).toBeNull()
  })

  it('adds both returns of a period that was filed quarterly', async () => {
    await addVatReturn(context, { id: '2026-1-final', businessType: 'quarterlyCorporation' })
    await addVatReturn(context, { businessType: 'smallCorporation' })
    await addPeriod1Sale(10_000_000)
    await addTransaction(context, { date: '2026-05-02', supplyAmount: 30_000_000 })

    expect(await readPreliminaryOffer(context, PERIOD_2)).toMatchObject({ amount: 2_000_000n })
  })

  it('offers a quarterly corporation the tax of its preliminary return', async () => {
    await addVatReturn(context, { businessType: 'quarterlyCorporation' })
    await addTransaction(context, { date: '2026-08-01', supplyAmount: 3_000_000 })

    expect(await readPreliminaryOffer(context, PERIOD_2)).toEqual({
      amount: 300_000n,
      source: 'preliminaryReturn',
    })
  })
})

describe('readInvoiceSummary', () => {
  const readSalesSummary = () => readInvoiceSummary(context, 'sale', getPeriodBounds(PERIOD_2))

  it('counts a credit note and subtracts its amounts', async () => {
    await addTransaction(context, { counterpartyName: '한빛상사', supplyAmount: 500_000 })
    await addTransaction(context, { counterpartyName: '한빛상사', isCreditNote: true })

    expect(await readSalesSummary()).toMatchObject([
      { transactionCount: 2, supplyAmount: 400_000n, vatAmount: 40_000n },
    ])
  })

  it('lists the largest amount first, with a row for no counterparty', async () => {
    await addTransaction(context, { counterpartyName: '가람', supplyAmount: 900 })
    await addTransaction(context, { counterpartyName: '한빛', supplyAmount: 10_000 })
    await addTransaction(context, { supplyAmount: 2_000 })

    const names = (await readSalesSummary()).map((row) => row.counterpartyName)

    expect(names).toEqual(['한빛', null, '가람'])
  })

  it('leaves out card sales, exempt sales and purchases', async () => {
    await addTransaction(context, { evidenceType: 'card' })
    await addTransaction(context, { taxCategory: 'exempt' })
    await addTransaction(context, { type: 'purchase' })

    expect(await readSalesSummary()).toEqual([])
  })

  it('searches by the date index and scans no table', async () => {
    const query = vi.spyOn(context.connection, 'query')
    await readSalesSummary()
    const [sql = '', parameters = []] = query.mock.lastCall ?? []

    const plan = await context.connection.query(`explain query plan ${sql}`, parameters)

    const accessSteps = plan.map((row) => String(row[3])).filter((step) => /^S[EC]/.test(step))
    expect(accessSteps).toEqual([
      expect.stringMatching(/^SEARCH transactions USING INDEX transactions_date/),
      expect.stringMatching(/^SEARCH counterparties/),
    ])
  })
})
