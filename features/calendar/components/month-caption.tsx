import { router } from 'expo-router'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

function LegendItem({ dotClass, label }: { dotClass: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className={`h-2 w-2 rounded-full ${dotClass}`} />
      <Text size="caption" tone="muted-foreground">
        {label}
      </Text>
    </View>
  )
}

/** Under the grid: what its figures are or, in an empty month, how to get some. */
export function MonthCaption({ isEmpty }: { isEmpty: boolean }) {
  const { calendar, ledger } = useI18n().messages

  if (isEmpty) {
    return (
      <View className="items-start">
        <Text tone="muted-foreground">{calendar.emptyMonth}</Text>
        <Button
          variant="link"
          icon="document-attach-outline"
          className="-ml-2"
          label={calendar.importTransactions}
          onPress={() => router.navigate('/import')}
        />
      </View>
    )
  }
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <LegendItem dotClass="bg-sale" label={ledger.sales} />
      <LegendItem dotClass="bg-purchase" label={`${ledger.purchases} · ${calendar.legendNote}`} />
    </View>
  )
}
