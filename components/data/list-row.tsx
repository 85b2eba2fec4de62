import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'

interface ListRowProps {
  title: string
  description?: string
  icon?: IconName
  onPress(): void
  isDestructive?: boolean
  isDisabled?: boolean
  /** Replaces the chevron. */
  trailing?: ReactNode
  testID?: string
}

export function ListRow({
  title,
  description,
  icon,
  onPress,
  isDestructive = false,
  isDisabled = false,
  trailing,
  testID,
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      aria-label={description ? `${title}, ${description}` : title}
      testID={testID}
      disabled={isDisabled}
      onPress={() => void onPress()}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {icon && <IconTile name={icon} tint={isDestructive ? 'purchase' : 'sale'} />}
      <View className="flex-1">
        <Text isStrong tone={isDestructive ? 'purchase' : 'foreground'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text size="caption" tone="muted-foreground">
            {description}
          </Text>
        )}
      </View>
      {trailing ?? (!isDestructive && <Icon name="chevron-forward" size={18} />)}
    </Pressable>
  )
}
