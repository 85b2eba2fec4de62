import { and, desc, eq, gt, ne, or, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, transactions, type Counterparty } from '@/db/schema'
import { matchesCounterpartyName } from '@/db/sql-expressions'
import { getNameKey } from '@/lib/names'

export async function findCounterparty(
  executor: Executor,
  id: string,
): Promise<Counterparty | undefined> {
  return executor.select().from(counterparties).where(eq(counterparties.id, id)).get()
}

export async function findCounterpartyByNumber(
  executor: Executor,
  businessNumber: string,
): Promise<Counterparty | undefined> {
  return executor
    .select()
    .from(counterparties)
    .where(eq(counterparties.businessNumber, businessNumber))
    .get()
}

export async function findCounterpartyByName(
  executor: Executor,
  name: string,
): Promise<Counterparty | undefined> {
  return executor
    .select()
    .from(counterparties)
    .where(eq(counterparties.nameKey, getNameKey(name)))
    .get()
}

export async function insertCounterparty(executor: Executor, row: Counterparty): Promise<void> {
  await executor.insert(counterparties).values(row)
}

export async function updateCounterparty(
  executor: Executor,
  id: string,
  changes: Partial<Omit<Counterparty, 'id'>>,
): Promise<void> {
  await executor.update(counterparties).set(changes).where(eq(counterparties.id, id))
}

export async function listRecentCounterparties(
  executor: Executor,
  filter: { typedText: string; usedAfter: string; limit: number },
): Promise<Counterparty[]> {
  return executor
    .select()
    .from(counterparties)
    .where(
      and(
        gt(counterparties.lastUsedAt, filter.usedAfter),
        matchesCounterpartyName(filter.typedText),
      ),
    )
    .orderBy(desc(counterparties.lastUsedAt))
    .limit(filter.limit)
}

export interface CounterpartyFilter {
  /** Part of a name or business number. */
  text: string
  excludedId?: string
}

/** In name order, after the name key that ended the previous page. */
export async function listCounterpartyPage(
  executor: Executor,
  { text, excludedId }: CounterpartyFilter,
  page: { afterNameKey: string; limit: number },
): Promise<Counterparty[]> {
  const matchesNumber = /^\d[\d-]*$/.test(text)
    ? sql`instr(${counterparties.businessNumber}, ${text.replace(/-/g, '')}) > 0`
    : undefined
  return executor
    .select()
    .from(counterparties)
    .where(
      and(
        gt(counterparties.nameKey, page.afterNameKey),
        excludedId === undefined ? undefined : ne(counterparties.id, excludedId),
        or(matchesCounterpartyName(text), matchesNumber),
      ),
    )
    .orderBy(counterparties.nameKey)
    .limit(page.limit)
}

/** Moves every transaction of the source to the target, and deletes the source. */
export async function replaceCounterparty(
  executor: Executor,
  sourceId: string,
  targetId: string,
): Promise<void> {
  await executor
    .update(transactions)
    .set({ counterpartyId: targetId })
    .where(eq(transactions.counterpartyId, sourceId))
  await executor.delete(counterparties).where(eq(counterparties.id, sourceId))
}
