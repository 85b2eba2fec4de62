import { useLocalSearchParams } from 'expo-router'
import type { ComponentType } from 'react'

import { QueryFallback } from '@/components/data/query-fallback'
import { StackScreen } from '@/components/layout/stack-screen'
import type { Counterparty } from '@/db/schema'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { useI18n } from '@/lib/i18n'

import { useCounterparty } from '../use-counterparties'

export interface CounterpartyProps {
  counterparty: Counterparty
}

/** Renders `Content` for the counterparty that the route's `id` names. */
export function CounterpartyLoader({ Content }: { Content: ComponentType<CounterpartyProps> }) {
  const { ledger } = useI18n().messages
  const query = useCounterparty(useLocalSearchParams<{ id: string }>().id)

  if (query.data === null) return <NotFoundScreen />
  if (query.data) return <Content counterparty={query.data} />
  return (
    <StackScreen title={ledger.counterparty}>
      <QueryFallback query={query} />
    </StackScreen>
  )
}
