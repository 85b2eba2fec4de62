import { countDaysBetween } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { getDeadlineDate } from './deadlines'
import type { ReturnKey } from './return-keys'

interface DeadlineText {
  dueDate: string
  /** Null after the deadline. */
  daysLeft: string | null
}

export function useDeadlineText(key: ReturnKey, isPayable: boolean): DeadlineText {
  const { messages, formatDate } = useI18n()
  const { payment } = messages
  const deadline = getDeadlineDate(key)
  const dayCount = countDaysBetween(useToday(), deadline)
  const date = formatDate(deadline, 'full')

  if (dayCount < 0) return { dueDate: payment.wasDue(date), daysLeft: null }
  return {
    dueDate: isPayable ? payment.fileAndPayBy(date) : payment.fileBy(date),
    daysLeft: payment.daysLeft(dayCount),
  }
}
