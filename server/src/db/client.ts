import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres'
import pg from 'pg'
import type { Logger } from 'pino'

import { describeError } from '../describe-error.ts'

export const CONNECTION_TIMEOUT_MS = 3_000
const REQUEST_STATEMENT_TIMEOUT_MS = 5_000

export type Database = NodePgDatabase

export interface DatabasePool {
  database: Database
  close(): Promise<void>
}

/** Creates a pool that connects on demand, and so recovers by itself after an outage. */
export function createDatabasePool(
  databaseUrl: string,
  logger: Logger,
  statementTimeoutMs = REQUEST_STATEMENT_TIMEOUT_MS,
): DatabasePool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // Client-side limit for a database that is too unresponsive to enforce statement_timeout.
    query_timeout: statementTimeoutMs + 1_000,
  })
  // Without a listener, the loss of an idle connection terminates the process.
  pool.on('error', (error) => {
    logger.warn({ reason: describeError(error) }, 'idle database connection lost')
  })
  return { database: drizzle(pool), close: () => pool.end() }
}
