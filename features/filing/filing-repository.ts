import { and, eq, getTableColumns, isNull, or, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, transactions, vatReturns, type VatReturn } from '@/db/schema'
import { isInDateRange } from '@/db/sql-expressions'
import { totalsColumns, type Totals } from '@/features/transactions/totals-repository'
import type { DateRange } from '@/lib/dates'
import { EVIDENCE_TYPES, TAX_CATEGORIES, TRANSACTION_TYPES, type TaxClass } from '@/lib/ledger'

import type { ExportedTransaction } from './export/transaction-columns'
import { TRANSACTION_GROUPS, type TransactionGroup } from './transaction-groups'

export interface CounterpartyTotals extends Totals {
  /** Null for the transactions that have no counterparty. */
  counterpartyId: string | null
  counterpartyName: string | null
  businessNumber: string | null
}

const counterpartyColumns = {
  counterpartyName: counterparties.name,
  businessNumber: counterparties.businessNumber,
}

/** At most four a year. */
export async function listVatReturns(executor: Executor): Promise<VatReturn[]> {
  return executor.select().from(vatReturns)
}

export async function upsertVatReturn(executor: Executor, row: VatReturn): Promise<void> {
  await executor
    .insert(vatReturns)
    .values(row)
    .onConflictDoUpdate({ target: vatReturns.id, set: row })
}

function listTaxClasses(): TaxClass[] {
  return TRANSACTION_TYPES.flatMap((type) =>
    EVIDENCE_TYPES.flatMap((evidenceType) =>
      TAX_CATEGORIES.flatMap((taxCategory) =>
        [false, true].map((isFixedAsset) => ({ type, evidenceType, taxCategory, isFixedAsset })),
      ),
    ),
  )
}

function hasTaxClass(taxClass: TaxClass): SQL | undefined {
  return and(
    eq(transactions.type, taxClass.type),
    eq(transactions.evidenceType, taxClass.evidenceType),
    eq(transactions.taxCategory, taxClass.taxCategory),
    eq(transactions.isFixedAsset, taxClass.isFixedAsset),
  )
}

/**
 * Lists the tax classes that the group's predicate accepts, so the rule is not repeated in SQL.
 * @param counterpartyId null for no counterparty, and undefined for any
 */
export function isInGroup(
  group: TransactionGroup,
  range: DateRange,
  counterpartyId?: string | null,
): SQL | undefined {
  return and(
    isInDateRange(range),
    or(...listTaxClasses().filter(TRANSACTION_GROUPS[group]).map(hasTaxClass)),
    counterpartyId === null ? isNull(transactions.counterpartyId) : undefined,
    counterpartyId ? eq(transactions.counterpartyId, counterpartyId) : undefined,
  )
}

/** Largest supply amount first. */
export async function listCounterpartyTotals(
  executor: Executor,
  group: TransactionGroup,
  range: DateRange,
): Promise<CounterpartyTotals[]> {
  return executor
    .select({ counterpartyId: counterparties.id, ...counterpartyColumns, ...totalsColumns })
    .from(transactions)
    .leftJoin(counterparties, eq(counterparties.id, transactions.counterpartyId))
    .where(isInGroup(group, range))
    .groupBy(counterparties.id)
    .orderBy(sql`cast(${totalsColumns.supplyAmount} as integer) desc`, counterparties.name)
}

/** Oldest first. */
export async function listExportedTransactions(
  executor: Executor,
  range: DateRange,
): Promise<ExportedTransaction[]> {
  return executor
    .select({ ...getTableColumns(transactions), ...counterpartyColumns })
    .from(transactions)
    .leftJoin(counterparties, eq(counterparties.id, transactions.counterpartyId))
    .where(isInDateRange(range))
    .orderBy(transactions.date, sql`${transactions}.rowid`)
}
