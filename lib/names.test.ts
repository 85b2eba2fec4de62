import { describe, expect, it } from 'vitest'

import { getNameKey, splitNameAtMatch } from './names'

describe('getNameKey', () => {
  it.each([
    ['㈜한빛', '(주) 한빛'],
    ['한빛'.normalize('NFD'), '한빛'],
    ['HANBIT  trading', 'Hanbit Trading'],
  ])('gives %s and %s one key', (first, second) => {
    expect(getNameKey(first)).toBe(getNameKey(second))
  })
})

describe('splitNameAtMatch', () => {
  it.each([
    ['Daehan Steel', 'han', ['Dae', 'han', ' Steel']],
    ['대구화방', 'ㅎㅂ', ['대구', '화방', '']],
    ['한빛상사', '한비', ['', '한빛', '상사']],
    ['한빛상사', '', ['한빛상사', '', '']],
  ])('splits %s at "%s"', (name, typedText, expected) => {
    expect(splitNameAtMatch(name, typedText)).toEqual(expected)
  })
})
