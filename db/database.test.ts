import { setImmediate } from 'node:timers/promises'

import { describe, expect, it } from 'vitest'

import { createTestContext } from '@/test/test-context'

import { writeInBulk } from './bulk-write'
import type { Database, Executor } from './database'
import { importKeys, undoChunks } from './schema'

async function insertChunk(executor: Executor, content: string): Promise<void> {
  await executor.insert(undoChunks).values({ operation: 'import', content })
}

async function insertChunkThenFail(executor: Executor): Promise<void> {
  await insertChunk(executor, 'rolled back')
  await setImmediate()
  throw new Error('Interrupted')
}

async function insertOrphanKey(executor: Executor): Promise<void> {
  await executor.insert(importKeys).values({ key: 'key', transactionId: 'missing' })
}

async function readContents(database: Database): Promise<string[]> {
  const rows = await database.read(async (executor) => executor.select().from(undoChunks))
  return rows.map(({ content }) => content)
}

const FOREIGN_KEY_ERROR = { cause: { message: 'FOREIGN KEY constraint failed' } }

describe('Database', () => {
  it('rolls back a write that throws', async () => {
    const { database } = await createTestContext()

    await expect(database.write(insertChunkThenFail)).rejects.toThrow('Interrupted')

    expect(await readContents(database)).toEqual([])
  })

  it('keeps a concurrent write when another rolls back', async () => {
    const { database } = await createTestContext()

    await Promise.allSettled([
      database.write(insertChunkThenFail),
      database.write((executor) => insertChunk(executor, 'kept')),
    ])

    expect(await readContents(database)).toEqual(['kept'])
  })

  it('hides an unfinished write from a concurrent read', async () => {
    const { database } = await createTestContext()

    const [, contents] = await Promise.all([
      database.write(insertChunkThenFail).catch(() => undefined),
      setImmediate().then(() => readContents(database)),
    ])

    expect(contents).toEqual([])
  })

  it('runs writes in call order', async () => {
    const { database } = await createTestContext()

    await Promise.all([
      database.write((executor) => setImmediate().then(() => insertChunk(executor, 'first'))),
      database.write((executor) => insertChunk(executor, 'second')),
    ])

    expect(await readContents(database)).toEqual(['first', 'second'])
  })

  it('enforces foreign keys', async () => {
    const { database } = await createTestContext()

    await expect(database.write(insertOrphanKey)).rejects.toMatchObject(FOREIGN_KEY_ERROR)
  })
})

describe('writeInBulk', () => {
  it('does not check references', async () => {
    const { database } = await createTestContext()

    await writeInBulk(database, insertOrphanKey)

    expect(await database.read(async (executor) => executor.$count(importKeys))).toBe(1)
  })

  it('enforces foreign keys for a concurrent write, even after a failure', async () => {
    const { database } = await createTestContext()

    const [, concurrentWrite] = await Promise.allSettled([
      writeInBulk(database, insertChunkThenFail),
      database.write(insertOrphanKey),
    ])

    expect(concurrentWrite).toMatchObject({ status: 'rejected', reason: FOREIGN_KEY_ERROR })
  })
})
