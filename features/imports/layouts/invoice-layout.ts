import type { TaxCategory, TransactionType } from '@/lib/ledger'
import { calculateAmountsWithVat } from '@/lib/vat'

import { hasColumns, matchColumns, type Columns, type Layout, type Table } from './layout'
import { parseBusinessNumber, RowReader } from './row-reader'
import { normalizeLabel } from './sheet'

const ALIASES = {
  date: ['작성일자', '작성일'],
  approvalNumber: ['승인번호', '국세청승인번호'],
  supplierNumber: ['공급자사업자등록번호', '공급자등록번호', '공급자사업자번호'],
  buyerNumber: ['공급받는자사업자등록번호', '공급받는자등록번호', '공급받는자사업자번호'],
  total: ['합계금액', '합계'],
  supply: ['공급가액'],
  vat: ['세액', '부가세'],
  category: ['전자세금계산서종류', '전자계산서종류', '세금계산서종류', '종류'],
  evidence: ['전자세금계산서분류', '전자계산서분류', '분류'],
  memo: ['품목명', '품명'],
}

function findInvoiceColumns(headers: string[], hasVatColumn: boolean): Columns | null {
  const columns = matchColumns(headers, ALIASES)
  const isInvoiceList =
    hasColumns(columns, 'date', 'approvalNumber', 'supply') &&
    (hasColumns(columns, 'supplierNumber') || hasColumns(columns, 'buyerNumber'))
  return isInvoiceList && hasColumns(columns, 'vat') === hasVatColumn ? columns : null
}

/** From the title or, without one, from the side on which the user's own number appears. */
function findDirection(table: Table): TransactionType | null {
  const titleCells = table.titleRows.flatMap((row) => row.cells)
  const title = titleCells.map(normalizeLabel).find((label) => /^매[출입].*계산서/.test(label))
  if (title) return title.startsWith('매출') ? 'sale' : 'purchase'

  const ownNumber = titleCells.map(parseBusinessNumber).find(Boolean)
  const [firstRow] = table.bodyRows
  if (!ownNumber || !firstRow) return null
  const row = new RowReader(table, firstRow)
  if (row.readBusinessNumber('supplierNumber') === ownNumber) return 'sale'
  return row.readBusinessNumber('buyerNumber') === ownNumber ? 'purchase' : null
}

/**
 * 상호 and 대표자명 occur once for each party, after that party's business number. If the columns
 * were rearranged, the one that only repeats the user's own name from the title is passed over.
 */
function findPartyColumn(table: Table, numberColumn: number | undefined, header: RegExp) {
  if (numberColumn === undefined) return undefined
  const titleCells = table.titleRows.flatMap((row) => row.cells)
  const labelIndex = titleCells.findIndex((cell) => header.test(normalizeLabel(cell)))
  const ownName = labelIndex === -1 ? null : titleCells[labelIndex + 1]
  const columns = table.headers
    .flatMap((label, index) => (header.test(label) ? [index] : []))
    .filter((index) => !ownName || table.bodyRows.some((row) => row.cells[index] !== ownName))
  return columns.find((index) => index > numberColumn) ?? columns.at(-1)
}

function readZeroVatCategory(table: Table, row: RowReader): TaxCategory {
  const isExemptInvoice = /^(전자|수정)*계산서/.test(row.readLabel('evidence'))
  if (isExemptInvoice || !hasColumns(table.columns, 'vat')) return 'exempt'
  return row.readLabel('category').includes('영세') ? 'zeroRated' : 'taxable'
}

const createEntryReader: Layout['createEntryReader'] = (table, getOption) => {
  const type = findDirection(table) ?? getOption('type')
  const numberField = type === 'sale' ? 'buyerNumber' : 'supplierNumber'
  const nameColumn = findPartyColumn(table, table.columns[numberField], /^(공급(받는)?자)?상호명?$/)
  const ownerColumn = findPartyColumn(table, table.columns[numberField], /(대표자명?|성명)$/)

  return (row) => {
    const date = row.readDate()
    const supplyAmount = row.readRequiredAmount('supply')
    const amounts = calculateAmountsWithVat(supplyAmount, 'supply', row.readAmount('vat') ?? 0)
    if ((row.readAmount('total') ?? amounts.totalAmount) !== amounts.totalAmount) {
      throw row.createError('totalMismatch', 'total')
    }
    return [
      {
        kind: 'invoice',
        identity: [type, row.readApprovalNumber()],
        canRepeat: false,
        date,
        type,
        amounts,
        evidenceType: 'taxInvoice',
        taxCategory: amounts.vatAmount === 0 ? readZeroVatCategory(table, row) : 'taxable',
        name: row.readTextAt(nameColumn) || row.readTextAt(ownerColumn),
        businessNumber: row.readBusinessNumber(numberField),
        memo: row.readText('memo'),
      },
    ]
  }
}

export const taxInvoiceLayout: Layout = {
  name: 'taxInvoices',
  findColumns: (headers) => findInvoiceColumns(headers, true),
  createEntryReader,
}

export const exemptInvoiceLayout: Layout = {
  name: 'exemptInvoices',
  findColumns: (headers) => findInvoiceColumns(headers, false),
  createEntryReader,
}
