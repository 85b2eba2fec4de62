import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

const BACKSPACE = 'backspace'
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['000', '0', BACKSPACE],
]

interface KeyProps {
  label: string
  onPress(): void
  onLongPress?(): void
}

function Key({ label, children, ...handlers }: PropsWithChildren<KeyProps>) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-11 flex-1 items-center justify-center rounded-card bg-muted active:bg-border"
      {...handlers}
    >
      {children}
    </Pressable>
  )
}

interface KeypadProps {
  onDigits(digits: string): void
  onBackspace(): void
  onClear(): void
}

export function Keypad({ onDigits, onBackspace, onClear }: KeypadProps) {
  const { calculator } = useI18n().messages
  return (
    <View className="max-h-80 grow-[6] gap-1.5">
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} className="grow flex-row gap-1.5">
          {keys.map((key) =>
            key === BACKSPACE ? (
              <Key
                key={key}
                label={calculator.deleteDigit}
                onPress={onBackspace}
                onLongPress={onClear}
              >
                <Icon name="backspace-outline" size={24} tone="foreground" />
              </Key>
            ) : (
              <Key key={key} label={key} onPress={() => onDigits(key)}>
                <Text size="title" maxFontSizeMultiplier={1.2}>
                  {key}
                </Text>
              </Key>
            ),
          )}
        </View>
      ))}
    </View>
  )
}
