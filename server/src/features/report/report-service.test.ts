import { randomUUID } from 'node:crypto'

import { describe, expect } from 'vitest'

import { buildEventRow } from '../../../test/event-builders.ts'
import { it } from '../../../test/fixtures.ts'
import { events } from '../../db/schema.ts'
import { listDailyUsage } from './report-service.ts'

describe('listDailyUsage', () => {
  it('counts an install once a day', async ({ database }) => {
    const installId = randomUUID()
    await database
      .insert(events)
      .values([buildEventRow({ installId }), buildEventRow({ installId }), buildEventRow()])

    expect(await listDailyUsage(database)).toMatchObject([{ activeInstallCount: 2 }])
  })

  it('starts a day at midnight in Seoul', async ({ database }) => {
    await database
      .insert(events)
      .values([
        buildEventRow({ occurredAt: new Date('2027-01-01T00:00:00+09:00') }),
        buildEventRow({ occurredAt: new Date('2026-12-31T23:59:59+09:00') }),
      ])

    expect(await listDailyUsage(database)).toMatchObject([
      { day: '2026-12-31', eventCounts: [{ eventCount: 1 }] },
      { day: '2027-01-01', eventCounts: [{ eventCount: 1 }] },
    ])
  })
})
