import { ListRow } from '@/components/data/list-row'
import { RowSpinner } from '@/features/settings/components/row-spinner'
import { useSettings } from '@/features/settings/use-settings'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { countDaysSince } from '../backup-age'
import { formatTime } from '../timestamp-format'
import type { BackupExport } from '../use-backup-export'

export function ExportBackupRow({ backupExport }: { backupExport: BackupExport }) {
  const labels = useI18n().messages.backup
  const today = useToday()
  const lastBackupAt = useSettings().data?.lastBackupAt

  return (
    <ListRow
      testID="backup-export"
      icon="share-outline"
      title={labels.exportBackup}
      description={
        lastBackupAt
          ? labels.lastBackup(countDaysSince(lastBackupAt, today), formatTime(lastBackupAt))
          : labels.noBackup
      }
      isDisabled={backupExport.isRunning}
      trailing={backupExport.isRunning ? <RowSpinner /> : undefined}
      onPress={backupExport.start}
    />
  )
}
