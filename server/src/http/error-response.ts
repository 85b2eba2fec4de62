import type { Response } from 'express'
import { z } from 'zod'

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
} as const

type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
    message: z.string(),
  })
  .meta({ id: 'ErrorResponse' })

export function sendError(response: Response, code: ErrorCode, message: string): void {
  response.status(STATUS_BY_ERROR_CODE[code]).json({ code, message })
}
