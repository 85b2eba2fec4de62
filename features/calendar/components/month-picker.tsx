import { useState } from 'react'
import { Pressable, useWindowDimensions, View } from 'react-native'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { buildMonth, getYear } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useFontScale } from '@/lib/use-font-scale'

/** Below this width, at the default text size, the title does not fit beside three buttons. */
const FULL_TITLE_WIDTH = 375
const QUARTERS = [
  [1, 2, 3],
  [4, 5, 6],
  [7, 8, 9],
  [10, 11, 12],
]

interface MonthPickerProps {
  month: string
  onChange(month: string): void
}

function MonthOptions({ month, onChange }: MonthPickerProps) {
  const { messages, formatDate } = useI18n()
  const [year, setYear] = useState(getYear(month))

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={messages.calendar.previousYear}
          onPress={() => setYear(year - 1)}
        />
        <Text size="heading" isStrong aria-live="polite">
          {messages.ledger.yearName(year)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={messages.calendar.nextYear}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={messages.calendar.chooseMonth} className="gap-2">
        {QUARTERS.map((monthNumbers) => (
          <View key={monthNumbers[0]} className="flex-row gap-2">
            {monthNumbers.map((monthNumber) => {
              const option = buildMonth(year, monthNumber)
              const isSelected = option === month
              return (
                <Pressable
                  key={monthNumber}
                  role="radio"
                  aria-label={formatDate(option, 'yearMonth')}
                  aria-checked={isSelected}
                  className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-60 ${isSelected ? 'bg-primary' : 'bg-muted'}`}
                  onPress={() => onChange(option)}
                >
                  <Text isStrong tone={isSelected ? 'on-fill' : 'foreground'}>
                    {formatDate(option, 'month')}
                  </Text>
                </Pressable>
              )
            })}
          </View>
        ))}
      </View>
    </>
  )
}

/** The calendar's title, which opens a sheet of months. */
export function MonthPicker({ month, onChange }: MonthPickerProps) {
  const { messages, formatDate } = useI18n()
  const [isOpen, setIsOpen] = useState(false)
  const isNarrow = useWindowDimensions().width / useFontScale() < FULL_TITLE_WIDTH

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${formatDate(month, 'yearMonth')}, ${messages.calendar.chooseMonth}`}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
        onPress={() => setIsOpen(true)}
      >
        <Text size="title" isStrong numberOfLines={1} adjustsFontSizeToFit className="shrink">
          {formatDate(month, isNarrow ? 'shortYearMonth' : 'yearMonth')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Pressable>
      {isOpen && (
        <BottomSheet title={messages.calendar.chooseMonth} onClose={() => setIsOpen(false)}>
          <MonthOptions
            month={month}
            onChange={(nextMonth) => {
              setIsOpen(false)
              onChange(nextMonth)
            }}
          />
        </BottomSheet>
      )}
    </>
  )
}
