import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'

import { useI18n } from '@/lib/i18n'

import { Icon } from './icon'
import { IconButton } from './icon-button'
import { TextInput } from './text-input'

const DEBOUNCE_MS = 200

interface SearchFieldProps {
  label: string
  placeholder: string
  autoFocus?: boolean
  /** Called with the trimmed text once typing pauses. */
  onSearch(text: string): void
}

/** Holds its own text, so that a keystroke neither renders the results nor waits for a query. */
export function SearchField({ onSearch, ...inputProps }: SearchFieldProps) {
  const { common } = useI18n().messages
  const [text, setText] = useState('')
  const reportText = useEffectEvent(() => onSearch(text.trim()))

  useEffect(() => {
    const timer = setTimeout(() => reportText(), DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [text])

  return (
    <TextInput
      {...inputProps}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      value={text}
      onChangeText={setText}
      leading={<Icon name="search-outline" />}
      trailing={
        text !== '' && (
          <View className="-mr-3">
            <IconButton
              icon="close-circle"
              iconSize={20}
              tone="muted-foreground"
              label={common.clear}
              onPress={() => setText('')}
            />
          </View>
        )
      }
    />
  )
}
