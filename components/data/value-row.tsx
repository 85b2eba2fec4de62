import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

interface ValueRowProps {
  label: string
  isStrong?: boolean
}

/** A label, with an AmountText or an inline AmountInput at the end of the row. */
export function ValueRow({ label, isStrong = false, children }: PropsWithChildren<ValueRowProps>) {
  return (
    <View className="min-h-9 flex-row items-center justify-between gap-3 px-4">
      <Text
        isStrong={isStrong}
        tone={isStrong ? 'foreground' : 'muted-foreground'}
        className="min-w-[42%] flex-1"
      >
        {label}
      </Text>
      {children}
    </View>
  )
}
