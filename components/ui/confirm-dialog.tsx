import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react'
import { Keyboard, View } from 'react-native'

import { useI18n } from '@/lib/i18n'

import { Button } from './button'
import { Dialog } from './dialog'
import { Text } from './text'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>
type PendingConfirmation = Confirmation & { resolve(isConfirmed: boolean): void }

const ConfirmationContext = createContext<RequestConfirmation>(async () => false)

/** Returns a function that asks the user, and resolves to whether they confirmed. */
export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext)
}

export function ConfirmationProvider({ children }: PropsWithChildren) {
  const { messages } = useI18n()
  const [pending, setPending] = useState<PendingConfirmation | null>(null)

  const requestConfirmation = useCallback<RequestConfirmation>((confirmation) => {
    Keyboard.dismiss()
    return new Promise((resolve) => setPending({ ...confirmation, resolve }))
  }, [])

  function closeDialog(isConfirmed: boolean) {
    pending?.resolve(isConfirmed)
    setPending(null)
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Dialog label={pending.title} onRequestClose={() => closeDialog(false)}>
          <Text role="heading" size="heading" isStrong>
            {pending.title}
          </Text>
          <Text tone="muted-foreground">{pending.message}</Text>
          <View className="mt-3 flex-row gap-2">
            <Button
              testID="dialog-cancel"
              variant="secondary"
              className="flex-1"
              label={pending.cancelLabel ?? messages.common.cancel}
              onPress={() => closeDialog(false)}
            />
            <Button
              testID="dialog-confirm"
              variant={pending.isDestructive ? 'danger' : 'primary'}
              className="flex-1"
              label={pending.confirmLabel}
              onPress={() => closeDialog(true)}
            />
          </View>
        </Dialog>
      )}
    </ConfirmationContext>
  )
}
