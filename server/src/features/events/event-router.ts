import { Router } from 'express'

import type { Database } from '../../db/client.ts'
import { eventBatchSchema, installParamsSchema, type BatchReceipt } from './event-schema.ts'
import { eraseInstallEvents, storeEvents } from './event-service.ts'

export function createEventRouter(database: Database): Router {
  const router = Router()

  router.post('/events', async (request, response) => {
    const batch = eventBatchSchema.parse(request.body)
    const storedCount = await storeEvents(database, batch)
    response.json({ storedCount } satisfies BatchReceipt)
  })

  router.delete('/installs/:installId/events', async (request, response) => {
    const { installId } = installParamsSchema.parse(request.params)
    await eraseInstallEvents(database, installId)
    response.status(204).end()
  })

  return router
}
