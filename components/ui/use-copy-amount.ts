import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

import { useToast } from './toast'

/** Returns a function that copies an amount as plain digits and says so in a toast. */
export function useCopyAmount(): (amount: number | bigint) => Promise<void> {
  const { copyText } = usePlatformServices()
  const { messages, formatWon } = useI18n()
  const showToast = useToast()

  return async (amount) => {
    try {
      await copyText(String(amount))
      playLightHaptic()
      showToast({ message: messages.common.copied(formatWon(amount)) })
    } catch {
      showToast({ message: messages.common.copyFailed, isError: true })
    }
  }
}
