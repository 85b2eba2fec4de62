import { read, type CellObject, type ParsingOptions, type WorkSheet } from '@e965/xlsx'

import { isBlankCell, type Cell, type Sheet, type SheetRow } from '../layouts/sheet'

/** Excel's own limit. A damaged cell reference can claim far more. */
const MAX_ROW_NUMBER = 1_048_576
const MAX_COLUMN_COUNT = 256

/** Values only. Dates stay serial numbers, because a Date depends on the time zone. */
export const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellDates: false,
  cellFormula: false,
  cellHTML: false,
  cellText: false,
}

function getCellValue(cell: CellObject | undefined): Cell {
  // The value of an error cell is its numeric code, which must not pass for an amount.
  if (cell?.t === 'e') return '#ERROR'
  const value = cell?.v
  return value === undefined || typeof value === 'number' ? value : String(value)
}

function listRows(worksheet: WorkSheet | undefined): SheetRow[] {
  const rows: SheetRow[] = []
  const cellRows: (CellObject[] | undefined)[] = worksheet?.['!data'] ?? []
  cellRows.slice(0, MAX_ROW_NUMBER).forEach((cellObjects = [], index) => {
    const cells = cellObjects.slice(0, MAX_COLUMN_COUNT).map(getCellValue)
    if (!cells.every(isBlankCell)) rows.push({ rowNumber: index + 1, cells })
  })
  return rows
}

/** @param content the bytes of a binary workbook, or the text of an HTML or XML one */
export function readWorkbookSheets(content: Uint8Array | string): Sheet[] {
  const type = typeof content === 'string' ? 'string' : 'array'
  const workbook = read(content, { ...PARSING_OPTIONS, type })
  const usesDate1904 = Boolean(workbook.Workbook?.WBProps?.date1904)
  return workbook.SheetNames.map((name) => {
    const worksheet = workbook.Sheets[name]
    // SheetJS leaves out a sheet that it failed to parse.
    if (!worksheet) throw new Error('A sheet in SheetNames is missing from Sheets')
    return { name, rows: listRows(worksheet), usesDate1904 }
  })
}
