import { beforeEach, describe, expect, it, vi } from 'vitest'

import { createFakeAnalyticsSink, type FakeAnalyticsSink } from '@/test/fake-analytics-sink'
import { createTestContext, setWritesFailing, type TestContext } from '@/test/test-context'

import { enqueueEvent, setAnalyticsEnabled } from './analytics-service'
import { createAnalyticsUploader, type AnalyticsUploader } from './analytics-uploader'

let context: TestContext
let sink: FakeAnalyticsSink
let uploader: AnalyticsUploader

beforeEach(async () => {
  context = await createTestContext({ now: '2026-12-15T10:00:00' })
  sink = createFakeAnalyticsSink()
  uploader = createAnalyticsUploader(context, sink)
  await setAnalyticsEnabled(context, true)
  await enqueueEvent(context, 'app_opened', {})
})

const listRequestTypes = () => sink.requests.map(({ type }) => type)

describe('sending', () => {
  it('sends an event once', async () => {
    await uploader.flush()
    await uploader.flush()

    expect(listRequestTypes()).toEqual(['send'])
  })

  it('sends 101 events in two batches', async () => {
    for (let index = 0; index < 100; index++) await enqueueEvent(context, 'app_opened', {})

    await uploader.flush()

    expect(listRequestTypes()).toEqual(['send', 'send'])
    expect(sink.storedEvents).toHaveLength(101)
  })

  it('drops a batch that fails', async () => {
    sink.isOffline = true
    await uploader.flush()
    sink.isOffline = false

    await uploader.flush()

    expect(sink.storedEvents).toEqual([])
  })

  it('sends nothing when it cannot record that it sent', async () => {
    await setWritesFailing(context, true)

    await uploader.flush()

    expect(sink.requests).toEqual([])
  })
})

describe('erasure', () => {
  it('is not requested when nothing was sent', async () => {
    await setAnalyticsEnabled(context, false)

    await uploader.flush()

    expect(sink.requests).toEqual([])
  })

  it('is requested once after a send', async () => {
    await uploader.flush()
    await setAnalyticsEnabled(context, false)

    await uploader.flush()
    await uploader.flush()

    expect(listRequestTypes()).toEqual(['send', 'erase'])
  })

  it('is retried after a restart when it failed offline', async () => {
    await uploader.flush()
    sink.isOffline = true
    await setAnalyticsEnabled(context, false)
    await uploader.flush()
    sink.isOffline = false

    await createAnalyticsUploader(context, sink).flush()

    expect(sink.storedEvents).toEqual([])
  })

  it('spares the events of a later opt-in', async () => {
    await uploader.flush()
    await setAnalyticsEnabled(context, false)
    await setAnalyticsEnabled(context, true)
    await enqueueEvent(context, 'backup_exported', {})

    await uploader.flush()

    expect(sink.storedEvents).toMatchObject([{ name: 'backup_exported' }])
  })

  it('waits for a batch in flight', async () => {
    const storeBatch = sink.send
    const delivery = Promise.withResolvers<void>()
    const send = vi
      .spyOn(sink, 'send')
      .mockImplementation((...batch) => delivery.promise.then(() => storeBatch(...batch)))
    const firstFlush = uploader.flush()
    await vi.waitUntil(() => send.mock.calls.length > 0)

    await setAnalyticsEnabled(context, false)
    const secondFlush = uploader.flush()
    // A macrotask, by which time an unserialized flush would have requested the erasure.
    setTimeout(delivery.resolve)
    await Promise.all([firstFlush, secondFlush])

    expect(listRequestTypes()).toEqual(['send', 'erase'])
  })

  it('is repeated for a timed-out batch that the server commits late', async () => {
    const send = vi.spyOn(sink, 'send').mockRejectedValueOnce(new Error('timeout'))
    await uploader.flush()
    await setAnalyticsEnabled(context, false)
    await uploader.flush()
    for (const batch of [...send.mock.calls]) await sink.send(...batch)

    await uploader.flush()

    expect(listRequestTypes()).toEqual(['erase', 'send', 'erase'])
  })

  it('stops repeating 30 seconds after the failed send', async () => {
    vi.spyOn(sink, 'send').mockRejectedValueOnce(new Error('timeout'))
    await uploader.flush()
    await setAnalyticsEnabled(context, false)
    context.setNow('2026-12-15T10:00:31')

    await uploader.flush()
    await uploader.flush()

    expect(listRequestTypes()).toEqual(['erase'])
  })
})
