import { Pressable, View } from 'react-native'

import type { IconName } from './icon'
import { IconTile } from './icon-tile'
import { Text } from './text'

interface SwitchRowProps {
  label: string
  description?: string
  icon?: IconName
  value: boolean
  onChange(value: boolean): void
}

/** The whole row is the switch, so its label is part of the touch target. */
export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-muted"
    >
      {icon && <IconTile name={icon} />}
      <View className="flex-1">
        <Text isStrong>{label}</Text>
        {description !== undefined && (
          <Text size="caption" tone="muted-foreground">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`h-7 w-12 justify-center rounded-full px-0.5 ${value ? 'items-end bg-primary' : 'items-start bg-border'}`}
      >
        <View className="h-6 w-6 rounded-full bg-on-fill" />
      </View>
    </Pressable>
  )
}
