import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { readFileSync } from 'node:fs'

import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'

import { createTemporaryDirectory, listIntegrityErrors, readDatabaseState } from './database-files'
import { OPERATION_NAMES, OPERATIONS } from './operations'
import { recordReferenceRun, type ReferenceRun } from './reference-run'

const CHILD_ARGUMENTS = [
  '--import=tsx',
  '--import=./bench/sql-loader.ts',
  'test/faults/kill-child.ts',
]

const directory = createTemporaryDirectory()
afterAll(directory.remove)

describe.each(OPERATION_NAMES)('a process killed during %s', { concurrent: true }, (name) => {
  let reference: ReferenceRun
  beforeAll(async () => {
    reference = await recordReferenceRun(name, directory)
  })

  /** Returns the path of the file that the killed process left. */
  async function killAfterWrite(writeNumber: number): Promise<string> {
    const path = directory.copyFile(reference.initialPath)
    const child = spawn(process.execPath, [...CHILD_ARGUMENTS, name, path, String(writeNumber)], {
      stdio: 'inherit',
    })
    const [, signal] = await once(child, 'exit')
    expect(signal).toBe('SIGKILL')
    return path
  }

  async function reopenDatabase(path: string) {
    const connection = openNodeSqliteConnection(path)
    expect(await listIntegrityErrors(connection)).toEqual([])
    return connection
  }

  it('leaves the old data after the first write', async () => {
    const connection = await reopenDatabase(await killAfterWrite(1))

    expect(reference.oldStates).toContainEqual(await readDatabaseState(connection))
  })

  it('can run again after half of the writes', async () => {
    const connection = await reopenDatabase(
      await killAfterWrite(Math.ceil(reference.writeCount / 2)),
    )
    expect(reference.oldStates).toContainEqual(await readDatabaseState(connection))

    await OPERATIONS[name].run(connection)

    expect(await readDatabaseState(connection)).toEqual(reference.finalState)
  })

  it('rolls back the pages that reached the file before the commit', async () => {
    const path = await killAfterWrite(reference.writeCount - 1)
    const spilledBytes = readFileSync(path)

    const connection = await reopenDatabase(path)

    expect(await readDatabaseState(connection)).toEqual(reference.oldStates.at(-1))
    expect(readFileSync(path).equals(spilledBytes)).toBe(false)
  })

  it('leaves the new data after the commit', async () => {
    const connection = await reopenDatabase(await killAfterWrite(reference.writeCount))

    expect(await readDatabaseState(connection)).toEqual(reference.finalState)
  })
})
