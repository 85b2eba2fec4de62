import { View } from 'react-native'

import { ValueRow } from '@/components/data/value-row'
import { Card } from '@/components/layout/card'
import { AmountInput } from '@/components/ui/amount-input'
import { AmountText } from '@/components/ui/amount-text'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { OverlapAnswer } from '../plan/overlap-answer'
import type { OverlapQuestion } from '../plan/reconcile-overlaps'
import { Note } from './list-notes'

interface OverlapCardProps {
  question: OverlapQuestion
  answer: OverlapAnswer
  onAnswer(answer: OverlapAnswer): void
}

/** One month's card or cash-receipt sales, against the other sales that may include them. */
export function OverlapCard({ question, answer, onAnswer }: OverlapCardProps) {
  const { messages, formatDate, formatWon } = useI18n()
  const labels = messages.imports.preview
  const { source, invoicedTotal, offsetTotal } = question
  const enteredSales = [
    {
      name: 'takings',
      field: 'isInTakings',
      total: question.takingsTotal,
      yes: labels.included,
      no: labels.separate,
    },
    {
      name: 'namedSales',
      field: 'isInNamedSales',
      total: question.namedSalesTotal,
      yes: labels.areTakings,
      no: labels.areInvoices,
    },
  ] as const
  const result = offsetTotal > 0 ? labels.offsetResult(formatWon(offsetTotal)) : labels.noOffset

  return (
    <Card isDivided>
      <View className="pb-1 pt-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-4">
          <Text role="heading" isStrong>
            {formatDate(question.month, 'yearMonth')}
          </Text>
          <Text size="caption" tone="muted-foreground">
            {labels.withVat}
          </Text>
        </View>
        <ValueRow label={labels.sources[source]}>
          <AmountText tone="sale">{formatWon(question.receiptTotal)}</AmountText>
        </ValueRow>
      </View>
      {enteredSales
        .filter(({ total }) => total > 0)
        .map(({ name, field, total, yes, no }) => (
          <View key={name} className="pb-3 pt-1">
            <ValueRow label={labels[name]}>
              <AmountText>{formatWon(total)}</AmountText>
            </ValueRow>
            <View className="gap-1.5 px-4">
              <Text size="label" isStrong>
                {labels[`${name}Question`]}
              </Text>
              <SegmentedControl
                label={labels[`${name}Question`]}
                options={[
                  { value: true, label: yes },
                  { value: false, label: no },
                ]}
                value={answer[field] ?? question.answer[field]}
                onChange={(isIncluded) => onAnswer({ ...answer, [field]: isIncluded })}
              />
            </View>
          </View>
        ))}
      {invoicedTotal > 0 && (
        <View className="gap-1 pb-3 pt-1">
          <ValueRow label={labels.invoicedSales}>
            <AmountText>{formatWon(invoicedTotal)}</AmountText>
          </ValueRow>
          <ValueRow isStrong label={labels.invoicedQuestion[source]}>
            <AmountInput
              variant="inline"
              label={labels.invoicedQuestion[source]}
              value={answer.invoicedAmount === 0 ? '' : String(answer.invoicedAmount)}
              onChange={(digits) => onAnswer({ ...answer, invoicedAmount: Number(digits) })}
            />
          </ValueRow>
        </View>
      )}
      <View className="px-4 py-2.5">
        <Note kind={offsetTotal > 0 ? 'success' : 'info'} text={result} />
      </View>
    </Card>
  )
}
