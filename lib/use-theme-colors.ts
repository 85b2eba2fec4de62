import { useColorScheme } from 'react-native'

import { palettes, type ColorName } from './theme'

/** For props that take a colour value. Everything else uses the colour classes. */
export function useThemeColors(): Record<ColorName, string> {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light
}
