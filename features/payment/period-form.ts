import type { PeriodFigures, SupplySums } from './estimate'

export function areFiguresEqual(a: PeriodFigures, b: PeriodFigures): boolean {
  return (
    a.autoSync === b.autoSync &&
    a.manualSalesSupply === b.manualSalesSupply &&
    a.manualPurchaseSupply === b.manualPurchaseSupply &&
    a.preliminaryPaid === b.preliminaryPaid
  )
}

/**
 * Switching off copies the calendar's sums as a starting point. Switching on returns the hidden
 * manual figures to the stored ones, so that off and on again is no change.
 */
export function getAutoSyncChanges(
  autoSync: boolean,
  stored: PeriodFigures,
  calendarSums: SupplySums,
): Partial<PeriodFigures> {
  return {
    autoSync,
    manualSalesSupply: autoSync ? stored.manualSalesSupply : calendarSums.salesSupply,
    manualPurchaseSupply: autoSync ? stored.manualPurchaseSupply : calendarSums.purchaseSupply,
  }
}
