import type { SqlConnection } from '@/db/sql-connection'

const WRITE_PATTERN = /^\s*(insert|update|delete|create|alter|drop|commit|pragma user_version =)/i
const MIGRATION_SEPARATOR = '--> statement-breakpoint'

/** Awaits `onWrite` after each statement that writes or commits, also those within a migration. */
export function observeWrites(
  connection: SqlConnection,
  onWrite: (sql: string) => void | Promise<void>,
): SqlConnection {
  return {
    async query(sql, parameters) {
      const rows = await connection.query(sql, parameters)
      if (WRITE_PATTERN.test(sql)) await onWrite(sql)
      return rows
    },
    async execute(script) {
      for (const sql of script.split(MIGRATION_SEPARATOR)) {
        await connection.execute(sql)
        if (WRITE_PATTERN.test(sql)) await onWrite(sql)
      }
    },
    close: () => connection.close(),
  }
}
