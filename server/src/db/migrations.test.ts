import { describe, expect } from 'vitest'

import { buildEventRow } from '../../test/event-builders.ts'
import { it } from '../../test/fixtures.ts'
import { applyMigrations } from './migrations.ts'
import { events } from './schema.ts'

describe('applyMigrations', () => {
  it('keeps the events of a migrated database', async ({ database, temporaryDatabase }) => {
    await database.insert(events).values(buildEventRow())

    await applyMigrations(temporaryDatabase.url)

    expect(await database.$count(events)).toBe(1)
  })

  it('succeeds for instances that start together', async ({ temporaryDatabase }) => {
    const { url } = temporaryDatabase

    await Promise.all([applyMigrations(url), applyMigrations(url), applyMigrations(url)])

    expect(await temporaryDatabase.query('select * from events')).toEqual([])
  })
})
