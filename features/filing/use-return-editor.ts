import { useState } from 'react'
import { Keyboard } from 'react-native'

import { useToast } from '@/components/ui/toast'
import type { VatReturn } from '@/db/schema'
import { useServiceMutation } from '@/db/use-service'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'

import { areReturnsEqual, resolveReturn } from './return-choices'
import { parseReturnId } from './return-keys'
import { saveVatReturn } from './vat-return-service'

function isStored(draft: VatReturn, records: readonly VatReturn[]): boolean {
  const key = parseReturnId(draft.id)
  return key !== null && areReturnsEqual(draft, resolveReturn(records, key))
}

/** The unsaved edits of one return. `draft` is null while nothing differs from `records`. */
export function useReturnEditor(records: readonly VatReturn[]) {
  const { common } = useI18n().messages
  const showToast = useToast()
  const [draft, setDraft] = useState<VatReturn | null>(null)

  // A saved draft ends when the query returns it, so the old choices never show in between.
  if (draft && isStored(draft, records)) setDraft(null)

  const mutation = useServiceMutation(saveVatReturn, {
    onSuccess: () => {
      Keyboard.dismiss()
      playLightHaptic()
      showToast({ message: common.saved })
    },
  })

  return { draft, setDraft, isSaving: mutation.isPending, saveReturn: mutation.mutate }
}
