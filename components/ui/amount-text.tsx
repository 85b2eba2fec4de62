import { useState } from 'react'
import { Text as NativeText, View } from 'react-native'

import { measureAmountWidth } from '@/lib/text-width'
import { floorFontSize, useFontScale } from '@/lib/use-font-scale'

import { TONE_CLASSES, type Tone } from './text'

/** Room for rounding to device pixels. */
const WIDTH_MARGIN = 2
const LINE_HEIGHT_RATIO = 1.4

const MIN_READABLE_FONT_SIZE = 10

/** The `minWidth` for a box in a wrapping row: it moves to a new line before its amount is too small. */
export function getReadableWidth(amountText: string): number {
  return measureAmountWidth(amountText) * MIN_READABLE_FONT_SIZE
}

interface AmountTextProps {
  /** A formatted amount. */
  children: string
  fontSize?: number
  tone?: Tone
  isStrong?: boolean
  testID?: string
}

/** An amount on one line. It shrinks to the room that its parent gives it. */
export function AmountText({
  children,
  fontSize = 15,
  tone = 'foreground',
  isStrong = true,
  testID,
}: AmountTextProps) {
  const fullFontSize = fontSize * useFontScale()
  const fullWidth = Math.ceil(measureAmountWidth(children) * fullFontSize) + WIDTH_MARGIN
  const [widthLimit, setWidthLimit] = useState(Infinity)
  const scale = Math.min(1, (widthLimit - WIDTH_MARGIN) / (fullWidth - WIDTH_MARGIN))

  return (
    <View
      className="min-w-0 max-w-full shrink"
      style={{ width: fullWidth }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A hidden screen reports a width of 0.
        const isLimited = layout.width > WIDTH_MARGIN && layout.width < fullWidth - 1
        setWidthLimit(isLimited ? layout.width : Infinity)
      }}
    >
      <NativeText
        testID={testID}
        numberOfLines={1}
        ellipsizeMode="clip"
        allowFontScaling={false}
        className={`${isStrong ? 'font-strong' : 'font-regular'} ${TONE_CLASSES[tone]}`}
        style={{
          fontSize: floorFontSize(fullFontSize * scale),
          lineHeight: Math.round(fullFontSize * LINE_HEIGHT_RATIO),
        }}
      >
        {children}
      </NativeText>
    </View>
  )
}
