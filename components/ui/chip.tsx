import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from './icon'
import type { SelectionProps } from './option'
import { Text } from './text'

interface ChipProps {
  label: string
  onPress(): void
  /** Set for a chip in a group of choices; a chip without it is a button. */
  isSelected?: boolean
  trailingIcon?: IconName
  /** Replaces the visible label. */
  children?: ReactNode
}

/** A 36-point pill inside a 44-point touch target. */
export function Chip({ label, onPress, isSelected, trailingIcon, children }: ChipProps) {
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => void onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full border px-3 ${isSelected ? 'border-sale bg-sale-muted' : 'border-border bg-card'}`}
      >
        <Text
          size="label"
          isStrong
          tone={isSelected ? 'sale' : 'foreground'}
          numberOfLines={1}
          className="shrink"
        >
          {children ?? label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} tone="foreground" />}
      </View>
    </Pressable>
  )
}

export function ChipGroup<Value>({ label, options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-x-1.5">
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  )
}
