import { router } from 'expo-router'

import { useI18n } from '@/lib/i18n'

import { MessageScreen } from './message-screen'

/** For an unknown route, and for a known one whose parameters are invalid. */
export function NotFoundScreen() {
  const { shell } = useI18n().messages
  return (
    <MessageScreen
      icon="compass-outline"
      title={shell.notFoundTitle}
      description={shell.notFoundDescription}
      actionLabel={shell.goHome}
      onAction={() => router.dismissTo('/')}
    />
  )
}
