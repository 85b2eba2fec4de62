import { beforeEach, describe, expect, it, vi } from 'vitest'

import { nativeFileServices } from './native-files'

const PICKED_URI = 'picked/backup.json'

const { contentByUri, Platform } = vi.hoisted(() => ({
  contentByUri: new Map<string, string>(),
  Platform: { OS: 'ios' },
}))

vi.mock('react-native', () => ({ Platform }))
vi.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }))
vi.mock('expo-sharing', () => ({}))
vi.mock('expo-file-system', () => {
  class Directory {
    uri: string
    exists = true
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`
    }
    create() {}
    list() {
      const uris = [...contentByUri.keys()].filter((uri) => uri.startsWith(this.uri))
      return uris.map((uri) => new File(this, uri.slice(this.uri.length + 1)))
    }
    delete() {
      for (const uri of contentByUri.keys()) if (uri.startsWith(this.uri)) contentByUri.delete(uri)
    }
  }
  class File extends Directory {
    static pickFileAsync = async () => ({ result: new File({ uri: 'picked' }, 'backup.json') })
    size = 2
    bytes = async () => Buffer.from(contentByUri.get(this.uri) ?? '')
    write = async (content: string) => contentByUri.set(this.uri, content)
    async copy(directory: Directory) {
      await new File(directory, 'backup.json').write(contentByUri.get(this.uri) ?? '')
    }
    async move(directory: Directory) {
      await this.copy(directory)
      this.delete()
    }
  }
  return { Directory, File, Paths: { cache: { uri: 'cache' } } }
})

beforeEach(() => {
  contentByUri.clear()
  contentByUri.set(PICKED_URI, '{}')
})

describe('nativeFileServices', () => {
  it.each(['ios', 'android'])('reads a picked backup on %s', async (os) => {
    Platform.OS = os

    expect(await nativeFileServices.backupStore.pick()).toBe('{}')
  })

  it('deletes the copy that the iOS picker made', async () => {
    Platform.OS = 'ios'
    await nativeFileServices.backupStore.pick()

    await nativeFileServices.deleteCachedFiles()

    expect([...contentByUri.keys()]).toEqual([])
  })

  it("keeps the user's own document on Android", async () => {
    Platform.OS = 'android'
    await nativeFileServices.backupStore.pick()

    await nativeFileServices.deleteCachedFiles()

    expect([...contentByUri.keys()]).toEqual([PICKED_URI])
  })

  it('deletes an exported backup', async () => {
    const uri = await nativeFileServices.backupStore.write('{}')

    await nativeFileServices.deleteCachedFiles()

    expect(contentByUri.has(uri)).toBe(false)
  })
})
