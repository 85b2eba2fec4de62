import { View } from 'react-native'

import { Card } from '@/components/layout/card'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { formatNumber } from '@/lib/won'

import { BACKUP_LISTS, type BackupList, type RecordCounts } from '../backup-format'

const ALWAYS_LISTED: BackupList[] = ['transactions', 'counterparties']
const COUNT_COLUMN_CLASS = 'min-w-[20%] text-right'

interface RecordCountTableProps {
  currentCounts: RecordCounts
  nextCounts: RecordCounts
}

/** What the phone holds now, beside what it will hold. */
export function RecordCountTable({ currentCounts, nextCounts }: RecordCountTableProps) {
  const { lists, countColumns } = useI18n().messages.backup
  const visibleLists = BACKUP_LISTS.filter(
    (list) => ALWAYS_LISTED.includes(list) || currentCounts[list] + nextCounts[list] > 0,
  )

  return (
    <Card isDivided className="my-1">
      <View aria-hidden className="flex-row justify-end gap-1 bg-muted px-2 py-2">
        {[countColumns.current, countColumns.next].map((label) => (
          <Text
            key={label}
            size="caption"
            isStrong
            tone="muted-foreground"
            className={COUNT_COLUMN_CLASS}
          >
            {label}
          </Text>
        ))}
      </View>
      {visibleLists.map((list) => {
        const currentCount = formatNumber(currentCounts[list])
        const nextCount = formatNumber(nextCounts[list])
        return (
          <View
            key={list}
            accessible
            role="group"
            aria-label={`${lists[list]}: ${countColumns.current} ${currentCount}, ${countColumns.next} ${nextCount}`}
            className="flex-row items-center gap-1 px-2 py-2"
          >
            <Text size="label" className="flex-1">
              {lists[list]}
            </Text>
            <Text size="label" tone="muted-foreground" className={COUNT_COLUMN_CLASS}>
              {currentCount}
            </Text>
            <Text size="label" isStrong className={COUNT_COLUMN_CLASS}>
              {nextCount}
            </Text>
          </View>
        )
      })}
    </Card>
  )
}
