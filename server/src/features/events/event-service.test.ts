import { describe, expect } from 'vitest'

import { buildEventRow, buildRowReceivedDaysAgo } from '../../../test/event-builders.ts'
import { it } from '../../../test/fixtures.ts'
import { events } from '../../db/schema.ts'
import { deleteExpiredEvents } from './event-service.ts'

describe('deleteExpiredEvents', () => {
  it('deletes only the events received more than 90 days ago', async ({ database }) => {
    const recentRow = buildRowReceivedDaysAgo(89.9)
    await database.insert(events).values([recentRow, buildRowReceivedDaysAgo(90.1)])

    await deleteExpiredEvents(database)

    expect(await database.select().from(events)).toMatchObject([{ id: recentRow.id }])
  })

  it('ignores the device time of an event', async ({ database }) => {
    await database.insert(events).values(buildEventRow({ occurredAt: new Date('2001-01-01') }))

    expect(await deleteExpiredEvents(database)).toBe(0)
  })

  it('deletes a backlog that is larger than one chunk', async ({ database }) => {
    await database.insert(events).values([91, 92, 93, 94, 95].map(buildRowReceivedDaysAgo))

    expect(await deleteExpiredEvents(database, 2)).toBe(5)
  })
})
