import { eq, inArray, lt, sql } from 'drizzle-orm'

import type { Database } from '../../db/client.ts'
import { events } from '../../db/schema.ts'
import type { EventBatch } from './event-schema.ts'

export const RETENTION_DAYS = 90
const DELETION_CHUNK_SIZE = 10_000

/** Commits the events of `batch` whose id is new, and returns their count. */
export async function storeEvents(database: Database, batch: EventBatch): Promise<number> {
  // One JSON parameter instead of seven parameters for each row keeps the statement cheap to
  // build and parse. Ordering by id prevents a deadlock between overlapping batches.
  const result = await database.execute(sql`
    insert into ${events} (id, install_id, app_version, platform, name, props, occurred_at)
    select id, ${batch.installId}, ${batch.appVersion}, ${batch.platform}, name, props, "occurredAt"
    from json_to_recordset(${JSON.stringify(batch.events)})
      as event (id uuid, name text, props jsonb, "occurredAt" timestamptz)
    order by id
    on conflict (id) do nothing
  `)
  return result.rowCount ?? 0
}

export async function eraseInstallEvents(database: Database, installId: string): Promise<void> {
  await database.delete(events).where(eq(events.installId, installId))
}

/**
 * Deletes the events received more than RETENTION_DAYS ago, and returns their count. It deletes
 * `chunkSize` rows at a time, so that a backlog cannot exceed the statement timeout.
 */
export async function deleteExpiredEvents(
  database: Database,
  chunkSize = DELETION_CHUNK_SIZE,
): Promise<number> {
  const expiredIds = database
    .select({ id: events.id })
    .from(events)
    .where(lt(events.receivedAt, sql`now() - make_interval(days => ${RETENTION_DAYS})`))
    .limit(chunkSize)

  let deletedCount = 0
  while (true) {
    const { rowCount } = await database.delete(events).where(inArray(events.id, expiredIds))
    if (!rowCount) return deletedCount
    deletedCount += rowCount
  }
}
