import { useState } from 'react'
import { Keyboard, Pressable } from 'react-native'

import { Field } from '@/components/ui/field'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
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
  const label = messages.transactions.date
  const text = formatDate(value, 'full')

  return (
    <Field label={label} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}, ${text}`}
        className="min-h-12 flex-row items-center gap-2 rounded-control border border-border bg-card px-4 active:bg-muted"
        onPress={() => {
          Keyboard.dismiss()
          setIsPickerOpen(true)
        }}
      >
        <Text className="flex-1">{text}</Text>
        <Icon name="calendar-outline" />
      </Pressable>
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
