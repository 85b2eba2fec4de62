import { isNull } from 'drizzle-orm'

import type { Database, Executor } from './database'
import { settings } from './schema'

/** The first parameter of every service function. */
export interface ServiceContext {
  database: Database
  getNow(): Date
  createId(): string
  /** A language code such as `ko`, for text that a service stores. */
  getPhoneLanguage(): string | null
}

/** A write that changes what a backup holds. It starts the clock of the backup reminder. */
export function writeLedger<Result>(
  context: ServiceContext,
  work: (executor: Executor) => Promise<Result>,
): Promise<Result> {
  return context.database.write(async (executor) => {
    const result = await work(executor)
    await executor
      .update(settings)
      .set({ changedSinceBackupAt: context.getNow().toISOString() })
      .where(isNull(settings.changedSinceBackupAt))
    return result
  })
}
