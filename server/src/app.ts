import cors from 'cors'
import express, { type Express } from 'express'
import helmet from 'helmet'
import type { Logger } from 'pino'

import type { Config } from './config.ts'
import type { Database } from './db/client.ts'
import { createEventRouter } from './features/events/event-router.ts'
import { createHealthRouter } from './features/health/health-router.ts'
import { createErrorHandler, MAX_BODY_BYTES } from './http/error-handler.ts'
import { sendError } from './http/error-response.ts'
import { createRateLimiter } from './http/rate-limiter.ts'
import { createRequestLogger } from './http/request-logger.ts'

export function createApp(config: Config, database: Database, logger: Logger): Express {
  const app = express()
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT)
  app.set('etag', false)

  app.use(createRequestLogger(logger))
  app.use(helmet())
  if (config.CORS_ORIGIN) app.use(cors({ origin: config.CORS_ORIGIN }))

  app.use(createHealthRouter(database))
  app.use(
    '/v1',
    createRateLimiter(config.RATE_LIMIT_PER_MINUTE),
    express.json({ limit: MAX_BODY_BYTES }),
    createEventRouter(database),
  )

  app.use((_request, response) => sendError(response, 'not_found', 'no such route'))
  app.use(createErrorHandler(logger))
  return app
}
