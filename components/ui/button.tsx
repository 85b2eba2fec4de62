import { ActivityIndicator, Pressable } from 'react-native'

import { useStableHandler } from '@/lib/use-stable-handler'
import { useThemeColors } from '@/lib/use-theme-colors'

import { Icon, type IconName } from './icon'
import { Text, type Tone } from './text'

const VARIANTS = {
  primary: { className: 'min-h-12 bg-primary px-3', tone: 'on-fill' },
  secondary: { className: 'min-h-12 border border-border bg-card px-3', tone: 'foreground' },
  danger: { className: 'min-h-12 bg-danger px-3', tone: 'on-fill' },
  link: { className: 'min-h-11 px-2', tone: 'sale' },
  dangerLink: { className: 'min-h-11 px-2', tone: 'purchase' },
} satisfies Record<string, { className: string; tone: Tone }>

interface ButtonProps {
  label: string
  onPress(): void
  variant?: keyof typeof VARIANTS
  icon?: IconName
  isDisabled?: boolean
  isBusy?: boolean
  /** For layout only, such as `flex-1`. */
  className?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
  testID,
}: ButtonProps) {
  const handlePress = useStableHandler(onPress)
  const colors = useThemeColors()
  const { className: variantClass, tone } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      testID={testID}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70 ${variantClass} ${isDisabled ? 'opacity-40' : 'opacity-100'} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} size={18} tone={tone} />}
      <Text isStrong tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}
