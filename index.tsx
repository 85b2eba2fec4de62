import { registerRootComponent } from 'expo'

import { nativeServices } from '@/platform/native-services'

import { AppRoot } from './app-root'

registerRootComponent(() => <AppRoot services={nativeServices} />)
