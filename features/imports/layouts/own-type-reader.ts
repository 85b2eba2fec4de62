import type { TransactionType } from '@/lib/ledger'

import type { OptionGetter, Table } from './layout'
import { parseTypeLabel } from './own-vocabulary'
import { RowReader } from './row-reader'
import { isBlankCell, normalizeLabel, type Cell } from './sheet'

/** Null when the cells name both directions, or neither. */
function findNamedType(cells: Cell[]): TransactionType | null {
  const text = cells.map(normalizeLabel).join()
  return parseTypeLabel(text.match(/매[출입]|sales|purchases/g)?.join() ?? '')
}

/**
 * Returns the function that tells a sale from a purchase: by the row's own cell, else by a heading
 * above it, else by the headers, title or sheet name, else by asking.
 */
export function createTypeReader(
  table: Table,
  getOption: OptionGetter,
): (row: RowReader) => TransactionType {
  const readTypeCell = (row: RowReader) => parseTypeLabel(row.readLabel('type'))
  // A 구분 column may hold something else, such as the means of payment.
  if (table.bodyRows.some((row) => readTypeCell(new RowReader(table, row)))) {
    return (row) => {
      const type = readTypeCell(row)
      if (!type) throw row.createError('unknownType', 'type')
      return type
    }
  }

  const titleCells = table.titleRows.flatMap((row) => row.cells)
  const tableType = findNamedType([...table.headers, table.sheetName, ...titleCells])
  const headings = table.bodyRows.flatMap(({ rowNumber, cells }) => {
    const type = cells.filter((cell) => !isBlankCell(cell)).length === 1 && findNamedType(cells)
    return type ? [{ rowNumber, type }] : []
  })
  return (row) =>
    headings.findLast(({ rowNumber }) => rowNumber < row.rowNumber)?.type ??
    tableType ??
    getOption('type')
}
