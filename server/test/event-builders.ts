import { randomUUID } from 'node:crypto'

import type { events } from '../src/db/schema.ts'
import type { EventBatch, UsageEvent } from '../src/features/events/event-schema.ts'

type EventRow = typeof events.$inferInsert

export function buildEvent(): UsageEvent {
  return {
    id: randomUUID(),
    name: 'screen_viewed',
    props: { screen: 'calendar' },
    occurredAt: '2026-12-15T03:00:00.000Z',
  }
}

export function buildEvents(eventCount: number): UsageEvent[] {
  return Array.from({ length: eventCount }, buildEvent)
}

export function buildBatch(overrides: Partial<EventBatch> = {}): EventBatch {
  return {
    installId: randomUUID(),
    appVersion: '1.0.0',
    platform: 'android',
    events: [buildEvent()],
    ...overrides,
  }
}

export function buildEventRow(overrides: Partial<EventRow> = {}): EventRow {
  return {
    id: randomUUID(),
    installId: randomUUID(),
    appVersion: '1.0.0',
    platform: 'android',
    name: 'app_opened',
    props: {},
    occurredAt: new Date('2026-12-15T03:00:00Z'),
    ...overrides,
  }
}

export function buildRowReceivedDaysAgo(dayCount: number): EventRow {
  return buildEventRow({ receivedAt: new Date(Date.now() - dayCount * 24 * 60 * 60 * 1000) })
}
