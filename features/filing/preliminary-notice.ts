import { getManualSums } from '@/features/payment/estimate'
import type { TaxClassTotals } from '@/features/transactions/totals-repository'
import { TAX_DETAIL_DEFAULTS } from '@/features/transactions/transaction-schema'
import { getMonth } from '@/lib/dates'
import type { TransactionType } from '@/lib/ledger'
import { getPeriodBounds, type Period } from '@/lib/periods'
import { calculateVatFromSupply } from '@/lib/vat'

import { getBusinessType } from './return-choices'
import { listReturnKinds } from './return-keys'
import { getRuleValue, TAX_RULES } from './tax-rules'
import { buildWorksheet, selectTotals, type FilingSources } from './worksheet'

/** 0 when the tax office sends no notice. */
export function calculateNotice(baseTax: bigint, date: string): bigint {
  const { percent, unit, minimum } = getRuleValue(TAX_RULES.preliminaryNotice, date)
  const notice = ((baseTax * percent) / 100n / unit) * unit
  return notice >= minimum ? notice : 0n
}

/** The typed totals as one invoiced sale and one invoiced purchase, so that credits apply. */
function createManualTotals({ figures }: FilingSources, period: Period): TaxClassTotals[] {
  const { salesSupply, purchaseSupply } = getManualSums(figures)
  const createRow = (type: TransactionType, supplyAmount: bigint): TaxClassTotals => ({
    ...TAX_DETAIL_DEFAULTS,
    month: getMonth(getPeriodBounds(period).endDate),
    type,
    transactionCount: 1,
    supplyAmount,
    vatAmount: calculateVatFromSupply(supplyAmount),
  })
  const rows = [createRow('sale', salesSupply), createRow('purchase', purchaseSupply)]
  return rows.filter(({ supplyAmount }) => supplyAmount !== 0n)
}

/**
 * The period's tax after credits and before its own notice, from the figures that its estimate
 * uses. Null when the period has no figures, since the app then cannot know.
 */
export function calculateNoticeBase(sources: FilingSources, period: Period): bigint | null {
  const yearTotals = sources.figures.autoSync
    ? sources.yearTotals
    : createManualTotals(sources, period)
  if (selectTotals(yearTotals, getPeriodBounds(period)).length === 0) return null

  return listReturnKinds(getBusinessType(sources.records, period))
    .map((kind) => buildWorksheet({ ...sources, yearTotals }, { period, kind }).lines)
    .reduce((sum, lines) => sum + lines.net.tax - lines[21].tax, 0n)
}
