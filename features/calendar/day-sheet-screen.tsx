import { useLocalSearchParams } from 'expo-router'
import { FlatList, View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { QueryFallback } from '@/components/data/query-fallback'
import { Card, Divider } from '@/components/layout/card'
import { SheetScreen } from '@/components/layout/sheet-screen'
import { AmountText } from '@/components/ui/amount-text'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useMonthDeadlines } from '@/features/filing/use-month-deadlines'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { SwipeableTransactionRow } from '@/features/transactions/components/swipeable-transaction-row'
import { openTransactionForm } from '@/features/transactions/transaction-routes'
import { useDeleteTransaction } from '@/features/transactions/use-delete-transaction'
import { loadNextPage } from '@/features/transactions/use-transaction-pages'
import { getMonth, isValidDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { TRANSACTION_TYPES } from '@/lib/ledger'
import { goBack } from '@/lib/navigation'

import { DeadlineNotice } from './components/deadline-notice'
import { useDayTransactions, useMonthSummary } from './use-calendar'

function DayTotals({ date }: { date: string }) {
  const { messages, formatWon } = useI18n()
  const sums = useMonthSummary(getMonth(date)).data?.sumsByDate[date]
  if (!sums) return null

  return (
    <View className="flex-row flex-wrap gap-x-3">
      {TRANSACTION_TYPES.map((type) => (
        <View key={type} accessible className="max-w-full flex-row items-center gap-1">
          <Text size="label" tone="muted-foreground">
            {type === 'sale' ? messages.ledger.sales : messages.ledger.purchases}
          </Text>
          <AmountText fontSize={13} tone={type}>
            {formatWon(sums[type] ?? 0)}
          </AmountText>
        </View>
      ))}
    </View>
  )
}

function DayTransactions({ date }: { date: string }) {
  const { calendar } = useI18n().messages
  const pages = useDayTransactions(date)
  const requestDeletion = useDeleteTransaction()
  const items = pages.data?.pages.flat()

  if (!items) return <QueryFallback query={pages} />
  if (items.length === 0) {
    return (
      <EmptyState
        icon="receipt-outline"
        title={calendar.emptyDay}
        description={calendar.emptyDayDescription}
      />
    )
  }
  return (
    <Card className="shrink">
      <FlatList
        nestedScrollEnabled
        data={items}
        initialNumToRender={8}
        windowSize={3}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <SwipeableTransactionRow transaction={item} onDelete={requestDeletion} />
        )}
        onEndReached={() => loadNextPage(pages)}
      />
    </Card>
  )
}

function DaySheet({ date }: { date: string }) {
  const { messages, formatDate } = useI18n()
  const deadline = useMonthDeadlines(getMonth(date)).find((entry) => entry.date === date)

  return (
    <SheetScreen>
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1">
          <Text role="heading" size="heading" isStrong>
            {formatDate(date, 'dayTitle')}
          </Text>
          <DayTotals date={date} />
        </View>
        <IconButton
          icon="close"
          tone="muted-foreground"
          label={messages.common.close}
          onPress={goBack}
        />
      </View>
      {deadline && <DeadlineNotice deadline={deadline} />}
      <DayTransactions date={date} />
      <Button label={messages.calendar.add} onPress={() => openTransactionForm({ date })} />
    </SheetScreen>
  )
}

export function DaySheetScreen() {
  const { date } = useLocalSearchParams<{ date: string }>()
  return isValidDate(date) ? <DaySheet date={date} /> : <NotFoundScreen />
}
