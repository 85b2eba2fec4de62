import { ActivityIndicator, View } from 'react-native'

import { Button } from '@/components/ui/button'
import { useI18n } from '@/lib/i18n'
import { useThemeColors } from '@/lib/use-theme-colors'

import { EmptyState } from './empty-state'

interface QueryFallbackProps {
  query: { isError: boolean; refetch(): unknown }
}

/** What a query without data shows: a spinner, or the storage error with a retry button. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { messages } = useI18n()
  const colors = useThemeColors()

  if (!query.isError) {
    return (
      <View className="grow items-center justify-center py-12">
        <ActivityIndicator aria-label={messages.common.loading} color={colors.sale} />
      </View>
    )
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="purchase"
      title={messages.common.loadFailed}
      description={messages.common.loadFailedDetail}
    >
      <Button variant="secondary" label={messages.common.retry} onPress={() => query.refetch()} />
    </EmptyState>
  )
}
