import type { Executor } from '@/db/database'
import { writeLedger, type ServiceContext } from '@/db/service-context'

import { isOffset } from './import-keys'
import {
  deleteUnusedCounterparties,
  listCounterpartiesByIds,
  updateCounterparties,
  writeChanges,
} from './import-repository'
import {
  listSaleMonths,
  NO_OFFSET_UPDATE,
  refreshOffsets,
  type OffsetUpdate,
} from './offset-service'
import { collectChanges, type DraftEntry, type KeyedTransaction } from './plan/ledger-draft'
import { isAnswerKey, parseAnswerKeys } from './plan/overlap-answer'
import { listEntriesByIds, listEntriesByKeys } from './snapshot-repository'
import { clearUndoRecord, findImportSummary, findUndoRecord } from './undo-record'
import type { ImportSummary, UndoRecord } from './undo-record'

export interface UndoResult {
  /** Transactions that stay as they are, because the user edited them after the import. */
  keptCount: number
  offsets: OffsetUpdate
}

/** Null when there is no import to undo. */
export function readLastImport(context: ServiceContext): Promise<ImportSummary | null> {
  return context.database.read(findImportSummary)
}

function toDeletedEntry(stored: KeyedTransaction): DraftEntry {
  return { ...stored, stored, isDeleted: true }
}

/** The answers from before the import, except where the user has given another since. */
function collectAnswers(revertedEntries: DraftEntry[], { addedAnswerKeys }: UndoRecord) {
  const formerKeys = revertedEntries.flatMap(({ keys, isDeleted }) => (isDeleted ? [] : keys))
  const laterKeys = revertedEntries
    .flatMap(({ stored }) => stored?.keys ?? [])
    .filter((key) => isAnswerKey(key) && !addedAnswerKeys.includes(key))
  return parseAnswerKeys(formerKeys.concat(laterKeys))
}

/** Returns how many transactions stay, and the months and answers whose offsets may be stale. */
async function revertTransactions(executor: Executor, record: UndoRecord, importedAt: string) {
  const formerEntries = [...record.changed, ...record.deleted]
  const ids = record.createdIds.concat(record.changed.map(({ transaction }) => transaction.id))
  const currentEntries = await listEntriesByIds(executor, ids)
  const formerById = new Map(formerEntries.map((entry) => [entry.transaction.id, entry]))
  const counterpartyIds = formerEntries.flatMap(
    ({ transaction }) => transaction.counterpartyId ?? [],
  )
  const remainingIds = new Set(
    (await listCounterpartiesByIds(executor, counterpartyIds)).map(({ id }) => id),
  )

  /** A counterparty that was merged into another since is gone, so the current one stays. */
  function restoreEntry(former: KeyedTransaction, current: KeyedTransaction | null): DraftEntry {
    const formerId = former.transaction.counterpartyId
    const isGone = formerId !== null && !remainingIds.has(formerId)
    const counterpartyId = isGone ? (current?.transaction.counterpartyId ?? null) : formerId
    const transaction = { ...former.transaction, counterpartyId }
    return { transaction, keys: former.keys, stored: current, isDeleted: false }
  }

  // An offset that changed since the import was recomputed, not edited.
  const uneditedEntries = currentEntries.filter(
    ({ transaction: { id, updatedAt }, keys }) =>
      isOffset(keys) || [importedAt, formerById.get(id)?.transaction.updatedAt].includes(updatedAt),
  )
  const revertedEntries = uneditedEntries.map((current) => {
    const former = formerById.get(current.transaction.id)
    return former ? restoreEntry(former, current) : toDeletedEntry(current)
  })
  const restoredEntries = record.deleted.map((former) => restoreEntry(former, null))
  // An offset that the import deleted may have been added again since.
  const offsetKeys = record.deleted.flatMap(({ keys }) => (isOffset(keys) ? keys : []))
  const replacedOffsets = (await listEntriesByKeys(executor, offsetKeys)).map(toDeletedEntry)
  const entries = [...revertedEntries, ...restoredEntries, ...replacedOffsets]
  const changes = collectChanges(entries)
  // A key that the import moved may still be on a transaction that stays.
  const removedKeys = changes.removedKeys.concat(changes.addedKeys.map(({ key }) => key))
  await writeChanges(executor, { ...changes, removedKeys })

  return {
    keptCount: currentEntries.length - uneditedEntries.length,
    months: listSaleMonths([...currentEntries, ...formerEntries].map((entry) => entry.transaction)),
    answers: collectAnswers(entries, record),
  }
}

async function revertCounterparties(executor: Executor, record: UndoRecord, importedAt: string) {
  const changesById = new Map(record.changedCounterparties.map((change) => [change.id, change]))
  const changed = await listCounterpartiesByIds(executor, [...changesById.keys()])
  const reverted = changed.flatMap((current) => {
    const change = changesById.get(current.id)
    if (!change) return []
    const { businessNumber, lastUsedAt, useCount } = current
    return {
      ...current,
      useCount: Math.max(0, useCount - change.addedUseCount),
      businessNumber: businessNumber === change.addedBusinessNumber ? null : businessNumber,
      lastUsedAt: lastUsedAt === importedAt ? change.previousLastUsedAt : lastUsedAt,
    }
  })
  await updateCounterparties(executor, reverted)

  const namesById = new Map(record.createdCounterparties.map(({ id, name }) => [id, name]))
  const created = await listCounterpartiesByIds(executor, [...namesById.keys()])
  const untouched = created.filter(
    ({ id, name, lastUsedAt }) => name === namesById.get(id) && lastUsedAt === importedAt,
  )
  await deleteUnusedCounterparties(
    executor,
    untouched.map(({ id }) => id),
  )
}

/**
 * Reverses the last import, except where the user has worked on its result: an edited transaction
 * stays, a deleted one stays deleted, and a counterparty that was used or renamed stays.
 */
export function undoLastImport(context: ServiceContext): Promise<UndoResult> {
  return writeLedger(context, async (executor) => {
    const summary = await findImportSummary(executor)
    const record = await findUndoRecord(executor)
    if (!summary || !record) return { keptCount: 0, offsets: NO_OFFSET_UPDATE }

    const { keptCount, months, answers } = await revertTransactions(
      executor,
      record,
      summary.importedAt,
    )
    // The offsets must agree with the receipts and entries that remain.
    const offsets = await refreshOffsets(context, executor, months, answers)
    await revertCounterparties(executor, record, summary.importedAt)
    await clearUndoRecord(executor)
    return { keptCount, offsets }
  })
}
