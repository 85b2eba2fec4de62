import { describe, expect, it } from 'vitest'

import { applyAmountEdit } from './amount-editing'
import { groupDigits } from './won'

/** Takes and returns the field's text with `|` at the caret. */
function editField(previousValue: string, editedText: string): string {
  const edit = applyAmountEdit(previousValue, editedText.replace('|', ''), editedText.indexOf('|'))
  const text = groupDigits(edit.value)
  return `${text.slice(0, edit.caretIndex)}|${text.slice(edit.caretIndex)}`
}

describe('applyAmountEdit', () => {
  it.each([
    ['adds a separator', '100', '1000|', '1,000|'],
    ['strips pasted symbols', '', '₩1,234,000원|', '1,234,000|'],
    ['reads full-width digits', '', '１２３４０００|', '1,234,000|'],
    ['keeps the caret after an inserted digit', '123456', '129|3,456', '1,29|3,456'],
    ['keeps the caret where a digit was deleted', '1234567', '1,2|4,567', '12|4,567'],
    ['deletes the digit before a deleted separator', '123456', '123|456', '12|,456'],
    ['ignores a letter', '1234', '1,2a|34', '1,2|34'],
    ['drops leading zeros', '0', '05|', '5|'],
    ['ignores a 14th digit', '9999999999999', '9,91|99,999,999,999', '9,9|99,999,999,999'],
    ['cuts a paste to 13 digits', '', '123456789012345|', '1,234,567,890,123|'],
    ['ignores a typed minus sign', '', '-5|', '5|'],
    ['keeps the sign of a copied negative sum', '-1234', '-1,23|', '-123|'],
    [
      'shortens a copied 15-digit sum by one digit',
      '123456789012345',
      '123,456,789,012,34|',
      '12,345,678,901,234|',
    ],
  ])('%s', (_name, previousValue, editedText, expected) => {
    expect(editField(previousValue, editedText)).toBe(expected)
  })
})
