import { useQueryClient } from '@tanstack/react-query'
import { usePathname } from 'expo-router'
import { useCallback, useEffect, useMemo } from 'react'
import { AppState } from 'react-native'

import type { Settings } from '@/db/schema'
import { useServiceContext, useServiceMutation } from '@/db/use-service'
import { SETTINGS_QUERY_KEY, useSettings } from '@/features/settings/use-settings'
import type { UsageEvent } from '@/platform/analytics-sink'
import { usePlatformServices } from '@/platform/platform-services'

import {
  enqueueEvent,
  resetAnalytics,
  setAnalyticsEnabled,
  type EventName,
  type EventProps,
} from './analytics-service'
import { findScreenName } from './screen-names'
import { useAnalyticsUpload } from './use-analytics-upload'

type EventNameWithoutProps = Extract<UsageEvent, { props: Record<string, never> }>['name']

/** `track` returns at once and never throws. */
export interface Analytics {
  track(name: EventNameWithoutProps): void
  track<Name extends EventName>(name: Name, props: EventProps<Name>): void
}

export function useAnalytics(): Analytics {
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const { analyticsSink } = usePlatformServices()

  return useMemo(
    () => ({
      track(name: EventName, props: UsageEvent['props'] = {}) {
        // The cached settings spare the database a transaction while the switch is off.
        const settings = queryClient.getQueryData<Settings>(SETTINGS_QUERY_KEY)
        if (!analyticsSink || !settings?.analyticsEnabled) return
        // An event that cannot be stored is dropped, like one that cannot be sent.
        enqueueEvent(context, name, props).catch(() => undefined)
      },
    }),
    [analyticsSink, context, queryClient],
  )
}

export function useAnalyticsSwitch() {
  const queryClient = useQueryClient()
  const { data: settings } = useSettings()
  const mutation = useServiceMutation(setAnalyticsEnabled, {
    onSuccess: (updatedSettings) => queryClient.setQueryData(SETTINGS_QUERY_KEY, updatedSettings),
  })

  return {
    // A native switch moves back if its value lags behind the gesture.
    isEnabled: mutation.isPending ? mutation.variables : (settings?.analyticsEnabled ?? false),
    setEnabled: (isEnabled: boolean) => mutation.mutate(isEnabled),
  }
}

/** For Delete all data. The function resolves after the local write, before any request. */
export function useResetAnalytics(): () => Promise<void> {
  const context = useServiceContext()
  const queryClient = useQueryClient()

  return useCallback(async () => {
    await resetAnalytics(context)
    await queryClient.invalidateQueries({ queryKey: SETTINGS_QUERY_KEY })
  }, [context, queryClient])
}

function useAppOpenedTracking(): void {
  const analytics = useAnalytics()

  useEffect(() => {
    analytics.track('app_opened')

    // On iOS, `inactive` followed by `active` is an interruption such as Control Center.
    let wasInBackground = false
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') wasInBackground = true
      if (state === 'active' && wasInBackground) {
        wasInBackground = false
        analytics.track('app_opened')
      }
    })
    return () => subscription.remove()
  }, [analytics])
}

function useScreenTracking(): void {
  const analytics = useAnalytics()
  const isEnabled = useSettings().data?.analyticsEnabled
  const screen = findScreenName(usePathname())

  useEffect(() => {
    if (isEnabled && screen) analytics.track('screen_viewed', { screen })
  }, [analytics, isEnabled, screen])
}

/** Tracks launches and screens, and uploads the queue. Mount it once, in the root layout. */
export function useUsageTracking(): void {
  useAppOpenedTracking()
  useScreenTracking()
  useAnalyticsUpload()
}
