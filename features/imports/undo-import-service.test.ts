import { beforeEach, describe, expect, it } from 'vitest'

import type { Transaction } from '@/db/schema'
import {
  editCounterparty,
  mergeCounterparties,
} from '@/features/counterparties/counterparty-service'
import { deleteTransaction } from '@/features/transactions/transaction-service'
import { applySign } from '@/lib/ledger'
import {
  createCardPurchaseFile,
  createCardSalesFile,
  createInvoiceFile,
  readSample,
} from '@/test/import-files'
import {
  importAnswering,
  importFiles,
  previewFiles,
  readImportedTables,
  undoImport,
} from '@/test/import-helpers'
import { addTransaction, readAllCounterparties, readAllTransactions } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { readLastImport } from './undo-import-service'

const INVOICE = createInvoiceFile('매입', [{ date: '2026-12-14' }])
const createCardFile = (total: number) => createCardSalesFile({ '2026-12': total })

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function getTransaction(isMatch: (row: Transaction) => boolean = () => true) {
  const transaction = (await readAllTransactions(context)).find(isMatch)
  if (!transaction) throw new Error('The ledger must hold a matching transaction')
  return transaction
}

async function getCounterpartyId(name: string) {
  return (await readAllCounterparties(context)).find((row) => row.name === name)?.id ?? ''
}

async function sumSupply() {
  const rows = await readAllTransactions(context)
  return rows.reduce((sum, row) => sum + applySign(row.supplyAmount, row.isCreditNote), 0)
}

describe('undoLastImport', () => {
  it.each([
    ['new rows', [readSample('tax-invoice-sales.xls')]],
    ['a match with a typed entry', [INVOICE]],
    ['a changed deduction', [createCardPurchaseFile([{ supply: 500, label: '불공제' }])]],
    ['a changed card total', [createCardFile(77_000)]],
    ['a card total of 0', [createCardFile(0)]],
  ])('puts everything back after %s', async (_, files) => {
    await addTransaction(context, { type: 'purchase', counterpartyName: '한빛상사' })
    await addTransaction(context)
    const slip = { supply: 500, name: '새롬인쇄', businessNumber: '999-81-00029' }
    await importFiles(context, [
      createCardFile(55_000),
      createCardPurchaseFile([slip, { supply: 500 }]),
    ])
    const before = await readImportedTables(context)

    await importFiles(context, files)
    expect(await readImportedTables(context)).not.toEqual(before)
    await undoImport(context)

    expect(await readImportedTables(context)).toEqual(before)
  })

  it('takes back a business number that the import gave', async () => {
    await addTransaction(context, { counterpartyName: '한빛상사' })
    const before = await readAllCounterparties(context)
    await importFiles(context, [INVOICE])
    await undoImport(context)
    expect(await readAllCounterparties(context)).toEqual(before)
  })

  it('leaves nothing to undo', async () => {
    await importFiles(context, [INVOICE])
    await undoImport(context)
    expect(await readLastImport(context)).toBeNull()
  })

  it('is not displaced by an import that changed nothing', async () => {
    await importFiles(context, [INVOICE])
    await importFiles(context, [INVOICE])
    await undoImport(context)
    expect(await readAllTransactions(context)).toEqual([])
  })

  it('keeps a transaction that the user edited, and still knows its row', async () => {
    await importFiles(context, [INVOICE])
    const { id } = await getTransaction()
    await addTransaction(context, {
      id,
      type: 'purchase',
      counterpartyName: '한빛상사',
      memo: '고침',
    })

    expect(await undoImport(context)).toMatchObject({ keptCount: 1 })
    expect(await readAllTransactions(context)).toMatchObject([{ id, memo: '고침' }])
    expect(await previewFiles(context, [INVOICE])).toMatchObject({ knownCount: 1 })
  })

  it('does not bring back a matched entry that the user deleted', async () => {
    const { id } = await addTransaction(context, { type: 'purchase', counterpartyName: '한빛상사' })
    await importFiles(context, [INVOICE])
    await deleteTransaction(context, id)
    await undoImport(context)
    expect(await readAllTransactions(context)).toEqual([])
  })

  it('keeps a new counterparty that the user has used', async () => {
    await importFiles(context, [INVOICE])
    await addTransaction(context, { counterpartyName: '한빛상사' })
    await undoImport(context)
    expect(await readAllCounterparties(context)).toMatchObject([{ name: '한빛상사' }])
  })

  it('keeps a new counterparty that the user has renamed', async () => {
    await importFiles(context, [INVOICE])
    await editCounterparty(context, {
      id: await getCounterpartyId('한빛상사'),
      name: '한빛',
      businessNumber: '',
    })
    await undoImport(context)
    expect(await readAllCounterparties(context)).toMatchObject([{ name: '한빛' }])
  })

  it('restores a matched entry under the counterparty that its own was merged into', async () => {
    await addTransaction(context, { type: 'purchase', counterpartyName: '한빛' })
    await importAnswering(context, [INVOICE], true)
    const targetId = await getCounterpartyId('한빛상사')
    await mergeCounterparties(context, { sourceId: await getCounterpartyId('한빛'), targetId })
    await undoImport(context)
    expect(await readAllTransactions(context)).toMatchObject([
      { date: '2026-12-15', counterpartyId: targetId },
    ])
  })

  it('keeps the offset of a card total that stays because it was edited', async () => {
    await addTransaction(context)
    await importFiles(context, [createCardFile(55_000)])
    const { id, date } = await getTransaction((row) => row.evidenceType === 'card')
    await addTransaction(context, { id, date, evidenceType: 'card', supplyAmount: 60_000 })
    await undoImport(context)
    expect(await sumSupply()).toBe(100_000)
  })

  it('leaves no offset for a card total that the user deleted', async () => {
    await addTransaction(context)
    await importFiles(context, [createCardFile(55_000)])
    await importFiles(context, [createCardFile(77_000)])
    await deleteTransaction(
      context,
      (await getTransaction((row) => row.evidenceType === 'card')).id,
    )
    await undoImport(context)
    expect(await sumSupply()).toBe(100_000)
  })
})
