import type { SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { insertRows } from '@/db/insert-rows'
import { importKeys, type ImportKey, type Transaction } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'
import { findCounterpartyByName } from '@/features/counterparties/counterparty-repository'
import { recordCounterpartyUse } from '@/features/counterparties/counterparty-usage-service'
import { isOffset } from '@/features/imports/import-keys'
import {
  listSaleMonths,
  NO_OFFSET_UPDATE,
  refreshOffsets,
  refreshOffsetsAfterDeletion,
  type OffsetUpdate,
} from '@/features/imports/offset-service'
import { isAnswerKey } from '@/features/imports/plan/overlap-answer'
import { getSettings, updateSettings } from '@/features/settings/settings-repository'
import { shiftDate, toDateString } from '@/lib/dates'
import type { AmountBasis, TransactionType } from '@/lib/ledger'

import {
  deleteTransactionRow,
  findLatestTransaction,
  findLatestTypedSale,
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

export interface SavedTransaction {
  transaction: Transaction
  /** An offset is computed from its month's sales, so only its memo was saved. */
  isOffset: boolean
  offsets: OffsetUpdate
}

/** Everything that undoing a deletion puts back. */
export interface DeletedTransaction {
  transaction: Transaction
  importKeys: ImportKey[]
  isOffset: boolean
  offsets: OffsetUpdate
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

async function isStoredOffset(executor: Executor, stored: Transaction): Promise<boolean> {
  if (!stored.isCreditNote) return false
  return isOffset((await listImportKeys(executor, stored.id)).map(({ key }) => key))
}

async function saveOffsetMemo(
  executor: Executor,
  { counterpartyName: _name, rowId: _rowId, ...stored }: TransactionItem,
  changes: Pick<Transaction, 'memo' | 'updatedAt'>,
): Promise<SavedTransaction> {
  const transaction = transactionSchema.parse({ ...stored, ...changes })
  await upsertTransaction(executor, transaction)
  return { transaction, isOffset: true, offsets: NO_OFFSET_UPDATE }
}

/** Creates the transaction with `input.id`, or replaces it. Saving twice writes one record. */
export function saveTransaction(
  context: ServiceContext,
  input: TransactionInput,
): Promise<SavedTransaction> {
  const { counterpartyName, ...fields } = input
  const now = context.getNow().toISOString()

  return writeLedger(context, async (executor) => {
    const stored = await findTransaction(executor, input.id)
    if (stored && (await isStoredOffset(executor, stored))) {
      return saveOffsetMemo(executor, stored, { memo: input.memo, updatedAt: now })
    }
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
    const offsets = await refreshOffsets(context, executor, listSaleMonths([stored, transaction]))
    return { transaction, isOffset: false, offsets }
  })
}

/** Returns null when there is no such transaction. Its counterparty stays. */
export function deleteTransaction(
  context: ServiceContext,
  id: string,
): Promise<DeletedTransaction | null> {
  return writeLedger(context, async (executor) => {
    const keyRows = await listImportKeys(executor, id)
    const transaction = await deleteTransactionRow(executor, id)
    if (!transaction) return null
    const keys = keyRows.map(({ key }) => key)
    const offsets = await refreshOffsetsAfterDeletion(context, executor, { transaction, keys })
    return { transaction, importKeys: keyRows, isOffset: isOffset(keys), offsets }
  })
}

export function undoTransactionDeletion(
  context: ServiceContext,
  deleted: DeletedTransaction,
): Promise<OffsetUpdate> {
  return writeLedger(context, async (executor) => {
    await upsertTransaction(executor, deleted.transaction)
    // An answer may be on another receipt by now, so refreshOffsets is what stores it again.
    const keyRows = deleted.importKeys.filter(({ key }) => !isAnswerKey(key))
    await insertRows(executor, importKeys, keyRows)
    const months = listSaleMonths([deleted.transaction])
    return refreshOffsets(context, executor, months, deleted.offsets.formerAnswers)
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

/** Bounds the search in a ledger whose sales are all imported. */
const USUAL_BASIS_DAY_COUNT = 365

/** A shop that last typed its takings with their VAT starts the next sale the same way. */
export function readUsualBasis(context: ServiceContext): Promise<AmountBasis> {
  const startDate = shiftDate(toDateString(context.getNow()), -USUAL_BASIS_DAY_COUNT)
  return context.database.read(async (executor) => {
    const latest = await findLatestTypedSale(executor, startDate)
    return latest && latest.evidenceType !== 'taxInvoice' ? latest.enteredBasis : 'supply'
  })
}
