import type { PropsWithChildren } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TINTS, type Tint } from '@/components/ui/tints'

interface EmptyStateProps {
  icon: IconName
  title: string
  description?: string
  tint?: Tint
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({
  icon,
  title,
  description,
  tint = 'sale',
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <View className="grow items-center justify-center gap-1 px-6 py-8">
      <View
        className={`mb-2 h-14 w-14 items-center justify-center rounded-hero ${TINTS[tint].fill}`}
      >
        <Icon name={icon} size={28} tone={TINTS[tint].tone} />
      </View>
      <Text isStrong className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text size="label" tone="muted-foreground" className="text-center">
          {description}
        </Text>
      )}
      {children ? <View className="mt-3 min-w-40 gap-2">{children}</View> : null}
    </View>
  )
}
