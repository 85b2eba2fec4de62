import type { PropsWithChildren } from 'react'
import { Platform, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { usePlatformServices } from '@/platform/platform-services'

const MAX_HEIGHT_RATIO = 0.82

/** The frame of a route that is presented as a sheet, which takes the height of its content. */
export function SheetScreen({ children }: PropsWithChildren) {
  const { Container } = usePlatformServices().sheetPresenter
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()
  // iOS adds the bottom inset to a sheet's height itself.
  const bottomInset = Platform.OS === 'ios' ? 0 : insets.bottom
  return (
    <Container>
      {/* iOS stretches a list that is a sheet's first child; this view and the grabber prevent it. */}
      <View
        collapsable={false}
        className="gap-3 bg-background px-4 pt-2"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO, paddingBottom: bottomInset + 16 }}
      >
        <View className="h-1 w-10 self-center rounded-full bg-border" />
        {children}
      </View>
    </Container>
  )
}
