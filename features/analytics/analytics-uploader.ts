import { Mutex } from 'async-mutex'

import type { ServiceContext } from '@/db/service-context'
import { readSettings } from '@/features/settings/settings-service'
import type { AnalyticsSink } from '@/platform/analytics-sink'

import { completeErasure, dequeueBatch, getQueuedEvents } from './analytics-service'

/** Longer than the sum of the server's timeouts for receiving and storing one request. */
const LATE_COMMIT_WINDOW_MS = 30_000

export interface AnalyticsUploader {
  /** Sends the queued events, then the pending erasures. Never rejects. */
  flush(): Promise<void>
}

/** Makes one request at a time, so that an erasure cannot overtake a batch in flight. */
export function createAnalyticsUploader(
  context: ServiceContext,
  sink: AnalyticsSink,
): AnalyticsUploader {
  const mutex = new Mutex()
  let lastFailedSendTime = -Infinity

  async function sendQueuedEvents(): Promise<void> {
    while (getQueuedEvents(await readSettings(context)).length > 0) {
      const batch = await dequeueBatch(context)
      if (!batch) return
      try {
        await sink.send(batch.installId, batch.events)
      } catch {
        // The batch is dropped.
        lastFailedSendTime = context.getNow().getTime()
        return
      }
    }
  }

  async function requestErasures(): Promise<void> {
    for (const installId of (await readSettings(context)).analyticsErasures) {
      // The server may commit a timed-out batch after this erasure, which must then be repeated.
      const isFinal = context.getNow().getTime() - lastFailedSendTime >= LATE_COMMIT_WINDOW_MS
      await sink.erase(installId)
      if (isFinal) await completeErasure(context, installId)
    }
  }

  return {
    async flush() {
      try {
        await mutex.runExclusive(async () => {
          await sendQueuedEvents()
          await requestErasures()
        })
      } catch {
        // Analytics never surfaces an error. A failed erasure stays pending for the next flush.
      }
    },
  }
}
