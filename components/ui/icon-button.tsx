import { Pressable } from 'react-native'

import { useStableHandler } from '@/lib/use-stable-handler'

import { Icon, type IconName } from './icon'
import type { Tone } from './text'

interface IconButtonProps {
  icon: IconName
  label: string
  onPress(): void
  tone?: Tone
  iconSize?: number
  isDisabled?: boolean
}

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'foreground',
  iconSize = 22,
  isDisabled = false,
}: IconButtonProps) {
  const handlePress = useStableHandler(onPress)
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-50 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
    </Pressable>
  )
}
