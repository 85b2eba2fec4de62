import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { listTaxClassTotals } from '@/features/transactions/totals-repository'
import { EVIDENCE_TYPES, TRANSACTION_TYPES } from '@/lib/ledger'
import { MAX_AMOUNT } from '@/lib/vat'
import { addTransaction, readAllCounterparties } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { editCounterparty, mergeCounterparties, readCounterpartyPage } from './counterparty-service'

const DAON_NUMBER = '124-81-00998'

/** Daon has a business number, and Hanbit has none. */
async function createTwoCounterparties() {
  const context = await createTestContext()
  const daonId = (await addTransaction(context, { counterpartyName: 'Daon' })).counterpartyId
  const hanbitId = (await addTransaction(context, { counterpartyName: 'Hanbit' })).counterpartyId
  await editCounterparty(context, { id: daonId, name: 'Daon', businessNumber: DAON_NUMBER })
  return { context, daonId, hanbitId }
}

describe('editCounterparty', () => {
  it('finds a counterparty by its new name', async () => {
    const { context, hanbitId } = await createTwoCounterparties()

    await editCounterparty(context, { id: hanbitId, name: '한빛상사', businessNumber: '' })

    expect(await readCounterpartyPage(context, { text: 'ㅎㅂ' }, '')).toMatchObject([
      { id: hanbitId },
    ])
  })

  it.each([
    [{ name: ' ' }, { name: 'nameRequired' }],
    [{ name: 'a'.repeat(61) }, { name: 'nameTooLong' }],
    [{ name: 'DA ON' }, { name: 'nameTaken' }],
    [{ businessNumber: '124-81' }, { businessNumber: 'numberIncomplete' }],
    [{ businessNumber: '116-82-00278' }, { businessNumber: 'numberInvalid' }],
    [{ businessNumber: DAON_NUMBER }, { businessNumber: 'numberTaken' }],
  ])('refuses %j', async (fields, codes) => {
    const { context, hanbitId } = await createTwoCounterparties()

    const edit = editCounterparty(context, {
      id: hanbitId,
      name: 'Hanbit',
      businessNumber: '',
      ...fields,
    })

    await expect(edit).rejects.toMatchObject({ codes })
  })
})

describe('readCounterpartyPage', () => {
  it('finds a counterparty by part of its business number', async () => {
    const { context } = await createTwoCounterparties()

    expect(await readCounterpartyPage(context, { text: '81-009' }, '')).toMatchObject([
      { name: 'Daon' },
    ])
  })
})

describe('mergeCounterparties', () => {
  it("gives the target the source's uses and business number", async () => {
    const { context, daonId, hanbitId } = await createTwoCounterparties()

    await mergeCounterparties(context, { sourceId: daonId, targetId: hanbitId })

    expect(await readAllCounterparties(context)).toMatchObject([
      { name: 'Hanbit', useCount: 2, businessNumber: '1248100998' },
    ])
  })

  it('refuses two different business numbers', async () => {
    const { context, daonId, hanbitId } = await createTwoCounterparties()
    await editCounterparty(context, { id: hanbitId, name: 'Hanbit', businessNumber: '1234567891' })

    await expect(
      mergeCounterparties(context, { sourceId: daonId, targetId: hanbitId }),
    ).rejects.toThrow('cannot be merged')
  })

  it('changes no period total', async () => {
    const anyTransaction = fc.record({
      date: fc.constantFrom('2026-01-01', '2026-06-30', '2026-07-01', '2026-12-31'),
      type: fc.constantFrom(...TRANSACTION_TYPES),
      evidenceType: fc.constantFrom(...EVIDENCE_TYPES),
      taxCategory: fc.constantFrom('taxable', 'zeroRated', 'exempt'),
      isCreditNote: fc.boolean(),
      supplyAmount: fc.integer({ min: 1, max: MAX_AMOUNT }),
      counterpartyName: fc.constantFrom('Daon', 'Hanbit', 'Nuri', null),
    })
    const year = { startDate: '2026-01-01', endDate: '2026-12-31' }

    await fc.assert(
      fc.asyncProperty(fc.array(anyTransaction, { maxLength: 30 }), async (rows) => {
        const { context, daonId, hanbitId } = await createTwoCounterparties()
        for (const row of rows) await addTransaction(context, row)
        const readTotals = () =>
          context.database.read((executor) => listTaxClassTotals(executor, year))
        const totalsBefore = await readTotals()

        await mergeCounterparties(context, { sourceId: daonId, targetId: hanbitId })

        expect(await readTotals()).toEqual(totalsBefore)
      }),
      { seed: 6, numRuns: 60 },
    )
  })
})
