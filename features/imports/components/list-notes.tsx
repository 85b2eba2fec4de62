import { View } from 'react-native'

import { Icon, type IconName } from '@/components/ui/icon'
import { Text, type Tone } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { formatNumber } from '@/lib/won'

import type { ImportList } from '../layouts/read-list'
import type { TotalsCheck } from '../layouts/stated-totals'

const MAX_LISTED_ROW_COUNT = 12

const NOTE_STYLES = {
  success: { icon: 'checkmark-circle', tone: 'sale' },
  info: { icon: 'information-circle-outline', tone: 'muted-foreground' },
  warning: { icon: 'warning', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>

export function Note({ kind, text }: { kind: keyof typeof NOTE_STYLES; text: string }) {
  const { icon, tone } = NOTE_STYLES[kind]
  return (
    <View className="flex-row items-start gap-1.5">
      <Icon name={icon} size={16} tone={tone} />
      <Text size="caption" tone={tone} className="flex-1">
        {text}
      </Text>
    </View>
  )
}

function TotalsNote({ check }: { check: TotalsCheck }) {
  const { messages, formatWon } = useI18n()
  const { ledger } = messages
  const labels = messages.imports.preview
  if (check.status !== 'mismatched') {
    return check.status === 'matched' ? (
      <Note kind="success" text={labels.totalsMatched} />
    ) : (
      <Note kind="info" text={labels.totalsAbsent} />
    )
  }
  const { field, statedValue, readValue } = check
  const label = { ...ledger, amount: ledger.total, rowCount: labels.rowCountLabel }[field]
  const formatValue = field === 'rowCount' ? formatNumber : formatWon
  const text = labels.totalsMismatched(label, formatValue(statedValue), formatValue(readValue))
  return <Note kind="warning" text={text} />
}

interface ListNotesProps {
  list: ImportList
  skippedSheetNames: string[]
}

/** Whether the list agrees with its own totals, and what of the file is left out or shortened. */
export function ListNotes({ list, skippedSheetNames }: ListNotesProps) {
  const labels = useI18n().messages.imports.preview
  const { problems, summaryRowNumbers, shortenedRowNumbers } = list

  function formatRowNumbers(rowNumbers: number[]): string {
    const hiddenCount = rowNumbers.length - MAX_LISTED_ROW_COUNT
    const listed = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ')
    return hiddenCount > 0 ? listed + labels.andMore(hiddenCount) : listed
  }

  return (
    <View className="gap-1.5 px-4 py-2.5">
      <TotalsNote check={list.totalsCheck} />
      {problems.length > 0 && <Note kind="warning" text={labels.unreadableRows(problems.length)} />}
      {skippedSheetNames.length > 0 && (
        <Note kind="warning" text={labels.skippedSheets(skippedSheetNames.join(', '))} />
      )}
      {shortenedRowNumbers.length > 0 && (
        <Note kind="info" text={labels.shortenedRows(formatRowNumbers(shortenedRowNumbers))} />
      )}
      {summaryRowNumbers.length > 0 && (
        <Note kind="info" text={labels.summaryRows(formatRowNumbers(summaryRowNumbers))} />
      )}
    </View>
  )
}
