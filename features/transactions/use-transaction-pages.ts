import { useInfiniteQuery, type QueryKey, type UseInfiniteQueryResult } from '@tanstack/react-query'
import type { SQL } from 'drizzle-orm'

import { useServiceContext } from '@/db/use-service'

import type { PageCursor } from './transaction-repository'
import { readTransactionPage, TRANSACTION_PAGE_SIZE } from './transaction-service'

/**
 * The transactions that satisfy a repository's condition, newest first, a page at a time.
 * @param queryKey must hold every value that `condition` depends on
 */
export function useTransactionPages(queryKey: QueryKey, condition: SQL | undefined) {
  const context = useServiceContext()
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readTransactionPage(context, condition, pageParam),
    initialPageParam: null as PageCursor | null,
    getNextPageParam: (page) => (page.length === TRANSACTION_PAGE_SIZE ? page.at(-1) : null),
  })
}

export type TransactionPages = ReturnType<typeof useTransactionPages>

export function loadNextPage(pages: UseInfiniteQueryResult): void {
  if (pages.hasNextPage && !pages.isFetching) void pages.fetchNextPage()
}
