/** Dates are `YYYY-MM-DD` and months are `YYYY-MM`, in the phone's local time. */

import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { getDaysInMonth } from 'date-fns/getDaysInMonth'
import { isExists } from 'date-fns/isExists'
import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** Both ends are included. */
export interface DateRange {
  startDate: string
  endDate: string
}

const DATE_PATTERN = /^[1-9]\d{3}-\d{2}-\d{2}$/

export function isValidDate(text: string): boolean {
  return (
    DATE_PATTERN.test(text) &&
    isExists(getYear(text), Number(text.slice(5, 7)) - 1, Number(text.slice(8)))
  )
}

export function isValidMonth(text: string): boolean {
  return isValidDate(`${text}-01`)
}

export function toDateString(instant: Date): string {
  return lightFormat(instant, 'yyyy-MM-dd')
}

/** Local midnight of a date, or of a month's first day. */
export function toLocalDate(dateOrMonth: string): Date {
  return parseISO(dateOrMonth)
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4))
}

export function getMonth(date: string): string {
  return date.slice(0, 7)
}

/** @param monthNumber 1 to 12 */
export function buildMonth(year: number, monthNumber: number): string {
  return `${year}-${String(monthNumber).padStart(2, '0')}`
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(toLocalDate(date), dayCount))
}

export function shiftMonth(month: string, monthCount: number): string {
  return getMonth(toDateString(addMonths(toLocalDate(month), monthCount)))
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate))
}

export function getMonthBounds(month: string): DateRange {
  return { startDate: `${month}-01`, endDate: `${month}-${getDaysInMonth(toLocalDate(month))}` }
}

/** The month's weeks from Sunday to Saturday, with null for the days of other months. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const firstDay = toLocalDate(month)
  const offset = firstDay.getDay()
  const dayCount = getDaysInMonth(firstDay)
  return Array.from({ length: Math.ceil((offset + dayCount) / 7) }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const day = weekIndex * 7 + weekday - offset + 1
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null
    }),
  )
}
