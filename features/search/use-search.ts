import { useServiceQuery } from '@/db/use-service'
import { useTransactionPages } from '@/features/transactions/use-transaction-pages'

import { buildSearchCondition, type SearchFilter } from './search-repository'
import { readLedgerYears, readSearchTotals } from './search-service'

export function useSearch(filter: SearchFilter) {
  // Queries run in order, so the first page does not wait for the totals.
  const pages = useTransactionPages(['search-pages', filter], buildSearchCondition(filter))
  const totals = useServiceQuery(['search-totals', filter], (context) =>
    readSearchTotals(context, filter),
  )
  return { pages, totals: totals.data }
}

export function useLedgerYears(): number[] {
  return useServiceQuery(['ledger-years'], readLedgerYears).data ?? []
}
