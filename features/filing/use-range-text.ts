import type { DateRange } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'

export function useRangeText({ startDate, endDate }: DateRange): string {
  const { messages, formatDate } = useI18n()
  return messages.filing.dateRange(formatDate(startDate, 'medium'), formatDate(endDate, 'medium'))
}
