import { router } from 'expo-router'

import { EmptyState } from '@/components/data/empty-state'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { openTransactionForm } from '@/features/transactions/transaction-routes'
import { useI18n } from '@/lib/i18n'

import { CounterpartyList } from './components/counterparty-list'

export function CounterpartiesScreen() {
  const { calendar, counterparties } = useI18n().messages
  return (
    <StackScreen title={counterparties.title}>
      <CounterpartyList
        onSelect={({ id }) => router.navigate({ pathname: '/counterparties/[id]', params: { id } })}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={counterparties.empty}
            description={counterparties.emptyDescription}
          >
            <Button label={calendar.addTransaction} onPress={() => openTransactionForm({})} />
          </EmptyState>
        }
      />
    </StackScreen>
  )
}
