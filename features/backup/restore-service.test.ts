import { describe, expect, it } from 'vitest'

import { undoChunks } from '@/db/schema'
import { isDiskFullError } from '@/db/storage-errors'
import { readSettings } from '@/features/settings/settings-service'
import { BackupTooLargeError } from '@/platform/files'
import {
  buildBackupText,
  buildTransactionRecords,
  readLedgerRows,
  restoreBackupText,
  TRANSACTION_RECORD,
} from '@/test/backup-fixtures'
import { createFakeFiles } from '@/test/fake-files'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTemporaryDatabasePath } from '@/test/temporary-database'
import { createTestContext, type TestContext } from '@/test/test-context'

import { parseBackup } from './backup-parser'
import { listLedgerCopies } from './ledger-copy-repository'
import {
  prepareRestore,
  prepareUndo,
  readLatestCopy,
  restoreBackup,
  undoRestore,
} from './restore-service'

const LARGE_BACKUP = buildBackupText({ transactions: buildTransactionRecords(5000) })

async function createFilledContext(path?: string): Promise<TestContext> {
  const context = await createTestContext({ connection: openNodeSqliteConnection(path) })
  await addTransaction(context, { counterpartyName: '다온', evidenceType: 'card' })
  return context
}

function createStore(pick: () => Promise<string | null>) {
  return { ...createFakeFiles().backupStore, pick }
}

async function undoLatestRestore(context: TestContext): Promise<void> {
  const plan = await prepareUndo(context)
  if (!plan) throw new Error('Expected a copy of the ledger')
  await undoRestore(context, plan)
}

function readUndoChunks({ database }: TestContext) {
  return database.read(async (executor) => executor.select().from(undoChunks))
}

describe('prepareRestore', () => {
  it('returns null for a cancelled pick', async () => {
    const store = createStore(async () => null)

    expect(await prepareRestore(await createFilledContext(), store)).toBeNull()
  })

  it.each([
    ['tooLarge', new BackupTooLargeError(2e8)],
    ['unreadable', new TypeError('The data is not valid UTF-8')],
  ])('refuses a file that is %s', async (cause, error) => {
    const store = createStore(() => Promise.reject(error))

    await expect(prepareRestore(await createTestContext(), store)).rejects.toMatchObject({
      problem: { cause },
    })
  })
})

describe('restoreBackup', () => {
  it('replaces the ledger', async () => {
    const context = await createFilledContext()

    await restoreBackupText(context, buildBackupText())

    expect(await readLedgerRows(context)).toMatchObject({
      transactions: [{ id: 't1' }],
      counterparties: [{ id: 'c1' }],
      vat_periods: [{ id: '2026-1' }],
    })
  })

  it('takes the backup status from the file and forgets the last sale evidence', async () => {
    const context = await createFilledContext()
    const previousSettings = await readSettings(context)

    await restoreBackupText(context, buildBackupText())

    expect(await readSettings(context)).toEqual({
      ...previousSettings,
      lastBackupAt: '2026-12-12T10:00:00.000Z',
      changedSinceBackupAt: null,
      lastSaleEvidence: null,
    })
  })

  it('drops the undo of a spreadsheet import', async () => {
    const context = await createTestContext()
    await context.database.write(async (executor) =>
      executor.insert(undoChunks).values({ operation: 'import', content: '[]' }),
    )

    await restoreBackupText(context, buildBackupText())

    expect(await readUndoChunks(context)).toEqual([])
  })

  it('reports progress up to 1', async () => {
    const fractions: number[] = []
    const backup = await parseBackup(LARGE_BACKUP)

    await restoreBackup(await createTestContext(), backup, (value) => void fractions.push(value))

    expect(fractions).toEqual([1 / 3, 2 / 3, 1])
  })

  it('changes nothing when the disk fills up', async () => {
    const context = await createFilledContext(createTemporaryDatabasePath())
    const expectedRows = await readLedgerRows(context)
    await context.connection.execute('PRAGMA max_page_count = 200')

    await expect(restoreBackupText(context, LARGE_BACKUP)).rejects.toSatisfy(isDiskFullError)

    expect(await readLedgerRows(context)).toEqual(expectedRows)
    expect(await readUndoChunks(context)).toEqual([])
  })

  it('keeps a save that arrives during a restore that then fails', async () => {
    const context = await createFilledContext(createTemporaryDatabasePath())
    let save: Promise<unknown> | undefined

    const restore = restoreBackup(context, await parseBackup(LARGE_BACKUP), () => {
      save = addTransaction(context, { date: '2026-12-16' })
      throw new Error('Interrupted')
    })
    await expect(restore).rejects.toThrow('Interrupted')
    await save

    const dates = (await readAllTransactions(context)).map(({ date }) => date)
    expect(dates).toEqual(['2026-12-15', '2026-12-16'])
  })
})

describe('undoing a restore', () => {
  it('keeps the copy as a version 1 backup', async () => {
    const context = await createFilledContext()

    await restoreBackupText(context, buildBackupText())

    const text = (await readUndoChunks(context)).map(({ content }) => content).join('')
    expect((await parseBackup(text)).counterparties).toMatchObject([{ name: '다온' }])
  })

  it('keeps no copy of an empty ledger', async () => {
    const context = await createTestContext()

    await restoreBackupText(context, buildBackupText())

    expect(await readLatestCopy(context)).toBeNull()
  })

  it('brings the ledger back and removes the copy', async () => {
    const context = await createFilledContext()
    const expectedRows = await readLedgerRows(context)
    await restoreBackupText(context, buildBackupText())

    await undoLatestRestore(context)

    expect(await readLedgerRows(context)).toEqual(expectedRows)
    expect(await readUndoChunks(context)).toEqual([])
  })

  it('brings back the age of the changes that were in no backup', async () => {
    const context = await createFilledContext()
    const { changedSinceBackupAt } = await readSettings(context)
    await restoreBackupText(context, buildBackupText())

    await undoLatestRestore(context)

    expect(await readSettings(context)).toMatchObject({ changedSinceBackupAt, lastBackupAt: null })
  })

  it('reaches the original ledger after two wrong files in a row', async () => {
    const context = await createFilledContext()
    const expectedRows = await readLedgerRows(context)
    await restoreBackupText(context, LARGE_BACKUP)
    await restoreBackupText(context, buildBackupText())

    await undoLatestRestore(context)
    await undoLatestRestore(context)

    expect(await readLedgerRows(context)).toEqual(expectedRows)
  })

  it('brings back an entry made between two restores', async () => {
    const context = await createFilledContext()
    await restoreBackupText(context, buildBackupText())
    await addTransaction(context, { memo: 'After the first restore' })
    const expectedRows = await readLedgerRows(context)
    await restoreBackupText(context, LARGE_BACKUP)

    await undoLatestRestore(context)

    expect(await readLedgerRows(context)).toEqual(expectedRows)
  })

  it('counts the entries that an undo would lose', async () => {
    const context = await createFilledContext()
    await restoreBackupText(context, buildBackupText())
    await addTransaction(context)

    expect((await prepareUndo(context))?.lostTransactionCount).toBe(1)
  })

  it('does not count a restored entry whose timestamp has an offset as lost', async () => {
    const context = await createFilledContext()
    context.setNow('2026-12-15T01:00:00Z')
    const transactions = [{ ...TRANSACTION_RECORD, updatedAt: '2026-12-15T09:00:00+09:00' }]
    await restoreBackupText(context, buildBackupText({ transactions }))

    expect((await prepareUndo(context))?.lostTransactionCount).toBe(0)
  })

  it('drops a copy older than 30 days at the next restore', async () => {
    const context = await createFilledContext()
    await restoreBackupText(context, buildBackupText())
    context.setNow('2027-01-15T12:00:00Z')

    await restoreBackupText(context, buildBackupText())

    expect(await context.database.read(listLedgerCopies)).toMatchObject([
      { takenAt: '2027-01-15T12:00:00.000Z' },
    ])
  })
})
