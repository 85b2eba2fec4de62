import { router } from 'expo-router'

import { isValidDate, type DateRange } from '@/lib/dates'
import { getPeriodId, getPeriodOfDate, parsePeriodId, type Period } from '@/lib/periods'

import type { ReturnKind } from './return-keys'
import type { TransactionGroup } from './transaction-groups'

/** The periods of these years have a previous period and a deadline with four-digit years. */
export const MIN_YEAR = 1001
export const MAX_YEAR = 9998

export type WorksheetParams = { period?: string; kind?: ReturnKind }

export type GroupParams = DateRange & {
  group: TransactionGroup
  /** An id, or '' for the transactions that have no counterparty. */
  counterpartyId?: string
}

/** A missing or invalid parameter means today's period. */
export function resolvePeriodParam(periodId: string | undefined, today: string): Period {
  const period = parsePeriodId(periodId ?? '')
  const isSupported = period && period.year >= MIN_YEAR && period.year <= MAX_YEAR
  return isSupported ? period : getPeriodOfDate(today)
}

export function parseRangeParams({
  startDate = '',
  endDate = '',
}: Partial<DateRange>): DateRange | null {
  return isValidDate(startDate) && isValidDate(endDate) ? { startDate, endDate } : null
}

export function openWorksheet(period: Period, kind?: ReturnKind): void {
  const params: WorksheetParams = { period: getPeriodId(period), ...(kind && { kind }) }
  router.navigate({ pathname: '/worksheet', params })
}

export function openGroupTransactions(params: GroupParams): void {
  router.navigate({ pathname: '/worksheet-transactions', params: { ...params } })
}

export function openInvoiceSummary(range: DateRange): void {
  router.navigate({ pathname: '/invoice-summary', params: { ...range } })
}
