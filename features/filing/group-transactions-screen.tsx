import { useLocalSearchParams } from 'expo-router'

import { EmptyState } from '@/components/data/empty-state'
import { Notice } from '@/components/data/notice'
import { StackScreen } from '@/components/layout/stack-screen'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { TransactionList } from '@/features/transactions/components/transaction-list'
import { useTransactionPages } from '@/features/transactions/use-transaction-pages'
import type { DateRange } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import type { Messages } from '@/lib/messages'

import { isInGroup } from './filing-repository'
import { parseRangeParams, type GroupParams } from './filing-routes'
import { formatLineNumber } from './return-lines'
import { isTransactionGroup, type TransactionGroup } from './transaction-groups'
import { useRangeText } from './use-range-text'

interface GroupTransactionsProps {
  group: TransactionGroup
  range: DateRange
  counterpartyId: string | null | undefined
}

function getGroupTitle(group: TransactionGroup, { filing }: Messages): string {
  switch (group) {
    case 'exemptSales':
    case 'omittedPurchases':
    case 'invoicedSales':
    case 'invoicedPurchases':
      return filing.groups[group]
    default:
      return `${formatLineNumber(group)} ${filing.lines[group]}`
  }
}

function GroupTransactions({ group, range, counterpartyId }: GroupTransactionsProps) {
  const { messages } = useI18n()
  const { filing } = messages
  const pages = useTransactionPages(
    ['group-transactions', { group, range, counterpartyId }],
    isInGroup(group, range, counterpartyId),
  )

  return (
    <StackScreen title={getGroupTitle(group, messages)} subtitle={useRangeText(range)}>
      <TransactionList
        pages={pages}
        header={
          group === 'omittedPurchases' ? (
            <Notice title={filing.omittedPurchasesDetail} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="receipt-outline"
            title={filing.noLineTransactions}
            description={filing.noLineTransactionsDetail}
          />
        }
      />
    </StackScreen>
  )
}

/** The transactions behind a line of the worksheet, or behind a row of the invoice summary. */
export function GroupTransactionsScreen() {
  const params = useLocalSearchParams<Partial<Record<keyof GroupParams, string>>>()
  const { group = '', counterpartyId } = params
  const range = parseRangeParams(params)

  if (!range || !isTransactionGroup(group)) return <NotFoundScreen />
  return (
    <GroupTransactions
      group={group}
      range={range}
      counterpartyId={counterpartyId === '' ? null : counterpartyId}
    />
  )
}
