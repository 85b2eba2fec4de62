import { describe, expect, it } from 'vitest'

import { getPeriodBounds, getPeriodOfDate, getPreviousPeriod, parsePeriodId } from './periods'

describe('periods', () => {
  it.each([
    ['2026-01-01', 1],
    ['2026-06-30', 1],
    ['2026-07-01', 2],
    ['2026-12-31', 2],
  ])('puts %s in Period %d', (date, half) => {
    expect(getPeriodOfDate(date)).toEqual({ year: 2026, half })
  })

  it('bounds Period 1 by January 1 and June 30', () => {
    expect(getPeriodBounds({ year: 2026, half: 1 })).toEqual({
      startDate: '2026-01-01',
      endDate: '2026-06-30',
    })
  })

  it('precedes Period 1 with Period 2 of the year before', () => {
    expect(getPreviousPeriod({ year: 2027, half: 1 })).toEqual({ year: 2026, half: 2 })
  })

  it.each(['2026-3', '26-1', '2026-01', ''])('rejects the id "%s"', (id) => {
    expect(parsePeriodId(id)).toBeNull()
  })
})
