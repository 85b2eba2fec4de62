import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'

import { useServiceContext, useServiceQuery } from '@/db/use-service'

import type { CounterpartyFilter } from './counterparty-repository'
import {
  COUNTERPARTY_PAGE_SIZE,
  readCounterparty,
  readCounterpartyPage,
} from './counterparty-service'

export function useCounterparty(id: string) {
  return useServiceQuery(['counterparty', id], (context) => readCounterparty(context, id))
}

export function useCounterpartyPages(filter: CounterpartyFilter) {
  const context = useServiceContext()
  return useInfiniteQuery({
    queryKey: ['counterparty-pages', filter],
    queryFn: ({ pageParam }) => readCounterpartyPage(context, filter, pageParam),
    initialPageParam: '',
    getNextPageParam: (page) =>
      page.length === COUNTERPARTY_PAGE_SIZE ? page.at(-1)?.nameKey : null,
    placeholderData: keepPreviousData,
  })
}
