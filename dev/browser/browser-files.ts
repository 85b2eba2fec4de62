import { getBackupFileName } from '@/platform/backup-file-name'
import { readBackupText, type FileServices, type PickedFile } from '@/platform/files'

const exportUrls: string[] = []

function createExportUrl(content: BlobPart): string {
  const url = URL.createObjectURL(new Blob([content]))
  exportUrls.push(url)
  return url
}

function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click()
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    byteCount: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  }
}

function pickFiles(multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', multiple })
    input.onchange = () => resolve(Array.from(input.files ?? [], toPickedFile))
    input.oncancel = () => resolve([])
    input.click()
  })
}

/** A download stands in for the share sheet. */
export const browserFileServices: FileServices = {
  backupStore: {
    write: async (json) => createExportUrl(json),
    async pick() {
      const [file] = await pickFiles(false)
      return file ? readBackupText(file) : null
    },
    share: async (url) => downloadFile(url, getBackupFileName(new Date())),
  },
  spreadsheetStore: {
    pick: () => pickFiles(true),
    share: async (fileName, bytes) => downloadFile(createExportUrl(bytes.slice()), fileName),
  },
  async deleteCachedFiles() {
    exportUrls.splice(0).forEach((url) => URL.revokeObjectURL(url))
  },
}
