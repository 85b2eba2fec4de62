import { useState } from 'react'

import { BottomSheet } from '@/components/ui/bottom-sheet'
import { Button } from '@/components/ui/button'
import { isValidDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import type { DatePickerProps } from '@/platform/platform-services'

export function BrowserDatePicker({ date, onSelect, onCancel }: DatePickerProps) {
  const { messages } = useI18n()
  const [value, setValue] = useState(date)
  return (
    <BottomSheet title={messages.common.chooseDate} onClose={onCancel}>
      <input
        type="date"
        aria-label={messages.common.chooseDate}
        className="h-12 rounded-control border border-border bg-card px-4 font-regular text-body text-foreground [color-scheme:light_dark]"
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
      <Button
        label={messages.common.done}
        isDisabled={!isValidDate(value)}
        onPress={() => onSelect(value)}
      />
    </BottomSheet>
  )
}
