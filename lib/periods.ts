import { buildMonth, getYear, type DateRange } from './dates'

/** Half 1 is January to June and half 2 is July to December. */
export interface Period {
  year: number
  half: 1 | 2
}

export function getPeriodOfDate(date: string): Period {
  return { year: getYear(date), half: Number(date.slice(5, 7)) <= 6 ? 1 : 2 }
}

export function getPeriodId({ year, half }: Period): string {
  return `${year}-${half}`
}

export function parsePeriodId(id: string): Period | null {
  if (!/^[1-9]\d{3}-[12]$/.test(id)) return null
  return { year: getYear(id), half: id.endsWith('1') ? 1 : 2 }
}

export function getPeriodBounds({ year, half }: Period): DateRange {
  return half === 1
    ? { startDate: `${year}-01-01`, endDate: `${year}-06-30` }
    : { startDate: `${year}-07-01`, endDate: `${year}-12-31` }
}

export function getPreviousPeriod({ year, half }: Period): Period {
  return half === 1 ? { year: year - 1, half: 2 } : { year, half: 1 }
}

export function listPeriodMonths({ year, half }: Period): string[] {
  const firstMonthNumber = half === 1 ? 1 : 7
  return Array.from({ length: 6 }, (_, index) => buildMonth(year, firstMonthNumber + index))
}
