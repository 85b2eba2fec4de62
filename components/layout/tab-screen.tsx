import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Text } from '@/components/ui/text'

interface TabScreenProps {
  /** A string, or a control that takes the title's position. */
  title: ReactNode
  accessory?: ReactNode
  /** Pinned above the tab bar or keyboard. */
  footer?: ReactNode
}

/** The frame of a tab. Its child is usually a ScreenScrollView. */
export function TabScreen({
  title,
  accessory,
  footer,
  children,
}: PropsWithChildren<TabScreenProps>) {
  const insets = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <View className="my-1 min-h-11 flex-row items-center justify-between gap-2 px-4">
          {typeof title === 'string' ? (
            <Text role="heading" size="title" isStrong className="shrink">
              {title}
            </Text>
          ) : (
            title
          )}
          {accessory}
        </View>
        {children}
        {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}
