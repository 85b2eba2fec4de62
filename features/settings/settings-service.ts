import { counterparties, type Settings } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import type { LanguageSetting } from '@/lib/language'

import { findSettings, getSettings, insertSettings, updateSettings } from './settings-repository'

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

export function saveLanguage(context: ServiceContext, language: LanguageSetting): Promise<void> {
  return context.database.write((executor) => updateSettings(executor, { language }))
}

export function readCounterpartyCount(context: ServiceContext): Promise<number> {
  return context.database.read(async (executor) => executor.$count(counterparties))
}
