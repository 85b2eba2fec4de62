import type { SQL } from 'drizzle-orm'

import { insertRows } from '@/db/insert-rows'
import { importKeys, type ImportKey, type Transaction } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'
import { findCounterpartyByName } from '@/features/counterparties/counterparty-repository'
import { recordCounterpartyUse } from '@/features/counterparties/counterparty-usage-service'
import { getSettings, updateSettings } from '@/features/settings/settings-repository'
import type { TransactionType } from '@/lib/ledger'

import {
  deleteTransactionRow,
  findLatestTransaction,
  findTransaction,
  listImportKeys,
  listTransactionPage,
  upsertTransaction,
  type PageCursor,
  type TransactionItem,
} from './transaction-repository'
import { TAX_DETAIL_DEFAULTS, transactionSchema } from './transaction-schema'

export type TransactionInput = Omit<Transaction, 'counterpartyId' | 'createdAt' | 'updatedAt'> & {
  counterpartyName: string | null
}

export type UsualTaxDetails = Pick<Transaction, 'evidenceType' | 'taxCategory'>

/** Everything that undoing a deletion puts back. */
export interface DeletedTransaction {
  transaction: Transaction
  importKeys: ImportKey[]
}

export function readTransaction(
  context: ServiceContext,
  id: string,
): Promise<TransactionItem | null> {
  return context.database.read(async (executor) => (await findTransaction(executor, id)) ?? null)
}

export const TRANSACTION_PAGE_SIZE = 50

/** Newest first. @param cursor null for the first page */
export function readTransactionPage(
  context: ServiceContext,
  condition: SQL | undefined,
  cursor: PageCursor | null,
): Promise<TransactionItem[]> {
  return context.database.read((executor) =>
    listTransactionPage(executor, condition, { cursor, limit: TRANSACTION_PAGE_SIZE }),
  )
}

/** Creates the transaction with `input.id`, or replaces it. Saving twice writes one record. */
export function saveTransaction(
  context: ServiceContext,
  input: TransactionInput,
): Promise<Transaction> {
  const { counterpartyName, ...fields } = input
  const now = context.getNow().toISOString()

  return writeLedger(context, async (executor) => {
    const stored = await findTransaction(executor, input.id)
    const currentId = stored?.counterpartyId ?? null
    const transaction = transactionSchema.parse({
      ...fields,
      counterpartyId: counterpartyName
        ? await recordCounterpartyUse(context, executor, counterpartyName, currentId)
        : null,
      createdAt: stored?.createdAt ?? now,
      updatedAt: now,
    })
    await upsertTransaction(executor, transaction)

    if (transaction.type === 'sale' && stored?.evidenceType !== transaction.evidenceType) {
      await updateSettings(executor, { lastSaleEvidence: transaction.evidenceType })
    }
    return transaction
  })
}

/** Returns null when there is no such transaction. Its counterparty stays. */
export function deleteTransaction(
  context: ServiceContext,
  id: string,
): Promise<DeletedTransaction | null> {
  return writeLedger(context, async (executor) => {
    const keys = await listImportKeys(executor, id)
    const transaction = await deleteTransactionRow(executor, id)
    return transaction ? { transaction, importKeys: keys } : null
  })
}

export function undoTransactionDeletion(
  context: ServiceContext,
  deleted: DeletedTransaction,
): Promise<void> {
  return writeLedger(context, async (executor) => {
    await upsertTransaction(executor, deleted.transaction)
    await insertRows(executor, importKeys, deleted.importKeys)
  })
}

/**
 * What a new transaction starts from: the details of a known counterparty's latest one of this
 * type, or else the evidence last chosen for a sale (after a restore, that of the latest sale).
 */
export function readUsualTaxDetails(
  context: ServiceContext,
  type: TransactionType,
  counterpartyName: string,
): Promise<UsualTaxDetails> {
  return context.database.read(async (executor) => {
    const counterparty = await findCounterpartyByName(executor, counterpartyName)
    const latest = counterparty && (await findLatestTransaction(executor, type, counterparty.id))
    if (latest) return { evidenceType: latest.evidenceType, taxCategory: latest.taxCategory }

    const { evidenceType, taxCategory } = TAX_DETAIL_DEFAULTS
    if (type === 'purchase') return { evidenceType, taxCategory }
    const lastSaleEvidence =
      (await getSettings(executor)).lastSaleEvidence ??
      (await findLatestTransaction(executor, 'sale'))?.evidenceType
    return { evidenceType: lastSaleEvidence ?? evidenceType, taxCategory }
  })
}
