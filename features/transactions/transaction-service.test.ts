import { describe, expect, it } from 'vitest'

import { insertRows } from '@/db/insert-rows'
import { importKeys } from '@/db/schema'
import { addTransaction, readAllCounterparties, readAllTransactions } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { listImportKeys } from './transaction-repository'
import {
  deleteTransaction,
  readUsualTaxDetails,
  undoTransactionDeletion,
} from './transaction-service'

describe('saveTransaction', () => {
  it('writes one record when one id is saved twice', async () => {
    const context = await createTestContext()

    await Promise.all([
      addTransaction(context, { id: 'draft' }),
      addTransaction(context, { id: 'draft' }),
    ])

    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('keeps the first spelling of a counterparty', async () => {
    const context = await createTestContext()

    await addTransaction(context, { counterpartyName: '㈜한빛' })
    await addTransaction(context, { counterpartyName: '(주) 한빛' })

    expect(await readAllCounterparties(context)).toMatchObject([{ name: '㈜한빛', useCount: 2 }])
  })

  it('does not count an edit as another use of the counterparty', async () => {
    const context = await createTestContext()
    const { id } = await addTransaction(context, { counterpartyName: 'Hanbit' })

    await addTransaction(context, { id, counterpartyName: 'Hanbit', memo: 'Edited' })

    expect(await readAllCounterparties(context)).toMatchObject([{ useCount: 1 }])
  })

  it('creates no counterparty for a transaction that it refuses', async () => {
    const context = await createTestContext()

    await expect(
      addTransaction(context, { counterpartyName: 'Hanbit', supplyAmount: -5 }),
    ).rejects.toThrow('must be an integer from 1 to 9999999999999, received -5')

    expect(await readAllCounterparties(context)).toEqual([])
  })

  it('stores a memo that looks like SQL as text', async () => {
    const context = await createTestContext()
    const memo = "'); drop table transactions; --"

    await addTransaction(context, { memo })

    expect(await readAllTransactions(context)).toMatchObject([{ memo }])
  })
})

describe('deleteTransaction', () => {
  it('keeps the counterparty', async () => {
    const context = await createTestContext()
    const { id } = await addTransaction(context, { counterpartyName: 'Hanbit' })

    await deleteTransaction(context, id)

    expect(await readAllCounterparties(context)).toHaveLength(1)
  })

  it('is undone with the import keys of the transaction', async () => {
    const context = await createTestContext()
    const { id } = await addTransaction(context)
    const keys = [{ key: 'invoice-1', transactionId: id }]
    await context.database.write((executor) => insertRows(executor, importKeys, keys))

    await undoTransactionDeletion(context, await deleteTransaction(context, id))

    expect(await context.database.read((executor) => listImportKeys(executor, id))).toEqual(keys)
  })
})

describe('readUsualTaxDetails', () => {
  it('starts a sale from the evidence last used, whatever its date', async () => {
    const context = await createTestContext()
    await addTransaction(context, { date: '2026-12-20' })
    await addTransaction(context, { date: '2026-12-01', evidenceType: 'card' })

    expect(await readUsualTaxDetails(context, 'sale', '')).toMatchObject({ evidenceType: 'card' })
  })

  it("does not apply a counterparty's purchase details to a sale", async () => {
    const context = await createTestContext()
    await addTransaction(context, {
      type: 'purchase',
      counterpartyName: 'Nuri',
      taxCategory: 'exempt',
    })

    expect(await readUsualTaxDetails(context, 'sale', 'Nuri')).toMatchObject({
      taxCategory: 'taxable',
    })
  })
})
