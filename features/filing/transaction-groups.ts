/** Which transactions each part of the worksheet sums. The sums and the lists both read this. */

import { addTotals } from '@/features/transactions/totals'
import type { TaxClassTotals, Totals } from '@/features/transactions/totals-repository'
import type { TaxClass } from '@/lib/ledger'

type TaxClassPredicate = (taxClass: TaxClass) => boolean

const isInvoiced: TaxClassPredicate = ({ evidenceType, taxCategory }) =>
  evidenceType === 'taxInvoice' && taxCategory !== 'exempt'
const isInvoicedSale: TaxClassPredicate = (row) => row.type === 'sale' && isInvoiced(row)
const isInvoicedPurchase: TaxClassPredicate = (row) => row.type === 'purchase' && isInvoiced(row)
const isTaxableSale: TaxClassPredicate = ({ type, taxCategory }) =>
  type === 'sale' && taxCategory === 'taxable'
const isZeroRatedSale: TaxClassPredicate = ({ type, taxCategory }) =>
  type === 'sale' && taxCategory === 'zeroRated'
const hasReceipt: TaxClassPredicate = ({ evidenceType }) =>
  evidenceType === 'card' || evidenceType === 'cashReceipt'
const isDeductibleByReceipt: TaxClassPredicate = (row) =>
  row.type === 'purchase' && row.taxCategory === 'taxable' && hasReceipt(row)

/** A numeric key is the number of a form line. */
export const TRANSACTION_GROUPS = {
  '1': (row) => isTaxableSale(row) && isInvoiced(row),
  '3': (row) => isTaxableSale(row) && hasReceipt(row),
  '4': (row) => isTaxableSale(row) && row.evidenceType === 'none',
  '5': (row) => isZeroRatedSale(row) && isInvoiced(row),
  '6': (row) => isZeroRatedSale(row) && !isInvoiced(row),
  '10': (row) => isInvoicedPurchase(row) && !row.isFixedAsset,
  '12': (row) => isInvoicedPurchase(row) && row.isFixedAsset,
  '15': isDeductibleByReceipt,
  '17': (row) => isInvoicedPurchase(row) && row.taxCategory === 'nonDeductible',
  exemptSales: (row) => row.type === 'sale' && row.taxCategory === 'exempt',
  omittedPurchases: (row) =>
    row.type === 'purchase' && !isInvoicedPurchase(row) && !isDeductibleByReceipt(row),
  invoicedSales: isInvoicedSale,
  invoicedPurchases: isInvoicedPurchase,
} satisfies Record<string, TaxClassPredicate>

export type TransactionGroup = keyof typeof TRANSACTION_GROUPS

export const INVOICE_GROUPS = { sale: 'invoicedSales', purchase: 'invoicedPurchases' } as const

export function isTransactionGroup(name: string): name is TransactionGroup {
  return Object.keys(TRANSACTION_GROUPS).includes(name)
}

export function addGroupTotals(rows: readonly TaxClassTotals[], group: TransactionGroup): Totals {
  return addTotals(rows.filter(TRANSACTION_GROUPS[group]))
}
