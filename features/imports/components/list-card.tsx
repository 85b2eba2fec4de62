import { useMemo } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/layout/card'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { useScreenSize } from '@/lib/use-screen-size'

import type { ListOptions } from '../import-row'
import { getDateRange, listTypes } from '../import-summary'
import type { ImportList } from '../layouts/read-list'
import type { ImportSource } from '../read-files'
import { ListNotes } from './list-notes'
import { ListQuestions } from './list-questions'

interface ListCardProps {
  source: ImportSource
  list: ImportList
  options: ListOptions
  onChangeOptions(options: ListOptions): void
}

export function getSourceName({ fileName, table, hasSiblings }: ImportSource): string {
  return hasSiblings ? `${fileName} · ${table.sheetName}` : fileName
}

/** One file, or one sheet of it: what it is, what it covers and what it leaves open. */
export function ListCard({ source, list, options, onChangeOptions }: ListCardProps) {
  const { messages, formatDate } = useI18n()
  const labels = messages.imports.preview
  const { isNarrow } = useScreenSize()
  const { rows, askedOptions } = list
  const range = useMemo(() => getDateRange(rows), [rows])
  const isTypeOpen = askedOptions.includes('type') && options.type === null
  const typeLabels = (isTypeOpen ? [] : listTypes(rows)).map((type) => messages.ledger[`${type}s`])
  const startText = range ? formatDate(range.startDate, 'medium') : ''
  const endText = range ? formatDate(range.endDate, 'medium') : ''
  const dates = startText === endText ? startText : labels.dateRange(startText, endText)

  return (
    <Card isDivided>
      <View className="flex-row items-center gap-3 px-4 py-3">
        {!isNarrow && <IconTile name="document-attach-outline" />}
        <View className="min-w-0 flex-1">
          <Text role="heading" isStrong>
            {[labels.layouts[list.layoutName], ...typeLabels].join(' · ')}
          </Text>
          <Text size="caption" tone="muted-foreground">
            {[dates, labels.rowCount(rows.length)].filter(Boolean).join(' · ')}
          </Text>
          <Text size="caption" tone="muted-foreground" numberOfLines={1} ellipsizeMode="middle">
            {getSourceName(source)}
          </Text>
        </View>
      </View>
      <ListNotes list={list} skippedSheetNames={source.skippedSheetNames} />
      {askedOptions.length > 0 && (
        <ListQuestions askedOptions={askedOptions} options={options} onChange={onChangeOptions} />
      )}
    </Card>
  )
}
