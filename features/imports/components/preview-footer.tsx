import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { ImportPlan } from '../plan/plan-import'

interface PreviewFooterProps {
  /** Undefined until the first dry run has finished. */
  plan: ImportPlan | undefined
  hasOpenQuestions: boolean
  onCancel(): void
  onConfirm(): void
}

export function PreviewFooter({ plan, hasOpenQuestions, onCancel, onConfirm }: PreviewFooterProps) {
  const { common, imports } = useI18n().messages
  const labels = imports.preview

  function getConfirmLabel({ addedCount, hasChanges }: ImportPlan): string {
    if (addedCount > 0) return labels.confirm(addedCount)
    return hasChanges ? labels.confirmUpdates : labels.nothingNew
  }

  return (
    <>
      {hasOpenQuestions && (
        <Text size="caption" tone="warning" className="text-center">
          {labels.answerFirst}
        </Text>
      )}
      <View className="flex-row gap-2">
        <Button variant="secondary" className="flex-[2]" label={common.cancel} onPress={onCancel} />
        {plan && (
          <Button
            testID="import-confirm"
            className="flex-[3]"
            label={getConfirmLabel(plan)}
            isDisabled={hasOpenQuestions || !plan.hasChanges}
            onPress={onConfirm}
          />
        )}
      </View>
    </>
  )
}
