import { createHmac, randomBytes } from 'node:crypto'

import type { RequestHandler } from 'express'
import { ipKeyGenerator, rateLimit } from 'express-rate-limit'

import { sendError } from './error-response.ts'

/** Counts requests in memory under a keyed hash of the client's address, never the address. */
export function createRateLimiter(requestsPerMinute: number): RequestHandler {
  const hashKey = randomBytes(32)

  return rateLimit({
    windowMs: 60_000,
    limit: requestsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request) =>
      createHmac('sha256', hashKey)
        .update(ipKeyGenerator(request.ip ?? ''))
        .digest('base64'),
    handler: (_request, response) => {
      sendError(response, 'rate_limited', `more than ${requestsPerMinute} requests in one minute`)
    },
  })
}
