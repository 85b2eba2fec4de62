import { View } from 'react-native'

import { AmountFieldRow } from '@/components/data/amount-field-row'
import { ValueRow } from '@/components/data/value-row'
import { Card, Divider } from '@/components/layout/card'
import { AmountText } from '@/components/ui/amount-text'
import { useI18n } from '@/lib/i18n'
import type { Period } from '@/lib/periods'
import type { Payment } from '@/lib/vat'

import { PreliminaryOfferRow } from './preliminary-offer-row'

interface TaxBreakdownCardProps {
  period: Period
  estimate: Payment
  preliminaryPaid: number
  onChangePreliminaryPaid(amount: number): void
}

export function TaxBreakdownCard({
  period,
  estimate,
  preliminaryPaid,
  onChangePreliminaryPaid,
}: TaxBreakdownCardProps) {
  const { messages, formatWon } = useI18n()
  const { payment } = messages
  return (
    <Card className="py-2">
      <ValueRow label={payment.outputTax}>
        <AmountText testID="payment-output-tax">{formatWon(estimate.outputTax)}</AmountText>
      </ValueRow>
      <ValueRow label={payment.inputTax}>
        <AmountText testID="payment-input-tax">{formatWon(estimate.inputTax)}</AmountText>
      </ValueRow>
      <View className="px-4 py-1">
        <Divider />
      </View>
      <ValueRow label={payment.taxBeforePreliminary}>
        <AmountText>{formatWon(estimate.taxBeforePreliminary)}</AmountText>
      </ValueRow>
      <AmountFieldRow
        label={payment.preliminaryPaid}
        amount={preliminaryPaid}
        onChange={onChangePreliminaryPaid}
      />
      <PreliminaryOfferRow
        period={period}
        preliminaryPaid={preliminaryPaid}
        onAccept={onChangePreliminaryPaid}
      />
    </Card>
  )
}
