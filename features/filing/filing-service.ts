import type { Executor } from '@/db/database'
import type { ServiceContext } from '@/db/service-context'
import { getPeriodFigures } from '@/features/payment/payment-repository'
import { listTaxClassTotals } from '@/features/transactions/totals-repository'
import type { DateRange } from '@/lib/dates'
import type { TransactionType } from '@/lib/ledger'
import { getPeriodBounds, getPreviousPeriod, type Period } from '@/lib/periods'

import { listCounterpartyTotals, listVatReturns } from './filing-repository'
import type { CounterpartyTotals } from './filing-repository'
import { calculateNotice, calculateNoticeBase } from './preliminary-notice'
import { getBusinessType } from './return-choices'
import { filesQuarterly } from './return-keys'
import { INVOICE_GROUPS } from './transaction-groups'
import { buildWorksheet, type FilingSources } from './worksheet'

/** A suggestion for the preliminary tax field. */
export interface PreliminaryOffer {
  /** 0 when the previous period's tax is too small for a notice. */
  amount: bigint
  source: 'calendar' | 'manual' | 'preliminaryReturn'
}

export async function loadFilingSources(
  executor: Executor,
  period: Period,
): Promise<FilingSources> {
  const yearToDate = { ...getPeriodBounds(period), startDate: `${period.year}-01-01` }
  return {
    yearTotals: await listTaxClassTotals(executor, yearToDate),
    records: await listVatReturns(executor),
    figures: await getPeriodFigures(executor, period),
  }
}

/** Pass the result to buildWorksheet. */
export function readFilingSources(context: ServiceContext, period: Period): Promise<FilingSources> {
  return context.database.read((executor) => loadFilingSources(executor, period))
}

export function readInvoiceSummary(
  context: ServiceContext,
  type: TransactionType,
  range: DateRange,
): Promise<CounterpartyTotals[]> {
  return context.database.read((executor) =>
    listCounterpartyTotals(executor, INVOICE_GROUPS[type], range),
  )
}

async function findNoticeOffer(
  executor: Executor,
  period: Period,
): Promise<PreliminaryOffer | null> {
  const previousPeriod = getPreviousPeriod(period)
  const sources = await loadFilingSources(executor, previousPeriod)
  const baseTax = calculateNoticeBase(sources, previousPeriod)
  if (baseTax === null) return null
  return {
    amount: calculateNotice(baseTax, getPeriodBounds(period).startDate),
    source: sources.figures.autoSync ? 'calendar' : 'manual',
  }
}

async function findReturnOffer(
  executor: Executor,
  period: Period,
): Promise<PreliminaryOffer | null> {
  const sources = await loadFilingSources(executor, period)
  const { settledTax } = buildWorksheet(sources, { period, kind: 'preliminary' })
  return settledTax > 0n ? { amount: settledTax, source: 'preliminaryReturn' } : null
}

/** The expected notice or, for a quarterly corporation, the tax of its preliminary return. */
export function readPreliminaryOffer(
  context: ServiceContext,
  period: Period,
): Promise<PreliminaryOffer | null> {
  return context.database.read(async (executor) =>
    filesQuarterly(getBusinessType(await listVatReturns(executor), period))
      ? findReturnOffer(executor, period)
      : findNoticeOffer(executor, period),
  )
}
