import pg from 'pg'
import supertest from 'supertest'
import { describe, expect } from 'vitest'

import { buildBatch } from '../test/event-builders.ts'
import { it } from '../test/fixtures.ts'
import { spawnServer } from '../test/server-process.ts'

const BLOCKED_INSERT_QUERY = `
  select pid from pg_stat_activity
  where datname = current_database() and wait_event_type = 'Lock' and query like '%insert into%'`

describe('server process', () => {
  it('exits with code 1 and names an invalid variable', async () => {
    await expect(spawnServer({})).rejects.toThrow(/^exit code 1: .*DATABASE_URL/)
  })

  it('exits with code 1 when the database is unavailable', async ({ temporaryDatabase }) => {
    await temporaryDatabase.beginOutage()

    await expect(spawnServer({ DATABASE_URL: temporaryDatabase.url })).rejects.toThrow(
      /^exit code 1: Cannot migrate the database/,
    )
  })

  it('exits with code 1 when the port is in use', async ({ temporaryDatabase, onTestFinished }) => {
    const server = await spawnServer({ DATABASE_URL: temporaryDatabase.url })
    onTestFinished(async () => void (await server.stop()))

    await expect(
      spawnServer({ DATABASE_URL: temporaryDatabase.url, PORT: new URL(server.url).port }),
    ).rejects.toThrow(/^exit code 1: .*EADDRINUSE/)
  })

  it('exits with code 0 on SIGTERM', async ({ temporaryDatabase }) => {
    const server = await spawnServer({ DATABASE_URL: temporaryDatabase.url })

    expect(await server.stop()).toBe(0)
  })

  it('finishes a request in progress on SIGTERM', async ({ temporaryDatabase }) => {
    const server = await spawnServer({ DATABASE_URL: temporaryDatabase.url })
    const api = supertest(server.url)
    const lockHolder = new pg.Client(temporaryDatabase.url)
    await lockHolder.connect()
    await lockHolder.query('begin; lock table events')
    const pendingStatus = api
      .post('/v1/events')
      .send(buildBatch())
      .then((response) => response.status)
    await expect.poll(() => temporaryDatabase.query(BLOCKED_INSERT_QUERY)).toHaveLength(1)

    const stopped = server.stop()
    await expect.poll(() => api.get('/health').catch(() => 'refused')).toBe('refused')
    await lockHolder.end()

    expect(await pendingStatus).toBe(200)
    await stopped
  })
})
