import { sql } from 'drizzle-orm'

import type { Database, Executor } from './database'

/**
 * Like `database.write`, with foreign keys neither checked nor cascaded, so `work` must keep the
 * references valid itself. SQLite then empties a table by freeing its pages, not row by row.
 */
export async function writeWithoutForeignKeys<Result>(
  database: Database,
  work: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const setForeignKeys = (state: 'ON' | 'OFF') =>
    database.read(async (executor) => executor.run(sql.raw(`PRAGMA foreign_keys = ${state}`)))

  // The pragma has no effect inside a transaction. The three calls are queued together, so no
  // other work runs between them, and the last one runs even when `work` fails.
  const [, result] = await Promise.all([
    setForeignKeys('OFF'),
    database.write(work),
    setForeignKeys('ON'),
  ])
  return result
}
