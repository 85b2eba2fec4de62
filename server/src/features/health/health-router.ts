import { sql } from 'drizzle-orm'
import { Router } from 'express'
import { z } from 'zod'

import type { Database } from '../../db/client.ts'

export const healthSchema = z.object({ status: z.literal('ok') }).meta({ id: 'Health' })

export function createHealthRouter(database: Database): Router {
  const router = Router()

  router.get('/health', async (_request, response) => {
    await database.execute(sql`select 1`)
    response.json({ status: 'ok' } satisfies z.infer<typeof healthSchema>)
  })

  return router
}
