import { View } from 'react-native'

import { ValueRow } from '@/components/data/value-row'
import { Card } from '@/components/layout/card'
import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { EstimateDifference } from '../estimate-difference'

interface DifferenceCardProps {
  difference: EstimateDifference
  /** Line 30. */
  returnTax: bigint
}

/** Leads from the estimate to line 30, one cause a row. */
export function DifferenceCard({
  difference: { estimate, items },
  returnTax,
}: DifferenceCardProps) {
  const { messages, formatWon } = useI18n()
  const { filing } = messages

  function describeChange(change: bigint): string {
    if (change === 0n) return filing.sameAsEstimate
    return change < 0n
      ? filing.lessThanEstimate(formatWon(-change))
      : filing.moreThanEstimate(formatWon(change))
  }

  return (
    <Card isDivided testID="estimate-difference">
      <Text isStrong className="px-4 py-3">
        {describeChange(returnTax - estimate)}
      </Text>
      {items.length > 0 && (
        <View className="gap-2 py-2">
          <ValueRow label={filing.estimate}>
            <AmountText>{formatWon(estimate)}</AmountText>
          </ValueRow>
          {items.map(({ reason, amount }) => (
            <ValueRow key={reason} label={filing.differences[reason]}>
              <AmountText isStrong={false}>
                {`${amount > 0n ? '+' : ''}${formatWon(amount)}`}
              </AmountText>
            </ValueRow>
          ))}
          <ValueRow isStrong label={filing.returnTotal}>
            <AmountText tone="sale">{formatWon(returnTax)}</AmountText>
          </ValueRow>
        </View>
      )}
    </Card>
  )
}
