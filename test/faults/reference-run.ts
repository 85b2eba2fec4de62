import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'

import { readDatabaseState, readPragma, writeLedgerFile } from './database-files'
import type { createTemporaryDirectory, DatabaseState } from './database-files'
import { observeWrites } from './observed-connection'
import { OPERATIONS, type OperationName } from './operations'

export type ReferenceRun = Awaited<ReturnType<typeof recordReferenceRun>>

/** Runs the operation without a fault, on a copy of the file at `initialPath`. */
export async function recordReferenceRun(
  name: OperationName,
  directory: ReturnType<typeof createTemporaryDirectory>,
) {
  const initialPath = directory.createPath()
  await writeLedgerFile(initialPath, OPERATIONS[name].schema)
  const connection = openNodeSqliteConnection(directory.copyFile(initialPath))
  const initialPageCount = await readPragma(connection, 'page_count')
  const initialState = await readDatabaseState(connection)

  const committedStates: DatabaseState[] = []
  let writeCount = 0
  await OPERATIONS[name].run(
    observeWrites(connection, async (sql) => {
      writeCount += 1
      if (sql === 'COMMIT') committedStates.push(await readDatabaseState(connection))
    }),
  )

  const finalState = await readDatabaseState(connection)
  const addedPageCount = (await readPragma(connection, 'page_count')) - initialPageCount
  await connection.close()
  return {
    initialPath,
    writeCount,
    addedPageCount,
    finalState,
    /** The states in which a fault may leave the file. Only migrations commit more than once. */
    oldStates: [
      initialState,
      ...committedStates.filter(({ version }) => version < finalState.version),
    ],
  }
}
