import type { PickedFile } from '@/platform/files'

import { RefusalError, type FileRefusal } from './file-refusal'
import { BYTES_PER_MEGABYTE, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './import-limits'
import type { ProgressListener } from './import-repository'
import type { Table } from './layouts/layout'

export interface ImportSource {
  fileName: string
  table: Table
  /** Whether the file gave several tables, which their sheet names then tell apart. */
  hasSiblings: boolean
  /** On a file's first table only. */
  skippedSheetNames: string[]
}

export interface ReadFiles {
  sources: ImportSource[]
  refusals: FileRefusal[]
}

async function readFile(file: PickedFile): Promise<ImportSource[]> {
  if (file.byteCount > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) throw new RefusalError('tooLarge')
  const { readTables } = await import('./reader/read-tables')
  const bytes = await file.readBytes().catch(() => {
    throw new RefusalError('inaccessible')
  })
  const { tables, skippedSheetNames } = readTables(bytes)
  return tables.map((table, index) => ({
    fileName: file.name,
    table,
    hasSiblings: tables.length > 1,
    skippedSheetNames: index === 0 ? skippedSheetNames : [],
  }))
}

function countRows(sources: ImportSource[]): number {
  return sources.reduce((sum, { table }) => sum + table.bodyRows.length, 0)
}

/** A file that is refused does not stop the others. The row limit is for all of them together. */
export async function readFiles(
  files: PickedFile[],
  onProgress?: ProgressListener,
): Promise<ReadFiles> {
  const sources: ImportSource[] = []
  const refusals: FileRefusal[] = []
  for (const [index, file] of files.entries()) {
    await onProgress?.((index + 0.5) / files.length)
    try {
      const fileSources = await readFile(file)
      if (sources.length > 0 && countRows([...sources, ...fileSources]) > MAX_ROW_COUNT) {
        throw new RefusalError('tooManyRows')
      }
      sources.push(...fileSources)
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error
      refusals.push({ fileName: file.name, cause: error.refusalCause, subject: error.subject })
    }
  }
  return { sources, refusals }
}
