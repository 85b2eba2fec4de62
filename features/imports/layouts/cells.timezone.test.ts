import { describe, expect, it } from 'vitest'

import { parseAmountCell } from './amount-cell'
import { parseDateCell, parseMonthCell } from './date-cell'

describe('parseDateCell', () => {
  it.each([
    ...['2026-07-01', '2026.7.1', '2026. 7. 1.', '2026/07/01', '20260701', '2026년 7월 1일'],
    ...['2026-07-01 23:59:30', '2026-07-01T00:00:00', '2026.07.01(수)', '2026년 7월 1일 수요일'],
    ...['２０２６－０７－０１', 'Jul 1, 2026', '1-Jul-2026', 20260701, 46204, 46204.999],
  ])('reads %s as July 1', (cell) => {
    expect(parseDateCell(cell, false)).toBe('2026-07-01')
  })

  it('counts a serial number from 1904 in a workbook that does', () => {
    expect(parseDateCell(44742, true)).toBe('2026-07-01')
  })

  it.each([
    '1/7/2026',
    '26.7.1',
    '7/1',
    '2026-02-30',
    '2026-07',
    '2026-07-011',
    '합계',
    15,
    undefined,
  ])('reads no date from %s', (cell) => {
    expect(parseDateCell(cell, false)).toBeNull()
  })
})

describe('parseMonthCell', () => {
  it.each(['2026-07', '2026.07', '202607', 202607, '2026년 7월', 46204])(
    'reads %s as July',
    (cell) => {
      expect(parseMonthCell(cell, false)).toBe('2026-07-01')
    },
  )

  it('does not take the number 2026.1 for January', () => {
    expect(parseMonthCell(2026.1, false)).toBeNull()
  })
})

describe('parseAmountCell', () => {
  it.each([
    1000,
    '1,000',
    '₩1,000',
    '\\1,000',
    '1,000원',
    '1000.00',
    '1 000',
    '１，０００',
    '1.000,00',
    '1.000E+03',
  ])('reads %s as 1000', (cell) => {
    expect(parseAmountCell(cell)).toBe(1000)
  })

  it.each(['-1,000', '(1,000)', '−1,000', '△1,000', '1,000-', '-₩1,000'])(
    'reads %s as -1000',
    (cell) => {
      expect(parseAmountCell(cell)).toBe(-1000)
    },
  )

  it.each(['1.000', '12,34'])('does not guess what the separator in %s means', (cell) => {
    expect(parseAmountCell(cell)).toBe('ambiguousAmount')
  })

  it.each(['1.23E+12', '$100', '10%', '1만', '#ERROR', '1,0000'])('rejects %s', (cell) => {
    expect(parseAmountCell(cell)).toBe('invalidAmount')
  })
})
