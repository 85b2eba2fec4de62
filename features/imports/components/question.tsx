import { View } from 'react-native'

import type { SelectionProps } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'

/** A visible question above its answers. It stands out until it has one. */
export function Question<Value>({ hint, ...props }: SelectionProps<Value> & { hint?: string }) {
  return (
    <View className="gap-1.5">
      <Text size="label" isStrong tone={props.value === null ? 'warning' : 'foreground'}>
        {props.label}
      </Text>
      <SegmentedControl {...props} />
      {hint !== undefined && (
        <Text size="caption" tone="muted-foreground">
          {hint}
        </Text>
      )}
    </View>
  )
}
