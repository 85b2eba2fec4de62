import type { PropsWithChildren } from 'react'
import { Modal, Platform, ScrollView, View } from 'react-native'
import { FullWindowOverlay } from 'react-native-screens'

interface DialogProps {
  label: string
  /** Called by Android's back button and VoiceOver's escape gesture. */
  onRequestClose(): void
}

/** A centred card above everything else, native sheets included. It is open while mounted. */
export function Dialog({ label, onRequestClose, children }: PropsWithChildren<DialogProps>) {
  const content = (
    <View
      collapsable={false}
      onAccessibilityEscape={onRequestClose}
      className="flex-1 items-center justify-center bg-scrim px-6 py-16"
    >
      <View className="w-full max-w-sm shrink rounded-hero border border-border bg-card">
        <ScrollView bounces={false} contentContainerClassName="gap-2 p-5">
          {children}
        </ScrollView>
      </View>
    </View>
  )

  // iOS refuses to present a Modal from a screen that is already presenting a sheet.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>
    )
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  )
}
