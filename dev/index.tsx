import { registerRootComponent } from 'expo'
import { LogBox, Platform } from 'react-native'

import { AppRoot } from '@/app-root'
import { toDateString } from '@/lib/dates'
import { nativeServices } from '@/platform/native-services'
import type { PlatformServices } from '@/platform/platform-services'

import { browserStandIns } from './browser/browser-stand-ins'
import { loadSampleLedger } from './sample-ledger'

// NativeWind reads this deprecated export when it registers the built-in components.
LogBox.ignoreLogs(['ImageBackground is deprecated'])

const isBrowser = Platform.OS === 'web'
const isSampleRequested =
  process.env.EXPO_PUBLIC_SAMPLE_DATA === '1' ||
  (isBrowser && new URLSearchParams(window.location.search).has('sample'))

const services: PlatformServices = {
  ...nativeServices,
  ...(isBrowser ? browserStandIns : {}),
  async openConnection() {
    const connection = await nativeServices.openConnection()
    if (isSampleRequested) await loadSampleLedger(connection, toDateString(new Date()))
    return connection
  },
}

registerRootComponent(() => <AppRoot services={services} />)
