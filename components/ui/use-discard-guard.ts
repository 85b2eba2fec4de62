import { usePreventRemove } from 'expo-router'
import { useEffect, useState } from 'react'

import { useI18n } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'

import { useConfirmation } from './confirm-dialog'

/** Returns a function that asks whether to discard unsaved edits. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { messages } = useI18n()
  const requestConfirmation = useConfirmation()
  return () => requestConfirmation({ ...messages.common.discardDialog, isDestructive: true })
}

/**
 * Asks before a gesture or back button leaves a changed form.
 * Returns the function that leaves without asking, for Save and Cancel.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const confirmDiscard = useDiscardConfirmation()
  const [isLeaving, setIsLeaving] = useState(false)

  usePreventRemove(hasChanges && !isLeaving, async () => {
    if (await confirmDiscard()) setIsLeaving(true)
  })
  useEffect(() => {
    if (isLeaving) goBack()
  }, [isLeaving])

  return () => setIsLeaving(true)
}
