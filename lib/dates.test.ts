import { describe, expect, it } from 'vitest'

import {
  countDaysBetween,
  getMonthBounds,
  isValidDate,
  listMonthWeeks,
  shiftDate,
  shiftMonth,
  toDateString,
} from './dates'
import { createFormatters } from './format'

describe('toDateString', () => {
  it('takes the date in the time zone of the phone', () => {
    const expectedByTimeZone = { 'Asia/Seoul': '2027-01-01', 'America/Los_Angeles': '2026-12-31' }

    expect(toDateString(new Date('2027-01-01T08:30:00+09:00'))).toBe(
      expectedByTimeZone[process.env.TZ],
    )
  })
})

describe('isValidDate', () => {
  it.each(['2028-02-29', '2099-12-31'])('accepts %s', (date) => {
    expect(isValidDate(date)).toBe(true)
  })

  it.each(['2027-02-29', '2026-04-31', '2026-13-01', '2026-7-1', '2026-07-01T00:00', ''])(
    'rejects "%s"',
    (date) => {
      expect(isValidDate(date)).toBe(false)
    },
  )
})

describe('date arithmetic', () => {
  it('shifts a date across the end of daylight saving time', () => {
    expect(shiftDate('2026-11-01', 1)).toBe('2026-11-02')
  })

  it('counts whole days across the start of daylight saving time', () => {
    expect(countDaysBetween('2026-03-07', '2026-03-09')).toBe(2)
  })

  it('shifts a month across the end of a year', () => {
    expect(shiftMonth('2026-12', 1)).toBe('2027-01')
  })

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthBounds('2028-02')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' })
  })
})

describe('listMonthWeeks', () => {
  it('starts weeks on Sunday', () => {
    expect(listMonthWeeks('2026-12')[0].slice(0, 3)).toEqual([null, null, '2026-12-01'])
  })

  it.each([
    ['2026-02', 4],
    ['2026-12', 5],
    ['2027-01', 6],
  ])('gives %s %d weeks', (month, weekCount) => {
    expect(listMonthWeeks(month)).toHaveLength(weekCount)
  })
})

describe('formatDate', () => {
  it.each([
    ['en', 'Wed, Jul 1, 2026'],
    ['ko', '2026년 7월 1일 (수)'],
  ] as const)('keeps the day in %s', (language, expected) => {
    expect(createFormatters(language).formatDate('2026-07-01', 'full')).toBe(expected)
  })
})
