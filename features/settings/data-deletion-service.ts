import { sql } from 'drizzle-orm'

import { writeInBulk } from '@/db/bulk-write'
import { undoChunks } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { deleteLedger } from '@/features/backup/ledger-repository'

import { updateSettings } from './settings-repository'

export interface DeletionCleanup {
  resetAnalytics(): Promise<void>
  deleteCachedFiles(): Promise<void>
}

/** Rewrites the file without its free pages, which still hold the text of deleted rows. */
async function compactDatabase(context: ServiceContext): Promise<void> {
  // `read`, because VACUUM cannot run inside a transaction.
  await context.database.read(async (executor) => executor.run(sql`vacuum`))
}

/**
 * Deletes every record and every copy of one. The language and the analytics switch stay.
 * Rejects only if nothing was deleted.
 * @returns isComplete, which is false if the records are gone but a cleanup step failed
 */
export async function deleteAllData(
  context: ServiceContext,
  cleanup: DeletionCleanup,
): Promise<{ isComplete: boolean }> {
  await writeInBulk(context.database, async (executor) => {
    await deleteLedger(executor)
    await executor.delete(undoChunks)
    await updateSettings(executor, {
      lastBackupAt: null,
      changedSinceBackupAt: null,
      lastSaleEvidence: null,
    })
  })

  // The files go first to free space, and compacting last to drop the old usage events too.
  const steps = [cleanup.deleteCachedFiles, cleanup.resetAnalytics, () => compactDatabase(context)]
  let isComplete = true
  for (const runStep of steps) {
    await runStep().catch(() => (isComplete = false))
  }
  return { isComplete }
}
