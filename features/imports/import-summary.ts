import type { DateRange } from '@/lib/dates'
import { applySign, TRANSACTION_TYPES, type TransactionType } from '@/lib/ledger'

import type { ImportRow } from './import-row'

/** Null for no rows. */
export function getDateRange(rows: ImportRow[]): DateRange | null {
  const dates = [...new Set(rows.map((row) => row.content.date))].sort()
  const [startDate] = dates
  return startDate ? { startDate, endDate: dates.at(-1) ?? startDate } : null
}

export function listTypes(rows: ImportRow[]): TransactionType[] {
  return TRANSACTION_TYPES.filter((type) => rows.some((row) => row.content.type === type))
}

/** Exact, with credit notes subtracted. */
export function sumRows(rows: ImportRow[], field: 'supplyAmount' | 'vatAmount'): bigint {
  return rows.reduce(
    (sum, { content }) => sum + BigInt(applySign(content[field], content.isCreditNote)),
    0n,
  )
}
