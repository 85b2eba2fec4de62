import { between, sql, type SQL } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { DateRange } from '@/lib/dates'
import { parseNameQuery } from '@/lib/names'

import { counterparties, transactions } from './schema'

/** The exact sum of a transaction amount, with credit notes subtracted. 0 over no rows. */
export function sumSigned(column: SQLiteColumn): SQL<bigint> {
  const signedAmount = sql`case when ${transactions.isCreditNote} then -${column} else ${column} end`
  return sql`cast(coalesce(sum(${signedAmount}), 0) as text)`.mapWith(BigInt)
}

export function isInDateRange({ startDate, endDate }: DateRange): SQL {
  return between(transactions.date, startDate, endDate)
}

/** Like `inArray`, with one bound value however long the list is. */
export function isInList(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`
}

/** Uses instr, so that `%` and `_` are ordinary characters. */
export function matchesCounterpartyName(typedText: string): SQL {
  const { field, text } = parseNameQuery(typedText)
  return sql`instr(${counterparties[field]}, ${text}) > 0`
}
