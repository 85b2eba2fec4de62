import { sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { insertRows } from '@/db/insert-rows'
import { counterparties, importKeys, transactions, vatPeriods, vatReturns } from '@/db/schema'
import { splitIntoChunks } from '@/lib/arrays'

import {
  RECORDS_PER_CHUNK,
  type Backup,
  type ProgressListener,
  type RecordCounts,
} from './backup-format'

export async function countLedgerRecords(executor: Executor): Promise<RecordCounts> {
  return {
    transactions: await executor.$count(transactions),
    counterparties: await executor.$count(counterparties),
    periods: await executor.$count(vatPeriods),
    vatReturns: await executor.$count(vatReturns),
  }
}

export async function countTransactionsUpdatedAfter(
  executor: Executor,
  timestamp: string,
): Promise<number> {
  // Not a text comparison: a restored timestamp may have an offset other than Z.
  const isLater = sql`julianday(${transactions.updatedAt}) > julianday(${timestamp})`
  return executor.$count(transactions, isLater)
}

/** The number of rows that this connection has written, in any table. It only grows. */
export async function countRowChanges(executor: Executor): Promise<number> {
  const [changeCount] = await executor.get<[number]>(sql`select total_changes()`)
  return changeCount
}

/** Deletes everything that a backup holds, referencing tables first. */
export async function deleteLedger(executor: Executor): Promise<void> {
  for (const table of [importKeys, transactions, counterparties, vatPeriods, vatReturns]) {
    await executor.delete(table)
  }
}

/** The ledger must be empty. parseBackup has checked the references between the records. */
export async function insertBackup(
  executor: Executor,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  await insertRows(executor, counterparties, backup.counterparties)
  await insertRows(executor, vatPeriods, backup.periods)
  await insertRows(executor, vatReturns, backup.vatReturns)

  const chunks = splitIntoChunks(backup.transactions, RECORDS_PER_CHUNK)
  for (const [index, chunk] of chunks.entries()) {
    const keyRows = chunk.flatMap(
      (row) => row.importKeys?.map((key) => ({ key, transactionId: row.id })) ?? [],
    )
    await insertRows(executor, transactions, chunk)
    await insertRows(executor, importKeys, keyRows)
    await onProgress?.((index + 1) / chunks.length)
  }
}
