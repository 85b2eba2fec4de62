/** Every calendar, estimate and worksheet figure, from the app and from the model, in one shape. */

import type { ServiceContext } from '@/db/service-context'
import { readMonthSummary } from '@/features/calendar/calendar-service'
import { readFilingSources, readInvoiceSummary } from '@/features/filing/filing-service'
import { getBusinessType } from '@/features/filing/return-choices'
import { listReturnKinds } from '@/features/filing/return-keys'
import { buildWorksheet } from '@/features/filing/worksheet'
import { calculateEstimate } from '@/features/payment/estimate'
import { readPeriodOverview } from '@/features/payment/payment-service'
import { TRANSACTION_TYPES } from '@/lib/ledger'
import { getPeriodId } from '@/lib/periods'

import { DATES, PERIODS } from './arbitraries'
import type { Ledger } from './model/entry'
import { getExpectedEstimate, getExpectedMonth } from './model/estimate-model'
import {
  getExpectedInvoiceSummary,
  getExpectedLines,
  listExpectedReturnKinds,
} from './model/worksheet-model'

const MONTHS = [...new Set(DATES.map((date) => date.slice(0, 7)))]

export async function readAppFigures(context: ServiceContext) {
  const figures: Record<string, unknown> = {}
  for (const month of MONTHS) figures[`calendar ${month}`] = await readMonthSummary(context, month)

  for (const period of PERIODS) {
    const periodId = getPeriodId(period)
    const { sums, months, figures: stored } = await readPeriodOverview(context, period)
    figures[`estimate ${periodId}`] = { sums, months, ...calculateEstimate(stored, sums) }

    const sources = await readFilingSources(context, period)
    for (const kind of listReturnKinds(getBusinessType(sources.records, period))) {
      const { lines, range } = buildWorksheet(sources, { period, kind })
      figures[`worksheet ${periodId} ${kind}`] = lines
      for (const type of TRANSACTION_TYPES) {
        const rows = await readInvoiceSummary(context, type, range)
        figures[`invoices ${periodId} ${kind} ${type}`] = Object.fromEntries(
          rows.map((row) => [
            row.counterpartyName ?? '',
            [row.transactionCount, row.supplyAmount, row.vatAmount],
          ]),
        )
      }
    }
  }
  return figures
}

export function getExpectedFigures(ledger: Ledger) {
  const figures: Record<string, unknown> = {}
  for (const month of MONTHS) figures[`calendar ${month}`] = getExpectedMonth(ledger, month)

  for (const periodId of PERIODS.map(getPeriodId)) {
    figures[`estimate ${periodId}`] = getExpectedEstimate(ledger, periodId)
    for (const kind of listExpectedReturnKinds(ledger, periodId)) {
      figures[`worksheet ${periodId} ${kind}`] = getExpectedLines(ledger, periodId, kind)
      for (const type of TRANSACTION_TYPES) {
        const summary = getExpectedInvoiceSummary(ledger, { periodId, kind, type })
        figures[`invoices ${periodId} ${kind} ${type}`] = summary
      }
    }
  }
  return figures
}
