import type { ErrorBoundaryProps } from 'expo-router'

import { useI18n } from '@/lib/i18n'

import { LanguageProvider } from './language-provider'
import { MessageScreen } from './message-screen'

function CrashMessage({ onRetry }: { onRetry(): void }) {
  const { shell, common } = useI18n().messages
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="purchase"
      title={shell.crashTitle}
      description={shell.crashDescription}
      actionLabel={common.retry}
      onAction={onRetry}
    />
  )
}

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <LanguageProvider>
      <CrashMessage onRetry={retry} />
    </LanguageProvider>
  )
}
