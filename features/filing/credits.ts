import type { VatReturn } from '@/db/schema'
import { getPeriodBounds } from '@/lib/periods'

import { getDeadlineDate } from './deadlines'
import type { ReturnKey } from './return-keys'
import { getRuleValue, TAX_RULES } from './tax-rules'

export interface Credits {
  eFilingCredit: bigint
  otherCredit: bigint
  cardCredit: bigint
}

export interface CreditBasis {
  /** Line ㉰. */
  taxBeforeCredits: bigint
  /** Line 3, VAT included. */
  cardSalesTotal: bigint
  /** The card credit of the calendar year's earlier return. */
  usedCardCredit: bigint
  hasSalesOrPurchases: boolean
}

/** The smallest of the amounts, and at least 0. */
function limitCredit(...amounts: bigint[]): bigint {
  const smallest = amounts.reduce((minimum, amount) => (amount < minimum ? amount : minimum))
  return smallest > 0n ? smallest : 0n
}

export function canClaimCardCredit({ businessType }: VatReturn): boolean {
  return businessType === 'soleProprietor'
}

export function getCardCreditRule({ period }: ReturnKey) {
  return getRuleValue(TAX_RULES.cardCredit, getPeriodBounds(period).startDate)
}

/** Goes by the deadline of the period's final return, which is the one that earns the credit. */
export function getEFilingCreditAmount({ period }: ReturnKey): bigint {
  return getRuleValue(TAX_RULES.eFilingCredit, getDeadlineDate({ period, kind: 'final' }))
}

/** Only the e-filing credit can create or enlarge a refund. */
export function calculateCredits(key: ReturnKey, choices: VatReturn, basis: CreditBasis): Credits {
  const earnsEFilingCredit =
    choices.claimsEFilingCredit && key.kind === 'final' && basis.hasSalesOrPurchases
  const eFilingCredit = earnsEFilingCredit ? getEFilingCreditAmount(key) : 0n
  const remainingTax = basis.taxBeforeCredits - eFilingCredit
  const otherCredit = limitCredit(BigInt(choices.otherCredit), remainingTax)

  const { perMille, annualCap } = getCardCreditRule(key)
  const cardCredit =
    choices.claimsCardCredit && canClaimCardCredit(choices)
      ? limitCredit(
          (basis.cardSalesTotal * perMille) / 1000n,
          annualCap - basis.usedCardCredit,
          remainingTax - otherCredit,
        )
      : 0n
  return { eFilingCredit, otherCredit, cardCredit }
}
