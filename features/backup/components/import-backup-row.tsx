import { ListRow } from '@/components/data/list-row'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { RowSpinner } from '@/features/settings/components/row-spinner'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

import { sumRecordCounts } from '../backup-format'
import { prepareRestore, restoreBackup, type RestorePlan } from '../restore-service'
import { formatDateTime } from '../timestamp-format'
import { useRestoreFlow } from '../use-restore-flow'
import { RestoreDialog, type PlanDescription } from './restore-dialog'

export function ImportBackupRow() {
  const i18n = useI18n()
  const labels = i18n.messages.backup
  const { backupStore } = usePlatformServices()
  const analytics = useAnalytics()

  const { step, start } = useRestoreFlow<RestorePlan>({
    preparePlan: (context, onProgress) => prepareRestore(context, backupStore, onProgress),
    async applyPlan(context, { backup }, onProgress) {
      await restoreBackup(context, backup, onProgress)
      analytics.track('backup_restored', {})
    },
    successMessage: labels.restored,
    failureMessage: labels.restoreFailed,
  })

  function describePlan({ backup, currentCounts }: RestorePlan): PlanDescription {
    return {
      title: labels.restoreTitle,
      subtitle: backup.exportedAt && labels.exportedAt(formatDateTime(backup.exportedAt, i18n)),
      consequence: sumRecordCounts(currentCounts) > 0 ? labels.copyIsKept : null,
      confirmLabel: labels.replace,
    }
  }

  return (
    <>
      <ListRow
        testID="backup-import"
        icon="download-outline"
        title={labels.importBackup}
        description={labels.importDescription}
        trailing={step.name === 'starting' ? <RowSpinner /> : undefined}
        onPress={start}
      />
      <RestoreDialog step={step} describePlan={describePlan} />
    </>
  )
}
