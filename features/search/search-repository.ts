import { and, eq, or, sql, type SQL } from 'drizzle-orm'

import type { Executor } from '@/db/database'
import { counterparties, transactions } from '@/db/schema'
import { isInDateRange, matchesCounterpartyName } from '@/db/sql-expressions'
import { extractDigits } from '@/lib/amount-editing'
import type { DateRange } from '@/lib/dates'
import type { TransactionType } from '@/lib/ledger'

/** A field that is absent does not narrow the result. */
export interface SearchFilter {
  text?: string
  type?: TransactionType
  range?: DateRange
  counterpartyId?: string
}

const AMOUNT_PATTERN = /^[-−]?₩?\s*\d[\d,]*\s*원?$/

function matchesAmount(text: string): SQL | undefined {
  const amount = Number(extractDigits(text))
  if (!AMOUNT_PATTERN.test(text.normalize('NFKC')) || !Number.isSafeInteger(amount))
    return undefined
  const { supplyAmount, vatAmount, totalAmount } = transactions
  return sql`${amount} in (${supplyAmount}, ${vatAmount}, ${totalAmount})`
}

/** LIKE ignores the case of Latin letters; its wildcards are escaped. */
function matchesMemo(text: string): SQL {
  const pattern = `%${text.replace(/[%_!]/g, '!$&')}%`
  return sql`${transactions.memo} like ${pattern} escape '!'`
}

function matchesCounterparty(text: string): SQL {
  const ids = sql`select ${counterparties.id} from ${counterparties} where ${matchesCounterpartyName(text)}`
  return sql`${transactions.counterpartyId} in (${ids})`
}

export function buildSearchCondition(filter: SearchFilter): SQL | undefined {
  const { text, type, range, counterpartyId } = filter
  return and(
    type && eq(transactions.type, type),
    range && isInDateRange(range),
    counterpartyId ? eq(transactions.counterpartyId, counterpartyId) : undefined,
    text ? or(matchesAmount(text), matchesMemo(text), matchesCounterparty(text)) : undefined,
  )
}

/** The years that have a transaction, newest first, found with one index seek for each. */
export async function listLedgerYears(executor: Executor): Promise<number[]> {
  const { date } = transactions
  const rows = await executor.values<[string]>(sql`
    with recursive years (year) as (
      select substr(max(${date}), 1, 4) from ${transactions}
      union all
      select (select substr(max(${date}), 1, 4) from ${transactions} where ${date} < year)
      from years where year is not null
    )
    select year from years where year is not null`)
  return rows.map(([year]) => Number(year))
}
