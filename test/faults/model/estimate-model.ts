/** What the calendar and the VAT Payment tab must show. */

import { listHalfYearMonths, selectMonths, sumField, type Entry, type Ledger } from './entry'

function sumSupply(entries: Entry[], type: Entry['type']): bigint {
  return sumField(
    entries.filter((entry) => entry.type === type),
    'supply',
  )
}

function sumEstimatedEntries(entries: Entry[]) {
  const included = entries
    .filter(({ category }) => category === 'taxable')
    .filter(({ type, evidence }) => !(type === 'purchase' && evidence === 'none'))
  return {
    salesSupply: sumSupply(included, 'sale'),
    purchaseSupply: sumSupply(included, 'purchase'),
    includedCount: included.length,
    excludedCount: entries.length - included.length,
  }
}

export function getExpectedMonth(ledger: Ledger, month: string) {
  const entries = selectMonths(ledger, [month])
  const sumsByDate: Record<string, Partial<Record<Entry['type'], bigint>>> = {}
  for (const { date, type, supply } of entries) {
    const daySums = (sumsByDate[date] ??= {})
    daySums[type] = (daySums[type] ?? 0n) + supply
  }
  const sums = sumEstimatedEntries(entries)
  return {
    month,
    sumsByDate,
    salesSupply: sumSupply(entries, 'sale'),
    purchaseSupply: sumSupply(entries, 'purchase'),
    netVat: sums.salesSupply / 10n - sums.purchaseSupply / 10n,
    isEmpty: entries.length === 0,
  }
}

export function getExpectedEstimate(ledger: Ledger, periodId: string) {
  const months = listHalfYearMonths(periodId)
  const sums = sumEstimatedEntries(selectMonths(ledger, months))
  const record = ledger.periods[periodId]
  const isManual = record?.autoSync === false
  const outputTax = (isManual ? (record.manualSalesSupply ?? 0n) : sums.salesSupply) / 10n
  const inputTax = (isManual ? (record.manualPurchaseSupply ?? 0n) : sums.purchaseSupply) / 10n
  return {
    sums,
    months: months.map((month) => {
      const entries = selectMonths(ledger, [month])
      return { month, sale: sumSupply(entries, 'sale'), purchase: sumSupply(entries, 'purchase') }
    }),
    outputTax,
    inputTax,
    taxBeforePreliminary: outputTax - inputTax,
    netTax: outputTax - inputTax - BigInt(record?.preliminaryPaid ?? 0),
  }
}
