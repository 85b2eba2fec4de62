import type { AnalyticsSink, UsageEvent } from '@/platform/analytics-sink'

export interface FakeAnalyticsSink extends AnalyticsSink {
  /** What a server would hold: the events that were sent and not erased. */
  storedEvents: (UsageEvent & { installId: string })[]
  /** Every request in order, including the failed ones. */
  requests: { type: 'send' | 'erase'; installId: string }[]
  /** While true, every request fails. */
  isOffline: boolean
}

/** Records events in memory. */
export function createFakeAnalyticsSink(): FakeAnalyticsSink {
  const sink: FakeAnalyticsSink = {
    storedEvents: [],
    requests: [],
    isOffline: false,
    async send(installId, events) {
      sink.requests.push({ type: 'send', installId })
      if (sink.isOffline) throw new Error('Network request failed')
      sink.storedEvents.push(...events.map((event) => ({ ...event, installId })))
    },
    async erase(installId) {
      sink.requests.push({ type: 'erase', installId })
      if (sink.isOffline) throw new Error('Network request failed')
      sink.storedEvents = sink.storedEvents.filter((event) => event.installId !== installId)
    },
  }
  return sink
}
