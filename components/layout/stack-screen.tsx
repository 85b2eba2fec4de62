import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { PropsWithChildren, ReactNode } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'

import { useIsKeyboardVisible } from './use-is-keyboard-visible'

interface StackScreenProps {
  title: string
  subtitle?: string
  /** Icon buttons with the `on-fill` tone, at the end of the header. */
  accessory?: ReactNode
  /** Pinned above the home bar or keyboard. */
  footer?: ReactNode
}

/** The frame of a screen with the blue header. Its child is a ScreenScrollView or a list. */
export function StackScreen({
  title,
  subtitle,
  accessory,
  footer,
  children,
}: PropsWithChildren<StackScreenProps>) {
  const { messages } = useI18n()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      {isFocused && <StatusBar style="light" />}
      <View className="bg-primary" style={{ ...sideInsets, paddingTop: insets.top }}>
        <View className="min-h-16 flex-row items-center px-1 py-2">
          <IconButton
            icon="chevron-back"
            tone="on-fill"
            label={messages.common.back}
            onPress={goBack}
          />
          <View className="flex-1 pr-3">
            <Text role="heading" size="heading" isStrong tone="on-fill" numberOfLines={2}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text size="caption" tone="on-fill">
                {subtitle}
              </Text>
            )}
          </View>
          {accessory}
        </View>
      </View>
      <View className="flex-1" style={{ ...sideInsets, paddingBottom: bottomInset }}>
        {children}
        {footer ? <View className="gap-2 border-t border-border px-4 py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  )
}
