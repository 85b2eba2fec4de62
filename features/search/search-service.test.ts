import { beforeAll, describe, expect, it } from 'vitest'

import { listTransactionPage } from '@/features/transactions/transaction-repository'
import { getPeriodBounds } from '@/lib/periods'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { buildSearchCondition } from './search-repository'
import { readLedgerYears, readSearchTotals } from './search-service'

let context

beforeAll(async () => {
  context = await createTestContext()
  await addTransaction(context, {
    id: 'logo',
    date: '2024-03-02',
    counterpartyName: '한빛상사',
    memo: 'Logo design',
  })
  await addTransaction(context, {
    id: 'toner',
    type: 'purchase',
    supplyAmount: 50_000,
    memo: '토너 10% 할인',
  })
  await addTransaction(context, {
    id: 'return',
    counterpartyName: '한빛상사',
    supplyAmount: 30_000,
    isCreditNote: true,
  })
})

function readPage(filter, page = { cursor: null, limit: 10 }) {
  return context.database.read((executor) =>
    listTransactionPage(executor, buildSearchCondition(filter), page),
  )
}

describe('search', () => {
  it.each([
    [{ text: 'ㅎㅂ' }, ['return', 'logo']],
    [{ text: 'LOGO' }, ['logo']],
    [{ text: '%' }, ['toner']],
    [{ text: '_' }, []],
    [{ text: '50000' }, ['toner']],
    [{ text: '55,000원' }, ['toner']],
    [{ type: 'purchase' }, ['toner']],
    [{ text: '한빛', range: getPeriodBounds({ year: 2024, half: 1 }) }, ['logo']],
  ])('filters by %j', async (filter, expectedIds) => {
    expect((await readPage(filter)).map(({ id }) => id)).toEqual(expectedIds)
  })

  it('continues a page within one day', async () => {
    const [cursor] = await readPage({}, { cursor: null, limit: 1 })

    expect(await readPage({}, { cursor, limit: 10 })).toMatchObject([
      { id: 'toner' },
      { id: 'logo' },
    ])
  })

  it('totals the result with credit notes subtracted', async () => {
    expect(await readSearchTotals(context, { text: '한빛' })).toEqual([
      { type: 'sale', transactionCount: 2, supplyAmount: 70_000n, vatAmount: 7_000n },
    ])
  })

  it('lists only the years that have a transaction', async () => {
    expect(await readLedgerYears(context)).toEqual([2026, 2024])
  })
})
