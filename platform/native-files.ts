import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { getBackupFileName } from './backup-file-name'
import { MAX_BACKUP_BYTES, readBackupText, type FileServices, type PickedFile } from './files'

const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
}
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' }

/** Holds every exported file and picked copy, so that deleting it removes them all. */
function getCacheDirectory(): Directory {
  return new Directory(Paths.cache, 'ledger-files')
}

async function writeExport(fileName: string, content: string | Uint8Array): Promise<string> {
  const file = new File(getCacheDirectory(), fileName)
  file.create({ intermediates: true, overwrite: true })
  await file.write(content)
  return file.uri
}

function describeFile(file: File): PickedFile {
  return { name: file.name, byteCount: file.size, readBytes: () => file.bytes() }
}

/**
 * iOS hands over a temporary copy, which moves to the cache directory. Android hands over the
 * user's own document, whose URI may tell neither its name nor its size, and a copy tells both.
 */
async function toPickedFile(file: File): Promise<PickedFile> {
  // Every reader refuses a file of this size, so it is not worth copying.
  if (Platform.OS === 'android' && file.size > MAX_BACKUP_BYTES) return describeFile(file)

  const directory = new Directory(getCacheDirectory(), randomUUID())
  directory.create({ intermediates: true })
  await (Platform.OS === 'ios' ? file.move(directory) : file.copy(directory))
  const [copy] = directory.list()
  if (!(copy instanceof File)) throw new Error(`No file was copied to ${directory.uri}`)
  return describeFile(copy)
}

// The pickers filter by no MIME type, because Android reports `.json` as octet-stream.
export const nativeFileServices: FileServices = {
  backupStore: {
    write: (json) => writeExport(getBackupFileName(new Date()), json),
    async pick() {
      const { result: file } = await File.pickFileAsync({ multipleFiles: false })
      return file ? readBackupText(await toPickedFile(file)) : null
    },
    share: (uri) => shareAsync(uri, JSON_TYPE),
  },
  spreadsheetStore: {
    async pick() {
      const { result: files } = await File.pickFileAsync({ multipleFiles: true })
      return Promise.all((files ?? []).map(toPickedFile))
    },
    share: async (fileName, bytes) => shareAsync(await writeExport(fileName, bytes), XLSX_TYPE),
  },
  async deleteCachedFiles() {
    const directory = getCacheDirectory()
    if (directory.exists) directory.delete()
  },
}
