import { useMemo } from 'react'
import { View } from 'react-native'

import { MetricTile } from '@/components/data/metric-tile'
import { ValueRow } from '@/components/data/value-row'
import { Card } from '@/components/layout/card'
import { AmountText } from '@/components/ui/amount-text'
import { useI18n } from '@/lib/i18n'
import { formatNumber } from '@/lib/won'

import { listTypes, sumRows } from '../import-summary'
import type { ImportList } from '../layouts/read-list'
import type { ImportPlan } from '../plan/plan-import'

const COUNT_FONT_SIZE = 22

function sumLists(lists: ImportList[]) {
  const rows = lists.flatMap((list) => list.rows)
  const types = listTypes(rows)
  const supplyByType = (types.length > 1 ? types : []).map((type) => {
    const rowsOfType = rows.filter((row) => row.content.type === type)
    return { type, supply: sumRows(rowsOfType, 'supplyAmount') }
  })
  return { supply: sumRows(rows, 'supplyAmount'), vat: sumRows(rows, 'vatAmount'), supplyByType }
}

/** The counts of the dry run, and the signed sums of every readable row. */
export function PlanTotals({ plan, lists }: { plan: ImportPlan; lists: ImportList[] }) {
  const { messages, formatWon } = useI18n()
  const labels = messages.imports.preview
  const sums = useMemo(() => sumLists(lists), [lists])
  const doubtfulCount = plan.reviews.length + plan.overlaps.length
  const tiles = [
    { testID: 'import-new-count', label: labels.newRows, count: plan.newCount, tint: 'sale' },
    {
      testID: 'import-known-count',
      label: labels.knownRows,
      count: plan.knownCount,
      tint: 'neutral',
    },
    {
      testID: 'import-doubtful-count',
      label: labels.doubtfulRows,
      count: doubtfulCount,
      tint: doubtfulCount > 0 ? 'warning' : 'neutral',
    },
  ] as const

  return (
    <>
      <View className="flex-row gap-2">
        {tiles.map(({ count, ...tile }) => (
          <MetricTile
            key={tile.testID}
            {...tile}
            value={formatNumber(count)}
            fontSize={COUNT_FONT_SIZE}
          />
        ))}
      </View>
      <Card className="py-2">
        <ValueRow label={messages.ledger.supply}>
          <AmountText testID="import-supply">{formatWon(sums.supply)}</AmountText>
        </ValueRow>
        {sums.supplyByType.map(({ type, supply }) => (
          <View key={type} className="pl-3">
            <ValueRow label={labels[`${type}sSupply`]}>
              <AmountText tone={type}>{formatWon(supply)}</AmountText>
            </ValueRow>
          </View>
        ))}
        <ValueRow label={messages.ledger.vat}>
          <AmountText testID="import-vat">{formatWon(sums.vat)}</AmountText>
        </ValueRow>
      </Card>
    </>
  )
}
