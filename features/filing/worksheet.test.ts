import { beforeEach, describe, expect, it } from 'vitest'

import { addPeriodFigures, addVatReturn, PERIOD_2 } from '@/test/filing-fixtures'
import { addTransaction, type TransactionFields } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { explainDifference } from './estimate-difference'
import { readFilingSources } from './filing-service'
import type { ReturnKind } from './return-keys'
import { buildWorksheet } from './worksheet'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

const addSale = (supplyAmount: number, fields: TransactionFields = {}) =>
  addTransaction(context, { supplyAmount, ...fields })
const addPurchase = (supplyAmount: number, fields: TransactionFields = {}) =>
  addTransaction(context, { type: 'purchase', supplyAmount, ...fields })

async function readWorksheet(period = PERIOD_2, kind: ReturnKind = 'final') {
  const sources = await readFilingSources(context, period)
  const worksheet = buildWorksheet(sources, { period, kind })
  return { ...worksheet, difference: explainDifference(sources, worksheet) }
}

describe('the worked examples', () => {
  it('gives 2,878,400 for a shop with the card credit and a notice', async () => {
    await addSale(69_400_000)
    await addSale(12_000_000, { evidenceType: 'card' })
    await addPurchase(23_900_000)
    await addPurchase(800_000, { taxCategory: 'nonDeductible' })
    await addPurchase(6_000_000, { evidenceType: 'card' })
    await addPeriodFigures(context, { preliminaryPaid: 2_100_000 })
    await addVatReturn(context, { claimsCardCredit: true })

    expect(await readWorksheet()).toMatchObject({
      difference: { estimate: 3_050_000n, items: [{ reason: 'cardCredit', amount: -171_600n }] },
      lines: { 20: { tax: 171_600n }, 30: { tax: 2_878_400n } },
    })
  })

  it('adds the e-filing credit to a refund for fixed assets', async () => {
    await addSale(100_000_000)
    await addPurchase(500_000_000, { isFixedAsset: true })

    expect((await readWorksheet()).lines[30].tax).toBe(-40_005_000n)
  })

  it('gives no card credit on a refund', async () => {
    await addSale(10_000_000, { evidenceType: 'card' })
    await addPurchase(25_000_000)
    await addVatReturn(context, { claimsCardCredit: true })

    expect((await readWorksheet()).lines).toMatchObject({
      20: { tax: 0n },
      30: { tax: -1_500_000n },
    })
  })
})

describe('lines', () => {
  it('keeps the printed VAT of tax invoices on line 1', async () => {
    await addSale(10_005, { vatAmount: 1_001 })

    expect((await readWorksheet()).lines[1]).toEqual({ amount: 10_005n, tax: 1_001n })
  })

  it('splits the summed totals of card and cash-receipt sales on line 3', async () => {
    await addSale(9, { evidenceType: 'card' })
    await addSale(9, { evidenceType: 'cashReceipt' })

    expect((await readWorksheet()).lines[3]).toEqual({ amount: 16n, tax: 2n })
  })

  it('adds other input tax to the tax of line 15', async () => {
    await addPurchase(100_000, { evidenceType: 'card' })
    await addVatReturn(context, { otherInputTax: 7_000 })

    expect((await readWorksheet()).lines[15]).toEqual({ amount: 100_000n, tax: 17_000n })
  })

  it.each([
    [addSale, 12_340n],
    [addPurchase, -12_340n],
  ])('drops the part under 10 won from a tax of 12,345 (%#)', async (addRow, expected) => {
    await addRow(123_450)
    await addVatReturn(context)

    expect((await readWorksheet()).settledTax).toBe(expected)
  })
})

describe('the card credit', () => {
  const addCardSale = (supplyAmount: number, date: string) =>
    addSale(supplyAmount, { evidenceType: 'card', date })

  beforeEach(() => addVatReturn(context, { claimsCardCredit: true }))

  it('stops at 10,000,000 a year', async () => {
    await addCardSale(900_000_000, '2026-12-01')

    expect((await readWorksheet()).lines[20].tax).toBe(10_000_000n)
  })

  it('gives Period 2 what Period 1 left of the cap', async () => {
    await addCardSale(500_000_000, '2026-03-01')
    await addCardSale(500_000_000, '2026-12-01')

    expect((await readWorksheet()).lines[20].tax).toBe(10_000_000n - 7_150_000n)
  })

  it.each([
    ['is 1.3% through 2027', 2027, 10_000_000, 143_000n],
    ['is 1% from 2028', 2028, 10_000_000, 110_000n],
    ['stops at 5,000,000 from 2028', 2028, 900_000_000, 5_000_000n],
  ])('%s', async (_name, year, supplyAmount, expected) => {
    await addCardSale(supplyAmount, `${year}-12-01`)

    expect((await readWorksheet({ year, half: 2 })).lines[20].tax).toBe(expected)
  })

  it('is not given to a corporation', async () => {
    await addCardSale(10_000_000, '2026-12-01')
    await addVatReturn(context, { businessType: 'smallCorporation', claimsCardCredit: true })

    expect((await readWorksheet()).lines[20].tax).toBe(0n)
  })

  it('leaves the notice refundable', async () => {
    await addCardSale(10_000_000, '2026-12-01')
    await addPurchase(9_000_000)
    await addPeriodFigures(context, { preliminaryPaid: 600_000 })

    expect((await readWorksheet()).lines).toMatchObject({
      20: { tax: 100_000n },
      30: { tax: -600_000n },
    })
  })
})

describe('line 19', () => {
  it.each([
    [{ year: 2025, half: 2 } as const, '2025-12-01', 10_000n],
    [{ year: 2026, half: 1 } as const, '2026-01-02', 5_000n],
  ])('takes the e-filing credit of %o from its deadline', async (period, date, expected) => {
    await addSale(1_000_000, { date })

    expect((await readWorksheet(period)).lines[19].tax).toBe(expected)
  })

  it('has no e-filing credit with neither sales nor purchases', async () => {
    expect((await readWorksheet()).lines[19].tax).toBe(0n)
  })

  it('limits other credits to the tax that remains', async () => {
    await addSale(1_000_000)
    await addVatReturn(context, { claimsEFilingCredit: true, otherCredit: 500_000 })

    expect((await readWorksheet()).credits).toMatchObject({ otherCredit: 95_000n })
  })
})

describe('a quarterly corporation', () => {
  const QUARTERLY = { businessType: 'quarterlyCorporation', claimsEFilingCredit: true } as const

  beforeEach(async () => {
    await addVatReturn(context, QUARTERLY)
    await addPurchase(3_000_000, { date: '2026-09-30' })
    await addSale(5_000_000, { date: '2026-10-01' })
  })

  it('files the first three months, without the e-filing credit', async () => {
    expect((await readWorksheet(PERIOD_2, 'preliminary')).lines[30].tax).toBe(-300_000n)
  })

  it('subtracts the preliminary refund on line 23', async () => {
    expect((await readWorksheet()).lines).toMatchObject({
      23: { tax: 300_000n },
      30: { tax: 195_000n },
    })
  })

  it('leaves line 23 empty after an early refund', async () => {
    await addVatReturn(context, { ...QUARTERLY, id: '2026-2-preliminary', isEarlyRefund: true })

    expect((await readWorksheet()).lines[23].tax).toBe(0n)
  })

  it('has no notice on line 24', async () => {
    await addPeriodFigures(context, { preliminaryPaid: 700_000 })

    expect((await readWorksheet()).lines[24].tax).toBe(0n)
  })
})
