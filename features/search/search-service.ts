import type { ServiceContext } from '@/db/service-context'
import { listTypeTotals, type TypeTotals } from '@/features/transactions/totals-repository'

import { buildSearchCondition, listLedgerYears, type SearchFilter } from './search-repository'

/** The totals of the whole result, whatever part of it is loaded. */
export function readSearchTotals(
  context: ServiceContext,
  filter: SearchFilter,
): Promise<TypeTotals[]> {
  return context.database.read((executor) => listTypeTotals(executor, buildSearchCondition(filter)))
}

export function readLedgerYears(context: ServiceContext): Promise<number[]> {
  return context.database.read(listLedgerYears)
}
