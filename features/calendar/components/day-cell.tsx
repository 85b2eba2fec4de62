import { router } from 'expo-router'
import { Text as NativeText, Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text, TONE_CLASSES } from '@/components/ui/text'
import { isWorkingDay } from '@/features/filing/deadlines'
import { useI18n } from '@/lib/i18n'
import type { TransactionType } from '@/lib/ledger'
import { measureAmountWidth } from '@/lib/text-width'
import { floorFontSize, useFontScale } from '@/lib/use-font-scale'

const SUM_FONT_SIZE = 11
const SUM_MARGIN = 8

interface DaySumProps {
  type: TransactionType
  amount: bigint | undefined
  cellWidth: number
}

/**
 * Sales always take the first line and purchases the second, so colour is not the only signal.
 * The cell's width is known, which spares 60 sums the measuring pass of AmountText.
 */
function DaySum({ type, amount, cellWidth }: DaySumProps) {
  const { formatCompactWon } = useI18n()
  const fullFontSize = SUM_FONT_SIZE * useFontScale()
  const lineHeight = Math.round(fullFontSize * 1.4)
  if (amount === undefined) return <View style={{ height: lineHeight }} />

  const text = formatCompactWon(amount)
  const fittingFontSize = (cellWidth - SUM_MARGIN) / measureAmountWidth(text)
  const fontSize = floorFontSize(Math.min(fullFontSize, fittingFontSize))
  return (
    <NativeText
      numberOfLines={1}
      allowFontScaling={false}
      className={`font-strong ${TONE_CLASSES[type]}`}
      style={{ fontSize, lineHeight }}
    >
      {text}
    </NativeText>
  )
}

interface DayCellProps {
  date: string
  width: number
  salesSupply: bigint | undefined
  purchaseSupply: bigint | undefined
  isToday: boolean
  /** Leaves out the two lines for the sums. */
  isCondensed: boolean
  deadlineTitle: string | undefined
}

export function DayCell({
  date,
  width,
  salesSupply,
  purchaseSupply,
  isToday,
  isCondensed,
  deadlineTitle,
}: DayCellProps) {
  const { messages, formatDate, formatWon, formatCompactWon } = useI18n()
  const dayNumber = Number(date.slice(8))
  const shownSums = [salesSupply, purchaseSupply].filter((sum) => sum !== undefined)
  const label = [
    formatDate(date, 'dayTitle'),
    isToday && messages.calendar.today,
    salesSupply !== undefined && `${messages.ledger.sales} ${formatWon(salesSupply)}`,
    purchaseSupply !== undefined && `${messages.ledger.purchases} ${formatWon(purchaseSupply)}`,
    deadlineTitle,
    // Voice control finds a button by the text that it shows.
    [dayNumber, ...shownSums.map(formatCompactWon)].join(' · '),
  ]

  function getNumberStyle() {
    if (isToday) return { fill: 'bg-primary', tone: 'on-fill' } as const
    if (deadlineTitle) return { fill: 'bg-warning-muted', tone: 'warning' } as const
    return {
      fill: 'bg-transparent',
      tone: isWorkingDay(date) ? 'foreground' : 'muted-foreground',
    } as const
  }
  const { fill, tone } = getNumberStyle()

  return (
    <Pressable
      role="button"
      aria-label={label.filter(Boolean).join(', ')}
      testID={`day-${date}`}
      className="min-h-12 min-w-0 flex-1 items-center rounded-control py-1.5 active:bg-muted"
      onPress={() => router.navigate(`/day/${date}`)}
    >
      <View className={`h-7 w-7 items-center justify-center rounded-full ${fill}`}>
        <Text
          isStrong={isToday || deadlineTitle !== undefined}
          tone={tone}
          maxFontSizeMultiplier={1.2}
        >
          {dayNumber}
        </Text>
        {deadlineTitle !== undefined && (
          <View className="absolute -right-2 -top-0.5">
            <Icon name="flag" size={12} tone="warning" />
          </View>
        )}
      </View>
      {!isCondensed && <DaySum type="sale" amount={salesSupply} cellWidth={width} />}
      {!isCondensed && <DaySum type="purchase" amount={purchaseSupply} cellWidth={width} />}
    </Pressable>
  )
}
