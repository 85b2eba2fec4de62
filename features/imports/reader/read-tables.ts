/** The entry of the spreadsheet libraries. Import it dynamically, so that start-up skips them. */

import { RefusalError } from '../file-refusal'
import { MAX_ROW_COUNT, MAX_SHEET_ROW_COUNT } from '../import-limits'
import { assertUnambiguous, findTable } from '../layouts/find-table'
import type { Table } from '../layouts/layout'
import type { Sheet } from '../layouts/sheet'
import { hasTotalLabel } from '../layouts/stated-totals'
import { assertIntactCompoundFile } from './compound-file'
import { assertMarkupRowCount, ITEM_SHEET_NAME } from './row-count'
import { decodeText, readTextSheet } from './text-sheet'
import { removeFormulas } from './workbook-records'
import { readWorkbookSheets } from './workbook-sheets'
import { inflateArchive } from './zip-archive'

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]
/** Some sites serve an HTML table or SpreadsheetML under the name `.xls`. */
const MARKUP_START = /^\s*<(\?xml|!doctype|html|meta|table)/i

export interface FileTables {
  tables: Table[]
  /** Sheets with content that none of the tables came from. */
  skippedSheetNames: string[]
}

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}

function readSheets(bytes: Uint8Array): Sheet[] {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbookSheets(inflateArchive(bytes))
    if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
      assertIntactCompoundFile(bytes)
      return readWorkbookSheets(removeFormulas(bytes))
    }
    const text = decodeText(bytes)
    if (!MARKUP_START.test(text)) return [readTextSheet(text)]
    assertMarkupRowCount(text)
    return readWorkbookSheets(text.trimStart())
  } catch (error) {
    if (error instanceof RefusalError) throw error
    // The libraries throw plain errors, and some plain strings.
    const isEncrypted = /password|encrypt/i.test(String(error))
    throw new RefusalError(isEncrypted ? 'passwordProtected' : 'damaged')
  }
}

/** A total row after the last permitted row does not count. */
function hasTooManyRows(tables: Table[]): boolean {
  const rows = tables.flatMap((table) => table.bodyRows)
  return rows.length > MAX_SHEET_ROW_COUNT || !rows.slice(MAX_ROW_COUNT).every(hasTotalLabel)
}

/**
 * A workbook of the user's own may have a sheet for each month. Any other gives one table.
 * @throws RefusalError
 */
export function readTables(bytes: Uint8Array): FileTables {
  const sheets = readSheets(bytes).filter((sheet) => sheet.rows.length > 0)
  if (sheets.length === 0) throw new RefusalError('empty')

  const foundTables = sheets.map(findTable).filter((table) => table !== null)
  const [firstTable] = foundTables
  if (!firstTable) throw new RefusalError('unknownLayout')
  const candidates = firstTable.layout.name === 'ownSpreadsheet' ? foundTables : [firstTable]
  const tables = candidates.filter((table) => table.bodyRows.length > 0)
  if (tables.length === 0) throw new RefusalError('noRows')
  if (hasTooManyRows(tables)) throw new RefusalError('tooManyRows')
  tables.forEach(assertUnambiguous)

  const coveredNames = [ITEM_SHEET_NAME, ...candidates.map((table) => table.sheetName)]
  const otherNames = sheets.map(({ name }) => name).filter((name) => !coveredNames.includes(name))
  // The other sheets of the app's export are sums of its transactions.
  return { tables, skippedSheetNames: firstTable.layout.name === 'appExport' ? [] : otherNames }
}
