export type Cell = string | number | undefined

export interface SheetRow {
  /** As a spreadsheet program numbers it, from 1. */
  rowNumber: number
  cells: Cell[]
  /** Set when the separators of a text file show that the cells cannot be trusted. */
  defect?: 'extraCells' | 'cutOff'
}

export interface Sheet {
  name: string
  /** The rows that are not empty. */
  rows: SheetRow[]
  /** Whether date serial numbers count from 1904, as in old Mac workbooks. */
  usesDate1904: boolean
}

export function isBlankCell(cell: Cell): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '')
}

const UNIT_SUFFIX = /[([](단위:?)?(원|₩|krw|won)[)\]]$/

/** The form in which headers and labels are compared: no case, spaces or currency unit. */
export function normalizeLabel(cell: Cell): string {
  return String(cell ?? '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_*"\u200b]/g, '')
    .replace(UNIT_SUFFIX, '')
}

/** `A1` for column 0 of row 1. */
export function formatCellAddress(columnIndex: number, rowNumber: number): string {
  let letters = ''
  for (let rest = columnIndex; rest >= 0; rest = Math.floor(rest / 26) - 1) {
    letters = String.fromCharCode(65 + (rest % 26)) + letters
  }
  return letters + rowNumber
}
