import * as holidaysByYear from '@hyunbinseo/holidays-kr/all'

import type { VatReturn } from '@/db/schema'
import { buildMonth, getMonth, shiftDate, toLocalDate } from '@/lib/dates'
import { getPeriodOfDate, getPreviousPeriod, type Period } from '@/lib/periods'

import { getBusinessType } from './return-choices'
import { filesQuarterly, RETURN_KINDS, type ReturnKey, type ReturnKind } from './return-keys'
import { getRuleValue, TAX_RULES } from './tax-rules'

const WEEKEND_DAYS = [0, 6]
const LABOUR_DAY_SUFFIX = '-05-01'

export interface Deadline extends ReturnKey {
  date: string
  /** The tax office bills the preliminary notice, so there is no return to file. */
  isNotice: boolean
}

/** In a year that the holiday package does not cover, only weekends and Labour Day are known. */
export function isWorkingDay(date: string): boolean {
  return (
    !WEEKEND_DAYS.includes(toLocalDate(date).getDay()) &&
    !date.endsWith(LABOUR_DAY_SUFFIX) &&
    !Object.values(holidaysByYear).some((holidays) => date in holidays)
  )
}

/** The month after the last one that the return covers. */
function getFilingMonth({ period: { year, half }, kind }: ReturnKey): string {
  if (kind === 'preliminary') return buildMonth(year, half === 1 ? 4 : 10)
  return half === 1 ? buildMonth(year, 7) : buildMonth(year + 1, 1)
}

export function getDeadlineDate(key: ReturnKey): string {
  const month = getFilingMonth(key)
  let date = `${month}-${getRuleValue(TAX_RULES.deadlineDay, `${month}-01`)}`
  while (!isWorkingDay(date)) date = shiftDate(date, 1)
  return date
}

/** The deadlines of the date's period and of the one before it, earliest first. */
function listNearbyDeadlines(records: readonly VatReturn[], date: string): Deadline[] {
  const currentPeriod = getPeriodOfDate(date)
  return [getPreviousPeriod(currentPeriod), currentPeriod].flatMap((period) =>
    RETURN_KINDS.map((kind) => ({
      period,
      kind,
      date: getDeadlineDate({ period, kind }),
      isNotice: kind === 'preliminary' && !filesQuarterly(getBusinessType(records, period)),
    })),
  )
}

export function listMonthDeadlines(records: readonly VatReturn[], month: string): Deadline[] {
  return listNearbyDeadlines(records, `${month}-01`).filter(({ date }) => getMonth(date) === month)
}

/** The first return whose deadline has not passed. */
export function getNextReturn(records: readonly VatReturn[], today: string): Deadline {
  const next = listNearbyDeadlines(records, today).find(
    ({ date, isNotice }) => !isNotice && date >= today,
  )
  if (!next) throw new Error(`today must be before its period's deadline, received ${today}`)
  return next
}

/** The return whose months have ended and whose deadline has not passed. */
export function findDueReturn(records: readonly VatReturn[], today: string): Deadline | null {
  const next = getNextReturn(records, today)
  return getMonth(today) >= getFilingMonth(next) ? next : null
}

/** The return that a worksheet opens on: the preliminary one only until its deadline. */
export function getDefaultReturnKind(period: Period, today: string): ReturnKind {
  return today <= getDeadlineDate({ period, kind: 'preliminary' }) ? 'preliminary' : 'final'
}
