/** Prepares the records of an `.xls` workbook ([MS-XLS]) for SheetJS. */

import { CFB } from '@e965/xlsx'

import { RefusalError } from '../file-refusal'

const STREAM_NAME = 'Workbook'
const RECORD_HEADER_BYTES = 4
const RECORD_TYPES = { begin: 0x0809, end: 0x000a, filePassword: 0x002f, pivotView: 0x00e3 }
/** The last three switch SheetJS to an older format, in which it misreads what follows. */
const BEGIN_TYPES = [RECORD_TYPES.begin, 0x0009, 0x0209, 0x0409]
/** Some writers leave the version at 0. */
const BIFF8_VERSIONS = [0x0600, 0]
/** A cell's cached value, then the length of its expression at the offset below. */
const FORMULA_CELL_TYPES = [0x0006, 0x0206, 0x0406]
const EXPRESSION_LENGTH_OFFSET = 20
/** Array and shared formulas, names and external references. None holds a cell's value. */
const EXPRESSION_TYPES = [0x0021, 0x0221, 0x04bc, 0x0018, 0x0218, 0x0017, 0x0023, 0x0223, 0x01ae]

interface WorkbookRecord {
  type: number
  /** Where its data starts. */
  offset: number
  length: number
}

/** Throws RefusalError, or RangeError for a record that runs past the end of the stream. */
function visitRecords(view: DataView, visitRecord: (record: WorkbookRecord) => void): void {
  const readInteger = (offset: number) => view.getUint16(offset, true)
  let offset = 0
  let openSectionCount = 0
  const isAtSection = () =>
    offset + 1 < view.byteLength && BEGIN_TYPES.includes(readInteger(offset))

  // Padding may follow the last section.
  while (openSectionCount > 0 || isAtSection()) {
    const type = readInteger(offset)
    const length = readInteger(offset + 2)
    offset += RECORD_HEADER_BYTES
    if (type === RECORD_TYPES.filePassword) throw new RefusalError('passwordProtected')
    if (type === 0) throw new RefusalError('damaged')
    if (BEGIN_TYPES.includes(type)) {
      const isBiff8 = type === RECORD_TYPES.begin && BIFF8_VERSIONS.includes(readInteger(offset))
      if (!isBiff8) throw new RefusalError('damaged')
      openSectionCount += 1
    }
    if (type === RECORD_TYPES.end) openSectionCount -= 1
    visitRecord({ type, offset, length })
    offset += length
  }
}

/**
 * Checks the record lengths, and returns the file with values in place of formulas. SheetJS parses
 * every expression whatever its options say, and never returns from some damaged ones.
 */
export function removeFormulas(bytes: Uint8Array): Uint8Array {
  const container: unknown = CFB.read(bytes, { type: 'array' })
  const entry: { content: ArrayLike<number> } | null = CFB.find(container, STREAM_NAME)
  if (!entry) return bytes
  const stream = new Uint8Array(entry.content)
  const view = new DataView(stream.buffer)

  let removedCount = 0
  visitRecords(view, ({ type, offset, length }) => {
    if (FORMULA_CELL_TYPES.includes(type)) {
      if (length < EXPRESSION_LENGTH_OFFSET + 2) throw new RefusalError('damaged')
      view.setUint16(offset + EXPRESSION_LENGTH_OFFSET, 0)
      removedCount += 1
    } else if (EXPRESSION_TYPES.includes(type)) {
      // SheetJS skips a record of this type.
      view.setUint16(offset - RECORD_HEADER_BYTES, RECORD_TYPES.pivotView, true)
      removedCount += 1
    }
  })
  if (removedCount === 0) return bytes

  const copy: unknown = CFB.utils.cfb_new()
  CFB.utils.cfb_add(copy, STREAM_NAME, stream)
  return new Uint8Array(CFB.write(copy, { type: 'array' }))
}
