import { View } from 'react-native'

import { AmountText, getReadableWidth } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { TINTS, type Tint } from '@/components/ui/tints'
import { useScreenSize } from '@/lib/use-screen-size'

export const MISSING_VALUE = '–'

interface MetricTileProps {
  label: string
  /** Undefined while it loads. */
  value: string | undefined
  tint: Tint
  fontSize?: number
  testID?: string
}

/** One of a wrapping row of tiles of equal width. */
export function MetricTile({ label, value, tint, fontSize, testID }: MetricTileProps) {
  const text = value ?? MISSING_VALUE
  const padding = useScreenSize().isNarrow ? 8 : 12
  return (
    <View
      accessible
      className={`flex-1 justify-between rounded-card py-2 ${TINTS[tint].fill}`}
      style={{ paddingHorizontal: padding, minWidth: getReadableWidth(text) + 2 * padding }}
    >
      <Text size="caption" tone="muted-foreground" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <AmountText testID={testID} fontSize={fontSize} tone={TINTS[tint].tone}>
        {text}
      </AmountText>
    </View>
  )
}
