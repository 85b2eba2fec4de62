import { isInEstimate, type TransactionType } from '@/lib/ledger'

import type { TaxClassTotals, Totals, TypeTotals } from './totals-repository'

export interface EstimateSums {
  salesSupply: bigint
  purchaseSupply: bigint
  includedCount: number
  excludedCount: number
}

export function addTotals(rows: readonly Totals[]): Totals {
  return rows.reduce(
    (sum, row) => ({
      transactionCount: sum.transactionCount + row.transactionCount,
      supplyAmount: sum.supplyAmount + row.supplyAmount,
      vatAmount: sum.vatAmount + row.vatAmount,
    }),
    { transactionCount: 0, supplyAmount: 0n, vatAmount: 0n },
  )
}

export function addTotalsOfType(rows: readonly TypeTotals[], type: TransactionType): Totals {
  return addTotals(rows.filter((row) => row.type === type))
}

/** The sums that the VAT Payment formula takes. */
export function getEstimateSums(rows: readonly TaxClassTotals[]): EstimateSums {
  const includedRows = rows.filter(isInEstimate)
  const includedCount = addTotals(includedRows).transactionCount
  return {
    salesSupply: addTotalsOfType(includedRows, 'sale').supplyAmount,
    purchaseSupply: addTotalsOfType(includedRows, 'purchase').supplyAmount,
    includedCount,
    excludedCount: addTotals(rows).transactionCount - includedCount,
  }
}
