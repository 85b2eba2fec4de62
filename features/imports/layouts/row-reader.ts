import type { ProblemCause, RowProblem } from '../import-row'
import { parseAmountCell, roundToWon } from './amount-cell'
import { isAmbiguousDate, parseDateCell } from './date-cell'
import type { Field, Table } from './layout'
import { formatCellAddress, isBlankCell, normalizeLabel } from './sheet'
import type { Cell, SheetRow } from './sheet'

const MAX_QUOTED_LENGTH = 40
const VAT_RATE = 0.1
const BUSINESS_NUMBER = /^(\d{3})[-\s]?(\d{2})[-\s]?(\d{5})$/

export class RowError extends Error {
  readonly problem: RowProblem

  constructor(problem: RowProblem) {
    super(`Row ${problem.rowNumber} is unreadable with cause ${problem.cause}`)
    this.problem = problem
  }
}

/** Null unless the cell holds exactly ten digits: anything else may be a resident number. */
export function parseBusinessNumber(cell: Cell): string | null {
  const match = BUSINESS_NUMBER.exec(String(cell ?? '').trim())
  return match && match.slice(1).join('')
}

/** Reads the cells of one row by field. A cell that cannot be read throws RowError. */
export class RowReader {
  private readonly table: Table
  private readonly row: SheetRow

  constructor(table: Table, row: SheetRow) {
    this.table = table
    this.row = row
  }

  get rowNumber(): number {
    return this.row.rowNumber
  }

  createError(cause: ProblemCause, field?: Field): RowError {
    const { rowNumber } = this
    const columnIndex = field && this.table.columns[field]
    const text = this.readTextAt(columnIndex).slice(0, MAX_QUOTED_LENGTH)
    const cell =
      columnIndex === undefined
        ? null
        : { address: formatCellAddress(columnIndex, rowNumber), text }
    return new RowError({ rowNumber, cause, cell })
  }

  getCell(field: Field): Cell {
    return this.row.cells[this.table.columns[field] ?? -1]
  }

  readTextAt(columnIndex: number | undefined): string {
    return String(this.row.cells[columnIndex ?? -1] ?? '').trim()
  }

  readText(field: Field): string {
    return this.readTextAt(this.table.columns[field])
  }

  readLabel(field: Field): string {
    const cell = this.getCell(field)
    return cell === undefined ? '' : normalizeLabel(cell)
  }

  readBusinessNumber(field: Field): string | null {
    return parseBusinessNumber(this.getCell(field))
  }

  readDate(parseCell = parseDateCell): string {
    const cell = this.getCell('date')
    const date = parseCell(cell, this.table.usesDate1904)
    if (date) return date
    if (isBlankCell(cell)) throw this.createError('missingDate', 'date')
    throw this.createError(isAmbiguousDate(cell) ? 'ambiguousDate' : 'invalidDate', 'date')
  }

  /** Null when the cell is empty, or the table has no such column. */
  readExactAmount(field: Field): number | null {
    const amount = parseAmountCell(this.getCell(field))
    if (typeof amount === 'string') throw this.createError(amount, field)
    // A cell that shows 10% holds 0.1.
    if (amount === VAT_RATE) throw this.createError('invalidAmount', field)
    return amount
  }

  readAmount(field: Field): number | null {
    const amount = this.readExactAmount(field)
    return amount === null ? null : roundToWon(amount)
  }

  readRequiredAmount(field: Field): number {
    const amount = this.readAmount(field)
    if (amount === null) throw this.createError('missingAmount', field)
    return amount
  }

  /** Without the hyphens and leading zeros, which saving the file again may drop. */
  readApprovalNumber(): string {
    const text = this.readText('approvalNumber')
    const approvalNumber = text.replace(/[-\s'"=]/g, '').toLowerCase()
    // A spreadsheet that took it for a number has rounded it to 2.02607E+23.
    if (!/^[0-9a-z*]+$/.test(approvalNumber)) {
      throw this.createError('invalidApprovalNumber', 'approvalNumber')
    }
    return approvalNumber.replace(/^0+/, '')
  }
}
