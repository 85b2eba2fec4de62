import { count, countDistinct, sql } from 'drizzle-orm'

import type { Database } from '../../db/client.ts'
import { events } from '../../db/schema.ts'

export interface DailyUsage {
  /** Date in Korea on which the events occurred, as YYYY-MM-DD. */
  day: string
  activeInstallCount: number
  eventCounts: { name: string; eventCount: number }[]
}

const day = sql<string>`to_char(${events.occurredAt} at time zone 'Asia/Seoul', 'YYYY-MM-DD')`

/** Lists every day that has events, oldest first. */
export async function listDailyUsage(database: Database): Promise<DailyUsage[]> {
  const installRows = await database
    .select({ day, activeInstallCount: countDistinct(events.installId) })
    .from(events)
    .groupBy(day)
    .orderBy(day)
  const eventRows = await database
    .select({ day, name: events.name, eventCount: count() })
    .from(events)
    .groupBy(day, events.name)
    .orderBy(events.name)

  return installRows.map((installRow) => ({
    ...installRow,
    eventCounts: eventRows
      .filter((eventRow) => eventRow.day === installRow.day)
      .map(({ name, eventCount }) => ({ name, eventCount })),
  }))
}
