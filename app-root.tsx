import './global.css'

import { ExpoRoot } from 'expo-router'

import { PlatformServicesContext, type PlatformServices } from '@/platform/platform-services'

const routes = require.context('./app', true, /\.tsx$/)

export function AppRoot({ services }: { services: PlatformServices }) {
  return (
    <PlatformServicesContext value={services}>
      <ExpoRoot context={routes} />
    </PlatformServicesContext>
  )
}
