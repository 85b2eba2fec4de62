import { unzipSync, zipSync } from 'fflate'

import { RefusalError } from '../file-refusal'
import { BYTES_PER_MEGABYTE, MAX_SHEET_ROW_COUNT, MAX_UNPACKED_MEGABYTES } from '../import-limits'

const WORKBOOK_PART = /^xl\/workbook\.|^content\.xml$/
const WORKSHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/
const ROW_END_TAG = Array.from('</row>', (character) => character.charCodeAt(0))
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

/** Counts end tags, without decoding the XML. */
function hasTooManyRows(xml: Uint8Array): boolean {
  let rowCount = 0
  let matchedLength = 0
  for (let index = 0; index < xml.length && rowCount <= MAX_SHEET_ROW_COUNT; index += 1) {
    matchedLength = xml[index] === ROW_END_TAG[matchedLength] ? matchedLength + 1 : 0
    if (matchedLength === ROW_END_TAG.length) rowCount += 1
  }
  return rowCount > MAX_SHEET_ROW_COUNT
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
  for (const [name, content] of Object.entries(parts)) {
    if (WORKSHEET_PART.test(name) && hasTooManyRows(content)) throw new RefusalError('tooManyRows')
  }
  return zipSync(parts, { level: 0 })
}
