/** The editing rules of an amount field. Its value is digits, after an optional `-`. */

import { MAX_AMOUNT_DIGITS } from './vat'
import { groupDigits } from './won'

export interface AmountEdit {
  value: string
  /** Index into `groupDigits(value)`. */
  caretIndex: number
}

/** Keeps the digits of typed or pasted text, full-width ones included. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '')
}

function findCaretIndex(text: string, trailingDigitCount: number): number {
  let index = text.length
  for (let remaining = trailingDigitCount; remaining > 0 && index > 0; index -= 1) {
    if (text[index - 1] !== ',') remaining -= 1
  }
  return text[index - 1] === ',' ? index - 1 : index
}

/**
 * Cleans the field's text after an edit and keeps the caret at its digit.
 * Digits beyond the limit are dropped from the insertion, which ends at the caret.
 */
export function applyAmountEdit(
  previousValue: string,
  editedText: string,
  caretIndex: number,
): AmountEdit {
  const previousText = groupDigits(previousValue)
  const previousDigits = extractDigits(previousValue)
  let leadingDigits = extractDigits(editedText.slice(0, caretIndex))
  const trailingDigits = extractDigits(editedText.slice(caretIndex))

  const hasDeletedSeparator =
    previousText === `${editedText.slice(0, caretIndex)},${editedText.slice(caretIndex)}`
  if (hasDeletedSeparator) leadingDigits = leadingDigits.slice(0, -1)

  // A sum copied from the calendar may be negative or longer than what can be typed.
  const sign = previousValue.startsWith('-') && editedText.startsWith('-') ? '-' : ''
  const isDeletion = editedText.length < previousText.length
  const digitLimit = Math.max(MAX_AMOUNT_DIGITS, isDeletion ? previousDigits.length : 0)
  leadingDigits = leadingDigits
    .replace(/^0+(?=\d)/, '')
    .slice(0, Math.max(0, digitLimit - trailingDigits.length))

  const digits = (leadingDigits + trailingDigits).replace(/^0+(?=\d)/, '')
  const value = digits === '' ? '' : sign + digits
  return { value, caretIndex: findCaretIndex(groupDigits(value), trailingDigits.length) }
}
