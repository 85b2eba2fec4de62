import { beforeEach, describe, expect, it } from 'vitest'

import type { NamedBytes } from '@/test/fake-files'
import { createCardPurchaseFile, createInvoiceFile, createTextFile } from '@/test/import-files'
import { importFiles } from '@/test/import-helpers'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

const createSheet = (header: string, cells: string) =>
  createTextFile(`날짜,구분,거래처,${header}`, `2026-12-15,매입,한빛상사,${cells}`)

/** The same purchase of 100,000 from 한빛상사 in each list. */
const FILES: Record<string, NamedBytes> = {
  invoice: createInvoiceFile('매입', [{}]),
  nonDeductibleSlip: createCardPurchaseFile([{ label: '불공제' }]),
  sheet: createSheet('공급가액', '100000'),
  nonDeductibleSheet: createSheet('공급가액,과세구분', '100000,불공제'),
  fixedAssetSheet: createSheet('공급가액,고정자산', '100000,Y'),
}

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

function listPermutations(names: string[]): string[][] {
  if (names.length < 2) return [names]
  return names.flatMap((first) =>
    listPermutations(names.filter((name) => name !== first)).map((rest) => [first, ...rest]),
  )
}

describe.each([
  [['sheet', 'nonDeductibleSlip'], { taxCategory: 'nonDeductible' }],
  [['sheet', 'nonDeductibleSlip', 'invoice'], { taxCategory: 'taxable' }],
  [['nonDeductibleSheet', 'nonDeductibleSlip', 'invoice'], { taxCategory: 'nonDeductible' }],
  [['fixedAssetSheet', 'invoice'], { isFixedAsset: true }],
])('%j give one purchase with %j', (names, expected) => {
  it.each(listPermutations(names).map((order) => [order]))('in the order %j', async (order) => {
    for (const name of order) await importFiles(context, [FILES[name]])
    expect(await readAllTransactions(context)).toMatchObject([expected])
  })
})

describe('a typed purchase', () => {
  const PURCHASE = { type: 'purchase', counterpartyName: '한빛상사' } as const

  it('becomes non-deductible when its card slip says so', async () => {
    await addTransaction(context, PURCHASE)
    await importFiles(context, [FILES.nonDeductibleSlip])
    expect(await readAllTransactions(context)).toMatchObject([{ taxCategory: 'nonDeductible' }])
  })

  it.each(['taxable', 'nonDeductible'] as const)(
    'is %s again after a 불공제 slip and then an invoice',
    async (taxCategory) => {
      await addTransaction(context, { ...PURCHASE, taxCategory })
      await importFiles(context, [FILES.nonDeductibleSlip, FILES.invoice])
      expect(await readAllTransactions(context)).toMatchObject([{ taxCategory }])
    },
  )

  it('keeps its printed VAT when the row states only a total', async () => {
    await addTransaction(context, { ...PURCHASE, supplyAmount: 100_001, vatAmount: 9999 })
    await importFiles(context, [createSheet('합계', '110000')])
    expect(await readAllTransactions(context)).toMatchObject([{ vatAmount: 9999 }])
  })

  it('takes the VAT that the row states, although it was exempt', async () => {
    await addTransaction(context, { ...PURCHASE, supplyAmount: 110_000, taxCategory: 'exempt' })
    await importFiles(context, [createSheet('합계,부가세', '110000,10000')])
    expect(await readAllTransactions(context)).toMatchObject([
      { taxCategory: 'taxable', vatAmount: 10_000 },
    ])
  })
})
