import { router, useLocalSearchParams } from 'expo-router'
import { Pressable, ScrollView, View } from 'react-native'

import { QueryFallback } from '@/components/data/query-fallback'
import { TabScreen } from '@/components/layout/tab-screen'
import { Chip } from '@/components/ui/chip'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { BackupReminder } from '@/features/backup/components/backup-reminder'
import { useMonthDeadlines } from '@/features/filing/use-month-deadlines'
import { openTransactionForm } from '@/features/transactions/transaction-routes'
import { getMonth, getMonthBounds, isValidMonth, shiftMonth } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { DeadlineNotice } from './components/deadline-notice'
import { MonthCaption } from './components/month-caption'
import { MonthGrid } from './components/month-grid'
import { MonthPicker } from './components/month-picker'
import { MonthSwipeArea } from './components/month-swipe-area'
import { MonthTotals } from './components/month-totals'
import { useMonthSummary } from './use-calendar'

export function CalendarScreen() {
  const { calendar, search } = useI18n().messages
  const params = useLocalSearchParams<{ month?: string }>()
  const today = useToday()
  const currentMonth = getMonth(today)
  const month = params.month && isValidMonth(params.month) ? params.month : currentMonth
  const summary = useMonthSummary(month)
  // The grid changes together with its sums, so that its cells render once.
  const gridMonth = summary.data?.month ?? month
  const deadlines = useMonthDeadlines(gridMonth)

  const showMonth = (nextMonth: string) => router.setParams({ month: nextMonth })
  const shiftShownMonth = (monthCount: number) => showMonth(shiftMonth(month, monthCount))
  const newTransactionDate = month === currentMonth ? today : getMonthBounds(month).startDate

  return (
    <TabScreen
      title={<MonthPicker month={month} onChange={showMonth} />}
      accessory={
        <View className="-mr-3 flex-row">
          <IconButton
            icon="search-outline"
            label={search.title}
            onPress={() => router.navigate('/search')}
          />
          <IconButton
            icon="chevron-back"
            label={calendar.previousMonth}
            onPress={() => shiftShownMonth(-1)}
          />
          <IconButton
            icon="chevron-forward"
            label={calendar.nextMonth}
            onPress={() => shiftShownMonth(1)}
          />
        </View>
      }
    >
      {summary.isError ? (
        <QueryFallback query={summary} />
      ) : (
        <ScrollView contentContainerClassName="gap-3 pb-20 pt-2">
          <MonthTotals summary={summary.data} />
          <MonthSwipeArea onShift={shiftShownMonth}>
            <MonthGrid
              month={gridMonth}
              today={today}
              summary={summary.data}
              deadlines={deadlines}
            />
          </MonthSwipeArea>
          <View className="gap-3 px-4">
            {summary.data && <MonthCaption isEmpty={summary.data.isEmpty} />}
            {deadlines.map((deadline) => (
              <DeadlineNotice key={deadline.date} deadline={deadline} />
            ))}
            <BackupReminder />
          </View>
        </ScrollView>
      )}
      <View className="absolute bottom-3 right-4 flex-row items-center gap-2">
        {month !== currentMonth && (
          <Chip label={calendar.today} onPress={() => showMonth(currentMonth)} />
        )}
        <Pressable
          role="button"
          aria-label={calendar.addTransaction}
          className="h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
          style={{ boxShadow: '0 4px 12px rgba(0, 102, 245, 0.3)' }}
          onPress={() => openTransactionForm({ date: newTransactionDate })}
        >
          <Icon name="add" size={30} tone="on-fill" />
        </Pressable>
      </View>
    </TabScreen>
  )
}
