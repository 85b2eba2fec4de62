import { describe, expect, it } from 'vitest'

import { isDiskFullError } from '@/db/storage-errors'
import { restoreBackupText } from '@/test/backup-fixtures'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTemporaryDatabasePath } from '@/test/temporary-database'
import { createTestContext } from '@/test/test-context'

import {
  listIntegrityErrors,
  setFreePageCount,
  STORED_TRANSACTION_COUNT,
  writeLedgerFile,
} from './database-files'
import { observeWrites } from './observed-connection'
import { buildIncomingBackup } from './operations'

/** Enough for the copy of the stored ledger and for a save, and too few for the backup. */
const FREE_PAGE_COUNT = 120

describe('a save during a restore that then fills the disk', () => {
  it.each([
    ['the ledger is being copied', 'insert into "undo_chunks"'],
    ['the ledger is empty', 'delete from "counterparties"'],
    ['the backup is being inserted', 'insert into "counterparties"'],
  ])('is in the file when it arrives while %s', async (_, sqlPrefix) => {
    const path = createTemporaryDatabasePath()
    await writeLedgerFile(path, 'current')
    let save: ReturnType<typeof addTransaction> | undefined
    const connection = observeWrites(openNodeSqliteConnection(path), (sql) => {
      if (sql.startsWith(sqlPrefix)) save ??= addTransaction(context, { counterpartyName: 'shop' })
    })
    const context = await createTestContext({ connection })
    await setFreePageCount(connection, FREE_PAGE_COUNT)

    const restore = restoreBackupText(context, buildIncomingBackup())
    await expect(restore).rejects.toSatisfy(isDiskFullError)
    const saved = await save

    const reopened = await createTestContext({ connection: openNodeSqliteConnection(path) })
    const transactions = await readAllTransactions(reopened)
    expect(transactions).toHaveLength(STORED_TRANSACTION_COUNT + 1)
    expect(transactions).toContainEqual({ ...saved, counterpartyId: 'c1' })
    expect(await listIntegrityErrors(reopened.connection)).toEqual([])
  })
})
