import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi'
import type { ZodType } from 'zod'

import {
  batchReceiptSchema,
  eventBatchSchema,
  installParamsSchema,
} from './features/events/event-schema.ts'
import { healthSchema } from './features/health/health-router.ts'
import { MAX_BODY_BYTES } from './http/error-handler.ts'
import { errorResponseSchema } from './http/error-response.ts'

function describeJson(description: string, schema: ZodType) {
  return { description, content: { 'application/json': { schema } } }
}

export function createOpenApiDocument() {
  const invalidRequest = describeJson('The request is malformed', errorResponseSchema)
  const rateLimited = describeJson('Too many requests; see Retry-After', errorResponseSchema)
  const databaseUnavailable = describeJson('The database is unavailable', errorResponseSchema)
  const registry = new OpenAPIRegistry()

  registry.registerPath({
    method: 'post',
    path: '/v1/events',
    operationId: 'storeEvents',
    summary: 'Store a batch of usage events. A repeated event id is stored once.',
    request: {
      body: { required: true, ...describeJson('Events of one install', eventBatchSchema) },
    },
    responses: {
      200: describeJson('The batch is committed', batchReceiptSchema),
      400: invalidRequest,
      413: describeJson(`The body exceeds ${MAX_BODY_BYTES} bytes`, errorResponseSchema),
      429: rateLimited,
      503: databaseUnavailable,
    },
  })

  registry.registerPath({
    method: 'delete',
    path: '/v1/installs/{installId}/events',
    operationId: 'eraseInstallEvents',
    summary: 'Erase every event of one install.',
    request: { params: installParamsSchema },
    responses: {
      204: { description: 'The install has no events now, whether or not it had any' },
      400: invalidRequest,
      429: rateLimited,
      503: databaseUnavailable,
    },
  })

  registry.registerPath({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check the connection to the database.',
    responses: {
      200: describeJson('The database answers', healthSchema),
      503: databaseUnavailable,
    },
  })

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Mirisem usage analytics', version: '1' },
  })
}
