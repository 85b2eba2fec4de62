import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { useServiceContext } from '@/db/use-service'
import { useSettings } from '@/features/settings/use-settings'
import { usePlatformServices } from '@/platform/platform-services'

import { createAnalyticsUploader } from './analytics-uploader'

export const FLUSH_INTERVAL_MS = 10_000

/** Flushes periodically while the switch is on or an erasure is pending. Mount it once. */
export function useAnalyticsUpload(): void {
  const context = useServiceContext()
  const { analyticsSink } = usePlatformServices()
  const [uploader] = useState(
    () => analyticsSink && createAnalyticsUploader(context, analyticsSink),
  )
  const { data: settings } = useSettings()
  const isActive = settings && (settings.analyticsEnabled || settings.analyticsErasures.length > 0)
  // A dependency, so that the erasure of a replaced install id is requested at once.
  const installId = settings?.installId

  useEffect(() => {
    if (!uploader || !isActive) return

    const flush = () => void uploader.flush()
    flush()
    const timer = setInterval(flush, FLUSH_INTERVAL_MS)
    const subscription = AppState.addEventListener('change', flush)
    return () => {
      clearInterval(timer)
      subscription.remove()
    }
  }, [uploader, isActive, installId])
}
