import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { RangePicker, type RangeChoice } from '@/features/search/components/range-picker'
import { ResultTotals } from '@/features/search/components/result-totals'
import { useSearch } from '@/features/search/use-search'
import { TransactionList } from '@/features/transactions/components/transaction-list'
import { openTransactionForm } from '@/features/transactions/transaction-routes'
import { formatBusinessNumber } from '@/lib/business-number'
import { useI18n } from '@/lib/i18n'

import { CounterpartyLoader, type CounterpartyProps } from './components/counterparty-loader'

function CounterpartyPage({ counterparty: { id, name, businessNumber } }: CounterpartyProps) {
  const { calendar, counterparties } = useI18n().messages
  const [rangeChoice, setRangeChoice] = useState<RangeChoice>()
  const { pages, totals } = useSearch({ counterpartyId: id, range: rangeChoice?.range })

  const header = (
    <>
      <View className="-mr-2 flex-row flex-wrap items-center justify-between">
        <RangePicker value={rangeChoice} onChange={setRangeChoice} />
        <View className="flex-row">
          <Button
            variant="link"
            icon="create-outline"
            label={counterparties.edit}
            onPress={() =>
              router.navigate({ pathname: '/counterparties/[id]/edit', params: { id } })
            }
          />
          <Button
            variant="link"
            icon="git-merge-outline"
            label={counterparties.merge}
            onPress={() =>
              router.navigate({ pathname: '/counterparties/[id]/merge', params: { id } })
            }
          />
        </View>
      </View>
      <ResultTotals totals={totals} />
    </>
  )

  return (
    <StackScreen
      title={name}
      subtitle={
        businessNumber ? formatBusinessNumber(businessNumber) : counterparties.noBusinessNumber
      }
      footer={
        <Button
          label={calendar.addTransaction}
          onPress={() => openTransactionForm({ counterparty: name })}
        />
      }
    >
      <TransactionList
        pages={pages}
        header={header}
        emptyState={<EmptyState icon="receipt-outline" title={counterparties.noTransactions} />}
      />
    </StackScreen>
  )
}

export function CounterpartyScreen() {
  return <CounterpartyLoader Content={CounterpartyPage} />
}
