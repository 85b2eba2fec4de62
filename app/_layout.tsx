export { CrashScreen as ErrorBoundary } from '@/features/shell/crash-screen'
export { RootLayout as default } from '@/features/shell/root-layout'

/** A screen opened by a link has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' }
