import type { FileServices } from '@/platform/files'

export interface NamedBytes {
  name: string
  bytes: Uint8Array
}

export interface FakeFiles extends FileServices {
  /** The text of each exported backup that is still in the cache, by URI. */
  writtenBackups: Map<string, string>
  /** The text of each backup that reached the share sheet. */
  sharedBackups: string[]
  sharedSpreadsheets: NamedBytes[]
  /** What the next pick returns. Null, or no files, is a cancelled pick. */
  backupToPick: string | null
  spreadsheetsToPick: NamedBytes[]
}

/** Keeps every file in memory. */
export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    writtenBackups: new Map(),
    sharedBackups: [],
    sharedSpreadsheets: [],
    backupToPick: null,
    spreadsheetsToPick: [],
    backupStore: {
      async write(json) {
        const uri = `memory://backup-${files.writtenBackups.size}.json`
        files.writtenBackups.set(uri, json)
        return uri
      },
      pick: async () => files.backupToPick,
      async share(uri) {
        const json = files.writtenBackups.get(uri)
        if (json === undefined) throw new Error(`uri must name a written backup, received ${uri}`)
        files.sharedBackups.push(json)
      },
    },
    spreadsheetStore: {
      pick: async () =>
        files.spreadsheetsToPick.map(({ name, bytes }) => ({
          name,
          byteCount: bytes.length,
          readBytes: async () => bytes,
        })),
      async share(name, bytes) {
        files.sharedSpreadsheets.push({ name, bytes })
      },
    },
    deleteCachedFiles: async () => files.writtenBackups.clear(),
  }
  return files
}
