/**
 * A shop's daily takings match no row of a card or cash-receipt list, yet hold the same money.
 * Both stay as they are, and a credit note on the month's last day offsets the overlap. Offsets
 * are recomputed from the whole month, so the order of the files makes no difference.
 */

import { getMonth, getMonthBounds } from '@/lib/dates'

import { buildKey } from '../import-keys'
import type { DraftEntry, LedgerDraft, TransactionFields } from './ledger-draft'
import { addAmounts, classifySales, getGroupId, groupSales, sumGroupTotals } from './month-sales'
import {
  RECEIPT_SOURCES,
  type MonthSales,
  type ReceiptSource,
  type SalesGroup,
} from './month-sales'
import {
  findOverlapAnswer,
  getQuestionId,
  UNASKED_ANSWER,
  writeOverlapAnswer,
} from './overlap-answer'
import type { AnswerChanges, OffsetReason, OverlapAnswer } from './overlap-answer'
import { NO_AMOUNTS, takeOtherCategories, takeSameCategory } from './take-overlap'

/** The memo of an offset, in the app's language. */
export type OffsetMemos = Record<ReceiptSource, Record<OffsetReason, string>>

export interface ReconcileOptions {
  answers: AnswerChanges
  memos: OffsetMemos
  /** Whether the user sees the questions, and so accepts what is preselected in them. */
  isShown: boolean
}

/** The totals include VAT. */
export interface OverlapQuestion {
  id: string
  month: string
  source: ReceiptSource
  receiptTotal: number
  takingsTotal: number
  namedSalesTotal: number
  invoicedTotal: number
  answer: OverlapAnswer
  offsetTotal: number
}

function replaceOffsets(
  draft: LedgerDraft,
  month: string,
  offsets: Map<string, TransactionFields>,
) {
  for (const key of draft.listKeys(buildKey('offset', month, ''))) {
    const entry = draft.findByKey(key)
    if (entry && !offsets.has(key)) draft.deleteEntry(entry)
  }
  for (const [key, fields] of offsets) {
    const entry = draft.findByKey(key)
    if (entry) draft.updateEntry(entry, { ...fields, memo: entry.transaction.memo })
    else draft.addEntry(fields, [key])
  }
}

/** The month's questions, before anything is offset. It stores their answers. */
function listQuestions(
  draft: LedgerDraft,
  month: string,
  sales: MonthSales,
  { answers, isShown }: ReconcileOptions,
): Omit<OverlapQuestion, 'offsetTotal'>[] {
  const takingsTotal = sumGroupTotals(sales.takings)
  const namedSalesTotal = sumGroupTotals(sales.namedSales)
  const invoicesTotal = sumGroupTotals(sales.invoices)
  const hasOtherSales = Math.max(takingsTotal, namedSalesTotal, invoicesTotal) > 0

  return RECEIPT_SOURCES.flatMap((source) => {
    const [firstReceipt] = sales.receipts[source]
    if (!firstReceipt) return []
    const id = getQuestionId(month, source)
    const receiptTotal = sumGroupTotals(groupSales(sales.receipts[source]))
    const mayOverlap = receiptTotal > 0 && hasOtherSales
    const isAsked = isShown && mayOverlap

    const answer = {
      ...UNASKED_ANSWER,
      ...findOverlapAnswer(draft, month, source),
      ...answers.get(id),
    }
    if (isAsked && takingsTotal > 0) answer.isInTakings ??= true
    if (isShown ? isAsked : answers.has(id)) {
      writeOverlapAnswer(draft, firstReceipt, { month, source, answer })
    }
    const invoicedTotal = invoicesTotal + (answer.isInNamedSales ? 0 : namedSalesTotal)
    const totals = { receiptTotal, takingsTotal, namedSalesTotal, invoicedTotal }
    return mayOverlap ? [{ id, month, source, answer, ...totals }] : []
  })
}

/** An invoice outranks a receipt, so these parts come off line 3 and line 1 stays whole. */
function takeInvoiced(receiptGroups: SalesGroup[], sales: MonthSales, answer: OverlapAnswer) {
  const invoiced = sales.invoices.concat(answer.isInNamedSales ? [] : sales.namedSales)
  const parts: SalesGroup[] = []
  for (const takeOverlap of [takeSameCategory, takeOtherCategories]) {
    for (const group of receiptGroups) {
      const taken = takeOverlap(group, invoiced, answer.invoicedAmount - sumGroupTotals(parts))
      parts.push(...taken.map(({ amounts }) => ({ ...group, amounts })))
    }
  }
  return parts
}

function listIncludingSales(sales: MonthSales, answer: OverlapAnswer): SalesGroup[] {
  return [
    answer.isInTakings ? sales.takings : [],
    answer.isInNamedSales ? sales.namedSales : [],
  ].flat()
}

function reconcileMonth(
  draft: LedgerDraft,
  month: string,
  entries: DraftEntry[],
  options: ReconcileOptions,
): OverlapQuestion[] {
  const sales = classifySales(draft, entries)
  const offsets = new Map<string, TransactionFields>()

  function addOffsets(source: ReceiptSource, reason: OffsetReason, parts: SalesGroup[]) {
    for (const part of parts) {
      const { amounts, ...taxFields } = part
      const key = buildKey('offset', month, source, reason, getGroupId(part))
      offsets.set(key, {
        ...taxFields,
        ...addAmounts(offsets.get(key) ?? NO_AMOUNTS, amounts),
        date: getMonthBounds(month).endDate,
        type: 'sale',
        enteredBasis: 'total',
        memo: options.memos[source][reason],
        isFixedAsset: false,
        isCreditNote: true,
      })
    }
  }

  const overlaps = listQuestions(draft, month, sales, options).map((question) => ({
    question,
    receiptGroups: groupSales(sales.receipts[question.source]),
  }))
  for (const { question, receiptGroups } of overlaps) {
    addOffsets(question.source, 'invoiced', takeInvoiced(receiptGroups, sales, question.answer))
  }
  // Entries of the receipts' category give up the overlap, and the receipts reach line 3. What
  // then remains in common with other entries, such as exempt takings, comes off the receipts.
  for (const takeOverlap of [takeSameCategory, takeOtherCategories]) {
    for (const { question, receiptGroups } of overlaps) {
      const including = listIncludingSales(sales, question.answer)
      const parts = receiptGroups.flatMap((group) => takeOverlap(group, including))
      addOffsets(question.source, 'entered', parts)
    }
  }

  replaceOffsets(draft, month, offsets)
  return overlaps.map(({ question, receiptGroups }) => ({
    ...question,
    offsetTotal: question.receiptTotal - sumGroupTotals(receiptGroups),
  }))
}

/** Brings the offsets of `months` up to date, and returns what they depend on. */
export function reconcileOverlaps(
  draft: LedgerDraft,
  months: ReadonlySet<string>,
  options: ReconcileOptions,
): OverlapQuestion[] {
  const allSales = draft.listEntries().filter(({ transaction }) => transaction.type === 'sale')
  return draft.completeMonths
    .filter((month) => months.has(month))
    .flatMap((month) => {
      const sales = allSales.filter(({ transaction }) => getMonth(transaction.date) === month)
      return reconcileMonth(draft, month, sales, options)
    })
}
