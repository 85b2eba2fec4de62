import type { Settings } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'

import { findSettings, getSettings, insertSettings } from './settings-repository'

/** Creates the settings row on the first run. Later runs write nothing, so a full disk opens. */
export async function initializeSettings(context: ServiceContext): Promise<Settings> {
  return (
    (await context.database.read(findSettings)) ??
    context.database.write(async (executor) => {
      await insertSettings(executor, context.createId())
      return getSettings(executor)
    })
  )
}

export function readSettings(context: ServiceContext): Promise<Settings> {
  return context.database.read(getSettings)
}
