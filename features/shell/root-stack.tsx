import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router'
import { useColorScheme } from 'react-native'

import { useUsageTracking } from '@/features/analytics/use-analytics'
import { useThemeColors } from '@/lib/use-theme-colors'
import { usePlatformServices } from '@/platform/platform-services'

export function RootStack() {
  const { sheetPresenter } = usePlatformServices()
  const { background } = useThemeColors()
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  useUsageTracking()

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="day/[date]" options={sheetPresenter.screenOptions} />
        <Stack.Screen name="transaction" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
    </ThemeProvider>
  )
}
