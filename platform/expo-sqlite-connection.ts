import { openDatabaseAsync } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '@/db/sql-connection'

const DATABASE_NAME = 'mirisem.db'

export async function openExpoSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME)
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql)
      try {
        const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters)
        return (await result.getAllAsync()) as SqlValue[][]
      } finally {
        // Finalizing fails only by repeating the statement's error, which it would replace.
        await statement.finalizeAsync().catch(() => undefined)
      }
    },
    execute: (sql) => database.execAsync(sql),
    close: () => database.closeAsync(),
  }
}
