/**
 * The copies of the ledger that restores keep, as a stack in `undo_chunks`. Each copy is a run of
 * rows whose contents concatenate to a version 1 backup, and whose first row is its header.
 */

import { and, eq, gte, like, lt, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { undoChunks, type Settings } from '@/db/schema'

import { emitBackup } from './backup-serializer'

const MAX_HEADER_BYTES = 1000

export type BackupStatus = Pick<Settings, 'lastBackupAt' | 'changedSinceBackupAt'>

interface CopyHeader {
  exportedAt: string
  backupStatus: BackupStatus
}

export interface LedgerCopy {
  firstChunkId: number
  takenAt: string
  /** The status of the copied ledger, which undoing the restore puts back. */
  backupStatus: BackupStatus
}

const isCopyChunk = eq(undoChunks.operation, 'restore')

export async function insertLedgerCopy(executor: Executor, header: CopyHeader): Promise<void> {
  await emitBackup(executor, header, (content) =>
    executor.insert(undoChunks).values({ operation: 'restore', content }),
  )
}

/** Oldest first. */
export async function listLedgerCopies(executor: Executor): Promise<LedgerCopy[]> {
  // octet_length does not load the value, so the large chunks are skipped unread.
  const isSmall = sql`octet_length(${undoChunks.content}) <= ${MAX_HEADER_BYTES}`
  const headerRows = await executor
    .select()
    .from(undoChunks)
    .where(and(isCopyChunk, isSmall, like(undoChunks.content, '{"format":%')))
    .orderBy(undoChunks.id)

  return headerRows.map(({ id, content }) => {
    const { exportedAt, backupStatus } = JSON.parse(`${content}}`) as CopyHeader
    return { firstChunkId: id, takenAt: exportedAt, backupStatus }
  })
}

/** @param latestCopy must be the last of listLedgerCopies */
export async function getLatestCopyText(executor: Executor, latestCopy: LedgerCopy) {
  const rows = await executor
    .select({ content: undoChunks.content })
    .from(undoChunks)
    .where(and(isCopyChunk, gte(undoChunks.id, latestCopy.firstChunkId)))
    .orderBy(undoChunks.id)
  return rows.map(({ content }) => content).join('')
}

export async function deleteCopiesFrom(executor: Executor, copy: LedgerCopy): Promise<void> {
  await executor.delete(undoChunks).where(and(isCopyChunk, gte(undoChunks.id, copy.firstChunkId)))
}

export async function deleteCopiesBefore(executor: Executor, copy: LedgerCopy): Promise<void> {
  await executor.delete(undoChunks).where(and(isCopyChunk, lt(undoChunks.id, copy.firstChunkId)))
}

export async function deleteImportUndoChunks(executor: Executor): Promise<void> {
  await executor.delete(undoChunks).where(eq(undoChunks.operation, 'import'))
}
