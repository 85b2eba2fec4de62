import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { TRANSACTION_TYPES } from '@/lib/ledger'

export const TYPE_FILLS = { sale: 'bg-sale', purchase: 'bg-purchase' }

/** Says which colour is sales and which is purchases. */
export function TypeLegend({ note }: { note?: string }) {
  const { ledger } = useI18n().messages
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {TRANSACTION_TYPES.map((type) => (
        <View key={type} className="flex-row items-center gap-1.5">
          <View className={`h-2 w-2 rounded-full ${TYPE_FILLS[type]}`} />
          <Text size="caption" tone="muted-foreground">
            {type === 'sale' ? ledger.sales : ledger.purchases}
          </Text>
        </View>
      ))}
      {note !== undefined && (
        <Text size="caption" tone="muted-foreground">
          {note}
        </Text>
      )}
    </View>
  )
}
