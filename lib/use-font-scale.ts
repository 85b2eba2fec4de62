import { PixelRatio, Platform, useWindowDimensions } from 'react-native'

import { MAX_FONT_SCALE } from './theme'

export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE)
}

/** Android rounds a font size up to whole pixels, which would make text wider than measured. */
export function floorFontSize(fontSize: number): number {
  if (Platform.OS !== 'android') return fontSize
  const pixelRatio = PixelRatio.get()
  return (Math.floor(fontSize * pixelRatio) - 0.01) / pixelRatio
}
