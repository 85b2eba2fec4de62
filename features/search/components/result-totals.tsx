import { View } from 'react-native'

import { MetricTile } from '@/components/data/metric-tile'
import { Text } from '@/components/ui/text'
import { addTotals, addTotalsOfType } from '@/features/transactions/totals'
import type { TypeTotals } from '@/features/transactions/totals-repository'
import { useI18n } from '@/lib/i18n'

/** @param totals undefined while they load */
export function ResultTotals({ totals }: { totals: TypeTotals[] | undefined }) {
  const { messages, formatWon } = useI18n()
  const { calendar, common, ledger } = messages

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <MetricTile
          testID="result-sales"
          tint="sale"
          fontSize={18}
          label={ledger.sales}
          value={totals && formatWon(addTotalsOfType(totals, 'sale').supplyAmount)}
        />
        <MetricTile
          testID="result-purchases"
          tint="purchase"
          fontSize={18}
          label={ledger.purchases}
          value={totals && formatWon(addTotalsOfType(totals, 'purchase').supplyAmount)}
        />
      </View>
      <Text testID="result-count" aria-live="polite" size="label" tone="muted-foreground">
        {totals
          ? `${ledger.transactionCount(addTotals(totals).transactionCount)} · ${calendar.legendNote}`
          : common.loading}
      </Text>
    </View>
  )
}
