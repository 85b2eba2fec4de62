import { ListRow } from '@/components/data/list-row'
import { Card } from '@/components/layout/card'
import { useI18n } from '@/lib/i18n'

import { openGroupTransactions, openInvoiceSummary } from '../filing-routes'
import { addGroupTotals } from '../transaction-groups'
import type { Worksheet } from '../worksheet'

const OMITTED_GROUPS = [
  { group: 'exemptSales', icon: 'leaf-outline' },
  { group: 'omittedPurchases', icon: 'remove-circle-outline' },
] as const

/** The invoice summary, and the transactions that are on no line. */
export function RelatedCard({ worksheet: { totals, range } }: { worksheet: Worksheet }) {
  const { messages, formatWon } = useI18n()
  const { filing, ledger } = messages

  return (
    <Card isDivided>
      <ListRow
        icon="people-outline"
        title={filing.invoiceSummary}
        description={filing.invoiceSummaryDetail}
        onPress={() => openInvoiceSummary(range)}
      />
      {OMITTED_GROUPS.map(({ group, icon }) => {
        const { transactionCount, supplyAmount } = addGroupTotals(totals, group)
        if (transactionCount === 0) return null
        return (
          <ListRow
            key={group}
            icon={icon}
            title={filing.groups[group]}
            description={`${formatWon(supplyAmount)} · ${ledger.transactionCount(transactionCount)}`}
            onPress={() => openGroupTransactions({ ...range, group })}
          />
        )
      })}
    </Card>
  )
}
