import { Pressable, View } from 'react-native'

import { Card } from '@/components/layout/card'

import { Icon } from './icon'
import type { SelectionProps } from './option'
import { Text } from './text'

export function OptionList<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  return (
    <Card isDivided role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            accessibilityHint={option.description}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-12 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
          >
            <View className="flex-1">
              <Text isStrong tone={isSelected ? 'sale' : 'foreground'}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text size="caption" tone="muted-foreground">
                  {option.description}
                </Text>
              )}
            </View>
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={22}
              tone={isSelected ? 'sale' : 'muted-foreground'}
            />
          </Pressable>
        )
      })}
    </Card>
  )
}
