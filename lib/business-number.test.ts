import { describe, expect, it } from 'vitest'

import { hasValidCheckDigit } from './business-number'

describe('hasValidCheckDigit', () => {
  it('accepts 124-81-00998', () => {
    expect(hasValidCheckDigit('1248100998')).toBe(true)
  })

  it.each(['1168200278', '124810099', '12481009980'])('rejects %s', (digits) => {
    expect(hasValidCheckDigit(digits)).toBe(false)
  })
})
