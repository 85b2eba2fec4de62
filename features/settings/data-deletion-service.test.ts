import { readdirSync, readFileSync } from 'node:fs'
import { dirname, join } from 'node:path'

import { describe, expect, it, vi } from 'vitest'

import { undoChunks } from '@/db/schema'
import { buildBackupText, restoreBackupText, TRANSACTION_RECORD } from '@/test/backup-fixtures'
import { addTransaction } from '@/test/ledger-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTemporaryDatabasePath } from '@/test/temporary-database'
import { createTestContext, setWritesFailing, type TestContext } from '@/test/test-context'

import { deleteAllData } from './data-deletion-service'
import { readSettings, saveLanguage } from './settings-service'

function createCleanup() {
  return { resetAnalytics: vi.fn(async () => {}), deleteCachedFiles: vi.fn(async () => {}) }
}

/** Has rows in every table, and both kinds of undo chunk. */
async function createFilledContext(path?: string): Promise<TestContext> {
  const context = await createTestContext({ connection: openNodeSqliteConnection(path) })
  await addTransaction(context, { counterpartyName: 'Secret Trading', memo: 'Secret memo' })
  const transactions = [{ ...TRANSACTION_RECORD, importKeys: ['Secret key'] }]
  const vatReturns = [{ id: '2026-2-final' }]
  await restoreBackupText(context, buildBackupText({ transactions, vatReturns }))
  await addTransaction(context, { evidenceType: 'card' })
  await context.database.write(async (executor) =>
    executor.insert(undoChunks).values({ operation: 'import', content: 'Secret '.repeat(9000) }),
  )
  return context
}

async function listNonEmptyTables({ connection }: TestContext): Promise<unknown[]> {
  const tableNames = []
  const tables = await connection.query("select name from sqlite_schema where type = 'table'", [])
  for (const [name] of tables) {
    const rows = await connection.query(`select 1 from ${name} limit 1`, [])
    if (rows.length > 0) tableNames.push(name)
  }
  return tableNames
}

describe('deleteAllData', () => {
  it('empties every table but the settings', async () => {
    const context = await createFilledContext()

    await deleteAllData(context, createCleanup())

    expect(await listNonEmptyTables(context)).toEqual(['settings'])
  })

  it('resets the settings that describe the ledger, and keeps the language', async () => {
    const context = await createFilledContext()
    await saveLanguage(context, 'ko')

    await deleteAllData(context, createCleanup())

    expect(await readSettings(context)).toMatchObject({
      language: 'ko',
      lastBackupAt: null,
      changedSinceBackupAt: null,
      lastSaleEvidence: null,
    })
  })

  it('leaves no readable text in the database files', async () => {
    const path = createTemporaryDatabasePath()
    const context = await createFilledContext(path)

    await deleteAllData(context, createCleanup())

    const readableFiles = readdirSync(dirname(path)).filter((name) =>
      readFileSync(join(dirname(path), name)).includes('Secret'),
    )
    expect(readableFiles).toEqual([])
  })

  it('runs the remaining steps after a failed one, and reports it', async () => {
    const cleanup = createCleanup()
    cleanup.deleteCachedFiles.mockRejectedValue(new Error('Permission denied'))

    const result = await deleteAllData(await createFilledContext(), cleanup)

    expect(result).toEqual({ isComplete: false })
    expect(cleanup.resetAnalytics).toHaveBeenCalledOnce()
  })

  it('keeps the cached exports when the records cannot be deleted', async () => {
    const context = await createFilledContext()
    const cleanup = createCleanup()
    await setWritesFailing(context, true)

    await expect(deleteAllData(context, cleanup)).rejects.toThrow('readonly')

    expect(cleanup.deleteCachedFiles).not.toHaveBeenCalled()
  })
})
