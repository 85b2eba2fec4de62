import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { useI18n } from '@/lib/i18n'

interface SaveActionsProps {
  isSaving: boolean
  onSave(): void
  onCancel(): void
}

/** Cancel and Save side by side, for a screen's footer. */
export function SaveActions({ isSaving, onSave, onCancel }: SaveActionsProps) {
  const { common } = useI18n().messages
  return (
    <View className="flex-row gap-2">
      <Button variant="secondary" className="flex-1" label={common.cancel} onPress={onCancel} />
      <Button className="flex-1" label={common.save} isBusy={isSaving} onPress={onSave} />
    </View>
  )
}
