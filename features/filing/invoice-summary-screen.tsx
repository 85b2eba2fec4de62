import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { FlatList, View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { QueryFallback } from '@/components/data/query-fallback'
import { Divider } from '@/components/layout/card'
import { StackScreen } from '@/components/layout/stack-screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { createOptions } from '@/components/ui/option'
import { useServiceQuery } from '@/db/use-service'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { addTotals } from '@/features/transactions/totals'
import { formatBusinessNumber } from '@/lib/business-number'
import type { DateRange } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { TRANSACTION_TYPES, type TransactionType } from '@/lib/ledger'

import { FigureHeader, FigureRow, useFigureColumns } from './components/figure-row'
import type { CounterpartyTotals } from './filing-repository'
import { openGroupTransactions, parseRangeParams } from './filing-routes'
import { readInvoiceSummary } from './filing-service'
import { INVOICE_GROUPS } from './transaction-groups'
import { useRangeText } from './use-range-text'

interface SummaryTableProps {
  rows: CounterpartyTotals[]
  onOpen(counterpartyId: string | null): void
}

function SummaryTable({ rows, onOpen }: SummaryTableProps) {
  const { filing, ledger } = useI18n().messages
  const totals = addTotals(rows)
  // The rows are sorted by amount, so the widest figures are at the ends or in the total.
  const widestRows = [totals, ...rows.slice(0, 1), ...rows.slice(-1)]
  const layout = useFigureColumns([
    { title: ledger.supply, amounts: widestRows.map((row) => row.supplyAmount) },
    { title: ledger.vat, amounts: widestRows.map((row) => row.vatAmount) },
  ])
  const counterpartyCount = rows.filter((row) => row.counterpartyId !== null).length

  function renderRow({ item }: { item: CounterpartyTotals }) {
    const businessNumber = item.businessNumber && formatBusinessNumber(item.businessNumber)
    return (
      <FigureRow
        label={item.counterpartyName ?? ledger.noCounterparty}
        caption={[filing.invoiceCount(item.transactionCount), businessNumber]
          .filter(Boolean)
          .join(' · ')}
        layout={layout}
        figures={[item.supplyAmount, item.vatAmount]}
        onOpen={() => onOpen(item.counterpartyId)}
      />
    )
  }

  return (
    <FlatList
      className="flex-1"
      contentContainerClassName="px-4 pb-6"
      data={rows}
      keyExtractor={(row) => row.counterpartyId ?? ''}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={7}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View className="overflow-hidden rounded-card bg-muted">
          <FigureHeader title={ledger.counterparty} layout={layout} />
          <Divider />
          <FigureRow
            isTotal
            label={ledger.total}
            caption={`${filing.counterpartyCount(counterpartyCount)} · ${filing.invoiceCount(totals.transactionCount)}`}
            layout={layout}
            figures={[totals.supplyAmount, totals.vatAmount]}
          />
        </View>
      }
    />
  )
}

function InvoiceSummary({ range }: { range: DateRange }) {
  const { filing, ledger } = useI18n().messages
  const [type, setType] = useState<TransactionType>('sale')
  const query = useServiceQuery(['invoice-summary', type, range], (context) =>
    readInvoiceSummary(context, type, range),
  )
  const rows = query.isError ? undefined : query.data

  function openInvoices(counterpartyId: string | null) {
    const group = INVOICE_GROUPS[type]
    openGroupTransactions({ ...range, group, counterpartyId: counterpartyId ?? '' })
  }

  return (
    <StackScreen title={filing.invoiceSummary} subtitle={useRangeText(range)}>
      <View className="px-4 py-3">
        <SegmentedControl
          label={filing.invoiceType}
          options={createOptions(TRANSACTION_TYPES, {
            sale: ledger.sales,
            purchase: ledger.purchases,
          })}
          value={type}
          onChange={setType}
        />
      </View>
      {!rows && <QueryFallback query={query} />}
      {rows?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={filing.noInvoices}
          description={filing.noInvoicesDetail}
        />
      )}
      {rows && rows.length > 0 && <SummaryTable key={type} rows={rows} onOpen={openInvoices} />}
    </StackScreen>
  )
}

/** 세금계산서합계표: the tax invoices of a return, summed for each counterparty. */
export function InvoiceSummaryScreen() {
  const range = parseRangeParams(useLocalSearchParams<Partial<Record<keyof DateRange, string>>>())
  return range ? <InvoiceSummary range={range} /> : <NotFoundScreen />
}
