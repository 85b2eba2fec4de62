/** Advance widths of IBM Plex Sans KR SemiBold, in em. Its digits are tabular. */
const DIGIT_WIDTH = 0.6
const HANGUL_WIDTH = 0.892
const SYMBOL_WIDTHS: Record<string, number> = {
  ',': 0.299,
  '.': 0.299,
  '₩': 1.002,
  M: 0.816,
  B: 0.663,
  '-': 0.402,
}

/** The width of a formatted amount, in em. */
export function measureAmountWidth(text: string): number {
  let width = 0
  for (const character of text) {
    width += SYMBOL_WIDTHS[character] ?? (character >= '가' ? HANGUL_WIDTH : DIGIT_WIDTH)
  }
  return width
}
