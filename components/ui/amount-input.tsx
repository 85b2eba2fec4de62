import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react'
import { Text as NativeText, TextInput, View } from 'react-native'

import { useI18n } from '@/lib/i18n'
import { measureAmountWidth } from '@/lib/text-width'
import { floorFontSize, useFontScale } from '@/lib/use-font-scale'
import { useThemeColors } from '@/lib/use-theme-colors'
import { groupDigits } from '@/lib/won'

import { getBorderClass } from './field'
import { TONE_CLASSES, type Tone } from './text'
import type { TextInputHandle } from './text-input'
import { useAmountEditor } from './use-amount-editor'

const CARET_WIDTH = 4

const VARIANTS = {
  /** The calculator's field, which is typed on the app's own keypad. */
  hero: { fontSize: 36, frame: 'border-b-2', input: 'min-h-14' },
  field: { fontSize: 22, frame: 'rounded-control border bg-card px-4', input: 'min-h-14' },
  /** At the end of a row, beside its label. */
  inline: {
    fontSize: 15,
    frame: 'w-40 shrink rounded-control border bg-card px-3',
    input: 'min-h-11',
  },
}

export interface AmountInputHandle {
  focus(): void
  insertDigits(digits: string): void
  deleteBackward(): void
}

interface AmountInputProps {
  label: string
  /** Plain digits, or '' when empty. */
  value: string
  onChange(value: string): void
  /** The digits that apply while the field is empty. */
  placeholderValue?: string
  variant?: keyof typeof VARIANTS
  tone?: Tone
  isInvalid?: boolean
  autoFocus?: boolean
  trailing?: ReactNode
  testID?: string
  ref?: Ref<AmountInputHandle>
}

/** A won field with separators and the currency sign. Its text shrinks to fit. */
export function AmountInput({
  label,
  value,
  onChange,
  placeholderValue = '0',
  variant = 'field',
  tone = 'foreground',
  isInvalid = false,
  autoFocus,
  trailing,
  testID,
  ref,
}: AmountInputProps) {
  const { language } = useI18n()
  const colors = useThemeColors()
  const { text, inputProps, insertDigits, deleteBackward } = useAmountEditor(value, onChange)
  const inputRef = useRef<TextInputHandle>(null)
  const [isFocused, setIsFocused] = useState(false)
  const [availableWidth, setAvailableWidth] = useState(Infinity)
  const focus = () => inputRef.current?.focus()
  useImperativeHandle(ref, () => ({ focus, insertDigits, deleteBackward }))

  const { fontSize: baseFontSize, frame, input } = VARIANTS[variant]
  const isHero = variant === 'hero'
  const isAlignedRight = variant === 'inline'
  const currencySign = language === 'ko' ? '원' : '₩'
  const placeholder = groupDigits(placeholderValue)
  const textWidth = measureAmountWidth(text || placeholder)
  const signWidth = measureAmountWidth(currencySign)
  const fontSize = floorFontSize(
    Math.min(
      baseFontSize * useFontScale(),
      (availableWidth - CARET_WIDTH) / (textWidth + signWidth),
    ),
  )
  // Android would pad the text to the font's bounding box, which is twice its size.
  const fontStyle = { fontSize, includeFontPadding: false }
  const textClass = `font-strong ${TONE_CLASSES[text === '' ? 'muted-foreground' : tone]}`

  // The input fills the field and holds digits only. The sign is drawn over it, beside them.
  const isSignAtEdge = isAlignedRight === (language === 'ko')
  const signOffset = isSignAtEdge ? 0 : textWidth * fontSize + 1
  const inputPadding = isSignAtEdge ? signWidth * fontSize + 1 : 0

  return (
    <View
      className={`flex-row items-center ${frame} ${getBorderClass(isFocused || isHero, isInvalid)}`}
    >
      <View
        className="min-w-0 flex-1"
        onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
      >
        <TextInput
          {...inputProps}
          ref={inputRef}
          testID={testID}
          aria-label={label}
          autoFocus={autoFocus}
          keyboardType="number-pad"
          showSoftInputOnFocus={!isHero}
          allowFontScaling={false}
          placeholder={placeholder}
          placeholderTextColor={colors['muted-foreground']}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={`w-full py-0 web:outline-none ${input} ${textClass}`}
          style={{
            ...fontStyle,
            textAlign: isAlignedRight ? 'right' : 'left',
            paddingLeft: isAlignedRight ? 0 : inputPadding,
            paddingRight: isAlignedRight ? inputPadding : 0,
          }}
        />
        <View
          aria-hidden
          className="pointer-events-none absolute inset-y-0 justify-center"
          style={isAlignedRight ? { right: signOffset } : { left: signOffset }}
        >
          <NativeText allowFontScaling={false} className={textClass} style={fontStyle}>
            {currencySign}
          </NativeText>
        </View>
      </View>
      {trailing}
    </View>
  )
}
