import { ActivityIndicator } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { Card } from '@/components/layout/card'
import { useConfirmation } from '@/components/ui/confirm-dialog'
import { useToast } from '@/components/ui/toast'
import { useServiceMutation, useServiceQuery, useStorageErrorToast } from '@/db/use-service'
import { toDateString } from '@/lib/dates'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { useThemeColors } from '@/lib/use-theme-colors'

import { readLastImport, undoLastImport } from '../undo-import-service'
import { useOffsetFeedback } from '../use-offset-feedback'

/** Renders nothing when there is no import to undo. */
export function UndoImportCard({ onUndone }: { onUndone(): void }) {
  const { messages, formatDate } = useI18n()
  const labels = messages.imports
  const colors = useThemeColors()
  const showToast = useToast()
  const showStorageError = useStorageErrorToast()
  const requestConfirmation = useConfirmation()
  const { askOpenQuestions } = useOffsetFeedback()
  const { data: lastImport } = useServiceQuery(['last-import'], readLastImport)
  const undo = useServiceMutation(undoLastImport, {
    onSuccess({ keptCount, offsets }) {
      playLightHaptic()
      const detail = keptCount > 0 ? labels.undoKept(keptCount) : undefined
      showToast({ message: labels.undone, detail })
      onUndone()
      void askOpenQuestions(offsets)
    },
    onError: (error) => showStorageError(error, labels.undoFailed),
  })
  if (!lastImport) return null

  async function confirmUndo() {
    if (await requestConfirmation({ ...labels.undoDialog, isDestructive: true })) undo.mutate()
  }

  const date = formatDate(toDateString(new Date(lastImport.importedAt)), 'medium')
  return (
    <Card>
      <ListRow
        testID="import-undo"
        icon="arrow-undo-outline"
        title={labels.undo}
        description={`${date} · ${labels.result(lastImport.addedCount, lastImport.updatedCount)}`}
        isDisabled={undo.isPending}
        trailing={undo.isPending ? <ActivityIndicator aria-hidden color={colors.sale} /> : null}
        onPress={confirmUndo}
      />
    </Card>
  )
}
