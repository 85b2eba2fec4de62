import * as fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'

import { parseBackup } from '@/features/backup/backup-parser'
import { exportBackup } from '@/features/backup/export-service'
import { restoreBackup } from '@/features/backup/restore-service'
import { readFilingSources, readInvoiceSummary } from '@/features/filing/filing-service'
import { buildWorksheet } from '@/features/filing/worksheet'
import { getMonthBounds } from '@/lib/dates'
import { applySign } from '@/lib/ledger'
import { createFakeFiles } from '@/test/fake-files'
import {
  createCardSalesFile,
  createCashReceiptFile,
  createInvoiceFile,
  createTextFile,
} from '@/test/import-files'
import { importAnswering, importFiles, previewFiles } from '@/test/import-helpers'
import { addTransaction, readAllTransactions, type TransactionFields } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import type { OverlapAnswer } from './overlap-answer'

const PERIOD = { year: 2026, half: 2 } as const
const createCardFile = (total: number) => createCardSalesFile({ '2026-11': total })
const CARD_SALES = createCardFile(660_000)
const CASH_RECEIPTS = createCashReceiptFile('매출', [
  { date: '2026-11-03', supply: 30_000 },
  { date: '2026-11-09', supply: 20_000 },
])

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

/** Ten days of 100,000 before VAT, with the form's default evidence. */
async function typeTakings(fields: TransactionFields = {}) {
  for (let day = 10; day < 20; day += 1)
    await addTransaction(context, { date: `2026-11-${day}`, ...fields })
}

function answerCardQuestion(answer: Partial<OverlapAnswer>) {
  const fullAnswer = { isInTakings: true, isInNamedSales: false, invoicedAmount: 0, ...answer }
  return { overlaps: new Map([['2026-11/card', fullAnswer]]) }
}

async function sumSales(field: 'supplyAmount' | 'vatAmount' | 'totalAmount' = 'supplyAmount') {
  const rows = await readAllTransactions(context)
  return rows.reduce((sum, row) => sum + applySign(row[field], row.isCreditNote), 0)
}

/** The supply amounts of return lines 1, 3 and 4. */
async function readSalesLines() {
  const { lines } = buildWorksheet(await readFilingSources(context, PERIOD), {
    period: PERIOD,
    kind: 'final',
  })
  return [lines[1], lines[3], lines[4]].map((line) => Number(line.amount))
}

describe("a café's daily takings", () => {
  it('are counted once with the card sales, under default settings', async () => {
    await typeTakings()
    await importFiles(context, [CARD_SALES])
    expect([await sumSales(), await sumSales('vatAmount')]).toEqual([1_000_000, 100_000])
  })

  it('are shown beside the card total', async () => {
    await typeTakings()
    expect((await previewFiles(context, [CARD_SALES])).overlaps).toMatchObject([
      { month: '2026-11', source: 'card', receiptTotal: 660_000, takingsTotal: 1_100_000 },
    ])
  })

  it.each([
    [{ evidenceType: 'taxInvoice' }, [400_000, 600_000, 0]],
    [{ evidenceType: 'taxInvoice', counterpartyName: '매장' }, [400_000, 600_000, 0]],
    [{ evidenceType: 'none' }, [0, 600_000, 400_000]],
    [{ evidenceType: 'card' }, [0, 1_000_000, 0]],
  ] as const)('typed as %j give lines 1, 3 and 4 of %j', async (fields, expected) => {
    await typeTakings(fields)
    await importFiles(context, [CARD_SALES])
    expect(await readSalesLines()).toEqual(expected)
  })

  it.each([
    ['exempt', 660_000, 0],
    ['zeroRated', 660_000, 0],
    ['exempt', 1_550_000, 500_000],
  ] as const)(
    'that are %s leave, of card sales of %i, %i on line 3',
    async (taxCategory, total, line3) => {
      await typeTakings({ taxCategory })
      await importFiles(context, [createCardFile(total)])
      expect(await readSalesLines()).toEqual([0, line3, 0])
    },
  )

  it('stay as they were typed', async () => {
    await typeTakings()
    const typed = await readAllTransactions(context)
    await importFiles(context, [CARD_SALES])
    expect(await readAllTransactions(context)).toEqual(expect.arrayContaining(typed))
  })

  it.each([
    ['card sales first', [[CARD_SALES], [CASH_RECEIPTS]]],
    ['cash receipts first', [[CASH_RECEIPTS], [CARD_SALES]]],
    ['both at once', [[CASH_RECEIPTS, CARD_SALES]]],
  ])('include cash receipts too, with %s', async (_, picks) => {
    await typeTakings({ evidenceType: 'none' })
    for (const files of picks) await importFiles(context, files)
    expect(await readSalesLines()).toEqual([0, 650_000, 350_000])
  })

  it.each([
    [880_000, [200_000, 800_000, 0]],
    [220_000, [800_000, 200_000, 0]],
    [1_650_000, [0, 1_500_000, 0]],
    [0, [1_000_000, 0, 0]],
  ])('follow a later card total of %i', async (total, expected) => {
    await typeTakings()
    await importFiles(context, [CARD_SALES])
    await importFiles(context, [createCardFile(total)])
    expect(await readSalesLines()).toEqual(expected)
  })

  it('are offset when their spreadsheet arrives after the card sales', async () => {
    await importFiles(context, [CARD_SALES])
    await importFiles(context, [createTextFile('날짜,구분,공급가액', '2026-11-02,매출,1000000')])
    expect(await sumSales()).toBe(1_000_000)
  })

  it('are offset by importing the file again, when they were typed after it', async () => {
    await importFiles(context, [CARD_SALES])
    await typeTakings()
    await importFiles(context, [CARD_SALES])
    expect(await sumSales()).toBe(1_000_000)
  })

  it('need no change when the same files are picked again', async () => {
    await typeTakings()
    await importFiles(context, [CARD_SALES, CASH_RECEIPTS])
    expect(await previewFiles(context, [CARD_SALES, CASH_RECEIPTS])).toMatchObject({
      hasChanges: false,
    })
  })

  it('are not offset by a receipt that was matched with a typed entry', async () => {
    await typeTakings()
    await addTransaction(context, { date: '2026-11-03', supplyAmount: 30_000 })
    await importAnswering(context, [CASH_RECEIPTS], true)
    expect(await sumSales()).toBe(1_030_000)
  })

  it('keep the answer that card sales are separate, through a backup and a later file', async () => {
    await typeTakings()
    await importFiles(context, [CARD_SALES], answerCardQuestion({ isInTakings: false }))
    const { backupStore, sharedBackups } = createFakeFiles()
    await exportBackup(context, backupStore)
    await restoreBackup(context, await parseBackup(sharedBackups.join()))
    await importFiles(context, [createCardFile(770_000), CASH_RECEIPTS])
    expect(await sumSales()).toBe(1_700_000)
  })

  it('leave the month at the larger of the takings and the receipts, to the won', async () => {
    const amounts = fc.array(fc.integer({ min: 100, max: 900_000 }), { minLength: 1, maxLength: 5 })
    const cardTotals = fc.integer({ min: 100, max: 3_000_000 })
    const property = fc.asyncProperty(
      amounts,
      amounts,
      cardTotals,
      async (typed, receipts, cardTotal) => {
        context = await createTestContext()
        for (const supplyAmount of typed) {
          await addTransaction(context, {
            date: '2026-11-20',
            supplyAmount,
            evidenceType: supplyAmount % 2 ? 'none' : 'taxInvoice',
          })
        }
        const typedTotal = await sumSales('totalAmount')
        const trades = receipts.map((supply) => ({
          date: '2026-11-02',
          supply,
          vat: Math.floor(supply / 10),
        }))
        await importFiles(context, [createCashReceiptFile('매출', trades)])
        await importFiles(context, [createCardFile(cardTotal)])
        const receiptTotal = trades.reduce((sum, { supply, vat }) => sum + supply + vat, cardTotal)
        expect(await sumSales('totalAmount')).toBe(Math.max(typedTotal, receiptTotal))
      },
    )
    await fc.assert(property, { seed: 4, numRuns: 100 })
  })
})

describe('invoiced sales', () => {
  const INVOICES = createInvoiceFile('매출', [{ date: '2026-11-05', supply: 500_000 }])

  it('stay in the invoice summary when card sales exceed the takings', async () => {
    await typeTakings()
    await addTransaction(context, {
      date: '2026-11-05',
      supplyAmount: 700_000,
      counterpartyName: '다온',
    })
    await importFiles(context, [createCardFile(2_200_000)])
    const summary = await readInvoiceSummary(context, 'sale', getMonthBounds('2026-11'))
    expect(summary.map((row) => row.supplyAmount).filter(Boolean)).toEqual([700_000n])
  })

  it('are separate from card sales until the user says otherwise', async () => {
    await importFiles(context, [INVOICES, CARD_SALES])
    expect(await readSalesLines()).toEqual([500_000, 600_000, 0])
  })

  it.each([
    [220_000, 400_000],
    [9_000_000, 100_000],
  ])('stay on line 1 when %i of them was paid by card', async (invoicedAmount, line3) => {
    await importFiles(context, [INVOICES, CARD_SALES], answerCardQuestion({ invoicedAmount }))
    expect(await readSalesLines()).toEqual([500_000, line3, 0])
  })

  it('keep the amount paid by card when a later file changes the total', async () => {
    await importFiles(
      context,
      [INVOICES, CARD_SALES],
      answerCardQuestion({ invoicedAmount: 220_000 }),
    )
    await importFiles(context, [createCardFile(880_000)])
    expect(await readSalesLines()).toEqual([500_000, 600_000, 0])
  })

  it('move to line 3 when the user calls typed ones daily takings', async () => {
    await addTransaction(context, {
      date: '2026-11-05',
      supplyAmount: 700_000,
      counterpartyName: '매장',
    })
    await importFiles(context, [CARD_SALES], answerCardQuestion({ isInNamedSales: true }))
    expect(await readSalesLines()).toEqual([100_000, 600_000, 0])
  })
})
