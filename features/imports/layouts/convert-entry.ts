import { hasVat, MAX_MEMO_LENGTH, MAX_NAME_LENGTH, countCharacters } from '@/lib/ledger'
import { MAX_AMOUNT } from '@/lib/vat'

import type { ImportRow, ProblemCause } from '../import-row'
import type { Entry } from './layout'

/** What becomes a space: control characters, except that a memo keeps its line breaks. */
const NAME_SPACING = /\p{Cc}+/gu
const MEMO_SPACING = /(?!\n)\p{Cc}/gu
/** With the `u` flag, this leaves surrogate pairs alone. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/gu

function isTooLong(text: string, maxLength: number): boolean {
  return text.length > maxLength && countCharacters(text) > maxLength
}

/** Ends text that exceeds `maxLength` characters with an ellipsis. */
export function shortenText(text: string, maxLength: number): string {
  if (!isTooLong(text, maxLength)) return text
  const characters = Array.from(text).slice(0, maxLength - 1)
  return `${characters.join('')}…`
}

/** Null for text with nothing visible. */
function cleanText(text: string | undefined, spacing: RegExp, maxLength: number): string | null {
  const cleaned = text
    ?.replace(LONE_SURROGATE, '\uFFFD')
    .normalize('NFC')
    .replace(spacing, ' ')
    .trim()
  return cleaned ? shortenText(cleaned, maxLength) : null
}

export function hasOverlongText({ name = '', memo = '' }: Entry): boolean {
  return isTooLong(name, MAX_NAME_LENGTH) || isTooLong(memo, MAX_MEMO_LENGTH)
}

/** Why transactionSchema would reject the entry, in terms that the preview can explain. */
export function findEntryProblem(entry: Entry): ProblemCause | null {
  const { supplyAmount, vatAmount } = entry.amounts
  if (supplyAmount === 0 && vatAmount === 0) return 'zeroAmount'
  if (supplyAmount === 0 || supplyAmount * vatAmount < 0) return 'vatWithoutSupply'
  if (Math.max(Math.abs(supplyAmount), Math.abs(vatAmount)) > MAX_AMOUNT) return 'amountTooLarge'
  const isPurchaseOnly = entry.taxCategory === 'nonDeductible' || entry.isFixedAsset
  if (isPurchaseOnly && entry.type === 'sale') return 'categoryConflict'
  return !hasVat(entry.taxCategory) && vatAmount !== 0 ? 'categoryConflict' : null
}

export function convertEntry(entry: Entry, key: string): ImportRow {
  const { amounts, name, memo } = entry
  return {
    key,
    kind: entry.kind,
    counterpartyName: cleanText(name, NAME_SPACING, MAX_NAME_LENGTH),
    businessNumber: entry.businessNumber ?? null,
    transactionId: entry.transactionId ?? null,
    isVatAssumed: entry.isVatAssumed ?? false,
    isCategoryStated: entry.isCategoryStated ?? false,
    content: {
      date: entry.date,
      type: entry.type,
      supplyAmount: Math.abs(amounts.supplyAmount),
      vatAmount: Math.abs(amounts.vatAmount),
      totalAmount: Math.abs(amounts.totalAmount),
      enteredBasis: entry.enteredBasis ?? 'supply',
      memo: cleanText(memo, MEMO_SPACING, MAX_MEMO_LENGTH),
      evidenceType: entry.evidenceType,
      taxCategory: entry.taxCategory,
      isFixedAsset: entry.isFixedAsset ?? false,
      isCreditNote: amounts.supplyAmount < 0,
    },
  }
}
