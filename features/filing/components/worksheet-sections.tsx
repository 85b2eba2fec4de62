import { Notice } from '@/components/data/notice'
import { Section } from '@/components/layout/section'
import { Text } from '@/components/ui/text'
import type { VatReturn } from '@/db/schema'
import { useI18n } from '@/lib/i18n'

import { explainDifference } from '../estimate-difference'
import type { FilingSources, Worksheet } from '../worksheet'
import { AdjustmentsCard } from './adjustments-card'
import { DifferenceCard } from './difference-card'
import { LineTable } from './line-table'
import { RelatedCard } from './related-card'

interface WorksheetSectionsProps {
  sources: FilingSources
  worksheet: Worksheet
  onChange(choices: VatReturn): void
}

export function WorksheetSections({ sources, worksheet, onChange }: WorksheetSectionsProps) {
  const { filing, ledger } = useI18n().messages
  return (
    <>
      {!sources.figures.autoSync && (
        <Notice tint="warning" title={filing.manualMode} description={filing.manualModeDetail} />
      )}
      {worksheet.totals.length === 0 && (
        <Notice title={filing.noTransactions} description={filing.noTransactionsDetail} />
      )}
      <LineTable title={ledger.sales} section="sales" worksheet={worksheet} />
      <LineTable title={ledger.purchases} section="purchases" worksheet={worksheet} />
      <LineTable title={filing.settlement} section="settlement" worksheet={worksheet} />
      <Section title={filing.adjustments}>
        <AdjustmentsCard
          returnKey={worksheet.key}
          choices={worksheet.choices}
          onChange={onChange}
        />
      </Section>
      <Section title={filing.comparison}>
        <DifferenceCard
          difference={explainDifference(sources, worksheet)}
          returnTax={worksheet.lines[30].tax}
        />
      </Section>
      <Section title={filing.besideReturn}>
        <RelatedCard worksheet={worksheet} />
      </Section>
      <Text size="caption" tone="muted-foreground" className="text-center">
        {filing.disclaimer}
      </Text>
    </>
  )
}
