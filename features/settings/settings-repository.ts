import type { Executor } from '@/db/database'
import { settings, type Settings } from '@/db/schema'

const SETTINGS_ROW_ID = 1

export async function findSettings(executor: Executor): Promise<Settings | undefined> {
  return executor.select().from(settings).get()
}

export async function getSettings(executor: Executor): Promise<Settings> {
  const row = await findSettings(executor)
  if (!row) throw new Error('The settings row is missing: initializeSettings has not run')
  return row
}

export async function insertSettings(executor: Executor, installId: string): Promise<void> {
  await executor.insert(settings).values({ id: SETTINGS_ROW_ID, installId })
}

export async function updateSettings(
  executor: Executor,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  await executor.update(settings).set(changes)
}
