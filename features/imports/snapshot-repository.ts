import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, importKeys, transactions } from '@/db/schema'
import { isInDateRange, isInList } from '@/db/sql-expressions'
import { getMonth, getMonthBounds, shiftDate, type DateRange } from '@/lib/dates'

import { buildKey, type KeyKind } from './import-keys'
import type { ImportRow } from './import-row'
import { getDateRange } from './import-summary'
import { MAX_MATCH_DAY_COUNT } from './plan/find-matches'
import type { KeyedTransaction, LedgerSnapshot } from './plan/ledger-draft'

const saleMonth = sql<string>`substr(${transactions.date}, 1, 7)`
const isSale = eq(transactions.type, 'sale')

const keysOfTransaction = sql`(
  select json_group_array(import_keys.key) from import_keys
  where import_keys.transaction_id = transactions.id
)`.mapWith((json: string) => JSON.parse(json) as string[])

/** A literal GLOB prefix, unlike a bound one, is always a range of the primary key. */
function isKeyOfKind(...kinds: KeyKind[]): SQL | undefined {
  return or(...kinds.map((kind) => sql`${importKeys.key} glob ${sql.raw(`'${buildKey(kind)}*'`)}`))
}

function hasKey(executor: Executor, condition: SQL | undefined): SQL {
  const owners = executor.select({ id: importKeys.transactionId }).from(importKeys).where(condition)
  return inArray(transactions.id, owners)
}

async function listEntries(executor: Executor, condition?: SQL): Promise<KeyedTransaction[]> {
  return executor
    .select({ transaction: transactions, keys: keysOfTransaction })
    .from(transactions)
    .where(condition)
}

export function listEntriesByIds(executor: Executor, ids: string[]): Promise<KeyedTransaction[]> {
  return listEntries(executor, isInList(transactions.id, ids))
}

/** The months in `range` that have imported card or cash-receipt sales, or offsets for them. */
async function listReceiptMonths(executor: Executor, range: DateRange): Promise<string[]> {
  const rows = await executor
    .selectDistinct({ month: saleMonth })
    .from(transactions)
    .innerJoin(importKeys, eq(importKeys.transactionId, transactions.id))
    .where(and(isInDateRange(range), isSale, isKeyOfKind('cardSales', 'cashReceipt', 'offset')))
  return rows.map(({ month }) => month)
}

/** Every sale of `months`, with the counterparties. */
export async function readMonthsSnapshot(
  executor: Executor,
  months: string[],
): Promise<LedgerSnapshot> {
  const completeMonths = [...new Set(months)].sort()
  // By key too, because the user may have moved an offset or a receipt to another month.
  const entries = await listEntries(executor, hasKey(executor, isKeyOfKind('offset', 'answer')))
  const salesByMonth: KeyedTransaction[][] = []
  for (const month of completeMonths) {
    salesByMonth.push(
      await listEntries(executor, and(isInDateRange(getMonthBounds(month)), isSale)),
    )
  }
  const { id, name, nameKey, businessNumber } = counterparties
  return {
    entries: entries.concat(salesByMonth.flat()),
    counterparties: await executor
      .select({ id, name, nameKey, businessNumber })
      .from(counterparties),
    completeMonths,
  }
}

async function listOverlapMonths(executor: Executor, rows: ImportRow[], range: DateRange) {
  const sales = rows.filter((row) => row.content.type === 'sale')
  if (sales.length === 0) return []
  const storedMonths = await listReceiptMonths(executor, {
    startDate: getMonthBounds(getMonth(range.startDate)).startDate,
    endDate: getMonthBounds(getMonth(range.endDate)).endDate,
  })
  const receipts = sales.filter(({ kind }) => kind === 'cardSales' || kind === 'cashReceipt')
  return storedMonths.concat(receipts.map((row) => getMonth(row.content.date)))
}

/** What `rows` already stand for, may match or may overlap. Its size follows theirs. */
export async function readSnapshot(executor: Executor, rows: ImportRow[]): Promise<LedgerSnapshot> {
  const rowRange = getDateRange(rows)
  if (!rowRange) return { entries: [], counterparties: [], completeMonths: [] }
  const range = {
    startDate: shiftDate(rowRange.startDate, -MAX_MATCH_DAY_COUNT),
    endDate: shiftDate(rowRange.endDate, MAX_MATCH_DAY_COUNT),
  }
  const keys = rows.map((row) => row.key)
  const ids = rows.flatMap((row) => row.transactionId ?? [])
  const totals = rows.map((row) => row.content.totalAmount)
  const entries = await listEntries(
    executor,
    or(
      hasKey(executor, isInList(importKeys.key, keys)),
      isInList(transactions.id, ids),
      and(isInDateRange(range), isInList(transactions.totalAmount, totals)),
    ),
  )
  const snapshot = await readMonthsSnapshot(
    executor,
    await listOverlapMonths(executor, rows, range),
  )
  return { ...snapshot, entries: entries.concat(snapshot.entries) }
}
