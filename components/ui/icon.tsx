import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons'
import { View } from 'react-native'

import { useThemeColors } from '@/lib/use-theme-colors'

import type { Tone } from './text'

export type IconName = IoniconsIconName

interface IconProps {
  name: IconName
  size?: number
  tone?: Tone
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'muted-foreground' }: IconProps) {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Ionicons name={name} size={size} color={colors[tone]} />
    </View>
  )
}
