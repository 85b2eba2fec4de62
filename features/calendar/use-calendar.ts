import { keepPreviousData } from '@tanstack/react-query'

import { isInDateRange } from '@/db/sql-expressions'
import { useServiceQuery } from '@/db/use-service'
import { useTransactionPages } from '@/features/transactions/use-transaction-pages'

import { readMonthSummary } from './calendar-service'

/** Keeps the last month's figures while the next loads, so that the header does not flicker. */
export function useMonthSummary(month: string) {
  return useServiceQuery(['month-summary', month], (context) => readMonthSummary(context, month), {
    placeholderData: keepPreviousData,
  })
}

export function useDayTransactions(date: string) {
  return useTransactionPages(
    ['day-transactions', date],
    isInDateRange({ startDate: date, endDate: date }),
  )
}
