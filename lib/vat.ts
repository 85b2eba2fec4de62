import type { AmountBasis } from './ledger'

export const MAX_AMOUNT_DIGITS = 13
export const MAX_AMOUNT = 10 ** MAX_AMOUNT_DIGITS - 1

export interface VatAmounts {
  supplyAmount: number
  vatAmount: number
  totalAmount: number
}

export interface PaymentFigures {
  salesSupply: bigint
  purchaseSupply: bigint
  preliminaryPaid: bigint
}

export interface Payment {
  outputTax: bigint
  inputTax: bigint
  taxBeforePreliminary: bigint
  /** Positive is payable, negative is refundable. */
  netTax: bigint
}

/** 10% of the supply price, truncated toward zero. */
export function calculateVatFromSupply(supply: bigint): bigint {
  return supply / 10n
}

/** total ÷ 1.1, rounded to the nearest won. The quotient never ends in exactly one half. */
export function calculateSupplyFromTotal(total: bigint): bigint {
  if (total < 0n) return -calculateSupplyFromTotal(-total)
  return (total * 10n + 5n) / 11n
}

/** Splits an amount, entered on either basis, at the 10% rate. */
export function calculateAmounts(amount: number, basis: AmountBasis): VatAmounts {
  const vatAmount =
    basis === 'supply'
      ? Number(calculateVatFromSupply(BigInt(amount)))
      : amount - Number(calculateSupplyFromTotal(BigInt(amount)))
  return calculateAmountsWithVat(amount, basis, vatAmount)
}

/** Splits an amount whose VAT is given: printed on a document, or 0 for an untaxed supply. */
export function calculateAmountsWithVat(
  amount: number,
  basis: AmountBasis,
  vatAmount: number,
): VatAmounts {
  return basis === 'supply'
    ? { supplyAmount: amount, vatAmount, totalAmount: amount + vatAmount }
    : { supplyAmount: amount - vatAmount, vatAmount, totalAmount: amount }
}

export function calculatePayment(figures: PaymentFigures): Payment {
  const outputTax = calculateVatFromSupply(figures.salesSupply)
  const inputTax = calculateVatFromSupply(figures.purchaseSupply)
  const taxBeforePreliminary = outputTax - inputTax
  const netTax = taxBeforePreliminary - figures.preliminaryPaid
  return { outputTax, inputTax, taxBeforePreliminary, netTax }
}
