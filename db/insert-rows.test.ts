import { describe, expect, it } from 'vitest'

import { createTestContext } from '@/test/test-context'

import { insertRows } from './insert-rows'
import { undoChunks } from './schema'

async function insertAndRead(contents: string[]): Promise<string[]> {
  const { database } = await createTestContext()
  const rows = contents.map((content, id) => ({ id, operation: 'import' as const, content }))
  return database.write(async (executor) => {
    await insertRows(executor, undoChunks, rows)
    return (await executor.select().from(undoChunks)).map(({ content }) => content)
  })
}

describe('insertRows', () => {
  it('inserts nothing for no rows', async () => {
    expect(await insertAndRead([])).toEqual([])
  })

  it('stores text that looks like JSON or SQL as it is', async () => {
    const contents = ['null', '007', '{"a": [1]}', "'); --", '"\\\n', '한빛 🧾']

    expect(await insertAndRead(contents)).toEqual(contents)
  })

  it('inserts more rows than fit in one statement', async () => {
    const contents = Array.from({ length: 4001 }, (_, index) => String(index))

    expect(await insertAndRead(contents)).toEqual(contents)
  })
})
