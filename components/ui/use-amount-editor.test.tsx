import { act, renderHook } from '@testing-library/react-native'
import { useState } from 'react'

import { useAmountEditor } from './use-amount-editor'

const createEvent = (index: number) => ({
  nativeEvent: { selection: { start: index, end: index } },
})

describe('useAmountEditor', () => {
  // A phone sends the change, then the caret as an index into the unformatted text.
  it.each([
    ['an insertion', '12345', '192,345', 2, { value: '192,345', selection: { start: 2, end: 2 } }],
    ['a new separator', '123', '1234', 4, { value: '1,234', selection: { start: 5, end: 5 } }],
    ['a deletion', '1234567', '1,24,567', 3, { value: '124,567', selection: { start: 2, end: 2 } }],
  ])(
    'keeps the caret at its digit after %s',
    async (_name, value, editedText, caretIndex, expected) => {
      const { result } = await renderHook(() => useAmountEditor(...useState(value)).inputProps)

      await act(() => {
        result.current.onChange(createEvent(caretIndex))
        result.current.onChangeText(editedText)
        result.current.onSelectionChange(createEvent(caretIndex))
      })

      expect(result.current).toMatchObject(expected)
    },
  )
})
