import type { ServiceContext } from '@/db/service-context'
import { updateSettings } from '@/features/settings/settings-repository'
import type { BackupStore } from '@/platform/files'

import { serializeBackup } from './backup-serializer'
import { countRowChanges } from './ledger-repository'

interface Snapshot {
  exportedAt: string
  json: string
  rowChangeCount: number
}

function readSnapshot(context: ServiceContext): Promise<Snapshot> {
  return context.database.read(async (executor) => {
    const exportedAt = context.getNow().toISOString()
    const json = await serializeBackup(executor, exportedAt)
    return { exportedAt, json, rowChangeCount: await countRowChanges(executor) }
  })
}

/** A change made since the snapshot is not in the file, so it still counts as not backed up. */
function recordExport(context: ServiceContext, snapshot: Snapshot): Promise<void> {
  const { exportedAt, json, rowChangeCount } = snapshot
  return context.database.write(async (executor) => {
    // The count also grows with writes outside the ledger, such as a queued usage event.
    const isFileCurrent =
      (await countRowChanges(executor)) === rowChangeCount ||
      (await serializeBackup(executor, exportedAt)) === json
    await updateSettings(executor, {
      lastBackupAt: exportedAt,
      changedSinceBackupAt: isFileCurrent ? null : exportedAt,
    })
  })
}

/** Writes a backup file and opens the share sheet. */
export async function exportBackup(context: ServiceContext, store: BackupStore): Promise<void> {
  const snapshot = await readSnapshot(context)
  await store.share(await store.write(snapshot.json))
  // The user has the file even if its time cannot be stored. The reminder then stays on.
  await recordExport(context, snapshot).catch(() => undefined)
}
