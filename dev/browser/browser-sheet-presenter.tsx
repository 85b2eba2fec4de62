import type { PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'

import { useI18n } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'
import type { SheetPresenter } from '@/platform/platform-services'

function BrowserSheetContainer({ children }: PropsWithChildren) {
  const { messages } = useI18n()
  return (
    <View className="flex-1 bg-scrim">
      <Pressable
        role="button"
        aria-label={messages.common.close}
        className="flex-1"
        onPress={goBack}
      />
      <View className="overflow-hidden rounded-t-3xl">{children}</View>
    </View>
  )
}

export const browserSheetPresenter: SheetPresenter = {
  screenOptions: {
    presentation: 'transparentModal',
    contentStyle: { backgroundColor: 'transparent' },
  },
  Container: BrowserSheetContainer,
}
