import regularFont from '@expo-google-fonts/ibm-plex-sans-kr/IBMPlexSansKR_400Regular.ttf'
import strongFont from '@expo-google-fonts/ibm-plex-sans-kr/IBMPlexSansKR_600SemiBold.ttf'
import { useFonts } from 'expo-font'
import { useEffect, useState } from 'react'

import { fontFamilies } from '@/lib/theme'
import { usePlatformServices } from '@/platform/platform-services'

import { startApp, type StartedApp } from './start-app'

type Startup =
  | { status: 'loading' }
  | { status: 'ready'; app: StartedApp }
  | { status: 'failed'; error: unknown; retry(): void }

const FONTS = { [fontFamilies.regular]: regularFont, [fontFamilies.strong]: strongFont }

/** Loads the fonts and opens the database, side by side. */
export function useStartup(): Startup {
  const services = usePlatformServices()
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const [startup, setStartup] = useState<Startup>({ status: 'loading' })
  const [attemptCount, setAttemptCount] = useState(0)

  useEffect(() => {
    startApp(services).then(
      (app) => setStartup({ status: 'ready', app }),
      (error: unknown) =>
        setStartup({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    )
  }, [services, attemptCount])

  // If the fonts fail to load, the system font still shows everything.
  return areFontsLoaded || fontError ? startup : { status: 'loading' }
}
