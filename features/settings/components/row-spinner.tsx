import { ActivityIndicator } from 'react-native'

import { useThemeColors } from '@/lib/use-theme-colors'

/** Replaces the chevron of a row whose action is running. */
export function RowSpinner() {
  return <ActivityIndicator aria-hidden color={useThemeColors().sale} />
}
