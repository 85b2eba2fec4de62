import { ListRow } from '@/components/data/list-row'
import { useConfirmation } from '@/components/ui/confirm-dialog'
import { useToast } from '@/components/ui/toast'
import { useServiceMutation, useStorageErrorToast } from '@/db/use-service'
import { useResetAnalytics } from '@/features/analytics/use-analytics'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

import { deleteAllData } from '../data-deletion-service'
import { RowSpinner } from './row-spinner'

export function DeleteAllRow() {
  const labels = useI18n().messages.settings
  const { deleteCachedFiles } = usePlatformServices()
  const resetAnalytics = useResetAnalytics()
  const requestConfirmation = useConfirmation()
  const showToast = useToast()
  const showStorageError = useStorageErrorToast()

  const deletion = useServiceMutation(
    (context) => deleteAllData(context, { resetAnalytics, deleteCachedFiles }),
    {
      onSuccess({ isComplete }) {
        playLightHaptic()
        showToast(
          isComplete
            ? { message: labels.deleted }
            : { isError: true, message: labels.cleanupFailed, detail: labels.cleanupFailedDetail },
        )
      },
      onError: (error) => showStorageError(error, labels.deleteFailed),
    },
  )

  async function confirmDeletion() {
    if (await requestConfirmation({ ...labels.deleteDialog, isDestructive: true })) {
      deletion.mutate()
    }
  }

  return (
    <ListRow
      isDestructive
      icon="trash-outline"
      title={labels.deleteAll}
      isDisabled={deletion.isPending}
      trailing={deletion.isPending ? <RowSpinner /> : undefined}
      onPress={confirmDeletion}
    />
  )
}
