import { buildKey, splitKey } from '../import-keys'
import type { DraftEntry, LedgerDraft } from './ledger-draft'
import type { ReceiptSource } from './month-sales'

/** Which other sales of a month already include its card, or its cash-receipt, sales. */
export interface OverlapAnswer {
  isInTakings: boolean
  isInNamedSales: boolean
  /** The VAT-inclusive part that also has a tax invoice. */
  invoicedAmount: number
}

const DEFAULT_ANSWER: OverlapAnswer = {
  isInTakings: true,
  isInNamedSales: false,
  invoicedAmount: 0,
}

function buildAnswerKey(month: string, source: ReceiptSource, answer: OverlapAnswer): string {
  const { isInTakings, isInNamedSales, invoicedAmount } = answer
  return buildKey('answer', month, source, +isInTakings, +isInNamedSales, invoicedAmount)
}

function findAnswerKey(draft: LedgerDraft, month: string, source: ReceiptSource) {
  return draft.listKeys(buildKey('answer', month, source, ''))[0]
}

export function readOverlapAnswer(
  draft: LedgerDraft,
  month: string,
  source: ReceiptSource,
): OverlapAnswer {
  const key = findAnswerKey(draft, month, source)
  if (!key) return DEFAULT_ANSWER
  const [takingsFlag, namedSalesFlag, amount] = splitKey(key).slice(-3)
  return {
    isInTakings: takingsFlag === '1',
    isInNamedSales: namedSalesFlag === '1',
    invoicedAmount: Number(amount) || 0,
  }
}

/** An answer other than the default is a key of one of the receipts, so backups keep it. */
export function writeOverlapAnswer(
  draft: LedgerDraft,
  receipt: DraftEntry,
  question: { month: string; source: ReceiptSource; answer: OverlapAnswer },
): void {
  const { month, source, answer } = question
  const storedKey = findAnswerKey(draft, month, source)
  const key = buildAnswerKey(month, source, answer)
  if (storedKey && storedKey !== key) draft.removeKey(storedKey)
  if (key !== buildAnswerKey(month, source, DEFAULT_ANSWER)) draft.addKey(receipt, key)
}
