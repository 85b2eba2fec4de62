import { View } from 'react-native'

import { AmountFieldRow } from '@/components/data/amount-field-row'
import { Card } from '@/components/layout/card'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { ChoiceFieldProps } from './choice-fields'

const AMOUNT_FIELDS = ['otherInputTax', 'otherCredit'] as const

/** What belongs to this return alone, and comes from no transaction. */
export function AdjustmentsCard({ returnKey, choices, onChange }: ChoiceFieldProps) {
  const { filing } = useI18n().messages
  return (
    <Card isDivided>
      {AMOUNT_FIELDS.map((field) => (
        <View key={field} className="gap-1 py-3">
          <AmountFieldRow
            label={filing[field]}
            amount={choices[field]}
            onChange={(amount) => onChange({ ...choices, [field]: amount })}
          />
          <Text size="caption" tone="muted-foreground" className="px-4">
            {filing[`${field}Hint`]}
          </Text>
        </View>
      ))}
      {returnKey.kind === 'preliminary' && (
        <SwitchRow
          label={filing.choices.earlyRefund}
          description={filing.choices.earlyRefundDetail}
          value={choices.isEarlyRefund}
          onChange={(isEarlyRefund) => onChange({ ...choices, isEarlyRefund })}
        />
      )}
    </Card>
  )
}
