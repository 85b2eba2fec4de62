/** Keeps the offsets in agreement with the sales, whichever write changes them. */

import type { Executor } from '@/db/database'
import type { Transaction } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'
import { getSettings } from '@/features/settings/settings-repository'
import { getMonth } from '@/lib/dates'
import { resolveLanguage } from '@/lib/language'
import { messagesByLanguage } from '@/lib/messages'

import { writeChanges } from './import-repository'
import { isOffset } from './import-keys'
import { collectChanges, LedgerDraft, type KeyedTransaction } from './plan/ledger-draft'
import { getQuestionMonth, getSeparatingAnswer, parseAnswerKeys } from './plan/overlap-answer'
import type { AnswerChanges } from './plan/overlap-answer'
import { reconcileOverlaps } from './plan/reconcile-overlaps'
import type { OffsetMemos, OverlapQuestion } from './plan/reconcile-overlaps'
import { filterReceiptMonths, readMonthsSnapshot } from './snapshot-repository'

export interface OffsetUpdate {
  /** Whether an offset was added, changed or removed. */
  hasChanged: boolean
  /** The VAT-inclusive sum of the offsets in the recomputed months. */
  offsetTotal: number
  /** Takings that the user has not been asked about. They have no offset yet. */
  openQuestions: OverlapQuestion[]
  /** The answers that the write replaced or moved, as they were before it. */
  formerAnswers: AnswerChanges
}

export const NO_OFFSET_UPDATE: OffsetUpdate = {
  hasChanged: false,
  offsetTotal: 0,
  openQuestions: [],
  formerAnswers: new Map(),
}

export async function readOffsetMemos(
  context: ServiceContext,
  executor: Executor,
): Promise<OffsetMemos> {
  const { language } = await getSettings(executor)
  return messagesByLanguage[resolveLanguage(language, context.getPhoneLanguage())].imports
    .offsetMemos
}

export function listSaleMonths(rows: (Pick<Transaction, 'type' | 'date'> | undefined)[]): string[] {
  return rows.flatMap((row) => (row?.type === 'sale' ? getMonth(row.date) : []))
}

/**
 * Stores `answers`, and recomputes the offsets of their months and of `saleMonths`, in the
 * caller's transaction. A month without imported card or cash-receipt sales is not read.
 */
export async function refreshOffsets(
  context: ServiceContext,
  executor: Executor,
  saleMonths: string[],
  answers: AnswerChanges = new Map(),
): Promise<OffsetUpdate> {
  const answerMonths = [...answers.keys()].map(getQuestionMonth)
  const months = await filterReceiptMonths(executor, saleMonths.concat(answerMonths))
  if (months.length === 0) return NO_OFFSET_UPDATE

  const snapshot = await readMonthsSnapshot(executor, months)
  const draft = new LedgerDraft(snapshot, context.getNow().toISOString(), context.createId)
  const memos = await readOffsetMemos(context, executor)
  const questions = reconcileOverlaps(draft, new Set(months), { answers, memos, isShown: false })
  const entries = draft.listChangedEntries()
  if (entries.length > 0) await writeChanges(executor, collectChanges(entries))

  const storedAnswers = parseAnswerKeys(snapshot.entries.flatMap(({ keys }) => keys))
  return {
    hasChanged: entries.some((entry) => isOffset(entry.stored?.keys ?? entry.keys)),
    offsetTotal: questions.reduce((sum, question) => sum + question.offsetTotal, 0),
    openQuestions: questions.filter(
      ({ answer, takingsTotal }) => answer.isInTakings === null && takingsTotal > 0,
    ),
    formerAnswers: new Map([...storedAnswers].filter(([id]) => answers.has(id))),
  }
}

/**
 * An answer that the deleted transaction carried moves to another receipt. Deleting an offset
 * answers that those sales are separate, so that it is not added again.
 */
export async function refreshOffsetsAfterDeletion(
  context: ServiceContext,
  executor: Executor,
  { transaction, keys }: KeyedTransaction,
): Promise<OffsetUpdate> {
  const carriedAnswers = parseAnswerKeys(keys)
  const offsetKey = keys.find((key) => isOffset([key]))
  const answers = offsetKey ? getSeparatingAnswer(offsetKey) : carriedAnswers
  const update = await refreshOffsets(context, executor, listSaleMonths([transaction]), answers)
  return { ...update, formerAnswers: new Map([...update.formerAnswers, ...carriedAnswers]) }
}

/** Stores and applies the answer to one of `OffsetUpdate.openQuestions`. */
export function answerTakingsQuestion(
  context: ServiceContext,
  { id, isInTakings }: { id: string; isInTakings: boolean },
): Promise<OffsetUpdate> {
  return writeLedger(context, (executor) =>
    refreshOffsets(context, executor, [], new Map([[id, { isInTakings }]])),
  )
}
