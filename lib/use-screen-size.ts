import { useWindowDimensions } from 'react-native'

import { useFontScale } from './use-font-scale'

const NARROW_WIDTH = 350
const SHORT_HEIGHT = 740

/** Measured against the text size: large text makes an ordinary phone narrow and short. */
export function useScreenSize() {
  const { width, height } = useWindowDimensions()
  const fontScale = useFontScale()
  return { isNarrow: width / fontScale < NARROW_WIDTH, isShort: height / fontScale < SHORT_HEIGHT }
}
