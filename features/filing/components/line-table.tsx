import { Card } from '@/components/layout/card'
import { useI18n } from '@/lib/i18n'

import { openGroupTransactions } from '../filing-routes'
import { formatLineNumber, getFormLabel, isTotalLine, LINE_SECTIONS } from '../return-lines'
import type { LineId, LineSection } from '../return-lines'
import { addGroupTotals, isTransactionGroup } from '../transaction-groups'
import type { Worksheet } from '../worksheet'
import { FigureHeader, FigureRow, useFigureColumns } from './figure-row'

interface LineTableProps {
  title: string
  section: LineSection
  worksheet: Worksheet
}

/** Undefined for a line that sums other lines, or that no transaction is on. */
function createOpenHandler({ totals, range }: Worksheet, lineId: LineId) {
  if (!isTransactionGroup(lineId) || addGroupTotals(totals, lineId).transactionCount === 0) return
  return () => openGroupTransactions({ ...range, group: lineId })
}

/** One section of the form, with every line, so that it can be read beside Hometax. */
export function LineTable({ title, section, worksheet }: LineTableProps) {
  const { messages, language } = useI18n()
  const { filing } = messages
  const rows = LINE_SECTIONS[section].map((lineId) => ({ lineId, ...worksheet.lines[lineId] }))
  const amounts = rows.flatMap(({ amount }) => amount ?? [])
  const layout = useFigureColumns([
    ...(amounts.length > 0 ? [{ title: filing.amount, amounts }] : []),
    { title: filing.tax, amounts: rows.map(({ tax }) => tax) },
  ])

  return (
    <Card isDivided>
      <FigureHeader title={title} layout={layout} />
      {rows.map(({ lineId, amount, tax }) => (
        <FigureRow
          key={lineId}
          label={`${formatLineNumber(lineId)} ${filing.lines[lineId]}`}
          caption={language === 'ko' ? undefined : getFormLabel(lineId)}
          layout={layout}
          figures={amount === null ? [tax] : [amount, tax]}
          isTotal={isTotalLine(lineId)}
          taxTestID={`return-line-${lineId}`}
          onOpen={createOpenHandler(worksheet, lineId)}
        />
      ))}
    </Card>
  )
}
