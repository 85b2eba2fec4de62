import type { PropsWithChildren } from 'react'
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useI18n } from '@/lib/i18n'

import { IconButton } from './icon-button'
import { Text } from './text'

interface BottomSheetProps {
  title: string
  onClose(): void
}

/** A short picker over the current screen, open while it is mounted. */
export function BottomSheet({ title, onClose, children }: PropsWithChildren<BottomSheetProps>) {
  const { messages } = useI18n()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 justify-end bg-scrim">
        <Pressable accessible={false} tabIndex={-1} className="min-h-24 grow" onPress={onClose} />
        <View
          className="shrink rounded-t-3xl bg-background"
          style={{ paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-3 pl-4 pr-1">
            <Text role="heading" size="heading" isStrong className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={messages.common.close} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-4 pb-4"
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
