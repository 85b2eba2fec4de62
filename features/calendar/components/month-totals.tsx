import { View } from 'react-native'

import { MetricTile } from '@/components/data/metric-tile'
import { useI18n } from '@/lib/i18n'

import type { MonthSummary } from '../calendar-service'

export function MonthTotals({ summary }: { summary: MonthSummary | undefined }) {
  const { messages, formatWon } = useI18n()
  return (
    <View className="flex-row flex-wrap gap-2 px-4">
      <MetricTile
        testID="month-sales"
        tint="sale"
        label={messages.ledger.sales}
        value={summary && formatWon(summary.salesSupply)}
      />
      <MetricTile
        testID="month-purchases"
        tint="purchase"
        label={messages.ledger.purchases}
        value={summary && formatWon(summary.purchaseSupply)}
      />
      <MetricTile
        testID="month-net-vat"
        tint="neutral"
        label={messages.calendar.netVat}
        value={summary && formatWon(summary.netVat)}
      />
    </View>
  )
}
