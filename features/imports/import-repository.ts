import { and, eq, getTableColumns, notExists, sql } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { insertRows } from '@/db/insert-rows'
import { counterparties, importKeys, transactions, undoChunks } from '@/db/schema'
import type { Counterparty } from '@/db/schema'
import { isInList } from '@/db/sql-expressions'
import { transactionSchema } from '@/features/transactions/transaction-schema'
import { splitIntoChunks } from '@/lib/arrays'

import type { TransactionChanges } from './plan/ledger-draft'

const ROWS_PER_STEP = 2000

/** Awaited after each step, so that the caller can let the screen paint. */
export type ProgressListener = (fraction: number) => void | Promise<void>

/** Overwrites rows by id, in one statement. Unlike a delete and insert, it keeps their order. */
async function updateRows<Table extends typeof transactions | typeof counterparties>(
  executor: Executor,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return
  const assignments = Object.entries(getTableColumns(table))
    .filter(([field]) => field !== 'id')
    .map(([field, column]) => sql`${sql.identifier(column.name)} = source.value ->> ${field}`)
  await executor.run(sql`
    update ${table} set ${sql.join(assignments, sql`, `)}
    from json_each(${JSON.stringify(rows)}) as source where ${table.id} = source.value ->> 'id'
  `)
}

export async function listCounterpartiesByIds(
  executor: Executor,
  ids: string[],
): Promise<Counterparty[]> {
  return executor.select().from(counterparties).where(isInList(counterparties.id, ids))
}

export function updateCounterparties(executor: Executor, rows: Counterparty[]): Promise<void> {
  return updateRows(executor, counterparties, rows)
}

export async function deleteUnusedCounterparties(executor: Executor, ids: string[]): Promise<void> {
  const uses = executor
    .select({ id: transactions.id })
    .from(transactions)
    .where(eq(transactions.counterpartyId, counterparties.id))
  await executor
    .delete(counterparties)
    .where(and(isInList(counterparties.id, ids), notExists(uses)))
}

/** @throws ZodError for a transaction that the form or a restore would reject */
export async function writeChanges(
  executor: Executor,
  changes: TransactionChanges,
  onProgress: ProgressListener = () => undefined,
): Promise<void> {
  const validateRows = (rows: TransactionChanges['created']) =>
    rows.map((row) => transactionSchema.parse(row))
  const steps: (() => Promise<unknown>)[] = [
    () => executor.delete(importKeys).where(isInList(importKeys.key, changes.removedKeys)),
    () => executor.delete(transactions).where(isInList(transactions.id, changes.deletedIds)),
    ...splitIntoChunks(changes.updated, ROWS_PER_STEP).map(
      (rows) => () => updateRows(executor, transactions, validateRows(rows)),
    ),
    ...splitIntoChunks(changes.created, ROWS_PER_STEP).map(
      (rows) => () => insertRows(executor, transactions, validateRows(rows)),
    ),
    ...splitIntoChunks(changes.addedKeys, ROWS_PER_STEP).map(
      (rows) => () => insertRows(executor, importKeys, rows),
    ),
  ]
  for (const [index, runStep] of steps.entries()) {
    await runStep()
    await onProgress((index + 1) / steps.length)
  }
}

const isImportChunk = eq(undoChunks.operation, 'import')

export async function replaceUndoChunks(executor: Executor, contents: string[]): Promise<void> {
  await executor.delete(undoChunks).where(isImportChunk)
  for (const content of contents) {
    await executor.insert(undoChunks).values({ operation: 'import', content })
  }
}

export async function findUndoChunk(
  executor: Executor,
  index: number,
): Promise<string | undefined> {
  const chunk = await executor
    .select({ content: undoChunks.content })
    .from(undoChunks)
    .where(isImportChunk)
    .orderBy(undoChunks.id)
    .limit(1)
    .offset(index)
    .get()
  return chunk?.content
}
