import { subDays } from 'date-fns/subDays'

import { writeInBulk } from '@/db/bulk-write'
import type { Executor } from '@/db/database'
import type { ServiceContext } from '@/db/service-context'
import { getSettings, updateSettings } from '@/features/settings/settings-repository'
import { BackupTooLargeError, type BackupStore } from '@/platform/files'

import {
  sumRecordCounts,
  type Backup,
  type ProgressListener,
  type RecordCounts,
} from './backup-format'
import { parseBackup } from './backup-parser'
import { InvalidBackupError } from './backup-problem'
import {
  deleteCopiesBefore,
  deleteCopiesFrom,
  deleteImportUndoChunks,
  getLatestCopyText,
  insertLedgerCopy,
  listLedgerCopies,
  type BackupStatus,
  type LedgerCopy,
} from './ledger-copy-repository'
import {
  countLedgerRecords,
  countTransactionsUpdatedAfter,
  deleteLedger,
  insertBackup,
} from './ledger-repository'

/** A restore drops the copies older than this. */
const COPY_RETENTION_DAYS = 30

/** What the user confirms. Preparing it changes nothing. */
export interface RestorePlan {
  backup: Backup
  currentCounts: RecordCounts
}

export interface UndoPlan extends RestorePlan {
  copy: LedgerCopy
  /** The transactions added or edited since the copy was taken. */
  lostTransactionCount: number
}

async function pickBackupText(store: BackupStore): Promise<string | null> {
  try {
    return await store.pick()
  } catch (error) {
    const cause = error instanceof BackupTooLargeError ? 'tooLarge' : 'unreadable'
    throw new InvalidBackupError({ cause })
  }
}

/**
 * Lets the user pick a file and checks it. Returns null when they cancel.
 * @throws InvalidBackupError
 */
export async function prepareRestore(
  context: ServiceContext,
  store: BackupStore,
  onProgress?: ProgressListener,
): Promise<RestorePlan | null> {
  const text = await pickBackupText(store)
  if (text === null) return null

  await onProgress?.(0)
  const backup = await parseBackup(text, onProgress)
  return { backup, currentCounts: await context.database.read(countLedgerRecords) }
}

/** Earlier copies stay, so that a second wrong file cannot displace the user's own data. */
async function keepLedgerCopy(executor: Executor, now: Date): Promise<void> {
  if (sumRecordCounts(await countLedgerRecords(executor)) === 0) return

  const { lastBackupAt, changedSinceBackupAt } = await getSettings(executor)
  await insertLedgerCopy(executor, {
    exportedAt: now.toISOString(),
    backupStatus: { lastBackupAt, changedSinceBackupAt },
  })

  const retentionStart = subDays(now, COPY_RETENTION_DAYS).toISOString()
  const copies = await listLedgerCopies(executor)
  const oldestRetainedCopy = copies.find(({ takenAt }) => takenAt >= retentionStart)
  if (oldestRetainedCopy) await deleteCopiesBefore(executor, oldestRetainedCopy)
}

async function replaceLedger(
  executor: Executor,
  backup: Backup,
  backupStatus: BackupStatus,
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteImportUndoChunks(executor)
  await deleteLedger(executor)
  await insertBackup(executor, backup, onProgress)
  await updateSettings(executor, { ...backupStatus, lastSaleEvidence: null })
}

/** Keeps a copy of the ledger and replaces it with `backup`, in one transaction. */
export function restoreBackup(
  context: ServiceContext,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<void> {
  return writeInBulk(context.database, async (executor) => {
    await keepLedgerCopy(executor, context.getNow())
    const backupStatus = { lastBackupAt: backup.exportedAt, changedSinceBackupAt: null }
    await replaceLedger(executor, backup, backupStatus, onProgress)
  })
}

async function findLatestCopy(executor: Executor): Promise<LedgerCopy | null> {
  return (await listLedgerCopies(executor)).at(-1) ?? null
}

/** The copy that an undo would bring back. */
export function readLatestCopy(context: ServiceContext): Promise<LedgerCopy | null> {
  return context.database.read(findLatestCopy)
}

/** Returns null when there is no copy. */
export function prepareUndo(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<UndoPlan | null> {
  return context.database.read(async (executor) => {
    const copy = await findLatestCopy(executor)
    if (!copy) return null

    await onProgress?.(0)
    return {
      copy,
      backup: await parseBackup(await getLatestCopyText(executor, copy), onProgress),
      currentCounts: await countLedgerRecords(executor),
      lostTransactionCount: await countTransactionsUpdatedAfter(executor, copy.takenAt),
    }
  })
}

/** Replaces the ledger with the copy and removes the copy, in one transaction. */
export function undoRestore(
  context: ServiceContext,
  { backup, copy }: UndoPlan,
  onProgress?: ProgressListener,
): Promise<void> {
  return writeInBulk(context.database, async (executor) => {
    await deleteCopiesFrom(executor, copy)
    await replaceLedger(executor, backup, copy.backupStatus, onProgress)
  })
}
