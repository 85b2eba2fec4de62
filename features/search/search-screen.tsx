import { useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { StackScreen } from '@/components/layout/stack-screen'
import { ChipGroup } from '@/components/ui/chip'
import { createOptions } from '@/components/ui/option'
import { SearchField } from '@/components/ui/search-field'
import { TransactionList } from '@/features/transactions/components/transaction-list'
import { useI18n } from '@/lib/i18n'
import { TRANSACTION_TYPES, type TransactionType } from '@/lib/ledger'

import { RangePicker, type RangeChoice } from './components/range-picker'
import { ResultTotals } from './components/result-totals'
import { useSearch } from './use-search'

export function SearchScreen() {
  const { ledger, search, transactions } = useI18n().messages
  const [text, setText] = useState('')
  const [type, setType] = useState<TransactionType>()
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>()
  const { pages, totals } = useSearch({ text, type, range: rangeChoice?.range })
  const isFiltered = text !== '' || type !== undefined || rangeChoice?.range !== undefined

  return (
    <StackScreen title={search.title}>
      <View className="gap-1 px-4 pt-3">
        <SearchField
          autoFocus
          label={search.fieldLabel}
          placeholder={search.placeholder}
          onSearch={setText}
        />
        <View className="flex-row flex-wrap justify-between gap-x-1.5">
          <ChipGroup
            label={transactions.type}
            options={[
              { value: undefined, label: search.allTypes },
              ...createOptions(TRANSACTION_TYPES, ledger.types),
            ]}
            value={type}
            onChange={setType}
          />
          <RangePicker value={rangeChoice} onChange={setRangeChoice} />
        </View>
      </View>
      <TransactionList
        pages={pages}
        header={totals?.length === 0 ? undefined : <ResultTotals totals={totals} />}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={isFiltered ? search.noResults : search.emptyLedger}
            description={isFiltered ? search.noResultsDescription : search.emptyLedgerDescription}
          />
        }
      />
    </StackScreen>
  )
}
