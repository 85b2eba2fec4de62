import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { parseEnv } from 'node:util'

import pg from 'pg'

import { parseConfig } from '../src/config.ts'
import { CONNECTION_TIMEOUT_MS } from '../src/db/client.ts'
import { describeError } from '../src/describe-error.ts'

export interface TemporaryDatabase {
  url: string
  /** Runs `statement` on a connection of its own and returns the rows. */
  query<Row extends pg.QueryResultRow>(statement: string): Promise<Row[]>
  /** Terminates every connection and refuses new ones until `endOutage`. */
  beginOutage(): Promise<void>
  endOutage(): Promise<void>
  drop(): Promise<void>
}

function getBaseUrl(): string {
  if (process.env.DATABASE_URL) return parseConfig(process.env).DATABASE_URL
  const developmentSettings = readFileSync(new URL('../../dev/server.env', import.meta.url), 'utf8')
  return parseConfig(parseEnv(developmentSettings)).DATABASE_URL
}

async function runStatement<Row extends pg.QueryResultRow>(url: string, statement: string) {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  })
  await client.connect()
  try {
    return (await client.query<Row>(statement)).rows
  } finally {
    await client.end()
  }
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL or dev/server.env. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const baseUrl = getBaseUrl()
  const name = `mirisem_test_${randomUUID().replaceAll('-', '')}`
  const url = new URL(baseUrl)
  url.pathname = name

  try {
    await runStatement(baseUrl, `create database ${name}`)
  } catch (error) {
    throw new Error(
      `Cannot create a test database on ${url.host} (${describeError(error)}). ` +
        'Start PostgreSQL and run dev/create-database.sql, or set DATABASE_URL.',
      { cause: error },
    )
  }

  return {
    url: url.href,
    query: (statement) => runStatement(url.href, statement),
    async beginOutage() {
      await runStatement(baseUrl, `alter database ${name} allow_connections false`)
      await runStatement(
        baseUrl,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = '${name}' and usename = current_user`,
      )
    },
    async endOutage() {
      await runStatement(baseUrl, `alter database ${name} allow_connections true`)
    },
    async drop() {
      await runStatement(baseUrl, `drop database ${name} with (force)`)
    },
  }
}
