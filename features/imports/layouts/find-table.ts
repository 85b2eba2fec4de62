import { RefusalError } from '../file-refusal'
import { HEADER_SEARCH_ROW_COUNT } from '../import-limits'
import { exemptInvoiceLayout, taxInvoiceLayout } from './invoice-layout'
import type { Table } from './layout'
import { appExportLayout, ownSpreadsheetLayout } from './own-layout'
import { cardPurchaseLayout, cardSalesLayout, cashReceiptLayout } from './receipt-layouts'
import { normalizeLabel, type Sheet } from './sheet'

/** The most specific first: the headers of a Hometax list also fit the last layout. */
const LAYOUTS = [
  taxInvoiceLayout,
  exemptInvoiceLayout,
  cardPurchaseLayout,
  cashReceiptLayout,
  cardSalesLayout,
  appExportLayout,
  ownSpreadsheetLayout,
]

const SCALED_UNIT = /단위:?(천|만|백만)원/

/** Null when no row near the top of the sheet is a known header. */
export function findTable({ name, rows, usesDate1904 }: Sheet): Table | null {
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const headers = Array.from(row.cells, normalizeLabel)
    for (const layout of LAYOUTS) {
      const columns = layout.findColumns(headers)
      if (!columns) continue
      const titleRows = rows.slice(0, index)
      const bodyRows = rows.slice(index + 1)
      return { layout, sheetName: name, usesDate1904, titleRows, headers, columns, bodyRows }
    }
  }
  return null
}

/** Refuses a spreadsheet of the user's own whose every row would be misread. */
export function assertUnambiguous({ layout, headers, columns, titleRows }: Table): void {
  if (layout !== ownSpreadsheetLayout) return
  const { date, supply, vat, total, amount } = columns
  const repeatedHeader = headers.find(
    (header, index) =>
      [date, supply, vat, total, amount].includes(index) && headers.lastIndexOf(header) !== index,
  )
  if (repeatedHeader) throw new RefusalError('repeatedColumn', repeatedHeader)

  const title = titleRows.map((row) => normalizeLabel(row.cells.join(''))).join()
  if (SCALED_UNIT.test(title)) throw new RefusalError('scaledAmounts')
}
