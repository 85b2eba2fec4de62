import { QueryClientProvider } from '@tanstack/react-query'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { ConfirmationProvider } from '@/components/ui/confirm-dialog'
import { ToastProvider } from '@/components/ui/toast'
import { AppServiceContext } from '@/db/use-service'
import { useSettings } from '@/features/settings/use-settings'

import { DatabaseErrorScreen } from './database-error-screen'
import { LanguageProvider } from './language-provider'
import { RootStack } from './root-stack'
import { useStartup } from './use-startup'

void preventAutoHideAsync()

function LocalizedApp() {
  const { data: settings } = useSettings()
  return (
    <LanguageProvider setting={settings?.language}>
      <ToastProvider>
        <ConfirmationProvider>
          <RootStack />
        </ConfirmationProvider>
      </ToastProvider>
    </LanguageProvider>
  )
}

export function RootLayout() {
  const startup = useStartup()

  useEffect(() => {
    if (startup.status !== 'loading') hideSplashScreen()
  }, [startup.status])

  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      {startup.status === 'failed' && (
        <LanguageProvider>
          <DatabaseErrorScreen error={startup.error} onRetry={startup.retry} />
        </LanguageProvider>
      )}
      {startup.status === 'ready' && (
        <AppServiceContext value={startup.app.context}>
          <QueryClientProvider client={startup.app.queryClient}>
            <LocalizedApp />
          </QueryClientProvider>
        </AppServiceContext>
      )}
    </GestureHandlerRootView>
  )
}
