/**
 * SQLite writes the JSON, so that one string for each chunk crosses the native bridge instead of
 * one value for each column of each row.
 */

import { getTableColumns, is, SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Executor } from '@/db/database'
import { counterparties, importKeys, transactions, vatPeriods, vatReturns } from '@/db/schema'
import { VAT_RETURN_DEFAULTS } from '@/features/filing/vat-return-schema'
import { TAX_DETAIL_DEFAULTS } from '@/features/transactions/transaction-schema'

import {
  BACKUP_FORMAT,
  BACKUP_LISTS,
  BACKUP_VERSION,
  RECORDS_PER_CHUNK,
  type BackupList,
} from './backup-format'

type ChunkListener = (chunk: string) => unknown

interface ListSource {
  table: SQLiteTable
  columns: Record<string, SQLiteColumn | SQL>
  /** The fields beyond the original format. Each is left out where it has this value. */
  defaults: Record<string, string | number | boolean | null>
}

const { id, name, lastUsedAt, useCount, businessNumber } = counterparties

const importKeyList = sql`json((
  select json_group_array(${importKeys.key}) from ${importKeys}
  where ${importKeys.transactionId} = ${transactions.id} having count(*) > 0
))`

const LIST_SOURCES: Record<BackupList, ListSource> = {
  transactions: {
    table: transactions,
    columns: { ...getTableColumns(transactions), importKeys: importKeyList },
    defaults: { ...TAX_DETAIL_DEFAULTS, importKeys: null },
  },
  counterparties: {
    table: counterparties,
    columns: { id, name, lastUsedAt, useCount, businessNumber },
    defaults: { businessNumber: null },
  },
  periods: { table: vatPeriods, columns: getTableColumns(vatPeriods), defaults: {} },
  vatReturns: {
    table: vatReturns,
    columns: getTableColumns(vatReturns),
    defaults: VAT_RETURN_DEFAULTS,
  },
}

function toJsonValue(column: SQLiteColumn | SQL): SQLiteColumn | SQL {
  if (is(column, SQL)) return column
  if (column.dataType === 'boolean') return sql`json(iif(${column}, 'true', 'false'))`
  if (column.dataType !== 'custom') return column

  // A bigint stored as text: a number where JSON.parse reads it exactly, and a string beyond that.
  const value = sql`cast(${column} as integer)`
  const limit = Number.MAX_SAFE_INTEGER
  return sql`iif(${value} between ${-limit} and ${limit}, ${value}, ${column})`
}

function buildRecordJson({ columns, defaults }: ListSource): SQL {
  const requiredPairs: SQL[] = []
  const optionalPairs: SQL[] = []
  for (const [key, column] of Object.entries(columns)) {
    const value = toJsonValue(column)
    const defaultValue = typeof defaults[key] === 'boolean' ? Number(defaults[key]) : defaults[key]
    if (defaultValue === undefined) requiredPairs.push(sql`${key}, ${value}`)
    else if (defaultValue === null) optionalPairs.push(sql`${key}, ${value}`)
    else optionalPairs.push(sql`${key}, iif(${column} = ${defaultValue}, null, ${value})`)
  }
  const buildObject = (pairs: SQL[]) => sql`json_object(${sql.join(pairs, sql`, `)})`
  // json_patch skips the null members of its second argument.
  return sql`json_patch(${buildObject(requiredPairs)}, ${buildObject(optionalPairs)})`
}

/** Emits the records in insertion order, one a line, which is the order that a restore keeps. */
async function emitRecords(executor: Executor, source: ListSource, emit: ChunkListener) {
  const record = buildRecordJson(source)
  let previousRowId = 0
  for (;;) {
    const [lines, lastRowId] = await executor.get<[string | null, number]>(sql`
      select group_concat(record, ',' || char(10)), max(row_id) from (
        select ${record} as record, rowid as row_id from ${source.table}
        where rowid > ${previousRowId} order by rowid limit ${RECORDS_PER_CHUNK}
      )`)
    if (lines === null) return
    await emit(`${previousRowId === 0 ? '' : ','}\n${lines}`)
    previousRowId = lastRowId
  }
}

/**
 * Emits pieces of text whose concatenation is a version 1 backup. The first piece is the JSON of
 * the format, the version and `header`, without its closing brace.
 */
export async function emitBackup(
  executor: Executor,
  header: { exportedAt: string },
  emit: ChunkListener,
): Promise<void> {
  const hasVatReturns = (await executor.$count(vatReturns)) > 0

  await emit(
    JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...header }).slice(0, -1),
  )
  for (const list of BACKUP_LISTS) {
    if (list === 'vatReturns' && !hasVatReturns) continue
    await emit(`,\n"${list}":[`)
    await emitRecords(executor, LIST_SOURCES[list], emit)
    await emit(']')
  }
  await emit('}\n')
}

export async function serializeBackup(executor: Executor, exportedAt: string): Promise<string> {
  const chunks: string[] = []
  await emitBackup(executor, { exportedAt }, (chunk) => chunks.push(chunk))
  return chunks.join('')
}
