import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { getBackupFileName } from './backup-file-name'
import { BackupTooLargeError, MAX_BACKUP_BYTES, type FileServices } from './files'

const XLSX_TYPE = {
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  UTI: 'org.openxmlformats.spreadsheetml.sheet',
}
const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' }

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports')
}

async function writeExport(fileName: string, content: string | Uint8Array): Promise<string> {
  const file = new File(getExportDirectory(), fileName)
  file.create({ intermediates: true, overwrite: true })
  await file.write(content)
  return file.uri
}

// The pickers filter by no MIME type, because Android reports `.json` as octet-stream.
export const nativeFileServices: FileServices = {
  backupStore: {
    write: (json) => writeExport(getBackupFileName(new Date()), json),
    async pick() {
      const { result: file } = await File.pickFileAsync({ multipleFiles: false })
      if (!file) return null
      if (file.size > MAX_BACKUP_BYTES) throw new BackupTooLargeError(file.size)
      return file.text()
    },
    share: (uri) => shareAsync(uri, JSON_TYPE),
  },
  spreadsheetStore: {
    async pick() {
      const { result: files } = await File.pickFileAsync({ multipleFiles: true })
      return (files ?? []).map((file) => ({
        name: file.name,
        byteCount: file.size,
        readBytes: () => file.bytes(),
      }))
    },
    share: async (fileName, bytes) => shareAsync(await writeExport(fileName, bytes), XLSX_TYPE),
  },
  async deleteCachedFiles() {
    const directory = getExportDirectory()
    if (directory.exists) directory.delete()
  },
}
