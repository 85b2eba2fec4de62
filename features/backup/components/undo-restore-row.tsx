import { ListRow } from '@/components/data/list-row'
import { useI18n } from '@/lib/i18n'

import type { LedgerCopy } from '../ledger-copy-repository'
import { prepareUndo, undoRestore, type UndoPlan } from '../restore-service'
import { formatDateTime } from '../timestamp-format'
import { useRestoreFlow } from '../use-restore-flow'
import { RestoreDialog, type PlanDescription } from './restore-dialog'

export function UndoRestoreRow({ latestCopy }: { latestCopy: LedgerCopy }) {
  const i18n = useI18n()
  const { backup: labels, common } = i18n.messages

  const { step, start } = useRestoreFlow<UndoPlan>({
    preparePlan: prepareUndo,
    applyPlan: undoRestore,
    successMessage: labels.undone,
    failureMessage: labels.undoFailed,
  })

  function describePlan({ copy, lostTransactionCount }: UndoPlan): PlanDescription {
    return {
      title: labels.undoTitle,
      subtitle: labels.copyTakenAt(formatDateTime(copy.takenAt, i18n)),
      consequence:
        lostTransactionCount > 0
          ? `${labels.undoLoss} ${labels.undoLostTransactions(lostTransactionCount)}`
          : labels.undoLoss,
      confirmLabel: common.undo,
    }
  }

  return (
    <>
      <ListRow
        testID="backup-undo"
        icon="arrow-undo-outline"
        title={labels.undoRestore}
        description={labels.undoDescription(formatDateTime(latestCopy.takenAt, i18n))}
        onPress={start}
      />
      <RestoreDialog step={step} describePlan={describePlan} />
    </>
  )
}
