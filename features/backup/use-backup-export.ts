import { useToast } from '@/components/ui/toast'
import { useServiceMutation, useStorageErrorToast } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

import { exportBackup } from './export-service'

export interface BackupExport {
  isRunning: boolean
  start(): void
}

export function useBackupExport(): BackupExport {
  const labels = useI18n().messages.backup
  const { backupStore } = usePlatformServices()
  const analytics = useAnalytics()
  const showToast = useToast()
  const showStorageError = useStorageErrorToast()

  const mutation = useServiceMutation((context) => exportBackup(context, backupStore), {
    onSuccess() {
      analytics.track('backup_exported', {})
      showToast({ message: labels.exported, detail: labels.exportedDetail })
    },
    onError: (error) => showStorageError(error, labels.exportFailed),
  })

  return {
    isRunning: mutation.isPending,
    start() {
      if (!mutation.isPending) mutation.mutate()
    },
  }
}
