import { and, desc, eq, getTableColumns, gte, notExists, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, importKeys, transactions } from '@/db/schema'
import type { ImportKey, Transaction } from '@/db/schema'
import type { TransactionType } from '@/lib/ledger'

export interface TransactionItem extends Transaction {
  counterpartyName: string | null
  /** SQLite's rowid, which orders the transactions of one day by insertion. */
  rowId: number
}

/** The last item of the previous page. */
export type PageCursor = Pick<TransactionItem, 'date' | 'rowId'>

const rowId = sql<number>`${transactions}.rowid`

function selectItems(executor: Executor) {
  return executor
    .select({ ...getTableColumns(transactions), counterpartyName: counterparties.name, rowId })
    .from(transactions)
    .leftJoin(counterparties, eq(counterparties.id, transactions.counterpartyId))
}

export async function findTransaction(
  executor: Executor,
  id: string,
): Promise<TransactionItem | undefined> {
  return selectItems(executor).where(eq(transactions.id, id)).get()
}

/** Newest first. */
export async function listTransactionPage(
  executor: Executor,
  condition: SQL | undefined,
  page: { cursor: PageCursor | null; limit: number },
): Promise<TransactionItem[]> {
  const { cursor, limit } = page
  const isAfterCursor = cursor
    ? sql`(${transactions.date}, ${rowId}) < (${cursor.date}, ${cursor.rowId})`
    : undefined
  return selectItems(executor)
    .where(and(condition, isAfterCursor))
    .orderBy(desc(transactions.date), desc(rowId))
    .limit(limit)
}

export async function findLatestTransaction(
  executor: Executor,
  type: TransactionType,
  counterpartyId?: string,
): Promise<TransactionItem | undefined> {
  const condition = and(
    eq(transactions.type, type),
    counterpartyId === undefined ? undefined : eq(transactions.counterpartyId, counterpartyId),
  )
  const [latest] = await listTransactionPage(executor, condition, { cursor: null, limit: 1 })
  return latest
}

/** The latest sale from `startDate` on that came from no imported file. */
export async function findLatestTypedSale(
  executor: Executor,
  startDate: string,
): Promise<TransactionItem | undefined> {
  const keys = executor
    .select()
    .from(importKeys)
    .where(eq(importKeys.transactionId, transactions.id))
  const condition = and(
    eq(transactions.type, 'sale'),
    gte(transactions.date, startDate),
    notExists(keys),
  )
  const [latest] = await listTransactionPage(executor, condition, { cursor: null, limit: 1 })
  return latest
}

export async function upsertTransaction(executor: Executor, row: Transaction): Promise<void> {
  const { id: _id, ...changes } = row
  await executor
    .insert(transactions)
    .values(row)
    .onConflictDoUpdate({ target: transactions.id, set: changes })
}

export async function deleteTransactionRow(
  executor: Executor,
  id: string,
): Promise<Transaction | undefined> {
  return executor.delete(transactions).where(eq(transactions.id, id)).returning().get()
}

export async function listImportKeys(
  executor: Executor,
  transactionId: string,
): Promise<ImportKey[]> {
  return executor.select().from(importKeys).where(eq(importKeys.transactionId, transactionId))
}
