import { subDays } from 'date-fns/subDays'

import type { Executor } from '@/db/database'
import type { Counterparty } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { getNameKeys } from '@/lib/names'

import {
  findCounterpartyByName,
  insertCounterparty,
  listRecentCounterparties,
  updateCounterparty,
} from './counterparty-repository'
import { counterpartySchema } from './counterparty-schema'

const MAX_SUGGESTION_COUNT = 5
const SUGGESTION_LIFETIME_DAYS = 365

/** Most recently used first. Empty text gives the most recent of all. */
export function suggestCounterparties(
  context: ServiceContext,
  typedText: string,
): Promise<Counterparty[]> {
  const usedAfter = subDays(context.getNow(), SUGGESTION_LIFETIME_DAYS).toISOString()
  return context.database.read((executor) =>
    listRecentCounterparties(executor, { typedText, usedAfter, limit: MAX_SUGGESTION_COUNT }),
  )
}

/**
 * Returns the id of the counterparty with this name, creating it if needed, and counts the use.
 * @param currentId the transaction's counterparty so far: keeping it is not a new use
 */
export async function recordCounterpartyUse(
  context: ServiceContext,
  executor: Executor,
  name: string,
  currentId: string | null,
): Promise<string> {
  const lastUsedAt = context.getNow().toISOString()
  const existing = await findCounterpartyByName(executor, name)

  if (!existing) {
    const record = counterpartySchema.parse({
      id: context.createId(),
      name,
      lastUsedAt,
      useCount: 1,
    })
    await insertCounterparty(executor, { ...record, ...getNameKeys(name) })
    return record.id
  }
  if (existing.id !== currentId) {
    await updateCounterparty(executor, existing.id, { lastUsedAt, useCount: existing.useCount + 1 })
  }
  return existing.id
}
