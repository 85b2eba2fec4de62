import { randomUUID } from 'node:crypto'

import { describe, expect } from 'vitest'

import { buildBatch } from '../test/event-builders.ts'
import { it } from '../test/fixtures.ts'

describe('request body', () => {
  it.for(['{"installId":', '', 'null', '[]'])('answers 400 for %j', async (body, { api }) => {
    const response = await api.post('/v1/events').type('json').send(body)

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } })
  })

  it.for(['text/plain', 'application/json; charset=euc-kr'])(
    'answers 400 for the content type %s',
    async (contentType, { api }) => {
      const body = JSON.stringify(buildBatch())

      const response = await api.post('/v1/events').type(contentType).send(body)

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } })
    },
  )

  it('keeps the parser error and its stack out of the response', async ({ api }) => {
    const response = await api.post('/v1/events').type('json').send('{')

    expect(response.body).toEqual({
      code: 'invalid_request',
      message: 'path or JSON body cannot be decoded',
    })
  })

  it('accepts exactly 64 KB', async ({ api }) => {
    const body = JSON.stringify(buildBatch()).padEnd(65_536)

    const response = await api.post('/v1/events').type('json').send(body)

    expect(response.status).toBe(200)
  })

  it('answers 413 for one byte more', async ({ api }) => {
    const body = JSON.stringify(buildBatch()).padEnd(65_537)

    const response = await api.post('/v1/events').type('json').send(body)

    expect(response).toMatchObject({ status: 413, body: { code: 'payload_too_large' } })
  })
})

describe('rate limit', () => {
  it('answers 429 with Retry-After above the limit', async ({ startApi }) => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1' })
    await api.post('/v1/events').send(buildBatch()).expect(200)

    const response = await api.post('/v1/events').send(buildBatch()).expect('Retry-After', /\d+/)

    expect(response).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
  })

  it('ignores X-Forwarded-For without a trusted proxy', async ({ startApi }) => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1' })
    await api.post('/v1/events').set('X-Forwarded-For', '192.0.2.1').send(buildBatch())

    const response = await api.post('/v1/events').set('X-Forwarded-For', '192.0.2.2').send({})

    expect(response.status).toBe(429)
  })

  it('counts clients behind a trusted proxy separately', async ({ startApi }) => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' })
    await api.post('/v1/events').set('X-Forwarded-For', '192.0.2.1').send(buildBatch())

    const response = await api
      .post('/v1/events')
      .set('X-Forwarded-For', '192.0.2.2')
      .send(buildBatch())

    expect(response.status).toBe(200)
  })

  it('exempts the health check', async ({ startApi }) => {
    const api = await startApi({ RATE_LIMIT_PER_MINUTE: '1' })
    await api.get('/health')

    const response = await api.get('/health')

    expect(response).toMatchObject({ status: 200, body: { status: 'ok' } })
  })
})

describe('database outage', () => {
  it('answers a batch with 503 and no detail', async ({ api, temporaryDatabase }) => {
    await temporaryDatabase.beginOutage()

    const response = await api.post('/v1/events').send(buildBatch()).expect(503)

    expect(response.body).toEqual({
      code: 'database_unavailable',
      message: 'database is unavailable',
    })
  })

  it('answers an erasure with 503', async ({ api, temporaryDatabase }) => {
    await temporaryDatabase.beginOutage()

    const response = await api.delete(`/v1/installs/${randomUUID()}/events`)

    expect(response.status).toBe(503)
  })

  it('fails the health check', async ({ api, temporaryDatabase }) => {
    await temporaryDatabase.beginOutage()

    const response = await api.get('/health')

    expect(response.status).toBe(503)
  })

  it('stores events again when the database returns', async ({ api, temporaryDatabase }) => {
    await api.post('/v1/events').send(buildBatch()).expect(200)
    await temporaryDatabase.beginOutage()
    await api.post('/v1/events').send(buildBatch()).expect(503)

    await temporaryDatabase.endOutage()
    const response = await api.post('/v1/events').send(buildBatch())

    expect(response.body).toEqual({ storedCount: 1 })
  })
})

describe('log', () => {
  it('describes a request without its address or install id', async ({ api, log }) => {
    await api.delete(`/v1/installs/${randomUUID()}/events`)

    const findRequestLine = () => log.lines.find((line) => line.includes('request completed'))
    await expect.poll(findRequestLine).toBeDefined()
    expect(JSON.parse(findRequestLine() ?? '')).toEqual({
      level: 30,
      time: expect.any(Number) as number,
      method: 'DELETE',
      route: '/installs/:installId/events',
      status: 204,
      durationMs: expect.any(Number) as number,
      msg: 'request completed',
    })
  })

  it('omits the bound values of a failed query', async ({ api, log, temporaryDatabase }) => {
    const batch = buildBatch()
    await temporaryDatabase.beginOutage()

    await api.post('/v1/events').send(batch)

    expect(log.lines.join()).toContain('database query failed')
    expect(log.lines.join()).not.toContain(batch.installId)
  })
})

describe('cross-origin requests', () => {
  const origin = 'http://localhost:8081'

  it('allows no origin by default', async ({ api }) => {
    const response = await api.options('/v1/events').set('Origin', origin)

    expect(response.get('Access-Control-Allow-Origin')).toBeUndefined()
  })

  it('allows CORS_ORIGIN', async ({ startApi }) => {
    const api = await startApi({ CORS_ORIGIN: origin })

    const response = await api.options('/v1/events').set('Origin', origin)

    expect(response.get('Access-Control-Allow-Origin')).toBe(origin)
  })
})
