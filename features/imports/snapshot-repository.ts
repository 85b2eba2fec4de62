import { and, eq, exists, inArray, or, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, importKeys, transactions } from '@/db/schema'
import { isInDateRange, isInList } from '@/db/sql-expressions'
import { getMonth, getMonthBounds, shiftDate } from '@/lib/dates'

import { buildKey } from './import-keys'
import type { ImportRow } from './import-row'
import { getDateRange } from './import-summary'
import { MAX_MATCH_DAY_COUNT } from './plan/find-matches'
import type { CounterpartyIdentity } from './plan/counterparty-directory'
import type { KeyedTransaction, LedgerSnapshot } from './plan/ledger-draft'

const isSale = eq(transactions.type, 'sale')

const keysOfTransaction = sql`(
  select json_group_array(import_keys.key) from import_keys
  where import_keys.transaction_id = transactions.id
)`.mapWith((json: string) => JSON.parse(json) as string[])

/** A literal GLOB prefix, unlike a bound one, is always a range of the primary key. */
function hasKeyPrefix(...prefixes: string[]): SQL | undefined {
  return or(...prefixes.map((prefix) => sql`${importKeys.key} glob ${sql.raw(`'${prefix}*'`)}`))
}

const isReceiptOrOffsetKey = hasKeyPrefix(
  buildKey('cardSales'),
  buildKey('cashReceipt', 'sale'),
  buildKey('offset'),
)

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

export function listEntriesByKeys(executor: Executor, keys: string[]): Promise<KeyedTransaction[]> {
  return listEntries(executor, hasKey(executor, isInList(importKeys.key, keys)))
}

async function listCounterparties(
  executor: Executor,
  condition?: SQL,
): Promise<CounterpartyIdentity[]> {
  const { id, name, nameKey, businessNumber } = counterparties
  return executor
    .select({ id, name, nameKey, businessNumber })
    .from(counterparties)
    .where(condition)
}

function isSaleOfMonth(month: string): SQL | undefined {
  return and(isInDateRange(getMonthBounds(month)), isSale)
}

/** Those of `months` that have imported card or cash-receipt sales, or offsets for them. */
export async function filterReceiptMonths(executor: Executor, months: string[]): Promise<string[]> {
  const selectKeys = (condition?: SQL) =>
    executor
      .select({ key: importKeys.key })
      .from(importKeys)
      .where(and(condition, isReceiptOrOffsetKey))
  // One index lookup settles it for a ledger that has no such sales at all.
  if (months.length === 0 || !(await selectKeys().limit(1).get())) return []

  const isReceipt = exists(selectKeys(eq(importKeys.transactionId, transactions.id)))
  const receiptMonths: string[] = []
  for (const month of new Set(months)) {
    const receipts = executor
      .select({ id: transactions.id })
      .from(transactions)
      .where(and(isSaleOfMonth(month), isReceipt))
    if (await receipts.limit(1).get()) receiptMonths.push(month)
  }
  return receiptMonths
}

async function readMonthsEntries(executor: Executor, months: string[]) {
  const completeMonths = [...new Set(months)].sort()
  // By key too, because the user may have moved the receipt with an answer to another month.
  const isMarker = hasKeyPrefix(buildKey('offset'), buildKey('answer'))
  const entryLists = [await listEntries(executor, hasKey(executor, isMarker))]
  for (const month of completeMonths)
    entryLists.push(await listEntries(executor, isSaleOfMonth(month)))
  return { entries: entryLists.flat(), completeMonths }
}

/** Every sale of `months`, with their counterparties only. */
export async function readMonthsSnapshot(
  executor: Executor,
  months: string[],
): Promise<LedgerSnapshot> {
  const { entries, completeMonths } = await readMonthsEntries(executor, months)
  const ids = entries.flatMap(({ transaction }) => transaction.counterpartyId ?? [])
  const isUsed = isInList(counterparties.id, ids)
  return { entries, completeMonths, counterparties: await listCounterparties(executor, isUsed) }
}

/** The months with receipts, stored or in `rows`, whose sales a row or its match can change. */
async function listOverlapMonths(executor: Executor, rows: ImportRow[]): Promise<string[]> {
  const sales = rows.filter((row) => row.content.type === 'sale')
  const months = [...new Set(sales.map((row) => row.content.date))]
    .flatMap((date) => [
      shiftDate(date, -MAX_MATCH_DAY_COUNT),
      shiftDate(date, MAX_MATCH_DAY_COUNT),
    ])
    .map(getMonth)
  const receipts = sales.filter(({ kind }) => kind === 'cardSales' || kind === 'cashReceipt')
  const storedMonths = await filterReceiptMonths(executor, months)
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
  const overlaps = await readMonthsEntries(executor, await listOverlapMonths(executor, rows))
  return {
    entries: entries.concat(overlaps.entries),
    counterparties: await listCounterparties(executor),
    completeMonths: overlaps.completeMonths,
  }
}
