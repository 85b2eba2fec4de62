import { View } from 'react-native'

import { ValueRow } from '@/components/data/value-row'
import { Card } from '@/components/layout/card'
import { AmountInput } from '@/components/ui/amount-input'
import { AmountText } from '@/components/ui/amount-text'
import { Icon } from '@/components/ui/icon'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import type { TransactionType } from '@/lib/ledger'

import type { PeriodFigures } from '../estimate'
import type { PeriodOverview } from '../payment-service'
import { getAutoSyncChanges } from '../period-form'
import { MonthChart } from './month-chart'

interface SupplyRowProps {
  label: string
  type: TransactionType
  isLocked: boolean
  calendarSum: bigint
  manualSum: bigint | null
  onChange(sum: bigint | null): void
}

function SupplyRow({ label, type, isLocked, calendarSum, manualSum, onChange }: SupplyRowProps) {
  const { formatWon } = useI18n()
  return (
    <ValueRow label={label}>
      {isLocked ? (
        <View role="group" aria-label={label} className="shrink flex-row items-center gap-1.5">
          <AmountText tone={type}>{formatWon(calendarSum)}</AmountText>
          <Icon name="lock-closed" size={13} />
        </View>
      ) : (
        <AmountInput
          variant="inline"
          label={label}
          tone={type}
          value={manualSum === null ? '' : String(manualSum)}
          onChange={(digits) => onChange(digits === '' ? null : BigInt(digits))}
        />
      )}
    </ValueRow>
  )
}

interface SupplyCardProps {
  overview: PeriodOverview
  /** With the unsaved edits. */
  figures: PeriodFigures
  onChange(changes: Partial<PeriodFigures>): void
}

/** The sales and purchases behind the estimate: from the calendar, or typed. */
export function SupplyCard({ overview, figures, onChange }: SupplyCardProps) {
  const { payment } = useI18n().messages
  const { sums } = overview
  const { autoSync } = figures

  return (
    <Card>
      <SwitchRow
        label={payment.autoSync}
        description={autoSync ? payment.includedCount(sums.includedCount) : payment.manualMode}
        value={autoSync}
        onChange={(isOn) => onChange(getAutoSyncChanges(isOn, overview.figures, sums))}
      />
      <View className={autoSync ? 'gap-0' : 'gap-2 pb-1'}>
        <SupplyRow
          label={payment.salesSupply}
          type="sale"
          isLocked={autoSync}
          calendarSum={sums.salesSupply}
          manualSum={figures.manualSalesSupply}
          onChange={(manualSalesSupply) => onChange({ manualSalesSupply })}
        />
        <SupplyRow
          label={payment.purchaseSupply}
          type="purchase"
          isLocked={autoSync}
          calendarSum={sums.purchaseSupply}
          manualSum={figures.manualPurchaseSupply}
          onChange={(manualPurchaseSupply) => onChange({ manualPurchaseSupply })}
        />
      </View>
      {autoSync && sums.excludedCount > 0 && (
        <Text size="caption" tone="muted-foreground" className="px-4 pt-1">
          {payment.excludedCount(sums.excludedCount)}
        </Text>
      )}
      <MonthChart months={overview.months} />
    </Card>
  )
}
