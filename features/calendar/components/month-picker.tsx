import { useState } from 'react'
import { Pressable, useWindowDimensions } from 'react-native'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Icon } from '@/components/ui/icon'
import { OptionGrid } from '@/components/ui/option-grid'
import { Text } from '@/components/ui/text'
import { buildMonth, getYear } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useFontScale } from '@/lib/use-font-scale'
import { useScreenSize } from '@/lib/use-screen-size'

/** Below this width, at the default text size, the title does not fit beside three buttons. */
const FULL_TITLE_WIDTH = 385

interface MonthPickerProps {
  month: string
  onChange(month: string): void
}

function MonthOptions({ month, onChange }: MonthPickerProps) {
  const { messages, formatDate } = useI18n()
  const [year, setYear] = useState(getYear(month))

  const options = Array.from({ length: 12 }, (_, index) => {
    const value = buildMonth(year, index + 1)
    return { value, label: formatDate(value, 'month'), description: formatDate(value, 'yearMonth') }
  })

  return (
    <OptionGrid
      label={messages.calendar.chooseMonth}
      options={options}
      value={month}
      onChange={onChange}
      pageTitle={messages.ledger.yearName(year)}
      previousLabel={messages.calendar.previousYear}
      nextLabel={messages.calendar.nextYear}
      onChangePage={(direction) => setYear(year + direction)}
    />
  )
}

/** The calendar's title, which opens a sheet of months. */
export function MonthPicker({ month, onChange }: MonthPickerProps) {
  const { messages, formatDate } = useI18n()
  const [isOpen, setIsOpen] = useState(false)
  const { isNarrow } = useScreenSize()
  const isAbbreviated = useWindowDimensions().width / useFontScale() < FULL_TITLE_WIDTH

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${formatDate(month, 'yearMonth')}, ${messages.calendar.chooseMonth}`}
        className="min-h-11 shrink flex-row items-center gap-1 active:opacity-60"
        onPress={() => setIsOpen(true)}
      >
        <Text
          size={isNarrow ? 'heading' : 'title'}
          isStrong
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {formatDate(month, isAbbreviated ? 'shortYearMonth' : 'yearMonth')}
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
