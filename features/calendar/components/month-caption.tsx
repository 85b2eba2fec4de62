import { router } from 'expo-router'
import { View } from 'react-native'

import { TypeLegend } from '@/components/data/type-legend'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

/** Under the grid: what its figures are or, in an empty month, how to get some. */
export function MonthCaption({ isEmpty }: { isEmpty: boolean }) {
  const { calendar } = useI18n().messages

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
  return <TypeLegend note={calendar.legendNote} />
}
