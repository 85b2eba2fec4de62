import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { text } from 'node:stream/consumers'

import { describe, expect, it, onTestFinished } from 'vitest'

import { createAnalyticsSink, type UsageEvent } from './analytics-sink'

const INSTALL_ID = '6f1c2a52-7c0e-4d53-9d0b-0e6f6f6a1b11'
const APP = { appVersion: '1.2.3', platform: 'ios' } as const
const EVENT: UsageEvent = {
  id: '0b9f4c0e-3f0a-4a57-8a55-5d6c3a1e7c22',
  name: 'app_opened',
  props: {},
  occurredAt: '2026-12-15T01:00:00.000Z',
}

/** Starts a loopback server that answers with `status`, or never if it is null. */
async function connectSink(status: number | null, timeoutMs?: number) {
  const requests: { method?: string; url?: string; body: string }[] = []
  const server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await text(request) })
    if (status !== null) response.writeHead(status).end()
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => server.close().closeAllConnections())

  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`
  const sink = createAnalyticsSink({ ...APP, apiUrl, timeoutMs })
  if (!sink) throw new Error(`Expected a sink for apiUrl ${apiUrl}`)
  return { sink, requests }
}

describe('createAnalyticsSink', () => {
  it.each([undefined, ''])('returns the no-op sink for the address %j', (apiUrl) => {
    expect(createAnalyticsSink({ ...APP, apiUrl })).toBeNull()
  })

  it('posts events with the install id, app version and platform', async () => {
    const { sink, requests } = await connectSink(200)

    await sink.send(INSTALL_ID, [EVENT])

    const body = JSON.stringify({ installId: INSTALL_ID, ...APP, events: [EVENT] })
    expect(requests).toEqual([{ method: 'POST', url: '/v1/events', body }])
  })

  it('requests the erasure of an install', async () => {
    const { sink, requests } = await connectSink(204)

    await sink.erase(INSTALL_ID)

    expect(requests).toMatchObject([{ method: 'DELETE', url: `/v1/installs/${INSTALL_ID}/events` }])
  })

  it('rejects on an error status', async () => {
    const { sink } = await connectSink(503)

    await expect(sink.erase(INSTALL_ID)).rejects.toThrow('status 503')
  })

  it('aborts a request after the timeout', async () => {
    const { sink } = await connectSink(null, 50)

    await expect(sink.send(INSTALL_ID, [EVENT])).rejects.toMatchObject({ name: 'AbortError' })
  })
})
