import createClient from 'openapi-fetch'

import type { components, paths } from './api-types'

export type UsageEvent = components['schemas']['UsageEvent']
type EventBatch = components['schemas']['EventBatch']

/** Where usage events go. Both calls reject when the request fails. */
export interface AnalyticsSink {
  send(installId: string, events: UsageEvent[]): Promise<void>
  erase(installId: string): Promise<void>
}

interface SinkOptions extends Pick<EventBatch, 'appVersion' | 'platform'> {
  apiUrl: string | undefined
  timeoutMs?: number
}

const DEFAULT_TIMEOUT_MS = 10_000

/** Returns the sink that posts to `apiUrl`, or null, the no-op sink, when `apiUrl` is empty. */
export function createAnalyticsSink({
  apiUrl,
  appVersion,
  platform,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SinkOptions): AnalyticsSink | null {
  if (!apiUrl) return null
  const client = createClient<paths>({ baseUrl: apiUrl, credentials: 'omit' })

  async function runRequest(request: (signal: AbortSignal) => Promise<{ response: Response }>) {
    const controller = new AbortController()
    const timer = setTimeout(() => controller.abort(), timeoutMs)
    try {
      const { response } = await request(controller.signal)
      if (!response.ok) throw new Error(`Analytics request failed with status ${response.status}`)
    } finally {
      clearTimeout(timer)
    }
  }

  return {
    send: (installId, events) =>
      runRequest((signal) =>
        client.POST('/v1/events', { body: { installId, appVersion, platform, events }, signal }),
      ),
    erase: (installId) =>
      runRequest((signal) =>
        client.DELETE('/v1/installs/{installId}/events', {
          params: { path: { installId } },
          signal,
        }),
      ),
  }
}
