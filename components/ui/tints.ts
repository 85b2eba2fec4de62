import type { Tone } from './text'

/** A pale fill, and the tone of text or an icon on it. */
export const TINTS = {
  sale: { fill: 'bg-sale-muted', tone: 'sale' },
  purchase: { fill: 'bg-purchase-muted', tone: 'purchase' },
  warning: { fill: 'bg-warning-muted', tone: 'warning' },
  neutral: { fill: 'bg-muted', tone: 'foreground' },
} satisfies Record<string, { fill: string; tone: Tone }>

export type Tint = keyof typeof TINTS
