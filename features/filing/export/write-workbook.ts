import { utils, write, type CellObject, type ColInfo } from '@e965/xlsx'

import type { CellValue, Sheet } from './accountant-sheets'

const NUMBER_FORMAT = '#,##0'
const MIN_COLUMN_WIDTH = 8
const MAX_COLUMN_WIDTH = 48

/** In an .xlsx string, `_x0041_` means `A` unless its underscore is escaped. */
function escapeText(text: string): string {
  return text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')
}

/** Text is never a formula. A sum that a double cannot hold exactly is written as text. */
function createCell(value: CellValue): CellObject | null {
  if (value === null) return null
  return typeof value !== 'string' && Number.isSafeInteger(Number(value))
    ? { t: 'n', v: Number(value), z: NUMBER_FORMAT }
    : { t: 's', v: escapeText(String(value)) }
}

/** In Latin characters. Hangul is twice as wide, and a number gains separators. */
function measureCellWidth(value: CellValue): number {
  if (typeof value === 'string') return value.replace(/[^ -~]/g, '  ').length + 2
  return Math.ceil(String(value).length * 1.4) + 2
}

function measureColumns(rows: CellValue[][]): ColInfo[] {
  const widths: number[] = []
  for (const row of rows) {
    row.forEach((value, index) => {
      widths[index] = Math.max(widths[index] ?? MIN_COLUMN_WIDTH, measureCellWidth(value))
    })
  }
  return widths.map((width) => ({ wch: Math.min(width, MAX_COLUMN_WIDTH) }))
}

export function writeWorkbook(sheets: Sheet[]): Uint8Array {
  const workbook = utils.book_new()
  for (const { name, rows } of sheets) {
    const cells = rows.map((row) => row.map(createCell))
    const sheet = utils.aoa_to_sheet(cells, { dense: true })
    sheet['!cols'] = measureColumns(rows)
    utils.book_append_sheet(workbook, sheet, name)
  }
  // Without bookSST, text is written as the cached result of a formula.
  return new Uint8Array(
    write(workbook, { type: 'array', bookType: 'xlsx', bookSST: true, compression: true }),
  )
}
