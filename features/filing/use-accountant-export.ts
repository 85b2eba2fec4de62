import { useMutation } from '@tanstack/react-query'

import { useServiceContext, useStorageErrorToast } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { useI18n } from '@/lib/i18n'
import { usePlatformServices } from '@/platform/platform-services'

import { createAccountantExport } from './export/export-service'
import type { ReturnKey } from './return-keys'

/** Writes the return's workbook and opens the share sheet. */
export function useAccountantExport() {
  const { filing } = useI18n().messages
  const context = useServiceContext()
  const { spreadsheetStore } = usePlatformServices()
  const analytics = useAnalytics()
  const showStorageError = useStorageErrorToast()

  return useMutation({
    mutationFn: async (key: ReturnKey) => {
      const { fileName, bytes } = await createAccountantExport(context, key)
      await spreadsheetStore.share(fileName, bytes)
    },
    onSuccess: () => analytics.track('worksheet_exported', {}),
    onError: (error) => showStorageError(error, filing.exportFailed),
  })
}
