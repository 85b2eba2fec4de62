import { randomUUID } from 'node:crypto'

import { openDatabase } from '@/db/database'
import type { ServiceContext } from '@/db/service-context'
import type { SqlConnection } from '@/db/sql-connection'
import { initializeSettings } from '@/features/settings/settings-service'

import { openNodeSqliteConnection } from './node-sqlite-connection'

/** Local time, so that the date is December 15 in every time zone. */
export const DEFAULT_NOW = '2026-12-15T10:00:00'

export interface TestContext extends ServiceContext {
  connection: SqlConnection
  setNow(localTime: string): void
}

/** A migrated database, and a clock that advances one millisecond each time it is read. */
export async function createTestContext({
  now = DEFAULT_NOW,
  connection = openNodeSqliteConnection(),
} = {}): Promise<TestContext> {
  let time = new Date(now).getTime()
  const context: TestContext = {
    connection,
    database: await openDatabase(connection),
    getNow: () => new Date(time++),
    createId: () => randomUUID(),
    getPhoneLanguage: () => 'en',
    setNow(localTime) {
      time = new Date(localTime).getTime()
    },
  }
  await initializeSettings(context)
  return context
}

/** Makes SQLite refuse, or accept again, every write on the connection. */
export function setWritesFailing(context: TestContext, isFailing: boolean): Promise<void> {
  return context.database.read(() => context.connection.execute(`PRAGMA query_only = ${isFailing}`))
}
