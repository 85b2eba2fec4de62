import { beforeEach, describe, expect, it } from 'vitest'

import { readSettings } from '@/features/settings/settings-service'
import { createTestContext, type TestContext } from '@/test/test-context'

import {
  dequeueBatch,
  enqueueEvent,
  getQueuedEvents,
  MAX_QUEUE_LENGTH,
  resetAnalytics,
  setAnalyticsEnabled,
} from './analytics-service'

let context: TestContext

beforeEach(async () => {
  context = await createTestContext()
})

async function readQueue() {
  return getQueuedEvents(await readSettings(context))
}

async function enqueueEvents(eventCount: number) {
  for (let index = 0; index < eventCount; index++) await enqueueEvent(context, 'app_opened', {})
}

describe('with default settings', () => {
  it('queues nothing', async () => {
    await enqueueEvents(1)

    expect(await readQueue()).toEqual([])
  })
})

describe('with the switch on', () => {
  beforeEach(async () => {
    await setAnalyticsEnabled(context, true)
  })

  it('queues an event with an id and the time', async () => {
    context.setNow('2026-12-15T10:00:00+09:00')

    await enqueueEvent(context, 'period_saved', { autoSync: true })

    expect(await readQueue()).toEqual([
      {
        id: expect.any(String),
        name: 'period_saved',
        props: { autoSync: true },
        occurredAt: '2026-12-15T01:00:00.000Z',
      },
    ])
  })

  it('drops the oldest event of a full queue', async () => {
    await enqueueEvent(context, 'backup_exported', {})

    await enqueueEvents(MAX_QUEUE_LENGTH)

    const names = (await readQueue()).map(({ name }) => name)
    expect(names).toEqual(Array(MAX_QUEUE_LENGTH).fill('app_opened'))
  })

  it('dequeues at most 100 events', async () => {
    await enqueueEvents(101)

    expect((await dequeueBatch(context))?.events).toHaveLength(100)
  })

  it('keeps the switch on after a reset', async () => {
    await resetAnalytics(context)

    expect((await readSettings(context)).analyticsEnabled).toBe(true)
  })

  describe.each([
    ['turning the switch off', () => setAnalyticsEnabled(context, false)],
    ['a reset', () => resetAnalytics(context)],
  ])('%s', (_description, withdraw) => {
    it('clears the queue', async () => {
      await enqueueEvents(1)

      await withdraw()

      expect(await readQueue()).toEqual([])
    })

    it('issues a new install id', async () => {
      const { installId } = await readSettings(context)

      await withdraw()

      expect((await readSettings(context)).installId).not.toBe(installId)
    })

    it('needs no erasure if no batch left the queue', async () => {
      await enqueueEvents(1)

      await withdraw()

      expect((await readSettings(context)).analyticsErasures).toEqual([])
    })

    it('keeps one pending erasure for the install id that sent a batch', async () => {
      await enqueueEvents(1)
      const batch = await dequeueBatch(context)

      await withdraw()
      await withdraw()

      expect((await readSettings(context)).analyticsErasures).toEqual([batch?.installId])
    })
  })
})
