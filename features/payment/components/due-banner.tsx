import { Notice } from '@/components/data/notice'
import { findDueReturn } from '@/features/filing/deadlines'
import type { ReturnKey } from '@/features/filing/return-keys'
import { useDeadlineText } from '@/features/filing/use-deadline-text'
import { useVatReturns } from '@/features/filing/use-vat-returns'
import { useI18n } from '@/lib/i18n'
import { getPeriodId, type Period } from '@/lib/periods'

interface DueBannerProps {
  today: string
  shownPeriod: Period
  onOpen(key: ReturnKey): void
}

function DueNotice({ dueReturn, onPress }: { dueReturn: ReturnKey; onPress(): void }) {
  const { filing, payment } = useI18n().messages
  const { dueDate, daysLeft } = useDeadlineText(dueReturn, false)
  return (
    <Notice
      tint="warning"
      icon="alarm-outline"
      title={payment.dueBanner(filing.returnName(dueReturn.period, dueReturn.kind))}
      description={[dueDate, daysLeft].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  )
}

/** Leads to the return that is due, unless the result card already shows its deadline. */
export function DueBanner({ today, shownPeriod, onOpen }: DueBannerProps) {
  const { data: records } = useVatReturns()
  const dueReturn = records && findDueReturn(records, today)
  if (!dueReturn) return null

  const isShown =
    dueReturn.kind === 'final' && getPeriodId(dueReturn.period) === getPeriodId(shownPeriod)
  return isShown ? null : <DueNotice dueReturn={dueReturn} onPress={() => onOpen(dueReturn)} />
}
