import { useState } from 'react'
import { Pressable, View } from 'react-native'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Chip } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { MAX_YEAR, MIN_YEAR } from '@/features/filing/filing-routes'
import { splitIntoChunks } from '@/lib/arrays'
import { useI18n } from '@/lib/i18n'

const PAGE_SIZE = 9
const COLUMN_COUNT = 3
/** Past years are the ones that get looked up, so the selected year starts in the last row. */
const EARLIER_YEAR_COUNT = 7

interface YearPickerProps {
  year: number
  onChange(year: number): void
}

function YearGrid({ year: selectedYear, onChange }: YearPickerProps) {
  const { payment } = useI18n().messages
  const [requestedYear, setRequestedYear] = useState(selectedYear - EARLIER_YEAR_COUNT)
  const firstYear = Math.min(Math.max(requestedYear, MIN_YEAR), MAX_YEAR - PAGE_SIZE + 1)
  const years = Array.from({ length: PAGE_SIZE }, (_, index) => firstYear + index)

  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={payment.earlierYears}
          onPress={() => setRequestedYear(firstYear - PAGE_SIZE)}
        />
        <Text isStrong>{`${firstYear} – ${firstYear + PAGE_SIZE - 1}`}</Text>
        <IconButton
          icon="chevron-forward"
          label={payment.laterYears}
          onPress={() => setRequestedYear(firstYear + PAGE_SIZE)}
        />
      </View>
      <View role="radiogroup" aria-label={payment.year} className="gap-2">
        {splitIntoChunks(years, COLUMN_COUNT).map((rowYears) => (
          <View key={rowYears[0]} className="flex-row gap-2">
            {rowYears.map((year) => (
              <Pressable
                key={year}
                role="radio"
                aria-label={payment.yearName(year)}
                aria-checked={year === selectedYear}
                onPress={() => onChange(year)}
                className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-60 ${year === selectedYear ? 'bg-primary' : 'bg-muted'}`}
              >
                <Text isStrong tone={year === selectedYear ? 'on-fill' : 'foreground'}>
                  {payment.yearName(year)}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </>
  )
}

export function YearPicker({ year, onChange }: YearPickerProps) {
  const { payment } = useI18n().messages
  const [isOpen, setIsOpen] = useState(false)

  function selectYear(selectedYear: number) {
    setIsOpen(false)
    onChange(selectedYear)
  }

  return (
    <>
      <Chip
        label={payment.chooseYear(year)}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      >
        {payment.yearName(year)}
      </Chip>
      {isOpen && (
        <BottomSheet title={payment.year} onClose={() => setIsOpen(false)}>
          <YearGrid year={year} onChange={selectYear} />
        </BottomSheet>
      )}
    </>
  )
}
