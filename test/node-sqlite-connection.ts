import { DatabaseSync } from 'node:sqlite'

import type { SqlConnection, SqlValue } from '@/db/sql-connection'

/** Real SQLite for tests and benchmarks: in memory, or in the file at `path`. */
export function openNodeSqliteConnection(path = ':memory:'): SqlConnection {
  // Foreign keys start disabled, as they do on a phone.
  const database = new DatabaseSync(path, { enableForeignKeyConstraints: false })
  return {
    async query(sql, parameters) {
      const statement = database.prepare(sql)
      statement.setReturnArrays(true)
      return statement.all(...parameters) as unknown as SqlValue[][]
    },
    execute: async (sql) => database.exec(sql),
    close: async () => database.close(),
  }
}
