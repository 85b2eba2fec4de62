import { Card } from '@/components/layout/card'
import { OptionList } from '@/components/ui/option-list'
import { SwitchRow } from '@/components/ui/switch-row'
import type { VatReturn } from '@/db/schema'
import { useI18n } from '@/lib/i18n'
import { BUSINESS_TYPES } from '@/lib/ledger'
import { getPeriodBounds } from '@/lib/periods'

import { canClaimCardCredit, getCardCreditRule, getEFilingCreditAmount } from '../credits'
import type { ReturnKey } from '../return-keys'
import { getRuleValue, TAX_RULES } from '../tax-rules'

export interface ChoiceFieldProps {
  returnKey: ReturnKey
  choices: VatReturn
  onChange(choices: VatReturn): void
}

/** A statutory threshold, which is a round number: `₩150M`, `1.5억 원`. */
function useThresholdFormat(): (amount: bigint) => string {
  const { messages, formatCompactWon } = useI18n()
  return (amount) => messages.filing.choices.threshold(formatCompactWon(amount))
}

export function BusinessTypeField({ returnKey, choices, onChange }: ChoiceFieldProps) {
  const text = useI18n().messages.filing.choices
  const formatThreshold = useThresholdFormat()
  const { startDate } = getPeriodBounds(returnKey.period)
  const threshold = formatThreshold(getRuleValue(TAX_RULES.quarterlySupplyMinimum, startDate))

  return (
    <OptionList
      label={text.businessType}
      options={BUSINESS_TYPES.map((value) => ({
        value,
        label: text.businessTypes[value],
        description: text.businessTypeDetails[value](threshold),
      }))}
      value={choices.businessType}
      onChange={(businessType) => onChange({ ...choices, businessType })}
    />
  )
}

/** The e-filing choice also shows on a preliminary return, because the final one inherits it. */
export function CreditFields({ returnKey, choices, onChange }: ChoiceFieldProps) {
  const { messages, formatWon } = useI18n()
  const text = messages.filing.choices
  const formatThreshold = useThresholdFormat()
  const { perMille, supplyMaximum } = getCardCreditRule(returnKey)

  return (
    <Card isDivided>
      {canClaimCardCredit(choices) && (
        <SwitchRow
          label={text.cardCredit}
          description={text.cardCreditDetail(Number(perMille) / 10, formatThreshold(supplyMaximum))}
          value={choices.claimsCardCredit}
          onChange={(claimsCardCredit) => onChange({ ...choices, claimsCardCredit })}
        />
      )}
      <SwitchRow
        label={text.eFilingCredit}
        description={text.eFilingCreditDetail(formatWon(getEFilingCreditAmount(returnKey)))}
        value={choices.claimsEFilingCredit}
        onChange={(claimsEFilingCredit) => onChange({ ...choices, claimsEFilingCredit })}
      />
    </Card>
  )
}
