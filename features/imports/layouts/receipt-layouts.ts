/** Hometax's lists of business card purchases, cash receipts and monthly card sales. */

import { getMonth, getMonthBounds } from '@/lib/dates'
import type { TransactionType } from '@/lib/ledger'
import { getNameKey } from '@/lib/names'
import { calculateAmountsWithVat } from '@/lib/vat'
import { formatNumber } from '@/lib/won'

import { hashText } from '../import-keys'
import { parseMonthCell } from './date-cell'
import { applyCancellation, classifyAmounts, splitAmount } from './entry-amounts'
import { hasColumns, matchColumns, type Layout, type OptionGetter, type Table } from './layout'
import type { RowReader } from './row-reader'

const RECEIPT_ALIASES = {
  businessNumber: ['가맹점사업자번호', '가맹점사업자등록번호', '사업자등록번호', '사업자번호'],
  name: ['가맹점명', '가맹점상호', '상호명', '상호'],
  supply: ['공급가액'],
  vat: ['세액', '부가세', '부가가치세'],
  untaxed: ['비과세', '봉사료', '비과세금액'],
  total: ['합계', '합계금액', '매입금액', '총금액', '거래금액'],
  approvalNumber: ['승인번호'],
  status: ['거래구분', '승인구분'],
  category: ['공제여부결정', '공제여부', '공제구분'],
}

/** Names the part of a row that stays out of its amounts, in the words of the file's header. */
function describeUntaxed(table: Table, amount: number): string {
  return amount === 0 ? '' : `${table.headers[table.columns.untaxed ?? -1]} ${formatNumber(amount)}`
}

function readReceipt(table: Table, row: RowReader, type: TransactionType, getOption: OptionGetter) {
  const date = row.readDate()
  const vat = row.readAmount('vat') ?? 0
  const untaxed = row.readAmount('untaxed') ?? 0
  const total = row.readAmount('total')
  const supply = row.readAmount('supply') ?? row.readRequiredAmount('total') - vat - untaxed
  const isWhollyUntaxed = supply === 0 && vat === 0
  if (total !== null && !isWhollyUntaxed && ![0, untaxed].includes(total - supply - vat)) {
    throw row.createError('totalMismatch', 'total')
  }

  const amounts = applyCancellation(
    calculateAmountsWithVat(isWhollyUntaxed ? total || untaxed : supply, 'supply', vat),
    row.readLabel('status').includes('취소'),
  )
  const isNonDeductible =
    type === 'purchase' && vat !== 0 && /불공제|불가/.test(row.readLabel('category'))
  return {
    date,
    type,
    canRepeat: true,
    ...classifyAmounts(amounts, type, getOption),
    ...(isNonDeductible && { taxCategory: 'nonDeductible' as const }),
    memo: isWhollyUntaxed ? '' : describeUntaxed(table, untaxed),
    // In a list of sales, the merchant is the user.
    name: type === 'purchase' ? row.readText('name') : '',
    businessNumber: type === 'purchase' ? row.readBusinessNumber('businessNumber') : null,
  }
}

export const cardPurchaseLayout: Layout = {
  name: 'cardPurchases',
  findColumns(headers) {
    const date = ['승인일자', '승인일시', '승인일', '거래일자', '이용일자']
    const columns = matchColumns(headers, { ...RECEIPT_ALIASES, date })
    const isCardList = /가맹점/.test(headers.join()) && /카드|공제여부결정/.test(headers.join())
    return isCardList && hasColumns(columns, 'date', 'name', 'supply', 'vat') ? columns : null
  },
  createEntryReader: (table, getOption) => (row) => {
    const receipt = readReceipt(table, row, 'purchase', getOption)
    const merchant = receipt.businessNumber ?? hashText(getNameKey(receipt.name))
    const identity = [receipt.date, merchant, receipt.amounts.totalAmount]
    return [{ ...receipt, kind: 'cardPurchase', identity, evidenceType: 'card' }]
  },
}

export const cashReceiptLayout: Layout = {
  name: 'cashReceipts',
  findColumns(headers) {
    const date = ['매출일시', '매입일시', '매출일자', '매입일자', '거래일시']
    const columns = matchColumns(headers, { ...RECEIPT_ALIASES, date })
    const hasAmount = hasColumns(columns, 'supply') || hasColumns(columns, 'total')
    return hasAmount && hasColumns(columns, 'date', 'approvalNumber', 'vat') ? columns : null
  },
  createEntryReader(table, getOption) {
    const headerText = table.headers.join()
    const statedType = /매출일/.test(headerText) ? 'sale' : /매입/.test(headerText) && 'purchase'
    const type = statedType || getOption('type')
    return (row) => {
      const receipt = readReceipt(table, row, type, getOption)
      // The date stands in for the time, whose seconds a spreadsheet drops when it saves CSV.
      const identity = [type, row.readApprovalNumber(), receipt.date, receipt.amounts.totalAmount]
      return [{ ...receipt, kind: 'cashReceipt', identity, evidenceType: 'cashReceipt' }]
    }
  },
}

export const cardSalesLayout: Layout = {
  name: 'cardSales',
  findColumns(headers) {
    const columns = matchColumns(headers, {
      date: ['승인년월', '승인연월'],
      memo: ['자료구분'],
      total: ['매출액계', '매출액합계'],
      untaxed: ['비과세금액', '비과세', '봉사료'],
    })
    return hasColumns(columns, 'date', 'total') ? columns : null
  },
  createEntryReader: (table) => (row) => {
    const month = getMonth(row.readDate(parseMonthCell))
    const untaxed = row.readAmount('untaxed') ?? 0
    return [
      {
        kind: 'cardSales',
        identity: [month, hashText(row.readLabel('memo'))],
        canRepeat: true,
        date: getMonthBounds(month).endDate,
        type: 'sale',
        evidenceType: 'card',
        ...splitAmount(row.readRequiredAmount('total') - untaxed, 'total'),
        memo: [row.readText('memo'), describeUntaxed(table, untaxed)].filter(Boolean).join(' · '),
      },
    ]
  },
}
