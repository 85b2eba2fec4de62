import { describe, expect, it } from 'vitest'

import { buildBatch, buildEvent, buildEvents } from '../../../test/event-builders.ts'
import { eventBatchSchema } from './event-schema.ts'

function isValidBatch(overrides: object): boolean {
  return eventBatchSchema.safeParse({ ...buildBatch(), ...overrides }).success
}

function isValidEvent(overrides: object): boolean {
  return isValidBatch({ events: [{ ...buildEvent(), ...overrides }] })
}

describe('eventBatchSchema', () => {
  it.each([
    ['app_opened', {}],
    ['screen_viewed', { screen: 'counterparties' }],
    ['calculator_copied', { basis: 'total' }],
    ['transaction_saved', { mode: 'edit' }],
    ['transaction_deleted', {}],
    ['period_saved', { autoSync: false }],
    ['worksheet_exported', {}],
    ['import_completed', {}],
    ['backup_exported', {}],
    ['backup_restored', {}],
  ])('accepts the event %s', (name, props) => {
    expect(isValidEvent({ name, props })).toBe(true)
  })

  it.each([
    ['an unknown name', { name: 'memo_typed', props: {} }],
    ['an unknown property', { props: { screen: 'calendar', amount: 500_000 } }],
    ['a property of another event', { name: 'app_opened', props: { screen: 'calendar' } }],
    ['a missing property', { props: {} }],
    ['free text as a property value', { props: { screen: '한빛상사' } }],
    ['an unknown field', { memo: 'rent' }],
    ['an id that is not a UUID', { id: '1' }],
    ['a date that does not exist', { occurredAt: '2026-02-30T00:00:00.000Z' }],
    ['the year 0', { occurredAt: '0000-01-01T00:00:00.000Z' }],
    ['an overlong fraction of a second', { occurredAt: `2026-01-01T00:00:00.${'1'.repeat(200)}Z` }],
  ])('rejects an event with %s', (_description, overrides) => {
    expect(isValidEvent(overrides)).toBe(false)
  })

  it.each([
    ['no events', { events: [] }],
    ['101 events', { events: buildEvents(101) }],
    ['free text as the app version', { appVersion: '1.0.0 한빛상사' }],
    ['an unknown platform', { platform: 'windows' }],
    ['an unknown field', { deviceName: 'Galaxy' }],
  ])('rejects a batch with %s', (_description, overrides) => {
    expect(isValidBatch(overrides)).toBe(false)
  })
})
