import { View } from 'react-native'

import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { describeNetTax } from '@/features/payment/estimate'
import { useI18n } from '@/lib/i18n'

import { useDeadlineText } from '../use-deadline-text'
import { useRangeText } from '../use-range-text'
import type { Worksheet } from '../worksheet'

/** What is actually paid or refunded, and by when the return is due. */
export function ReturnResultCard({ worksheet }: { worksheet: Worksheet }) {
  const { messages, formatWon } = useI18n()
  const { key, range, lines, settledTax } = worksheet
  const { result, amount } = describeNetTax(settledTax)
  const { dueDate, daysLeft } = useDeadlineText(key, result === 'payable')
  const rangeText = useRangeText(range)

  return (
    <View className="rounded-hero bg-muted px-4 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text isStrong>{messages.payment.returnResults[result]}</Text>
        <Text size="caption" tone="muted-foreground">
          {rangeText}
        </Text>
      </View>
      <AmountText
        testID="return-result"
        fontSize={28}
        tone={result === 'payable' ? 'sale' : 'foreground'}
      >
        {formatWon(amount)}
      </AmountText>
      <Text size="caption" tone="muted-foreground">
        {[dueDate, daysLeft].filter(Boolean).join(' · ')}
      </Text>
      {settledTax !== lines[30].tax && (
        <Text size="caption" tone="muted-foreground">
          {messages.filing.roundedDown}
        </Text>
      )}
    </View>
  )
}
