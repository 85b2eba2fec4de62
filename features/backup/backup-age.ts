import { countDaysBetween, toDateString } from '@/lib/dates'

/** Calendar days in local time. A timestamp from a clock that ran ahead counts as today. */
export function countDaysSince(timestamp: string, today: string): number {
  return Math.max(0, countDaysBetween(toDateString(new Date(timestamp)), today))
}
