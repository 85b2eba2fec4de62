import DateTimePicker from '@react-native-community/datetimepicker'
import { useState } from 'react'
import { Platform, View } from 'react-native'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Button } from '@/components/ui/button'
import { toDateString, toLocalDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useThemeColors } from '@/lib/use-theme-colors'

import type { DatePickerProps } from './platform-services'

function AndroidDatePicker({ date, onSelect, onCancel }: DatePickerProps) {
  const [initialValue] = useState(() => toLocalDate(date))
  return (
    <DateTimePicker
      mode="date"
      value={initialValue}
      firstDayOfWeek={0}
      onValueChange={(_event, value) => onSelect(toDateString(value))}
      onDismiss={onCancel}
    />
  )
}

/** The inline picker also reports a change of month or year, so a button confirms the date. */
function IosDatePicker({ date, onSelect, onCancel }: DatePickerProps) {
  const { messages, language } = useI18n()
  const colors = useThemeColors()
  const [value, setValue] = useState(() => toLocalDate(date))
  return (
    <BottomSheet title={messages.common.chooseDate} onClose={onCancel}>
      <View className="items-center">
        <DateTimePicker
          mode="date"
          display="inline"
          locale={language}
          accentColor={colors.primary}
          value={value}
          onValueChange={(_event, nextValue) => setValue(nextValue)}
        />
      </View>
      <Button label={messages.common.done} onPress={() => onSelect(toDateString(value))} />
    </BottomSheet>
  )
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker
