import { useState } from 'react'
import { Keyboard, Pressable, View } from 'react-native'

import { Field } from '@/components/ui/field'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { shiftDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

interface DateFieldProps {
  value: string
  onChange(date: string): void
  error: string | undefined
}

export function DateField({ value, onChange, error }: DateFieldProps) {
  const { messages, formatDate } = useI18n()
  const { DatePicker } = usePlatformServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const { date: label, previousDay, nextDay } = messages.transactions
  const text = formatDate(value, 'full')

  return (
    <Field label={label} error={error}>
      <View className="flex-row items-center overflow-hidden rounded-control border border-border bg-card">
        <Pressable
          role="button"
          aria-label={`${label}, ${text}`}
          className="min-h-12 flex-1 flex-row items-center gap-2 pl-4 active:bg-muted"
          onPress={() => {
            Keyboard.dismiss()
            setIsPickerOpen(true)
          }}
        >
          <Icon name="calendar-outline" />
          <Text className="flex-1">{text}</Text>
        </Pressable>
        <IconButton
          icon="chevron-back"
          iconSize={18}
          label={previousDay}
          onPress={() => onChange(shiftDate(value, -1))}
        />
        <IconButton
          icon="chevron-forward"
          iconSize={18}
          label={nextDay}
          onPress={() => onChange(shiftDate(value, 1))}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          date={value}
          onCancel={() => setIsPickerOpen(false)}
          onSelect={(date) => {
            setIsPickerOpen(false)
            onChange(date)
          }}
        />
      )}
    </Field>
  )
}
