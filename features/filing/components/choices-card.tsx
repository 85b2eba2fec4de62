import { View } from 'react-native'

import { CollapsibleCard } from '@/components/layout/collapsible-card'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import { BusinessTypeField, CreditFields, type ChoiceFieldProps } from './choice-fields'

interface ChoicesCardProps extends ChoiceFieldProps {
  /** No return has been saved yet, so the card is open and asks. */
  isFirstUse: boolean
  isSaving: boolean
  onConfirm(): void
}

export function ChoicesCard({ isFirstUse, isSaving, onConfirm, ...fieldProps }: ChoicesCardProps) {
  const text = useI18n().messages.filing.choices
  const fields = (
    <>
      <BusinessTypeField {...fieldProps} />
      <CreditFields {...fieldProps} />
    </>
  )

  if (!isFirstUse) {
    return (
      <CollapsibleCard
        title={text.title}
        summary={text.businessTypes[fieldProps.choices.businessType]}
      >
        <View className="gap-2 p-2">{fields}</View>
      </CollapsibleCard>
    )
  }
  return (
    <View className="gap-2 rounded-hero bg-sale-muted p-2">
      <View className="px-2 py-1">
        <Text role="heading" isStrong>
          {text.firstUseTitle}
        </Text>
        <Text size="caption" tone="muted-foreground">
          {text.firstUseDetail}
        </Text>
      </View>
      {fields}
      <Button label={text.confirm} isBusy={isSaving} onPress={onConfirm} />
    </View>
  )
}
