import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { generateLedger, insertLedger } from '@/bench/ledger-generator'
import { insertRows } from '@/db/insert-rows'
import { importKeys, vatPeriods, vatReturns } from '@/db/schema'
import { getNameKey, getNameKeys } from '@/lib/names'
import { AMOUNT_BASES, BUSINESS_TYPES, EVIDENCE_TYPES, hasVat, TAX_CATEGORIES } from '@/lib/ledger'
import { calculateAmountsWithVat, MAX_AMOUNT } from '@/lib/vat'
import { exportBackupText, readLedgerRows, restoreBackupText } from '@/test/backup-fixtures'
import { createTestContext } from '@/test/test-context'

import { BACKUP_LISTS } from './backup-format'
import { InvalidBackupError } from './backup-problem'

const SEED = 20261215

const createAmount = (min: number) => fc.integer({ min, max: MAX_AMOUNT })
const createText = (maxLength: number) => fc.string({ unit: 'binary', maxLength })
const timestamp = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2030-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString())
const manualSum = fc.option(fc.bigInt({ min: -(2n ** 63n), max: 2n ** 63n - 1n }))

const counterparty = fc
  .record({
    id: fc.uuid(),
    name: createText(60).filter((name) => name.trim() !== ''),
    lastUsedAt: timestamp,
    useCount: fc.nat(),
    businessNumber: fc.option(fc.stringMatching(/^\d{10}$/)),
  })
  .map((row) => ({ ...row, ...getNameKeys(row.name) }))

const createTransaction = (counterpartyIds: string[]) =>
  fc
    .record({
      id: fc.uuid(),
      date: fc.constantFrom('2024-02-29', '2026-06-30', '2026-07-01'),
      type: fc.constantFrom('sale' as const, 'purchase' as const),
      supplyAmount: createAmount(1),
      vatAmount: createAmount(0),
      enteredBasis: fc.constantFrom(...AMOUNT_BASES),
      counterpartyId: fc.constantFrom(null, ...counterpartyIds),
      memo: fc.option(createText(200)),
      createdAt: timestamp,
      updatedAt: timestamp,
      evidenceType: fc.constantFrom(...EVIDENCE_TYPES),
      taxCategory: fc.constantFrom(...TAX_CATEGORIES),
      isFixedAsset: fc.boolean(),
      isCreditNote: fc.boolean(),
    })
    .filter(
      (row) =>
        row.type === 'purchase' || (!row.isFixedAsset && row.taxCategory !== 'nonDeductible'),
    )
    .map((row) => ({
      ...row,
      ...calculateAmountsWithVat(
        row.supplyAmount,
        'supply',
        hasVat(row.taxCategory) ? row.vatAmount : 0,
      ),
    }))

const period = fc
  .record({
    year: fc.integer({ min: 2020, max: 2030 }),
    half: fc.constantFrom(1 as const, 2 as const),
    autoSync: fc.boolean(),
    manualSalesSupply: manualSum,
    manualPurchaseSupply: manualSum,
    preliminaryPaid: createAmount(0),
    updatedAt: timestamp,
  })
  .map((row) => ({ ...row, id: `${row.year}-${row.half}` }))

const vatReturn = fc
  .record({
    id: fc.constantFrom('2026-1-preliminary', '2026-1-final', '2026-2-preliminary', '2026-2-final'),
    businessType: fc.constantFrom(...BUSINESS_TYPES),
    claimsCardCredit: fc.boolean(),
    claimsEFilingCredit: fc.boolean(),
    otherInputTax: createAmount(0),
    otherCredit: createAmount(0),
    isEarlyRefund: fc.boolean(),
  })
  .filter(({ id, isEarlyRefund }) => !isEarlyRefund || id.endsWith('preliminary'))

const createRows = <Row extends { id: string }>(row: fc.Arbitrary<Row>) =>
  fc.uniqueArray(row, { selector: ({ id }) => id, maxLength: 8 })

const ledger = fc
  .uniqueArray(counterparty, { selector: ({ name }) => getNameKey(name), maxLength: 5 })
  .chain((counterparties) =>
    fc.record({
      counterparties: fc.constant(counterparties),
      transactions: createRows(createTransaction(counterparties.map(({ id }) => id))),
      keySuffixes: fc.uniqueArray(createText(20), { maxLength: 3 }),
      periods: createRows(period),
      returns: createRows(vatReturn),
    }),
  )

const ledgerContext = ledger.map((rows) => async () => {
  const context = await createTestContext()
  const keyRows = rows.transactions.flatMap(({ id }, index) =>
    rows.keySuffixes.slice(index).map((suffix) => ({ key: id + suffix, transactionId: id })),
  )
  await insertLedger(context.database, rows)
  await context.database.write(async (executor) => {
    await insertRows(executor, importKeys, keyRows)
    await insertRows(executor, vatPeriods, rows.periods)
    await insertRows(executor, vatReturns, rows.returns)
  })
  return context
})

type Mutation = (text: string) => string

/** Deletes up to 20 characters and inserts a few. */
const textMutation = fc
  .tuple(fc.nat(), fc.nat(20), fc.string({ maxLength: 3 }))
  .map(([position, deleteCount, insertion]): Mutation => (text) => {
    const offset = position % text.length
    return text.slice(0, offset) + insertion + text.slice(offset + deleteCount)
  })

/** Replaces or removes one field of a record, or of the top level where the list is empty. */
const fieldMutation = fc
  .tuple(
    fc.constantFrom(...BACKUP_LISTS),
    fc.nat(),
    fc.nat(),
    fc.option(fc.jsonValue(), { nil: undefined }),
  )
  .map(([list, recordIndex, fieldIndex, value]): Mutation => (text) => {
    const file = JSON.parse(text)
    const target = file[list]?.[recordIndex % file[list].length] ?? file
    const fields = Object.keys(target)
    target[String(fields[fieldIndex % fields.length])] = value
    return JSON.stringify(file)
  })

/** Repeats or removes the first record of a list. */
const recordMutation = fc
  .tuple(fc.constantFrom(...BACKUP_LISTS), fc.boolean())
  .map(([list, isRepeated]): Mutation => (text) => {
    const file = JSON.parse(text)
    const records = file[list] ?? []
    file[list] = isRepeated ? [...records, ...records.slice(0, 1)] : records.slice(1)
    return JSON.stringify(file)
  })

describe('backup round trip', () => {
  it('returns every field of every record, in insertion order', async () => {
    const property = fc.asyncProperty(ledgerContext, async (createSource) => {
      const source = await createSource()
      const target = await createTestContext()

      await restoreBackupText(target, await exportBackupText(source))

      expect(await readLedgerRows(target)).toEqual(await readLedgerRows(source))
    })
    await fc.assert(property, { seed: SEED, numRuns: 150 })
  })

  it.each([1999, 2000, 4001])(
    'returns %i transactions across chunk boundaries',
    async (transactionCount) => {
      const context = await createTestContext()
      await insertLedger(
        context.database,
        generateLedger({ transactionCount, endDate: '2026-12-15' }),
      )
      const expectedRows = await readLedgerRows(context)

      await restoreBackupText(context, await exportBackupText(context))

      expect(await readLedgerRows(context)).toEqual(expectedRows)
    },
  )
})

describe('a mutated backup', () => {
  it('is either refused without a change, or restored with valid references', async () => {
    const mutation = fc.oneof(textMutation, fieldMutation, recordMutation)
    const property = fc.asyncProperty(ledgerContext, mutation, async (createContext, mutate) => {
      const context = await createContext()
      const text = mutate(await exportBackupText(context))
      const previousRows = await readLedgerRows(context)

      const error = await restoreBackupText(context, text).catch((reason: unknown) => reason)

      if (error === undefined) {
        expect(await context.connection.query('PRAGMA foreign_key_check', [])).toEqual([])
      } else {
        expect(error).toBeInstanceOf(InvalidBackupError)
        expect(await readLedgerRows(context)).toEqual(previousRows)
      }
    })
    await fc.assert(property, { seed: SEED, numRuns: 400 })
  })
})
