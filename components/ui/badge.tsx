import { View } from 'react-native'

import { Text } from './text'
import { TINTS, type Tint } from './tints'

export function Badge({ label, tint = 'neutral' }: { label: string; tint?: Tint }) {
  return (
    <View className={`rounded-full px-2 py-0.5 ${TINTS[tint].fill}`}>
      <Text size="micro" isStrong tone={TINTS[tint].tone}>
        {label}
      </Text>
    </View>
  )
}
