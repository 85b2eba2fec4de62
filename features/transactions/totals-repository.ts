import { count, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { transactions } from '@/db/schema'
import { isInDateRange, sumSigned } from '@/db/sql-expressions'
import type { DateRange } from '@/lib/dates'
import type { TaxClass, TransactionType } from '@/lib/ledger'

/** Signed sums: credit notes subtract. */
export interface Totals {
  transactionCount: number
  supplyAmount: bigint
  vatAmount: bigint
}

export type TypeTotals = Totals & { type: TransactionType }
export type DailyTotals = TypeTotals & { date: string }
export type TaxClassTotals = Totals & TaxClass & { month: string }

export const totalsColumns = {
  transactionCount: count(),
  supplyAmount: sumSigned(transactions.supplyAmount),
  vatAmount: sumSigned(transactions.vatAmount),
}

/** One row for each type that has a matching transaction. */
export async function listTypeTotals(
  executor: Executor,
  condition: SQL | undefined,
): Promise<TypeTotals[]> {
  return executor
    .select({ type: transactions.type, ...totalsColumns })
    .from(transactions)
    .where(condition)
    .groupBy(transactions.type)
}

export async function listDailyTotals(
  executor: Executor,
  range: DateRange,
): Promise<DailyTotals[]> {
  return executor
    .select({ date: transactions.date, type: transactions.type, ...totalsColumns })
    .from(transactions)
    .where(isInDateRange(range))
    .groupBy(transactions.date, transactions.type)
}

/** One row for each month and combination of tax fields. Every tax figure derives from these. */
export async function listTaxClassTotals(
  executor: Executor,
  range: DateRange,
): Promise<TaxClassTotals[]> {
  const { type, evidenceType, taxCategory, isFixedAsset } = transactions
  const month = sql<string>`substr(${transactions.date}, 1, 7)`
  return executor
    .select({ month, type, evidenceType, taxCategory, isFixedAsset, ...totalsColumns })
    .from(transactions)
    .where(isInDateRange(range))
    .groupBy(month, type, evidenceType, taxCategory, isFixedAsset)
}
