import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { isDiskFullError } from '@/db/storage-errors'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'

import {
  createTemporaryDirectory,
  listIntegrityErrors,
  readDatabaseState,
  removePageLimit,
  setFreePageCount,
} from './database-files'
import { OPERATION_NAMES, OPERATIONS } from './operations'
import { recordReferenceRun, type ReferenceRun } from './reference-run'

const directory = createTemporaryDirectory()
afterAll(directory.remove)

describe.each(OPERATION_NAMES)('a full disk during %s', (name) => {
  let reference: ReferenceRun
  beforeAll(async () => {
    reference = await recordReferenceRun(name, directory)
  })

  /** @param fraction the share of the required pages that is free: 1 leaves it one page short */
  async function runOutOfSpace(fraction: number) {
    const path = directory.copyFile(reference.initialPath)
    const connection = openNodeSqliteConnection(path)
    await setFreePageCount(connection, Math.floor((reference.addedPageCount - 1) * fraction))
    await expect(OPERATIONS[name].run(connection)).rejects.toSatisfy(isDiskFullError)
    return { path, connection }
  }

  it.each([0, 0.5, 1])('leaves the old data with %d of the space', async (fraction) => {
    const { path } = await runOutOfSpace(fraction)

    const reopened = openNodeSqliteConnection(path)
    expect(reference.oldStates).toContainEqual(await readDatabaseState(reopened))
    expect(await listIntegrityErrors(reopened)).toEqual([])
  })

  it('succeeds on the same connection once there is space', async () => {
    const { connection } = await runOutOfSpace(0.5)
    await removePageLimit(connection)

    await OPERATIONS[name].run(connection)

    expect(await readDatabaseState(connection)).toEqual(reference.finalState)
  })
})
