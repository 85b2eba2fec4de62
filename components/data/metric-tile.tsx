import { View } from 'react-native'

import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { TINTS, type Tint } from '@/components/ui/tints'

export const MISSING_VALUE = '–'

interface MetricTileProps {
  label: string
  /** Undefined while it loads. */
  value: string | undefined
  tint: Tint
  fontSize?: number
  testID?: string
}

/** One of a row of tiles of equal width. */
export function MetricTile({ label, value, tint, fontSize, testID }: MetricTileProps) {
  return (
    <View
      accessible
      className={`min-w-0 flex-1 justify-between rounded-card px-2.5 py-2 ${TINTS[tint].fill}`}
    >
      <Text size="caption" tone="muted-foreground">
        {label}
      </Text>
      <AmountText testID={testID} fontSize={fontSize} tone={TINTS[tint].tone}>
        {value ?? MISSING_VALUE}
      </AmountText>
    </View>
  )
}
