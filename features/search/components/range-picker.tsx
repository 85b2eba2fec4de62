import { useState } from 'react'
import { Keyboard, View } from 'react-native'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Chip } from '@/components/ui/chip'
import { getMonth, getMonthBounds, type DateRange } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { getPeriodBounds } from '@/lib/periods'
import { useToday } from '@/platform/use-today'

import { useLedgerYears } from '../use-search'

export interface RangeChoice {
  label: string
  /** Absent for all time. */
  range?: DateRange
}

interface RangePickerProps {
  /** Undefined is all time. */
  value: RangeChoice | undefined
  onChange(choice: RangeChoice): void
}

function RangeOptions({ value, onChange }: RangePickerProps) {
  const { ledger, search } = useI18n().messages
  const today = useToday()
  const years = useLedgerYears()
  const rows: RangeChoice[][] = [
    [
      { label: search.allTime },
      { label: search.thisMonth, range: getMonthBounds(getMonth(today)) },
    ],
    ...years.map((year) => [
      {
        label: ledger.yearName(year),
        range: { startDate: `${year}-01-01`, endDate: `${year}-12-31` },
      },
      ...([1, 2] as const).map((half) => ({
        label: ledger.periodName({ year, half }),
        range: getPeriodBounds({ year, half }),
      })),
    ]),
  ]

  return (
    <View role="radiogroup" aria-label={search.period} className="gap-1">
      {rows.map((choices, rowIndex) => (
        <View key={rowIndex} className="flex-row flex-wrap gap-x-1.5">
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isSelected={choice.label === (value?.label ?? search.allTime)}
              onPress={() => onChange(choice)}
            />
          ))}
        </View>
      ))}
    </View>
  )
}

/** A chip that opens a sheet of this month, and the years and periods of the ledger. */
export function RangePicker({ value, onChange }: RangePickerProps) {
  const { search } = useI18n().messages
  const [isOpen, setIsOpen] = useState(false)
  const label = value?.label ?? search.allTime

  return (
    <>
      <Chip
        label={`${search.period}, ${label}`}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss()
          setIsOpen(true)
        }}
      >
        {label}
      </Chip>
      {isOpen && (
        <BottomSheet title={search.period} onClose={() => setIsOpen(false)}>
          <RangeOptions
            value={value}
            onChange={(choice) => {
              setIsOpen(false)
              onChange(choice)
            }}
          />
        </BottomSheet>
      )}
    </>
  )
}
