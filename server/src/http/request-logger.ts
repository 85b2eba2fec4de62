import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs the route pattern and the outcome, and no address, header, URL or body. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now()
    response.on('finish', () => {
      // Express leaves `route` untyped. It is undefined when no route matched.
      const route = request.route as { path: string } | undefined
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request completed',
      )
    })
    next()
  }
}
