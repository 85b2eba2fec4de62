import { useMemo, useRef, useState } from 'react'
import type { TextInputProps } from 'react-native'

import { applyAmountEdit } from '@/lib/amount-editing'
import { groupDigits } from '@/lib/won'

interface Selection {
  start: number
  end: number
}

/** Connects the editing rules to a text input, and to a keypad that edits at the same caret. */
export function useAmountEditor(value: string, onChange: (value: string) => void) {
  const text = groupDigits(value)
  const [stored, setStored] = useState<{ text: string; selection: Selection } | null>(null)
  // A new object would move the caret on every render, and undo a select-all in progress.
  const selection = useMemo(
    () => (stored?.text === text ? stored.selection : { start: text.length, end: text.length }),
    [stored, text],
  )
  const reportedCaretIndex = useRef<number | undefined>(undefined)

  function commitEdit(editedText: string, caretIndex: number) {
    const edit = applyAmountEdit(value, editedText, caretIndex)
    setStored({
      text: groupDigits(edit.value),
      selection: { start: edit.caretIndex, end: edit.caretIndex },
    })
    onChange(edit.value)
  }

  function replaceRange(startIndex: number, insertion: string) {
    const leadingText = text.slice(0, startIndex) + insertion
    commitEdit(leadingText + text.slice(selection.end), leadingText.length)
  }

  /** For a change event with no selection: the text after the old selection is what stays. */
  function inferCaretIndex(editedText: string): number {
    const trailingText = text.slice(selection.end)
    return editedText.endsWith(trailingText)
      ? editedText.length - trailingText.length
      : Math.min(selection.start, editedText.length)
  }

  const inputProps: TextInputProps = {
    value: text,
    selection,
    onSelectionChange: ({ nativeEvent }) => {
      const { start, end } = nativeEvent.selection
      // After a change, a phone reports the caret again, as an index into the unformatted text.
      const isCausedByEdit = start === end && end === reportedCaretIndex.current
      reportedCaretIndex.current = undefined
      if (isCausedByEdit) return
      setStored({
        text,
        selection: { start: Math.min(start, text.length), end: Math.min(end, text.length) },
      })
    },
    onChange: ({ nativeEvent }) => {
      reportedCaretIndex.current = nativeEvent.selection?.end
    },
    onChangeText: (editedText) => {
      commitEdit(editedText, reportedCaretIndex.current ?? inferCaretIndex(editedText))
    },
  }

  return {
    text,
    inputProps,
    insertDigits: (digits: string) => replaceRange(selection.start, digits),
    deleteBackward: () =>
      replaceRange(
        selection.start === selection.end ? Math.max(0, selection.start - 1) : selection.start,
        '',
      ),
  }
}
