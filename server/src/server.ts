import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'

import type { Logger } from 'pino'

import { createApp } from './app.ts'
import type { Config } from './config.ts'
import { createDatabasePool } from './db/client.ts'
import { applyMigrations } from './db/migrations.ts'
import { describeError } from './describe-error.ts'
import { startRetentionJob } from './features/events/retention-job.ts'

const REQUEST_TIMEOUT_MS = 10_000
const SHUTDOWN_TIMEOUT_MS = 10_000

export interface RunningServer {
  port: number
  /** Stops accepting connections, finishes the requests in progress and closes the database. */
  stop(): Promise<void>
}

async function closeHttpServer(httpServer: Server): Promise<void> {
  // close() ends only the connections that are idle now; the others become idle as they finish.
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 100)
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS)
  httpServer.close()
  await once(httpServer, 'close')
  clearInterval(idleTimer)
  clearTimeout(deadlineTimer)
}

/** Applies migrations, then listens. Rejects if the database or the port is unavailable. */
export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  try {
    await applyMigrations(config.DATABASE_URL)
  } catch (error) {
    throw new Error(`Cannot migrate the database at DATABASE_URL: ${describeError(error)}`, {
      cause: error,
    })
  }

  const pool = createDatabasePool(config.DATABASE_URL, logger)
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, connectionsCheckingInterval: 1_000 },
    createApp(config, pool.database, logger),
  )
  httpServer.listen(config.PORT, config.HOST)
  await once(httpServer, 'listening')
  const retentionJob = startRetentionJob(pool.database, logger)

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await closeHttpServer(httpServer)
      await retentionJob.stop()
      await pool.close()
    },
  }
}
