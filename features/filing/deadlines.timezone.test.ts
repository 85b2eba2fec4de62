import { describe, expect, it } from 'vitest'

import type { VatReturn } from '@/db/schema'

import { findDueReturn, getDeadlineDate, getNextReturn, listMonthDeadlines } from './deadlines'
import { getReturnId } from './return-keys'
import { VAT_RETURN_DEFAULTS } from './vat-return-schema'

const QUARTERLY: VatReturn[] = [
  { ...VAT_RETURN_DEFAULTS, id: '2026-1-final', businessType: 'quarterlyCorporation' },
]

describe('getDeadlineDate', () => {
  it.each([
    [2024, 2, 'final', '2025-01-31'],
    [2025, 2, 'final', '2026-01-26'],
    [2026, 1, 'preliminary', '2026-04-27'],
    [2026, 1, 'final', '2026-07-27'],
    [2026, 2, 'preliminary', '2026-10-26'],
    [2026, 2, 'final', '2027-01-25'],
    [2027, 1, 'preliminary', '2027-04-26'],
    [2027, 1, 'final', '2027-07-26'],
    [2027, 2, 'preliminary', '2027-10-25'],
    [2027, 2, 'final', '2028-01-25'],
  ] as const)('puts the %i Period %i %s deadline on %s', (year, half, kind, expected) => {
    expect(getDeadlineDate({ period: { year, half }, kind })).toBe(expected)
  })

  it('skips a weekend in a year without holiday data', () => {
    expect(getDeadlineDate({ period: { year: 2037, half: 1 }, kind: 'final' })).toBe('2037-07-27')
  })
})

describe('listMonthDeadlines', () => {
  it('lists the previous year’s final return in January', () => {
    expect(listMonthDeadlines([], '2027-01')).toEqual([
      { period: { year: 2026, half: 2 }, kind: 'final', date: '2027-01-25', isNotice: false },
    ])
  })

  it('lists a notice in October for a sole proprietor', () => {
    expect(listMonthDeadlines([], '2026-10')).toMatchObject([{ isNotice: true }])
  })

  it('lists a return in October for a quarterly corporation', () => {
    expect(listMonthDeadlines(QUARTERLY, '2026-10')).toMatchObject([{ isNotice: false }])
  })

  it('lists nothing in December', () => {
    expect(listMonthDeadlines([], '2026-12')).toEqual([])
  })
})

describe('getNextReturn', () => {
  it('skips the notice of a sole proprietor', () => {
    expect(getReturnId(getNextReturn([], '2026-09-01'))).toBe('2026-2-final')
  })

  it('finds the preliminary return of a quarterly corporation', () => {
    expect(getReturnId(getNextReturn(QUARTERLY, '2026-09-01'))).toBe('2026-2-preliminary')
  })
})

describe('findDueReturn', () => {
  it.each([
    ['2026-12-31', null],
    ['2027-01-01', '2026-2-final'],
    ['2027-01-25', '2026-2-final'],
    ['2027-01-26', null],
    ['2027-04-10', null],
    ['2027-07-01', '2027-1-final'],
    ['2027-07-26', '2027-1-final'],
    ['2027-07-27', null],
  ])('on %s finds %s', (today, expectedId) => {
    const dueReturn = findDueReturn([], today)

    expect(dueReturn && getReturnId(dueReturn)).toBe(expectedId)
  })

  it('finds a quarterly corporation’s preliminary return in April', () => {
    expect(findDueReturn(QUARTERLY, '2027-04-01')).toMatchObject({ kind: 'preliminary' })
  })
})
