import { unzipSync, zipSync } from 'fflate'

import { RefusalError } from '../file-refusal'
import { BYTES_PER_MEGABYTE, MAX_UNPACKED_MEGABYTES } from '../import-limits'
import { assertArchiveRowCount } from './row-count'

const WORKBOOK_PART = /^xl\/workbook\.|^content\.xml$/
const ENCRYPTION_FLAG_OFFSET = 6

/** Reads the archive's directory, and inflates nothing. */
function listEntries(bytes: Uint8Array): { name: string; originalSize: number }[] {
  const entries: { name: string; originalSize: number }[] = []
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry)
      return false
    },
  })
  return entries
}

/**
 * Checks the limits of an `.xlsx` file, and returns it as an uncompressed archive. SheetJS's own
 * inflater has no size limit, and can loop forever on damaged data.
 */
export function inflateArchive(bytes: Uint8Array): Uint8Array {
  if ((bytes[ENCRYPTION_FLAG_OFFSET] ?? 0) & 1) throw new RefusalError('passwordProtected')
  const entries = listEntries(bytes)
  const unpackedBytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0)
  if (unpackedBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new RefusalError('tooLargeUnpacked')
  }
  if (!entries.some(({ name }) => WORKBOOK_PART.test(name))) throw new RefusalError('unknownLayout')

  const parts = unzipSync(bytes)
  assertArchiveRowCount(parts)
  return zipSync(parts, { level: 0 })
}
