import { describe, expect } from 'vitest'

import { buildRowReceivedDaysAgo } from '../../../test/event-builders.ts'
import { it } from '../../../test/fixtures.ts'
import { events } from '../../db/schema.ts'
import { startRetentionJob } from './retention-job.ts'

describe('retention job', () => {
  it('deletes expired events when the server starts', async ({ database, startApi }) => {
    await database.insert(events).values(buildRowReceivedDaysAgo(91))

    await startApi()

    await expect.poll(async () => await database.$count(events)).toBe(0)
  })

  it('runs again after a failed run', async ({ database, temporaryDatabase, log }) => {
    await database.insert(events).values(buildRowReceivedDaysAgo(91))
    await temporaryDatabase.beginOutage()
    const job = startRetentionJob(database, log.logger, 50)
    await expect.poll(() => log.lines.join()).toContain('deletion of expired events failed')

    await temporaryDatabase.endOutage()

    await expect.poll(async () => await database.$count(events)).toBe(0)
    await job.stop()
  })
})
