import { DrizzleQueryError } from 'drizzle-orm'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import { z, ZodError } from 'zod'

import { describeError } from '../describe-error.ts'
import { sendError } from './error-response.ts'

export const MAX_BODY_BYTES = 64 * 1024
const MAX_REPORTED_ISSUE_COUNT = 3

/** Express and its body parser report a client's mistake as an error with a 4xx status. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) })

function describeIssues(error: ZodError): string {
  return error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`)
    .join('; ')
}

/** Maps every error to a JSON response. Client errors can quote the body, so they are not logged. */
export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error)

    if (error instanceof ZodError) {
      return sendError(response, 'invalid_request', describeIssues(error))
    }

    const clientErrorStatus = clientErrorSchema.safeParse(error).data?.status
    if (clientErrorStatus === 413) {
      return sendError(response, 'payload_too_large', `body exceeds ${MAX_BODY_BYTES} bytes`)
    }
    if (clientErrorStatus !== undefined) {
      return sendError(response, 'invalid_request', 'path or JSON body cannot be decoded')
    }

    // Input is validated before any query, so a failed query is a fault of the database.
    if (error instanceof DrizzleQueryError) {
      logger.error({ reason: describeError(error) }, 'database query failed')
      return sendError(response, 'database_unavailable', 'database is unavailable')
    }

    logger.error({ err: error }, 'request failed')
    sendError(response, 'internal_error', 'internal server error')
  }
}
