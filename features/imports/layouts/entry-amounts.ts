import { applySign, type AmountBasis, type TransactionType } from '@/lib/ledger'
import { calculateAmounts, calculateAmountsWithVat, type VatAmounts } from '@/lib/vat'

import type { Entry, OptionGetter } from './layout'

export type TaxedAmounts = Pick<Entry, 'amounts' | 'taxCategory' | 'enteredBasis' | 'isVatAssumed'>

/** Splits an amount at the 10% rate. */
export function splitAmount(amount: number, basis: AmountBasis): TaxedAmounts {
  return { amounts: calculateAmounts(amount, basis), taxCategory: 'taxable', enteredBasis: basis }
}

/** A purchase without VAT is exempt. A sale without VAT may only lack the split. */
export function classifyAmounts(
  amounts: VatAmounts,
  type: TransactionType,
  getOption: OptionGetter,
): TaxedAmounts {
  if (amounts.vatAmount !== 0 || amounts.totalAmount === 0) {
    return { amounts, taxCategory: 'taxable' }
  }
  const taxCategory = type === 'purchase' ? 'exempt' : getOption('zeroVatCategory')
  return taxCategory === 'taxable'
    ? splitAmount(amounts.totalAmount, 'total')
    : { amounts, taxCategory }
}

/** A cancellation subtracts, whichever sign the file gives it. */
export function applyCancellation(amounts: VatAmounts, isCancelled: boolean): VatAmounts {
  if (!isCancelled || amounts.supplyAmount < 0) return amounts
  const supplyAmount = applySign(amounts.supplyAmount, true)
  return calculateAmountsWithVat(supplyAmount, 'supply', applySign(amounts.vatAmount, true))
}
