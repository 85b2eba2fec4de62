/** Finds the money that receipts and other sales have in common, and takes it out of both. */

import { hasVat } from '@/lib/ledger'
import { calculateAmounts, calculateAmountsWithVat, type VatAmounts } from '@/lib/vat'

import { addAmounts, sumGroupTotals, type SalesGroup } from './month-sales'

export const NO_AMOUNTS = calculateAmountsWithVat(0, 'supply', 0)

/** At most `limit` with VAT. A whole group keeps its own split, so that no won is lost. */
function getPart({ amounts, taxCategory }: SalesGroup, limit: number): VatAmounts {
  if (amounts.supplyAmount < 1 || limit < 1) return NO_AMOUNTS
  if (amounts.totalAmount <= limit) {
    return calculateAmountsWithVat(amounts.supplyAmount, 'supply', Math.max(0, amounts.vatAmount))
  }
  return hasVat(taxCategory)
    ? calculateAmounts(limit, 'total')
    : calculateAmountsWithVat(limit, 'total', 0)
}

function subtractAmounts(group: SalesGroup, amounts: VatAmounts): void {
  group.amounts = addAmounts(group.amounts, amounts, -1)
}

/** Returns the overlap with the groups of the receipts' tax category, as parts of those groups. */
export function takeSameCategory(
  receipts: SalesGroup,
  groups: SalesGroup[],
  limit = Infinity,
): SalesGroup[] {
  const parts: SalesGroup[] = []
  for (const group of groups) {
    if (group.taxCategory !== receipts.taxCategory) continue
    const smaller = receipts.amounts.totalAmount < group.amounts.totalAmount ? receipts : group
    const amounts = getPart(smaller, limit - sumGroupTotals(parts))
    if (amounts.totalAmount === 0) continue
    subtractAmounts(receipts, amounts)
    subtractAmounts(group, amounts)
    parts.push({ ...group, amounts })
  }
  return parts
}

/** Returns the overlap with the groups of other tax categories, as parts of the receipts. */
export function takeOtherCategories(
  receipts: SalesGroup,
  groups: SalesGroup[],
  limit = Infinity,
): SalesGroup[] {
  const parts: SalesGroup[] = []
  for (const group of groups) {
    if (group.taxCategory === receipts.taxCategory) continue
    const remainingLimit = limit - sumGroupTotals(parts)
    const amounts = getPart(receipts, Math.min(group.amounts.totalAmount, remainingLimit))
    if (amounts.totalAmount === 0) continue
    subtractAmounts(receipts, amounts)
    subtractAmounts(group, getPart(group, amounts.totalAmount))
    parts.push({ ...receipts, amounts })
  }
  return parts
}
