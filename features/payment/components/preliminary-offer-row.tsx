import { Pressable, View } from 'react-native'

import { Text } from '@/components/ui/text'
import { useServiceQuery } from '@/db/use-service'
import { readPreliminaryOffer } from '@/features/filing/filing-service'
import { useI18n } from '@/lib/i18n'
import { getPeriodId, getPreviousPeriod, type Period } from '@/lib/periods'
import { MAX_AMOUNT } from '@/lib/vat'

interface PreliminaryOfferRowProps {
  period: Period
  preliminaryPaid: number
  onAccept(amount: number): void
}

/** Suggests an amount while the preliminary tax field is empty. Only a tap fills it in. */
export function PreliminaryOfferRow({
  period,
  preliminaryPaid,
  onAccept,
}: PreliminaryOfferRowProps) {
  const { messages, formatWon } = useI18n()
  const { payment, ledger } = messages
  const { data: offer } = useServiceQuery(
    ['preliminary-offer', getPeriodId(period)],
    (context) => readPreliminaryOffer(context, period),
    { enabled: preliminaryPaid === 0 },
  )
  if (!offer || preliminaryPaid !== 0 || offer.amount > BigInt(MAX_AMOUNT)) return null

  const previousName = ledger.periodName(getPreviousPeriod(period))
  if (offer.amount === 0n) {
    return (
      <Text size="caption" tone="muted-foreground" className="px-4 pb-1 pt-2">
        {payment.noNotice(previousName)}
      </Text>
    )
  }

  const formatTitle =
    offer.source === 'preliminaryReturn' ? payment.preliminaryReturnTax : payment.expectedNotice
  const title = formatTitle(formatWon(offer.amount))
  const description = payment.offerSources[offer.source](previousName)
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${description} ${payment.useOffer}`}
      onPress={() => onAccept(Number(offer.amount))}
      className="mx-2 mt-2 min-h-11 flex-row items-center gap-3 rounded-control bg-sale-muted px-2 py-2 active:opacity-70"
    >
      <View className="flex-1">
        <Text size="label" isStrong>
          {title}
        </Text>
        <Text size="caption" tone="muted-foreground">
          {description}
        </Text>
      </View>
      <Text isStrong tone="sale" className="px-1">
        {payment.useOffer}
      </Text>
    </Pressable>
  )
}
