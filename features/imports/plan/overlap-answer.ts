import { buildKey, hasKeyOfKind, splitKey } from '../import-keys'
import type { DraftEntry, LedgerDraft } from './ledger-draft'
import type { ReceiptSource } from './month-sales'

/** Which other sales of a month already include its card, or its cash-receipt, sales. */
export interface OverlapAnswer {
  /** Null until the user has been asked. */
  isInTakings: boolean | null
  isInNamedSales: boolean
  /** The VAT-inclusive part that also has a tax invoice. */
  invoicedAmount: number
}

/** By question id, the fields that replace those of the stored answer. */
export type AnswerChanges = ReadonlyMap<string, Partial<OverlapAnswer>>

/** An offset takes off what typed or spreadsheet sales include, or what has a tax invoice. */
export type OffsetReason = 'entered' | 'invoiced'

/** It offsets nothing. */
export const UNASKED_ANSWER: OverlapAnswer = {
  isInTakings: null,
  isInNamedSales: false,
  invoicedAmount: 0,
}

const SEPARATE_SALES: Record<OffsetReason, Partial<OverlapAnswer>> = {
  entered: { isInTakings: false, isInNamedSales: false },
  invoiced: { invoicedAmount: 0 },
}

export function getQuestionId(month: string, source: string): string {
  return `${month}/${source}`
}

export function getQuestionMonth(questionId: string): string {
  return questionId.slice(0, questionId.indexOf('/'))
}

export function isAnswerKey(key: string): boolean {
  return hasKeyOfKind([key], 'answer')
}

/** The answers among `keys`, by question id. Of two for one question, the later counts. */
export function parseAnswerKeys(keys: string[]): Map<string, OverlapAnswer> {
  return new Map(
    keys.filter(isAnswerKey).map((key) => {
      const [, month = '', source = '', takingsFlag, namedSalesFlag, amount] = splitKey(key)
      const answer = {
        isInTakings: takingsFlag === '' ? null : takingsFlag === '1',
        isInNamedSales: namedSalesFlag === '1',
        invoicedAmount: Number(amount) || 0,
      }
      return [getQuestionId(month, source), answer]
    }),
  )
}

/** The answer under which the offset with this key does not exist. */
export function getSeparatingAnswer(offsetKey: string): AnswerChanges {
  const [, month = '', source = '', reason] = splitKey(offsetKey)
  const answer = SEPARATE_SALES[reason === 'invoiced' ? 'invoiced' : 'entered']
  return new Map([[getQuestionId(month, source), answer]])
}

function listAnswerKeys(draft: LedgerDraft, month: string, source: ReceiptSource): string[] {
  return draft.listKeys(buildKey('answer', month, source, ''))
}

export function findOverlapAnswer(
  draft: LedgerDraft,
  month: string,
  source: ReceiptSource,
): OverlapAnswer | undefined {
  return parseAnswerKeys(listAnswerKeys(draft, month, source)).get(getQuestionId(month, source))
}

/**
 * An answer is a key of one of the receipts, so backups keep it.
 * @param receipt takes the key, unless another receipt carries the question's answer already
 */
export function writeOverlapAnswer(
  draft: LedgerDraft,
  receipt: DraftEntry,
  question: { month: string; source: ReceiptSource; answer: OverlapAnswer },
): void {
  const { month, source, answer } = question
  const { isInTakings, isInNamedSales, invoicedAmount } = answer
  const takingsFlag = isInTakings === null ? '' : +isInTakings
  const key = buildKey('answer', month, source, takingsFlag, +isInNamedSales, invoicedAmount)
  const storedKeys = listAnswerKeys(draft, month, source)
  const [carrier = receipt] = storedKeys.map((storedKey) => draft.findByKey(storedKey))
  for (const storedKey of storedKeys) if (storedKey !== key) draft.removeKey(storedKey)
  draft.addKey(carrier, key)
}
