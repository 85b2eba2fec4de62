import { describe, expect, it } from 'vitest'

import { addTransaction, readAllCounterparties } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { suggestCounterparties } from './counterparty-usage-service'

async function createContextWithNames(names: string[]) {
  const context = await createTestContext()
  for (const counterpartyName of names) await addTransaction(context, { counterpartyName })
  return context
}

async function suggestNames(context, typedText: string) {
  return (await suggestCounterparties(context, typedText)).map(({ name }) => name)
}

describe('suggestCounterparties', () => {
  it.each([
    ['han', ['Daehan Steel', 'Hanbit Trading']],
    ['ㅎㅂ', ['행복식품', '한빛상사']],
    ['한비', ['한빛상사']],
    ['한ㅂ', ['한빛상사']],
    ['빛 상', ['한빛상사']],
    ['%', ['100% 주스']],
    ['_', []],
  ])('matches "%s", most recently used first', async (typedText, expected) => {
    const context = await createContextWithNames([
      'Hanbit Trading',
      'Daehan Steel',
      '한빛상사',
      '행복식품',
      '100% 주스',
    ])

    expect(await suggestNames(context, typedText)).toEqual(expected)
  })

  it('gives the five most recent before any typing', async () => {
    const context = await createContextWithNames(['A', 'B', 'C', 'D', 'E', 'F', 'A'])

    expect(await suggestNames(context, '')).toEqual(['A', 'F', 'E', 'D', 'C'])
  })

  it.each([
    ['2027-12-14T10:00:00', ['Hanbit']],
    ['2027-12-15T10:01:00', []],
  ])('applies the 365 days at %s', async (now, expected) => {
    const context = await createContextWithNames(['Hanbit'])

    context.setNow(now)

    expect(await suggestNames(context, 'Han')).toEqual(expected)
  })

  it('reuses a hidden counterparty when its name is typed', async () => {
    const context = await createContextWithNames(['Hanbit'])
    context.setNow('2029-01-01T10:00:00')

    await addTransaction(context, { counterpartyName: 'hanbit' })

    expect(await readAllCounterparties(context)).toMatchObject([{ name: 'Hanbit', useCount: 2 }])
  })
})
