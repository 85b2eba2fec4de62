import { useConfirmation } from '@/components/ui/confirm-dialog'
import { useToast } from '@/components/ui/toast'
import { useServiceMutation } from '@/db/use-service'
import { useI18n } from '@/lib/i18n'

import { answerTakingsQuestion, type OffsetUpdate } from './offset-service'

/** Tells the user what a write did to the offsets, and asks what it left open. */
export function useOffsetFeedback() {
  const { messages, formatDate, formatWon } = useI18n()
  const { offsets: labels, preview } = messages.imports
  const requestConfirmation = useConfirmation()
  const showToast = useToast()

  /** A toast's detail line. Undefined when no offset changed. */
  function describeUpdate({ hasChanged, offsetTotal }: OffsetUpdate): string | undefined {
    if (!hasChanged) return undefined
    return offsetTotal > 0 ? labels.changed(formatWon(offsetTotal)) : labels.removed
  }

  const answer = useServiceMutation(answerTakingsQuestion, {
    onSuccess: (update, { isInTakings }) =>
      showToast(
        isInTakings
          ? { message: labels.countedOnce, detail: describeUpdate(update) }
          : { message: labels.countedSeparately, detail: labels.howToChange },
      ),
  })

  async function askOpenQuestions({ openQuestions }: OffsetUpdate): Promise<void> {
    for (const { id, month, source, receiptTotal, takingsTotal } of openQuestions) {
      const isInTakings = await requestConfirmation({
        title: labels.question[source],
        message: [
          `${formatDate(month, 'yearMonth')} · ${preview.bases.total}`,
          `${preview.sources[source]}: ${formatWon(receiptTotal)}`,
          `${preview.takings}: ${formatWon(takingsTotal)}`,
        ].join('\n'),
        confirmLabel: preview.included,
        cancelLabel: preview.separate,
      })
      answer.mutate({ id, isInTakings })
    }
  }

  return { describeUpdate, askOpenQuestions }
}
