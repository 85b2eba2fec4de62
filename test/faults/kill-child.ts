/** Runs an operation and is killed after its Nth write. Arguments: operation, database path, N. */

import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'

import { observeWrites } from './observed-connection'
import { OPERATIONS, type OperationName } from './operations'

async function runUntilKilled(name: OperationName, path: string, lastWriteNumber: number) {
  const connection = openNodeSqliteConnection(path)
  let writeCount = 0
  await OPERATIONS[name].run(
    observeWrites(connection, async () => {
      writeCount += 1
      if (writeCount === lastWriteNumber) process.kill(process.pid, 'SIGKILL')
      // With one cached page, uncommitted pages spill into the file. A restore enlarges the cache.
      await connection.execute('PRAGMA cache_size = 1')
    }),
  )
}

const [name, path = '', lastWriteNumber] = process.argv.slice(2)
void runUntilKilled(name as OperationName, path, Number(lastWriteNumber))
