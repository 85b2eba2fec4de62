import { useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { ListRow } from '@/components/data/list-row'
import { QueryFallback } from '@/components/data/query-fallback'
import { Divider } from '@/components/layout/card'
import { SearchField } from '@/components/ui/search-field'
import type { Counterparty } from '@/db/schema'
import { loadNextPage } from '@/features/transactions/use-transaction-pages'
import { formatBusinessNumber } from '@/lib/business-number'
import { toDateString } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'

import { useCounterpartyPages } from '../use-counterparties'

interface CounterpartyListProps {
  excludedId?: string
  /** Shown when there is nothing to list and no search text. */
  emptyState: ReactElement
  onSelect(counterparty: Counterparty): void
}

export function CounterpartyList({ excludedId, emptyState, onSelect }: CounterpartyListProps) {
  const { messages, formatDate } = useI18n()
  const { counterparties } = messages
  const [text, setText] = useState('')
  const pages = useCounterpartyPages({ text, excludedId })

  function describeCounterparty({ businessNumber, lastUsedAt }: Counterparty): string {
    const lastUsed = counterparties.lastUsed(
      formatDate(toDateString(new Date(lastUsedAt)), 'medium'),
    )
    return businessNumber ? `${formatBusinessNumber(businessNumber)} · ${lastUsed}` : lastUsed
  }

  function renderEmptyList() {
    if (!pages.data) return <QueryFallback query={pages} />
    if (text === '') return emptyState
    return (
      <EmptyState
        icon="search-outline"
        title={counterparties.noMatches}
        description={counterparties.noMatchesDescription}
      />
    )
  }

  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchField
          label={counterparties.searchLabel}
          placeholder={counterparties.searchPlaceholder}
          onSearch={setText}
        />
      </View>
      <FlatList
        className="flex-1"
        contentContainerClassName="grow pb-6"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        data={pages.data?.pages.flat()}
        windowSize={7}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item }) => (
          <ListRow
            icon="business-outline"
            title={item.name}
            description={describeCounterparty(item)}
            onPress={() => onSelect(item)}
          />
        )}
        onEndReached={() => loadNextPage(pages)}
      />
    </>
  )
}
