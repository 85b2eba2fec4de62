import { getTableColumns, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import { splitIntoChunks } from '@/lib/arrays'

import type { Executor } from './database'

const ROWS_PER_STATEMENT = 2000

/**
 * Inserts complete rows in bulk. Each chunk is bound as one JSON string, because Drizzle's
 * builder and the native bridge both cost more per bound value than SQLite does per row.
 */
export async function insertRows<Table extends SQLiteTable>(
  executor: Executor,
  table: Table,
  rows: readonly Table['$inferSelect'][],
): Promise<void> {
  const columns = Object.entries(getTableColumns(table))
  const columnNames = sql.join(
    columns.map(([, column]) => sql.identifier(column.name)),
    sql`, `,
  )
  const selection = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '))
  const toValues = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])))

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const json = JSON.stringify(chunk.map(toValues))
    await executor.run(
      sql`insert into ${table} (${columnNames}) select ${selection} from jsonb_each(${json})`,
    )
  }
}
