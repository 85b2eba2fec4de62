import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Platform } from 'react-native'

import { getBackupFileName } from './backup-file-name'
import { readBackupText, type FileServices, type PickedFile } from './files'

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

/**
 * iOS hands over a copy in the temporary directory, which is moved to the cache directory.
 * Android hands over the user's own document, which must stay where it is.
 */
async function toPickedFile(file: File): Promise<PickedFile> {
  const { name, size } = file
  if (Platform.OS === 'ios') {
    const directory = getCacheDirectory()
    directory.create({ idempotent: true })
    await file.move(new File(directory, randomUUID()))
  }
  return { name, byteCount: size, readBytes: () => file.bytes() }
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
