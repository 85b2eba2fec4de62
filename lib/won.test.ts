import { describe, expect, it } from 'vitest'

import { formatCompactWon, formatWon } from './won'

describe('formatWon', () => {
  it.each([
    [1_250_000, 'en', '₩1,250,000'],
    [1_250_000, 'ko', '1,250,000원'],
    [-500, 'en', '−₩500'],
    [10_009_999_999_998_999n, 'ko', '10,009,999,999,998,999원'],
  ] as const)('writes %s in %s as %s', (amount, language, expected) => {
    expect(formatWon(amount, language)).toBe(expected)
  })
})

describe('formatCompactWon', () => {
  it.each([
    [999_999, '999,999', '999,999'],
    [1_000_000, '1M', '100만'],
    [1_259_999, '1.25M', '125만'],
    [12_399_999, '12.3M', '1,239만'],
    [340_000_000, '340M', '3.4억'],
    [3_400_000_000, '3.4B', '34억'],
    [9_999_999_999_999, '9.99T', '9.99조'],
    [-1_050_000, '−1.05M', '−105만'],
  ])('writes %d as %s and %s', (amount, english, korean) => {
    expect([formatCompactWon(amount, 'en'), formatCompactWon(amount, 'ko')]).toEqual([
      english,
      korean,
    ])
  })
})
