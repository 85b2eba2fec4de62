import { View } from 'react-native'

import { Text } from './text'

/** @param fraction from 0 to 1 */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="gap-2"
    >
      <View className="flex-row justify-between gap-3">
        <Text isStrong className="shrink">
          {label}
        </Text>
        <Text tone="muted-foreground">{percent}%</Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-border">
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
