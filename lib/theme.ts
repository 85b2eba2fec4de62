/** The design tokens. tailwind.config.js turns each colour into a variable and its classes. */

const light = {
  background: '#ffffff',
  card: '#ffffff',
  muted: '#f1f5f9',
  raised: '#ffffff',
  foreground: '#111827',
  'muted-foreground': '#5b6b82',
  border: '#d8e1ec',
  primary: '#0066f5',
  danger: '#dc2626',
  refund: '#047857',
  'on-fill': '#ffffff',
  sale: '#005ce0',
  'sale-muted': '#eaf2ff',
  purchase: '#cf1f1f',
  'purchase-muted': '#fef2f2',
  warning: '#92400e',
  'warning-muted': '#fffbeb',
  toast: '#111827',
  scrim: '#0b122080',
}

export type ColorName = keyof typeof light

const dark: Record<ColorName, string> = {
  ...light,
  background: '#0b1220',
  card: '#131c2e',
  muted: '#1a2438',
  raised: '#31405c',
  foreground: '#f1f5f9',
  'muted-foreground': '#9aa9bf',
  border: '#27344b',
  sale: '#6aa9ff',
  'sale-muted': '#12264a',
  purchase: '#ff8585',
  'purchase-muted': '#351a22',
  warning: '#fbbf24',
  'warning-muted': '#33270f',
  toast: '#31405c',
  scrim: '#000000a6',
}

export const palettes = { light, dark }

export const fontFamilies = {
  regular: 'IBMPlexSansKR-Regular',
  strong: 'IBMPlexSansKR-SemiBold',
}

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.6
