import { fileURLToPath } from 'node:url'

import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'

import { CONNECTION_TIMEOUT_MS } from './client.ts'

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url))
const MIGRATION_LOCK_ID = 1

/** Applies pending migrations. An advisory lock serializes instances that start together. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect()
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID])
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY })
  } finally {
    // Ending the session releases the lock.
    await client.end()
  }
}
