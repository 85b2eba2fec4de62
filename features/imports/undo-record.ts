import type { Executor } from '@/db/database'
import type { Counterparty } from '@/db/schema'

import { findUndoChunk, replaceUndoChunks } from './import-repository'
import type { KeyedTransaction } from './plan/ledger-draft'

export interface ImportSummary {
  /** Also the `updatedAt` of every transaction that the import wrote. */
  importedAt: string
  addedCount: number
  updatedCount: number
  /** The month of the latest row, for opening the calendar. */
  lastMonth: string | null
}

export interface CounterpartyChange {
  id: string
  addedUseCount: number
  addedBusinessNumber: string | null
  previousLastUsedAt: string
}

export interface UndoRecord {
  createdIds: string[]
  /** The transactions that the import changed, or only gave a key, as they were before. */
  changed: KeyedTransaction[]
  deleted: KeyedTransaction[]
  /** The answers that the import stored, to tell them from those that the user gave later. */
  addedAnswerKeys: string[]
  createdCounterparties: Pick<Counterparty, 'id' | 'name'>[]
  changedCounterparties: CounterpartyChange[]
}

/** The summary is a chunk of its own, so that showing it does not parse the record. */
export function saveUndoRecord(executor: Executor, summary: ImportSummary, record: UndoRecord) {
  return replaceUndoChunks(executor, [JSON.stringify(summary), JSON.stringify(record)])
}

export async function findImportSummary(executor: Executor): Promise<ImportSummary | null> {
  return JSON.parse((await findUndoChunk(executor, 0)) ?? 'null') as ImportSummary | null
}

export async function findUndoRecord(executor: Executor): Promise<UndoRecord | null> {
  return JSON.parse((await findUndoChunk(executor, 1)) ?? 'null') as UndoRecord | null
}

export function clearUndoRecord(executor: Executor): Promise<void> {
  return replaceUndoChunks(executor, [])
}
