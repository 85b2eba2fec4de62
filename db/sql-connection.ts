export type SqlValue = string | number | null

/** The part of a SQLite driver that the app needs. */
export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>
  /** Runs statements that take no parameters. */
  execute(sql: string): Promise<void>
  close(): Promise<void>
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE')
  try {
    const result = await work()
    await connection.execute('COMMIT')
    return result
  } catch (error) {
    // On a full disk SQLite has rolled back already, and ROLLBACK's own error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined)
    throw error
  }
}
