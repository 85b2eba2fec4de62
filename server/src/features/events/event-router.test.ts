import { randomUUID } from 'node:crypto'

import { describe, expect } from 'vitest'

import { buildBatch, buildEvent, buildEvents } from '../../../test/event-builders.ts'
import { it } from '../../../test/fixtures.ts'
import { events } from '../../db/schema.ts'

describe('POST /v1/events', () => {
  it('stores the fields of an event and the time of receipt, and nothing else', async ({
    api,
    temporaryDatabase,
  }) => {
    const event = buildEvent()
    const batch = buildBatch({ events: [event] })

    await api.post('/v1/events').send(batch).expect(200)

    expect(await temporaryDatabase.query('select * from events')).toEqual([
      {
        id: event.id,
        install_id: batch.installId,
        app_version: '1.0.0',
        platform: 'android',
        name: 'screen_viewed',
        props: { screen: 'calendar' },
        occurred_at: new Date(event.occurredAt),
        received_at: expect.any(Date) as Date,
      },
    ])
  })

  it('stores a batch of 100 events', async ({ api, database }) => {
    await api.post('/v1/events').send(buildBatch({ events: buildEvents(100) }))

    expect(await database.$count(events)).toBe(100)
  })

  it('counts only the new events of a repeated batch', async ({ api }) => {
    const batch = buildBatch()
    await api.post('/v1/events').send(batch)

    const response = await api
      .post('/v1/events')
      .send({ ...batch, events: [...batch.events, buildEvent()] })

    expect(response.body).toEqual({ storedCount: 1 })
  })

  it('stores an id that is repeated within a batch once', async ({ api, database }) => {
    const event = buildEvent()

    await api.post('/v1/events').send(buildBatch({ events: [event, event] }))

    expect(await database.$count(events)).toBe(1)
  })

  it('stores concurrent batches of the same events in opposite orders once', async ({
    api,
    database,
  }) => {
    const batch = buildBatch({ events: buildEvents(100) })
    const reversedBatch = { ...batch, events: batch.events.toReversed() }

    await Promise.all(
      [batch, reversedBatch, batch, reversedBatch].map((body) =>
        api.post('/v1/events').send(body).expect(200),
      ),
    )

    expect(await database.$count(events)).toBe(100)
  })

  it('stores no event of a batch that has an invalid one', async ({ api, database }) => {
    const body = { ...buildBatch(), events: [buildEvent(), { ...buildEvent(), name: 'other' }] }

    await api.post('/v1/events').send(body).expect(400)

    expect(await database.$count(events)).toBe(0)
  })

  it('names the invalid field', async ({ api }) => {
    const response = await api.post('/v1/events').send(buildBatch({ installId: 'abc' }))

    expect(response.body).toEqual({ code: 'invalid_request', message: 'installId: Invalid UUID' })
  })
})

describe('DELETE /v1/installs/{installId}/events', () => {
  it('erases the events of that install only', async ({ api, database }) => {
    const erasedBatch = buildBatch({ events: buildEvents(2) })
    const otherBatch = buildBatch()
    await api.post('/v1/events').send(erasedBatch)
    await api.post('/v1/events').send(otherBatch)

    await api.delete(`/v1/installs/${erasedBatch.installId}/events`).expect(204)

    expect(await database.select().from(events)).toMatchObject([
      { installId: otherBatch.installId },
    ])
  })

  it('answers 204 for an unknown install', async ({ api }) => {
    const response = await api.delete(`/v1/installs/${randomUUID()}/events`)

    expect(response.status).toBe(204)
  })

  it.for(['abc', '%E0'])('answers 400 for the install id %s', async (installId, { api }) => {
    const response = await api.delete(`/v1/installs/${installId}/events`)

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } })
  })
})

describe('GET', () => {
  it.for(['/v1/events', '/v1/installs/6f1c2a52-7c0e-4d53-9d0b-0e6f6f6a1b11/events'])(
    'has no route that reads events at %s',
    async (path, { api }) => {
      const response = await api.get(path)

      expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } })
    },
  )
})
