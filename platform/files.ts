export const MAX_BACKUP_BYTES = 100 * 1024 * 1024

export class BackupTooLargeError extends Error {
  constructor(byteCount: number) {
    super(`A backup must be at most ${MAX_BACKUP_BYTES} bytes, received ${byteCount}`)
  }
}

export interface BackupStore {
  /** Writes a new, dated file and returns its URI. */
  write(json: string): Promise<string>
  /**
   * Returns the text of the chosen file, or null when the user cancels.
   * @throws BackupTooLargeError before the file is read, or another error if it is not UTF-8
   */
  pick(): Promise<string | null>
  share(uri: string): Promise<void>
}

export interface PickedFile {
  /** For display only: a file is recognised by its content. */
  name: string
  byteCount: number
  readBytes(): Promise<Uint8Array>
}

export interface SpreadsheetStore {
  /** Returns no files when the user cancels. */
  pick(): Promise<PickedFile[]>
  /** Writes an `.xlsx` file and opens the share sheet. */
  share(fileName: string, bytes: Uint8Array): Promise<void>
}

export interface FileServices {
  backupStore: BackupStore
  spreadsheetStore: SpreadsheetStore
  /** Removes every exported or picked file that is still in the cache. */
  deleteCachedFiles(): Promise<void>
}

/** Decodes strictly: a lenient decoder would turn the names in a CP949 file into U+FFFD. */
export async function readBackupText(file: PickedFile): Promise<string> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupTooLargeError(file.byteCount)
  return new TextDecoder('utf-8', { fatal: true }).decode(await file.readBytes())
}
