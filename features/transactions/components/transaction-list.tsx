import type { ReactElement } from 'react'
import { FlatList, View } from 'react-native'

import { QueryFallback } from '@/components/data/query-fallback'
import { TransactionRow } from '@/components/data/transaction-row'
import { Divider } from '@/components/layout/card'

import type { TransactionItem } from '../transaction-repository'
import { openTransactionForm } from '../transaction-routes'
import { loadNextPage, type TransactionPages } from '../use-transaction-pages'

interface TransactionListProps {
  pages: TransactionPages
  /** Scrolls with the rows. */
  header?: ReactElement
  emptyState: ReactElement
}

function renderRow({ item }: { item: TransactionItem }) {
  return (
    <TransactionRow
      showsDate
      transaction={item}
      onPress={() => openTransactionForm({ id: item.id })}
    />
  )
}

/** A virtualized list that loads pages as it scrolls. Tapping a row edits it. */
export function TransactionList({ pages, header, emptyState }: TransactionListProps) {
  const hasPendingPage = pages.isFetchingNextPage || pages.isFetchNextPageError
  return (
    <FlatList
      className="flex-1"
      contentContainerClassName="grow pb-6"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      data={pages.data?.pages.flat()}
      renderItem={renderRow}
      windowSize={7}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header && <View className="gap-3 px-4 py-3">{header}</View>}
      ListEmptyComponent={pages.data ? emptyState : <QueryFallback query={pages} />}
      ListFooterComponent={hasPendingPage ? <QueryFallback query={pages} /> : undefined}
      onEndReached={() => loadNextPage(pages)}
    />
  )
}
