import { lightFormat } from 'date-fns/lightFormat'

import { toDateString } from '@/lib/dates'
import type { Formatters } from '@/lib/format'

/** `14:05`, in local time. */
export function formatTime(timestamp: string): string {
  return lightFormat(new Date(timestamp), 'HH:mm')
}

/** `Dec 15, 2026 14:05`, in local time. */
export function formatDateTime(timestamp: string, { formatDate }: Formatters): string {
  return `${formatDate(toDateString(new Date(timestamp)), 'medium')} ${formatTime(timestamp)}`
}
