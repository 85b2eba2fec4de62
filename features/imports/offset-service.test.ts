import { beforeEach, describe, expect, it } from 'vitest'

import { updateSettings } from '@/features/settings/settings-repository'
import {
  deleteTransaction,
  undoTransactionDeletion,
} from '@/features/transactions/transaction-service'
import { applySign } from '@/lib/ledger'
import {
  createCardSalesFile,
  createCashReceiptFile,
  createInvoiceFile,
  createTextFile,
} from '@/test/import-files'
import { importFiles, readImportedTables, undoImport } from '@/test/import-helpers'
import { addTransaction, readAllTransactions, saveFields } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { answerTakingsQuestion, NO_OFFSET_UPDATE } from './offset-service'

const createCardFile = (total: number) => createCardSalesFile({ '2026-12': total })
/** A supply of 60,000. A typed sale is 100,000 unless it says otherwise. */
const CARD_SALES = createCardFile(66_000)

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function sumSupply() {
  const rows = await readAllTransactions(context)
  return rows.reduce((sum, row) => sum + applySign(row.supplyAmount, row.isCreditNote), 0)
}

async function listOffsets() {
  return (await readAllTransactions(context)).filter((row) => row.isCreditNote)
}

async function listReceipts() {
  return (await readAllTransactions(context)).filter((row) => row.evidenceType !== 'taxInvoice')
}

function answerCardQuestion(isInTakings: boolean) {
  return answerTakingsQuestion(context, { id: '2026-12/card', isInTakings })
}

describe('takings typed after the card file', () => {
  beforeEach(() => importFiles(context, [CARD_SALES]))

  it('raise a question with both sums', async () => {
    expect((await saveFields(context)).offsets.openQuestions).toMatchObject([
      { id: '2026-12/card', receiptTotal: 66_000, takingsTotal: 110_000 },
    ])
  })

  it('are not offset before the answer', async () => {
    await addTransaction(context)
    expect(await sumSupply()).toBe(160_000)
  })

  it.each([
    [true, 100_000],
    [false, 160_000],
  ])('under the answer %s give sales of %i', async (isInTakings, expected) => {
    await addTransaction(context)
    await answerCardQuestion(isInTakings)
    expect(await sumSupply()).toBe(expected)
  })

  it.each([true, false])('raise no second question after the answer %s', async (isInTakings) => {
    await addTransaction(context)
    await answerCardQuestion(isInTakings)
    expect((await saveFields(context)).offsets.openQuestions).toEqual([])
  })

  it('raise the question when the preview asked only about invoices', async () => {
    await importFiles(context, [createInvoiceFile('매출', [{}])])
    expect((await saveFields(context)).offsets.openQuestions).toHaveLength(1)
  })

  it('keep their answer when a later card total is undone', async () => {
    await importFiles(context, [createCardFile(77_000)])
    await addTransaction(context)
    await answerCardQuestion(true)
    await undoImport(context)
    expect(await listOffsets()).toMatchObject([{ totalAmount: 66_000 }])
  })

  it('raise the question again when the import that answered it is undone', async () => {
    await importFiles(context, [createTextFile('날짜,구분,공급가액', '2026-12-02,매출,500')])
    await addTransaction(context)
    expect((await undoImport(context)).offsets.openQuestions).toHaveLength(1)
  })

  it("get an offset with a memo in the app's language", async () => {
    await context.database.write((executor) => updateSettings(executor, { language: 'ko' }))
    await addTransaction(context)
    await answerCardQuestion(true)
    expect(await listOffsets()).toMatchObject([{ memo: expect.stringContaining('중복 차감') }])
  })

  it.each([{ type: 'purchase' }, { date: '2026-11-30' }] as const)(
    'are not involved in saving %j',
    async (fields) => {
      await addTransaction(context)
      expect((await saveFields(context, fields)).offsets).toEqual(NO_OFFSET_UPDATE)
    },
  )
})

describe('takings of 40,000 that include the card sales', () => {
  let takingsId: string
  beforeEach(async () => {
    takingsId = (await addTransaction(context, { supplyAmount: 40_000 })).id
    await importFiles(context, [CARD_SALES])
  })

  it('report the offset that a save changes', async () => {
    const { offsets } = await saveFields(context)
    expect(offsets).toMatchObject({ hasChanged: true, offsetTotal: 66_000, openQuestions: [] })
  })

  it('report no change when the offset stays', async () => {
    await addTransaction(context)
    expect((await saveFields(context)).offsets.hasChanged).toBe(false)
  })

  it.each([{ date: '2026-11-30' }, { type: 'purchase' }] as const)(
    'lose their offset when they are changed to %j',
    async (fields) => {
      await addTransaction(context, { id: takingsId, ...fields })
      expect(await listOffsets()).toEqual([])
    },
  )

  it.each([
    ['the takings', async () => takingsId],
    ['the card total', async () => (await listReceipts())[0].id],
    ['the offset', async () => (await listOffsets())[0].id],
  ])('are offset again when deleting %s is undone', async (_, getId) => {
    await undoTransactionDeletion(context, await deleteTransaction(context, await getId()))
    expect(await listOffsets()).toMatchObject([{ supplyAmount: 40_000 }])
  })

  it('stay separate after the user deletes the offset', async () => {
    const [offset] = await listOffsets()
    await deleteTransaction(context, offset.id)
    await addTransaction(context)
    expect(await sumSupply()).toBe(200_000)
  })

  it('change only the memo of an offset that the user edits', async () => {
    const [offset] = await listOffsets()
    await addTransaction(context, { id: offset.id, supplyAmount: 5, memo: '12월 카드' })
    expect(await listOffsets()).toEqual([
      { ...offset, memo: '12월 카드', updatedAt: expect.any(String) },
    ])
  })

  it('leave only what was typed when the import is undone after a recomputation', async () => {
    await addTransaction(context)
    const { keptCount } = await undoImport(context)
    expect([keptCount, await sumSupply()]).toEqual([0, 140_000])
  })

  it('have one offset when an import that removed it is undone after a save added it', async () => {
    await importFiles(context, [createTextFile('날짜,구분,공급가액', '2026-12-02,매출,-40000')])
    await addTransaction(context)
    await undoImport(context)
    expect(await listOffsets()).toMatchObject([{ supplyAmount: 60_000 }])
  })
})

describe.each([0, 1])('deleting cash receipt %i of two', (index) => {
  let receiptId: string
  beforeEach(async () => {
    await addTransaction(context)
    await importFiles(context, [createCashReceiptFile('매출', [{ supply: 100 }, { supply: 200 }])])
    receiptId = (await listReceipts())[index].id
  })

  it('keeps the answer', async () => {
    await deleteTransaction(context, receiptId)
    expect(await sumSupply()).toBe(100_000)
  })

  it('and undoing it leaves the same keys', async () => {
    const listKeys = async () =>
      (await readImportedTables(context)).importKeys.map(({ key }) => key)
    const before = await listKeys()
    await undoTransactionDeletion(context, await deleteTransaction(context, receiptId))
    expect(await listKeys()).toEqual(before)
  })
})
