import { Mutex } from 'async-mutex'
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import { migrateDatabase } from './migrate'
import { runInTransaction, type SqlConnection } from './sql-connection'

/** The handle that repositories run their queries on. */
export type Executor = Omit<SqliteRemoteDatabase, 'transaction'>

/**
 * One connection has no isolation, so `read` and `write` run one at a time, in call order.
 * Calling either from inside `work` deadlocks: pass the executor on instead.
 */
export interface Database {
  read<Result>(work: (executor: Executor) => Promise<Result>): Promise<Result>
  /** Runs `work` in one transaction, which rolls back when it throws. */
  write<Result>(work: (executor: Executor) => Promise<Result>): Promise<Result>
}

/** Migrates the database. A failure leaves its data as it was. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection)
  // After the migrations, because rebuilding a table would cascade its deletes.
  await connection.execute('PRAGMA foreign_keys = ON')

  const executor = drizzle(async (sql, parameters, method) => {
    const rows = await connection.query(sql, parameters)
    // For get(), Drizzle expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows }
  })
  const mutex = new Mutex()

  return {
    read: (work) => mutex.runExclusive(() => work(executor)),
    write: (work) => mutex.runExclusive(() => runInTransaction(connection, () => work(executor))),
  }
}
