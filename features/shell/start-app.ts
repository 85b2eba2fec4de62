import { QueryClient } from '@tanstack/react-query'
import { getLocales } from 'expo-localization'

import { openDatabase } from '@/db/database'
import type { ServiceContext } from '@/db/service-context'
import { initializeSettings } from '@/features/settings/settings-service'
import { SETTINGS_QUERY_KEY } from '@/features/settings/use-settings'
import type { PlatformServices } from '@/platform/platform-services'

const UNUSED_QUERY_LIFETIME_MS = 30_000

export interface StartedApp {
  context: ServiceContext
  queryClient: QueryClient
}

/** SQLite is local and changes only through our writes: no network wait, expiry or retry. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: UNUSED_QUERY_LIFETIME_MS,
        retry: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  })
}

export async function startApp(services: PlatformServices): Promise<StartedApp> {
  const connection = await services.openConnection()
  try {
    const database = await openDatabase(connection)
    const context = {
      database,
      getNow: services.getNow,
      createId: services.createId,
      getPhoneLanguage: () => getLocales()[0]?.languageCode ?? null,
    }
    const queryClient = createQueryClient()
    queryClient.setQueryData(SETTINGS_QUERY_KEY, await initializeSettings(context))
    return { context, queryClient }
  } catch (error) {
    await connection.close()
    throw error
  }
}
