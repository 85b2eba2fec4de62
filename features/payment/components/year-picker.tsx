import { useState } from 'react'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Chip } from '@/components/ui/chip'
import { OptionGrid } from '@/components/ui/option-grid'
import { MAX_YEAR, MIN_YEAR } from '@/features/filing/filing-routes'
import { useI18n } from '@/lib/i18n'

const PAGE_SIZE = 9
/** Past years are the ones that get looked up, so the selected year starts in the last row. */
const EARLIER_YEAR_COUNT = 7

interface YearPickerProps {
  year: number
  onChange(year: number): void
}

function YearGrid({ year: selectedYear, onChange }: YearPickerProps) {
  const { payment, ledger } = useI18n().messages
  const [requestedYear, setRequestedYear] = useState(selectedYear - EARLIER_YEAR_COUNT)
  const firstYear = Math.min(Math.max(requestedYear, MIN_YEAR), MAX_YEAR - PAGE_SIZE + 1)
  const years = Array.from({ length: PAGE_SIZE }, (_, index) => firstYear + index)

  return (
    <OptionGrid
      label={payment.year}
      options={years.map((year) => ({ value: year, label: ledger.yearName(year) }))}
      value={selectedYear}
      onChange={onChange}
      pageTitle={`${firstYear} – ${firstYear + PAGE_SIZE - 1}`}
      previousLabel={payment.earlierYears}
      nextLabel={payment.laterYears}
      onChangePage={(direction) => setRequestedYear(firstYear + direction * PAGE_SIZE)}
    />
  )
}

export function YearPicker({ year, onChange }: YearPickerProps) {
  const { payment, ledger } = useI18n().messages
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
        {ledger.yearName(year)}
      </Chip>
      {isOpen && (
        <BottomSheet title={payment.year} onClose={() => setIsOpen(false)}>
          <YearGrid year={year} onChange={selectYear} />
        </BottomSheet>
      )}
    </>
  )
}
