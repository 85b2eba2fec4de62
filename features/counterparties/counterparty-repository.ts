import { and, desc, eq, gt } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, type Counterparty } from '@/db/schema'
import { matchesCounterpartyName } from '@/db/sql-expressions'
import { getNameKey } from '@/lib/names'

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
