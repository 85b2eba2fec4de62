import { execFile } from 'node:child_process'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'

import { describe, expect } from 'vitest'

import { buildEventRow } from '../test/event-builders.ts'
import { it } from '../test/fixtures.ts'
import { applyMigrations } from './db/migrations.ts'
import { events } from './db/schema.ts'

function runReport(databaseUrl: string) {
  const reportPath = fileURLToPath(new URL('report.ts', import.meta.url))
  return promisify(execFile)(process.execPath, [reportPath], { env: { DATABASE_URL: databaseUrl } })
}

describe('report command', () => {
  it('prints active installs and event counts by day', async ({ database, temporaryDatabase }) => {
    await database
      .insert(events)
      .values([buildEventRow(), buildEventRow(), buildEventRow({ name: 'backup_exported' })])

    const { stdout } = await runReport(temporaryDatabase.url)

    expect(stdout.trimEnd().split('\n')).toEqual([
      '2026-12-15',
      '  active installs                3',
      '  events                         3',
      '    app_opened                   2',
      '    backup_exported              1',
    ])
  })

  it('says so when there are no events', async ({ temporaryDatabase }) => {
    await applyMigrations(temporaryDatabase.url)

    const { stdout } = await runReport(temporaryDatabase.url)

    expect(stdout).toBe('No events are stored.\n')
  })

  it('fails with one line during a database outage', async ({ temporaryDatabase }) => {
    await temporaryDatabase.beginOutage()

    await expect(runReport(temporaryDatabase.url)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Report failed: .*\n$/) as string,
    })
  })
})
