import { Pressable, View } from 'react-native'

import type { SelectionProps } from './option'
import { Text } from './text'

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-muted">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-60"
          >
            <View
              className={`grow items-center justify-center rounded-[10px] border px-1 py-1 ${isSelected ? 'border-border bg-raised' : 'border-transparent bg-transparent'}`}
            >
              <Text
                size="label"
                isStrong
                tone={isSelected ? 'foreground' : 'muted-foreground'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
