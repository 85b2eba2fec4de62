import type { Logger } from 'pino'

import type { Database } from '../../db/client.ts'
import { describeError } from '../../describe-error.ts'
import { deleteExpiredEvents } from './event-service.ts'

const RETENTION_INTERVAL_MS = 60 * 60 * 1000

export interface RetentionJob {
  /** Cancels the schedule and waits for a run in progress. */
  stop(): Promise<void>
}

/** Deletes expired events now and every `intervalMs`. A failed run is logged, not thrown. */
export function startRetentionJob(
  database: Database,
  logger: Logger,
  intervalMs = RETENTION_INTERVAL_MS,
): RetentionJob {
  async function runDeletion(): Promise<void> {
    try {
      const deletedCount = await deleteExpiredEvents(database)
      logger.info({ deletedCount }, 'expired events deleted')
    } catch (error) {
      logger.error({ reason: describeError(error) }, 'deletion of expired events failed')
    }
  }

  let latestRun = runDeletion()
  const timer = setInterval(() => {
    latestRun = latestRun.then(runDeletion)
  }, intervalMs)

  return {
    async stop() {
      clearInterval(timer)
      await latestRun
    },
  }
}
