import { View } from 'react-native'

import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { useDeadlineText } from '@/features/filing/use-deadline-text'
import { useI18n } from '@/lib/i18n'
import type { Period } from '@/lib/periods'

import { describeNetTax } from '../estimate'

const STYLES = {
  payable: { fill: 'bg-primary', tone: 'on-fill' },
  refundable: { fill: 'bg-refund', tone: 'on-fill' },
  nothingDue: { fill: 'bg-muted', tone: 'foreground' },
} as const

export function ResultCard({ period, netTax }: { period: Period; netTax: bigint }) {
  const { messages, formatWon } = useI18n()
  const { result, amount } = describeNetTax(netTax)
  const { dueDate, daysLeft } = useDeadlineText({ period, kind: 'final' }, result === 'payable')
  const { fill, tone } = STYLES[result]

  return (
    <View className={`rounded-hero px-4 py-3.5 ${fill}`}>
      <View accessible testID="payment-result">
        <Text isStrong tone={tone} className="max-w-[55%]">
          {messages.payment.results[result]}
        </Text>
        <AmountText fontSize={36} tone={tone}>
          {formatWon(amount)}
        </AmountText>
      </View>
      <Text size="label" tone={tone}>
        {dueDate}
      </Text>
      {daysLeft !== null && (
        <View className="absolute right-4 top-3.5 rounded-full bg-on-fill px-2.5 py-0.5">
          <Text size="caption" isStrong tone="primary" maxFontSizeMultiplier={1.3}>
            {daysLeft}
          </Text>
        </View>
      )}
    </View>
  )
}
