import { useConfirmation } from '@/components/ui/confirm-dialog'
import { useToast } from '@/components/ui/toast'
import { useServiceMutation, useStorageErrorToast } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { useOffsetFeedback } from '@/features/imports/use-offset-feedback'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { applySign } from '@/lib/ledger'

import type { TransactionItem } from './transaction-repository'
import { deleteTransaction, undoTransactionDeletion } from './transaction-service'

/** Returns a function that confirms, deletes, and then offers Undo. */
export function useDeleteTransaction(onDeleted?: () => void) {
  const { messages, formatWon } = useI18n()
  const { common, ledger, transactions } = messages
  const analytics = useAnalytics()
  const requestConfirmation = useConfirmation()
  const showToast = useToast()
  const { describeUpdate, askOpenQuestions } = useOffsetFeedback()
  const showStorageError = useStorageErrorToast()

  const undo = useServiceMutation(undoTransactionDeletion, {
    onSuccess(offsets) {
      showToast({ message: transactions.restored, detail: describeUpdate(offsets) })
      void askOpenQuestions(offsets)
    },
  })
  const deletion = useServiceMutation(deleteTransaction, {
    onSuccess(deleted) {
      onDeleted?.()
      if (!deleted) return
      playLightHaptic()
      analytics.track('transaction_deleted', {})
      showToast({
        message: transactions.deleted,
        detail: deleted.isOffset
          ? messages.imports.offsets.deleted
          : describeUpdate(deleted.offsets),
        action: { label: common.undo, onPress: () => undo.mutate(deleted) },
      })
      void askOpenQuestions(deleted.offsets)
    },
    onError: (error) => showStorageError(error, transactions.deleteFailed),
  })

  return async (transaction: TransactionItem): Promise<void> => {
    const amount = formatWon(applySign(transaction.supplyAmount, transaction.isCreditNote))
    const isConfirmed = await requestConfirmation({
      title: transactions.deleteTitle,
      message: [transaction.counterpartyName, `${ledger.types[transaction.type]} ${amount}`]
        .filter(Boolean)
        .join(' · '),
      confirmLabel: common.delete,
      isDestructive: true,
    })
    if (isConfirmed) deletion.mutate(transaction.id)
  }
}
