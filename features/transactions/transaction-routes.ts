import { router } from 'expo-router'

import type { AmountBasis } from '@/lib/ledger'

export type TransactionFormParams = {
  /** Edits this transaction. */
  id?: string
  date?: string
  amount?: string
  basis?: AmountBasis
  counterparty?: string
}

/** navigate, unlike push, opens one form when a control is tapped twice. */
export function openTransactionForm(params: TransactionFormParams): void {
  router.navigate({ pathname: '/transaction', params })
}
