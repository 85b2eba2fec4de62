/** Imports mixed with typing and editing, in the orders that owners use, down to the return lines. */

import { beforeEach, describe, expect, it } from 'vitest'

import type { Transaction } from '@/db/schema'
import { readFilingSources } from '@/features/filing/filing-service'
import { buildWorksheet } from '@/features/filing/worksheet'
import { deleteTransaction } from '@/features/transactions/transaction-service'
import {
  createCardSalesFile,
  createFile,
  createInvoiceFile,
  createTextFile,
} from '@/test/import-files'
import { importFiles, undoImport } from '@/test/import-helpers'
import {
  addTransaction,
  readAllCounterparties,
  readAllTransactions,
  type TransactionFields,
} from '@/test/ledger-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTemporaryDatabasePath } from '@/test/temporary-database'
import { createTestContext, type TestContext } from '@/test/test-context'

const PERIOD = { year: 2026, half: 2 } as const
/** A supply of 600,000. */
const CARD_SALES = createCardSalesFile({ '2026-11': 660_000 })
/** 100,000 from 한빛상사 on 2026-12-15. */
const PURCHASE_INVOICE = createInvoiceFile('매입', [{}])

let context: TestContext
beforeEach(async () => {
  const connection = openNodeSqliteConnection(createTemporaryDatabasePath())
  context = await createTestContext({ connection })
})

async function readLines() {
  const sources = await readFilingSources(context, PERIOD)
  return buildWorksheet(sources, { period: PERIOD, kind: 'final' }).lines
}

/** Ten days of 100,000 before VAT. */
async function typeTakings(fields: TransactionFields = {}): Promise<Transaction[]> {
  const takings: Transaction[] = []
  for (let day = 10; day < 20; day += 1) {
    takings.push(await addTransaction(context, { date: `2026-11-${day}`, ...fields }))
  }
  return takings
}

describe('after card sales were offset against typed takings', () => {
  let takings: Transaction[]
  beforeEach(async () => {
    takings = await typeTakings()
    await importFiles(context, [CARD_SALES])
  })

  it('counts the card sales when the takings are deleted', async () => {
    for (const { id } of takings) await deleteTransaction(context, id)

    expect((await readLines())[9].amount).toBe(600_000n)
  })

  it('counts the takings when the card total is deleted', async () => {
    const transactions = await readAllTransactions(context)
    const cardTotal = transactions.find(({ evidenceType }) => evidenceType === 'card')

    await deleteTransaction(context, String(cardTotal?.id))

    expect((await readLines())[9].amount).toBe(1_000_000n)
  })

  it('leaves line 1 empty when the evidence of the takings is corrected', async () => {
    for (const { id, date } of takings) {
      await addTransaction(context, { id, date, evidenceType: 'none' })
    }

    expect((await readLines())[1].amount).toBe(0n)
  })
})

describe('takings that include the card sales', () => {
  it('are counted once when their last days are typed after the import', async () => {
    await addTransaction(context, { date: '2026-11-01' })
    await importFiles(context, [CARD_SALES])

    await typeTakings()

    expect((await readLines())[9].amount).toBe(1_100_000n)
  })

  it('are not taxed through the card total when they are exempt', async () => {
    await typeTakings({ taxCategory: 'exempt', evidenceType: 'card' })

    await importFiles(context, [CARD_SALES])

    expect((await readLines())[9].tax).toBe(0n)
  })
})

describe('a spreadsheet row that matches a stored transaction', () => {
  it.each([
    ['an exempt purchase', '매입', { type: 'purchase', taxCategory: 'exempt' }],
    ['a zero-rated sale', '매출', { type: 'sale', taxCategory: 'zeroRated' }],
  ] as const)('adds no VAT to %s when it states only a total', async (_, label, fields) => {
    await addTransaction(context, {
      ...fields,
      supplyAmount: 110_000,
      counterpartyName: '한빛상사',
    })

    await importFiles(context, [
      createTextFile('날짜,구분,거래처,합계', `2026-12-15,${label},한빛상사,110000`),
    ])

    expect((await readLines()).net.tax).toBe(0n)
  })

  const NON_DEDUCTIBLE_SHEET = createTextFile(
    '날짜,구분,거래처,공급가액,부가세,과세구분',
    '2026-12-15,매입,한빛상사,100000,10000,불공제',
  )

  it.each([
    ['before', [NON_DEDUCTIBLE_SHEET, PURCHASE_INVOICE]],
    ['after', [PURCHASE_INVOICE, NON_DEDUCTIBLE_SHEET]],
  ])('makes it non-deductible when it arrives %s the invoice', async (_, files) => {
    for (const file of files) await importFiles(context, [file])

    expect((await readLines())[17].tax).toBe(10_000n)
  })

  it('is counted once when its memo is corrected after an invoice moved its date', async () => {
    const createSheet = (memo: string) =>
      createTextFile('날짜,구분,거래처,공급가액,메모', `2026-12-14,매입,한빛상사,100000,${memo}`)
    await importFiles(context, [createSheet('자재')])
    await importFiles(context, [PURCHASE_INVOICE])

    await importFiles(context, [createSheet('자재 대금')])

    expect((await readLines())[10].amount).toBe(100_000n)
  })
})

describe('undoing an import', () => {
  it('removes a counterparty whose name ends in half of an emoji', async () => {
    const file = createFile([
      ['날짜', '구분', '거래처', '공급가액'],
      ['2026-12-15', '매출', '한빛\uD83D', 100_000],
    ])
    await importFiles(context, [file])

    await undoImport(context)

    expect(await readAllCounterparties(context)).toEqual([])
  })
})
