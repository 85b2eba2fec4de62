import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { describe, expect, it } from 'vitest'

import { readSettings } from '@/features/settings/settings-service'
import {
  buildBackupText,
  exportBackupText,
  readLedgerRows,
  restoreBackupText,
} from '@/test/backup-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTemporaryDatabasePath } from '@/test/temporary-database'
import { createTestContext } from '@/test/test-context'

import { migrateDatabase, NewerDatabaseError } from './migrate'
import { migrations } from './migrations'
import type { SqlConnection } from './sql-connection'

/** Has only the first migration, and the records of buildBackupText. */
async function openFirstVersionDatabase(): Promise<SqlConnection> {
  const connection = openNodeSqliteConnection()
  const timestamp = "'2026-03-05T01:00:00.000Z'"
  await connection.execute(`
    ${migrations[0]};
    PRAGMA user_version = 1;
    insert into settings (id, install_id, language) values (1, 'install', 'ko');
    insert into counterparties
      values ('c1', '㈜한빛', '(주)한빛', '(ㅈㅜ)ㅎㅏㄴㅂㅣㅊ', '(ㅈ)ㅎㅂ', ${timestamp}, 1);
    insert into transactions values ('t1', '2026-03-05', 'sale', 500000, 50000, 550000, 'supply',
      'c1', '카탈로그', ${timestamp}, ${timestamp});
    insert into vat_periods values ('2026-1', 2026, 1, 0, '2000000', null, 80000, ${timestamp});
  `)
  return connection
}

describe('migrateDatabase', () => {
  it('lists every SQL file in the index, in order', () => {
    const directory = join(__dirname, 'migrations')
    const fileNames = readdirSync(directory).filter((name) => name.endsWith('.sql'))

    const sources = fileNames.sort().map((name) => readFileSync(join(directory, name), 'utf8'))

    expect(migrations).toEqual(sources)
  })

  it('opens a database of the first version whole, with the new fields at their defaults', async () => {
    const expectedContext = await createTestContext()
    await restoreBackupText(expectedContext, buildBackupText())

    const context = await createTestContext({ connection: await openFirstVersionDatabase() })

    expect(await readLedgerRows(context)).toEqual(await readLedgerRows(expectedContext))
  })

  it('exports only the original fields from a database of the first version', async () => {
    const context = await createTestContext({ connection: await openFirstVersionDatabase() })

    const file = JSON.parse(await exportBackupText(context))

    expect(file).toEqual(JSON.parse(buildBackupText({ exportedAt: file.exportedAt })))
  })

  it('keeps the settings of the first version', async () => {
    const context = await createTestContext({ connection: await openFirstVersionDatabase() })

    expect(await readSettings(context)).toMatchObject({ installId: 'install', language: 'ko' })
  })

  it('refuses a newer database and leaves its file untouched', async () => {
    const path = createTemporaryDatabasePath()
    const connection = openNodeSqliteConnection(path)
    await migrateDatabase(connection)
    await connection.execute(`PRAGMA user_version = ${migrations.length + 1}`)
    const expectedBytes = readFileSync(path)

    await expect(migrateDatabase(connection)).rejects.toThrow(NewerDatabaseError)

    expect(readFileSync(path).equals(expectedBytes)).toBe(true)
  })

  it('rolls back a migration that fails partway', async () => {
    const connection = await openFirstVersionDatabase()
    // The last statement of the second migration adds this column.
    await connection.execute('alter table transactions add is_credit_note integer')
    const readSchema = () =>
      connection.query('select sql, user_version from sqlite_schema, pragma_user_version', [])
    const expectedSchema = await readSchema()

    await expect(migrateDatabase(connection)).rejects.toThrow('duplicate column name')

    expect(await readSchema()).toEqual(expectedSchema)
  })
})
