import { router } from 'expo-router'
import { Pressable, View } from 'react-native'

import { TYPE_FILLS, TypeLegend } from '@/components/data/type-legend'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { TRANSACTION_TYPES } from '@/lib/ledger'

import type { MonthSupply } from '../payment-service'

const MAX_BAR_HEIGHT = 56
const MIN_BAR_HEIGHT = 2

/** A month whose sum is 0 or negative gets a grey stub. */
function Bar({ amount, maximum, fill }: { amount: bigint; maximum: number; fill: string }) {
  const height = amount > 0n ? (Number(amount) / maximum) * MAX_BAR_HEIGHT : 0
  return (
    <View
      className={`w-3 rounded-t ${amount > 0n ? fill : 'bg-border'}`}
      style={{ height: Math.max(MIN_BAR_HEIGHT, height) }}
    />
  )
}

/** Sales and purchases of each month. Tapping a month opens it on the calendar. */
export function MonthChart({ months }: { months: MonthSupply[] }) {
  const { messages, formatDate, formatWon } = useI18n()
  const { payment } = messages
  const maximum = Math.max(...months.flatMap((row) => [Number(row.sale), Number(row.purchase)]))
  const isEmpty = months.every(({ sale, purchase }) => sale === 0n && purchase === 0n)

  return (
    <View className="gap-1 pb-3 pt-2">
      <View className="flex-row px-2">
        {months.map((row) => (
          <Pressable
            key={row.month}
            role="button"
            aria-label={payment.monthSummary(
              formatDate(row.month, 'shortYearMonth'),
              formatWon(row.sale),
              formatWon(row.purchase),
            )}
            onPress={() => router.navigate({ pathname: '/calendar', params: { month: row.month } })}
            className="min-h-11 flex-1 items-center justify-end gap-1 rounded-control py-1 active:bg-muted"
          >
            <View className="flex-row items-end gap-1">
              {TRANSACTION_TYPES.map((type) => (
                <Bar key={type} amount={row[type]} maximum={maximum} fill={TYPE_FILLS[type]} />
              ))}
            </View>
            <Text size="caption" tone="muted-foreground" numberOfLines={1}>
              {formatDate(row.month, 'month')}
            </Text>
          </Pressable>
        ))}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
        <TypeLegend />
        <Text size="caption" tone="muted-foreground">
          {isEmpty ? payment.emptyChartHint : payment.chartHint}
        </Text>
      </View>
    </View>
  )
}
