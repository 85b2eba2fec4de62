import { createContext, use, useCallback, useEffect, useState, type PropsWithChildren } from 'react'
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FullWindowOverlay } from 'react-native-screens'

import { Icon } from './icon'
import { Text } from './text'

const SHORT_DURATION_MS = 2000
const LONG_DURATION_MS = 7000

export interface Toast {
  message: string
  /** A second line, such as the cause of an error. */
  detail?: string
  isError?: boolean
  action?: { label: string; onPress(): void }
}

const ToastContext = createContext<(toast: Toast) => void>(() => undefined)

/** Returns the function that shows a toast, replacing the current one. */
export function useToast(): (toast: Toast) => void {
  return use(ToastContext)
}

/** At the top, where the keyboard cannot hide it. Only its action takes touches. */
function ToastView({ toast, onDismiss }: { toast: Toast; onDismiss(): void }) {
  const insets = useSafeAreaInsets()
  const { action } = toast
  return (
    <View
      role="alert"
      testID="toast"
      className="absolute inset-x-4 flex-row items-center rounded-card bg-toast"
      style={{ top: insets.top + 8, pointerEvents: action ? 'auto' : 'none' }}
    >
      <View className="flex-1 flex-row items-center gap-3 px-4 py-3">
        <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} tone="on-fill" />
        <View className="flex-1">
          <Text isStrong tone="on-fill">
            {toast.message}
          </Text>
          {toast.detail !== undefined && (
            <Text size="label" tone="on-fill">
              {toast.detail}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Pressable
          role="button"
          className="min-h-12 justify-center px-4 active:opacity-60"
          onPress={() => {
            onDismiss()
            action.onPress()
          }}
        >
          <Text isStrong tone="on-fill" className="underline">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  )
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null)
  const [toastCount, setToastCount] = useState(0)
  const showToast = useCallback((nextToast: Toast) => {
    setToast(nextToast)
    setToastCount((count) => count + 1)
  }, [])

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(`${toast.message} ${toast.detail ?? ''}`)
    const isBrief = !toast.isError && !toast.action && !toast.detail
    const timer = setTimeout(() => setToast(null), isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS)
    return () => clearTimeout(timer)
  }, [toast])

  const view = toast && <ToastView toast={toast} onDismiss={() => setToast(null)} />
  return (
    <ToastContext value={showToast}>
      {children}
      {/* iOS presents a sheet above the root view and earlier overlays, so each toast gets its own. */}
      {view && Platform.OS === 'ios' ? (
        <FullWindowOverlay key={toastCount} unstable_accessibilityContainerViewIsModal={false}>
          {view}
        </FullWindowOverlay>
      ) : (
        view
      )}
    </ToastContext>
  )
}
