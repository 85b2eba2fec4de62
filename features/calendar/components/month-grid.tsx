import { useWindowDimensions, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { listMonthWeeks } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { useScreenSize } from '@/lib/use-screen-size'

import type { MonthSummary } from '../calendar-service'
import { DayCell } from './day-cell'

const SIDE_MARGIN = 6

interface MonthGridProps {
  month: string
  today: string
  summary: MonthSummary | undefined
  deadlines: readonly { date: string; title: string }[]
}

export function MonthGrid({ month, today, summary, deadlines }: MonthGridProps) {
  const { weekdays } = useI18n().messages.calendar
  const cellWidth = (useWindowDimensions().width - 2 * SIDE_MARGIN) / weekdays.length
  const weeks = listMonthWeeks(month)
  const { isShort } = useScreenSize()
  // Where the grid would fill the screen, this brings the hint under an empty month into view.
  const isCondensed = summary?.isEmpty === true && (isShort || weeks.length === 6)

  return (
    <View style={{ paddingHorizontal: SIDE_MARGIN }}>
      <View aria-hidden className="flex-row pb-2">
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            size="caption"
            tone="muted-foreground"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {weekday}
          </Text>
        ))}
      </View>
      {/* Keyed by position, so that a change of month updates the cells without remounting. */}
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} className="flex-row border-t border-border py-0.5">
          {week.map((date, weekday) =>
            date === null ? (
              <View key={weekday} className="flex-1" />
            ) : (
              <DayCell
                key={weekday}
                date={date}
                width={cellWidth}
                salesSupply={summary?.sumsByDate[date]?.sale}
                purchaseSupply={summary?.sumsByDate[date]?.purchase}
                isToday={date === today}
                isCondensed={isCondensed}
                deadlineTitle={deadlines.find((deadline) => deadline.date === date)?.title}
              />
            ),
          )}
        </View>
      ))}
    </View>
  )
}
