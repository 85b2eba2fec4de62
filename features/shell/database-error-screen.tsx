import { NewerDatabaseError } from '@/db/migrate'
import { isDiskFullError } from '@/db/storage-errors'
import { useI18n } from '@/lib/i18n'

import { MessageScreen } from './message-screen'

export function DatabaseErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { shell, common } = useI18n().messages
  const action = { actionLabel: common.retry, onAction: onRetry }

  if (error instanceof NewerDatabaseError) {
    return (
      <MessageScreen
        icon="arrow-up-circle-outline"
        title={shell.newerDatabaseTitle}
        description={shell.newerDatabaseDescription}
        {...action}
      />
    )
  }
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tint="purchase"
      title={shell.openFailedTitle}
      description={isDiskFullError(error) ? shell.diskFullDescription : shell.openFailedDescription}
      {...action}
    />
  )
}
