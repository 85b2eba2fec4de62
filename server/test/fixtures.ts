import { pino, type Logger } from 'pino'
import supertest from 'supertest'
import { test } from 'vitest'

import { parseConfig } from '../src/config.ts'
import { createDatabasePool, type Database } from '../src/db/client.ts'
import { applyMigrations } from '../src/db/migrations.ts'
import { startServer, type RunningServer } from '../src/server.ts'
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database.ts'

type Api = ReturnType<typeof supertest>

interface Fixtures {
  /** An empty database without migrations, dropped after the test. */
  temporaryDatabase: TemporaryDatabase
  /** A connection to `temporaryDatabase`, after migrations. */
  database: Database
  log: { logger: Logger; lines: string[] }
  /** Starts a server on `temporaryDatabase`, with extra environment variables. */
  startApi: (environment?: Record<string, string>) => Promise<Api>
  /** A client of a server with the default configuration. */
  api: Api
}

export const it = test.extend<Fixtures>({
  temporaryDatabase: async ({}, use) => {
    const temporaryDatabase = await createTemporaryDatabase()
    await use(temporaryDatabase)
    await temporaryDatabase.drop()
  },

  log: async ({}, use) => {
    const lines: string[] = []
    const logger = pino({ base: null }, { write: (line) => lines.push(line) })
    await use({ logger, lines })
  },

  database: async ({ temporaryDatabase, log }, use) => {
    await applyMigrations(temporaryDatabase.url)
    const pool = createDatabasePool(temporaryDatabase.url, log.logger)
    await use(pool.database)
    await pool.close()
  },

  startApi: async ({ temporaryDatabase, log }, use) => {
    const servers: RunningServer[] = []
    await use(async (environment) => {
      const config = parseConfig({ DATABASE_URL: temporaryDatabase.url, PORT: '0', ...environment })
      const server = await startServer(config, log.logger)
      servers.push(server)
      return supertest(`http://127.0.0.1:${server.port}`)
    })
    await Promise.all(servers.map((server) => server.stop()))
  },

  api: async ({ startApi }, use) => {
    await use(await startApi())
  },
})
