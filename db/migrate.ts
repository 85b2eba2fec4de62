import { migrations } from './migrations'
import { runInTransaction, type SqlConnection } from './sql-connection'

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${migrations.length}, received ${version}`)
  }
}

/** Applies the pending migrations, each in its own transaction. */
export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query('PRAGMA user_version', [])
  const version = Number(row?.[0])
  if (version > migrations.length) throw new NewerDatabaseError(version)

  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue
    await runInTransaction(connection, async () => {
      await connection.execute(migration)
      await connection.execute(`PRAGMA user_version = ${index + 1}`)
    })
  }
}
