import { sql } from 'drizzle-orm'

import type { Database, Executor } from './database'

/** 20 MB holds the indexes of 100,000 transactions, whose pages are written in random order. */
const BULK_PRAGMAS = ['foreign_keys = OFF', 'cache_size = -20000']
const NORMAL_PRAGMAS = ['foreign_keys = ON', 'cache_size = -2000']

/**
 * Like `database.write`, with a larger page cache and with foreign keys neither checked nor
 * cascaded, so `work` must keep the references valid itself. SQLite then empties a table by
 * freeing its pages, not row by row.
 */
export async function writeInBulk<Result>(
  database: Database,
  work: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  const setPragmas = (pragmas: string[]) =>
    database.read(async (executor) => {
      for (const pragma of pragmas) await executor.run(sql.raw(`PRAGMA ${pragma}`))
    })

  // foreign_keys cannot change inside a transaction. The three calls are queued together, so no
  // other work runs between them, and the last one runs even when `work` fails.
  const [, result] = await Promise.all([
    setPragmas(BULK_PRAGMAS),
    database.write(work),
    setPragmas(NORMAL_PRAGMAS),
  ])
  return result
}
