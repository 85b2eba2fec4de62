import { useState, type ReactNode, type Ref } from 'react'
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeProps,
} from 'react-native'

import { MAX_FONT_SCALE } from '@/lib/theme'
import { useThemeColors } from '@/lib/use-theme-colors'

import { getBorderClass } from './field'

export type TextInputHandle = React.ComponentRef<typeof NativeTextInput>

interface TextInputProps extends NativeProps {
  label: string
  isInvalid?: boolean
  leading?: ReactNode
  trailing?: ReactNode
  ref?: Ref<TextInputHandle>
}

/** Pass the typed text back unchanged: rewriting it breaks Hangul composition. */
export function TextInput({
  label,
  isInvalid = false,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextInputProps) {
  const colors = useThemeColors()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View
      className={`flex-row items-center gap-2 rounded-control border bg-card px-4 ${getBorderClass(isFocused, isInvalid)}`}
    >
      {leading}
      <NativeTextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors['muted-foreground']}
        className="min-h-12 min-w-0 flex-1 px-0 py-2 font-regular text-[15px] text-foreground web:outline-none"
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...props}
      />
      {trailing}
    </View>
  )
}
