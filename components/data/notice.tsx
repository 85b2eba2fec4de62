import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { TINTS, type Tint } from '@/components/ui/tints'

interface NoticeProps {
  title: string
  description?: string
  icon?: IconName
  tint?: Tint
  /** Makes the notice a link. */
  onPress?(): void
}

export function Notice({
  title,
  description,
  icon = 'information-circle-outline',
  tint = 'neutral',
  onPress,
}: NoticeProps) {
  const { fill, tone } = TINTS[tint]
  const className = `min-h-11 flex-row items-center gap-3 rounded-card px-4 py-2.5 ${fill}`
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1">
        <Text size="label" isStrong tone={tone}>
          {title}
        </Text>
        {description !== undefined && (
          <Text size="caption" tone={tone}>
            {description}
          </Text>
        )}
      </View>
    </>
  )

  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      className={`active:opacity-70 ${className}`}
    >
      {content}
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Pressable>
  )
}
