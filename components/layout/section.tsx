import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2">
      <Text role="heading" size="label" isStrong tone="muted-foreground">
        {title}
      </Text>
      {children}
    </View>
  )
}
