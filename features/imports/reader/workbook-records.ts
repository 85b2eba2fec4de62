/**
 * Checks the records of an `.xls` workbook ([MS-XLS]). After a damaged record length SheetJS takes
 * cell data for records, and never returns from one that passes for a formula.
 */

import { CFB } from '@e965/xlsx'

import { RefusalError } from '../file-refusal'

const RECORD_HEADER_BYTES = 4
const RECORD_TYPES = { end: 0x000a, filePassword: 0x002f }
const BIFF8_BEGIN_TYPE = 0x0809
/** The others switch SheetJS to an older format, in which it misreads what follows. */
const BEGIN_RECORD_TYPES = [BIFF8_BEGIN_TYPE, 0x0009, 0x0209, 0x0409]
/** Some writers leave the version at 0. */
const BIFF8_VERSIONS = [0x0600, 0]
const FORMULA_RECORD_TYPES = [0x0006, 0x0206, 0x0406]
/** In a formula record, the offset of the expression's length. The expression follows it. */
const EXPRESSION_LENGTH_OFFSET = 20

function findWorkbookStream(bytes: Uint8Array): Uint8Array | null {
  const entry: { content: ArrayLike<number> } | null = CFB.find(
    CFB.read(bytes, { type: 'array' }),
    'Workbook',
  )
  return entry && new Uint8Array(entry.content)
}

/** Throws RefusalError, or RangeError for a record that runs past the end of the stream. */
export function assertIntactRecords(bytes: Uint8Array): void {
  const stream = findWorkbookStream(bytes)
  if (!stream) return
  const view = new DataView(stream.buffer)
  const readInteger = (offset: number) => view.getUint16(offset, true)

  let offset = 0
  let openSectionCount = 0
  const isAtSection = () =>
    offset + 1 < stream.length && BEGIN_RECORD_TYPES.includes(readInteger(offset))
  // Padding may follow the last section.
  while (openSectionCount > 0 || isAtSection()) {
    const type = readInteger(offset)
    const length = readInteger(offset + 2)
    offset += RECORD_HEADER_BYTES
    if (type === RECORD_TYPES.filePassword) throw new RefusalError('passwordProtected')
    if (BEGIN_RECORD_TYPES.includes(type)) {
      const isBiff8 = type === BIFF8_BEGIN_TYPE && BIFF8_VERSIONS.includes(readInteger(offset))
      if (!isBiff8) throw new RefusalError('damaged')
      openSectionCount += 1
    }
    if (type === RECORD_TYPES.end) openSectionCount -= 1

    const isFormula = FORMULA_RECORD_TYPES.includes(type)
    const expressionEnd = isFormula
      ? EXPRESSION_LENGTH_OFFSET + 2 + readInteger(offset + EXPRESSION_LENGTH_OFFSET)
      : 0
    if (type === 0 || expressionEnd > length) throw new RefusalError('damaged')
    offset += length
  }
}
