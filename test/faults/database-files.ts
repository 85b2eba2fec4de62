import { createHash } from 'node:crypto'
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { migrateDatabase } from '@/db/migrate'
import { migrations } from '@/db/migrations'
import type { SqlConnection } from '@/db/sql-connection'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'

export const STORED_TRANSACTION_COUNT = 1000

/** A directory that concurrent tests share. Pass `remove` to `afterAll`. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'mirisem-faults-'))
  let fileCount = 0
  const createPath = () => join(directory, `file-${(fileCount += 1)}`)
  return {
    createPath,
    copyFile(sourcePath: string): string {
      const path = createPath()
      copyFileSync(sourcePath, path)
      return path
    },
    remove: () => rmSync(directory, { recursive: true }),
  }
}

/**
 * Writes a ledger of December 2026 sales with the counterparty `shop`. The file is vacuumed, so
 * its pages are full and the next insert needs a new one.
 */
export async function writeLedgerFile(path: string, schema: 'first' | 'current'): Promise<void> {
  const connection = openNodeSqliteConnection(path)
  const timestamp = "'2026-12-01T01:00:00.000Z'"
  await connection.execute(`
    ${migrations[0]};
    PRAGMA user_version = 1;
    insert into settings (id, install_id) values (1, 'install');
    insert into counterparties values ('c1', 'shop', 'shop', 'shop', 'shop', ${timestamp}, 1);
    with recursive numbers (n) as (
      select 1 union all select n + 1 from numbers where n < ${STORED_TRANSACTION_COUNT}
    )
    insert into transactions
      select 'stored-' || n, format('2026-12-%02d', 1 + n % 28), 'sale', n * 1000, n * 100,
        n * 1100, 'supply', 'c1', null, ${timestamp}, ${timestamp}
      from numbers;
  `)
  if (schema === 'current') await migrateDatabase(connection)
  await connection.execute('VACUUM')
  await connection.close()
}

export async function readPragma(connection: SqlConnection, name: string): Promise<number> {
  const [row] = await connection.query(`PRAGMA ${name}`, [])
  return Number(row?.[0])
}

/** Lets the file grow by `freePageCount` pages, after which SQLite reports a full disk. */
export async function setFreePageCount(connection: SqlConnection, freePageCount: number) {
  const pageCount = await readPragma(connection, 'page_count')
  await connection.execute(`PRAGMA max_page_count = ${pageCount + freePageCount}`)
}

export function removePageLimit(connection: SqlConnection): Promise<void> {
  return setFreePageCount(connection, 1_000_000)
}

export type DatabaseState = Awaited<ReturnType<typeof readDatabaseState>>

/** Everything in the database. A table is its row count and a hash, which keeps a diff short. */
export async function readDatabaseState(connection: SqlConnection) {
  const schema = await connection.query('select type, name, sql from sqlite_schema order by 2', [])
  const tables: Record<string, string> = {}
  for (const [type, name] of schema) {
    if (type !== 'table') continue
    const rows = await connection.query(`select * from ${name} order by rowid`, [])
    const hash = createHash('sha1').update(JSON.stringify(rows)).digest('hex')
    tables[String(name)] = `${rows.length} rows, ${hash}`
  }
  return { version: await readPragma(connection, 'user_version'), schema, tables }
}

/** What `integrity_check` and `foreign_key_check` report. Empty for an intact database. */
export async function listIntegrityErrors(connection: SqlConnection): Promise<string[]> {
  const rows = [
    ...(await connection.query('PRAGMA integrity_check', [])),
    ...(await connection.query('PRAGMA foreign_key_check', [])),
  ]
  return rows.map((row) => row.join(' ')).filter((message) => message !== 'ok')
}
