import type { PropsWithChildren, ReactNode } from 'react'
import { View } from 'react-native'

import { Text } from './text'

interface FieldProps {
  label: string
  /** Shown at the end of the label's row. */
  accessory?: ReactNode
  hint?: string
  error?: string
}

/** The label above a control, and its error or hint below. */
export function Field({ label, accessory, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text size="label" isStrong tone="muted-foreground">
          {label}
        </Text>
        {accessory}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" size="label" tone="purchase">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text size="caption" tone="muted-foreground">
          {hint}
        </Text>
      )}
    </View>
  )
}

export function getBorderClass(isFocused: boolean, isInvalid: boolean): string {
  if (isInvalid) return 'border-purchase'
  return isFocused ? 'border-primary' : 'border-border'
}
