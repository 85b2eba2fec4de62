import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'

import { MAX_FONT_SCALE } from '@/lib/theme'

const SIZE_CLASSES = {
  micro: 'text-micro',
  caption: 'text-caption',
  label: 'text-label',
  body: 'text-body',
  heading: 'text-heading',
  title: 'text-title',
}

export const TONE_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  sale: 'text-sale',
  purchase: 'text-purchase',
  warning: 'text-warning',
  primary: 'text-primary',
  'on-fill': 'text-on-fill',
}

/** `sale` is also the colour of links, and `purchase` of errors. `primary` is for white fills. */
export type Tone = keyof typeof TONE_CLASSES

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES
  tone?: Tone
  isStrong?: boolean
}

export function Text({
  size = 'body',
  tone = 'foreground',
  isStrong = false,
  className = '',
  ...props
}: TextProps) {
  const fontClass = isStrong ? 'font-strong' : 'font-regular'
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      className={`web:break-keep ${fontClass} ${SIZE_CLASSES[size]} ${TONE_CLASSES[tone]} ${className}`}
      {...props}
    />
  )
}
