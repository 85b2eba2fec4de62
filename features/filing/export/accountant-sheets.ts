/** The content of the accountant export. It is Korean in every app language. */

import { addTotals } from '@/features/transactions/totals'
import type { Totals } from '@/features/transactions/totals-repository'
import { formatBusinessNumber } from '@/lib/business-number'
import type { TransactionType } from '@/lib/ledger'
import { messagesByLanguage } from '@/lib/messages'

import type { CounterpartyTotals } from '../filing-repository'
import { formatLineNumber, getFormLabel, LINE_SECTIONS, type LineSection } from '../return-lines'
import { addGroupTotals } from '../transaction-groups'
import type { Worksheet } from '../worksheet'
import {
  getTransactionCells,
  TRANSACTION_HEADERS,
  TRANSACTION_SHEET_NAME,
} from './transaction-columns'
import type { ExportedTransaction, TransactionColumn } from './transaction-columns'

/** Null is an empty cell. */
export type CellValue = string | number | bigint | null

export interface Sheet {
  name: string
  rows: CellValue[][]
}

const { filing, ledger } = messagesByLanguage.ko

export function createReturnSheet(worksheet: Worksheet): Sheet {
  const { key, range, choices, lines, totals } = worksheet
  const createLineRows = (section: LineSection, title: string) =>
    LINE_SECTIONS[section].map((lineId) => {
      const { amount, tax } = lines[lineId]
      return [title, formatLineNumber(lineId), getFormLabel(lineId), amount, tax]
    })
  const groupRows = (['exemptSales', 'omittedPurchases'] as const).map((group) => {
    const { supplyAmount, vatAmount } = addGroupTotals(totals, group)
    return ['참고', null, filing.groups[group], supplyAmount, vatAmount]
  })

  return {
    name: '신고서',
    rows: [
      ['신고', null, filing.returnName(key.period, key.kind)],
      ['기간', null, filing.dateRange(range.startDate, range.endDate)],
      [filing.choices.businessType, null, filing.choices.businessTypes[choices.businessType]],
      [],
      ['구분', '번호', '항목', filing.amount, filing.tax],
      ...createLineRows('sales', ledger.sales),
      ...createLineRows('purchases', ledger.purchases),
      ...createLineRows('settlement', filing.settlement),
      [],
      ['참고', null, '실제 납부(환급)액, 10원 미만 버림', null, worksheet.settledTax],
      ...groupRows,
    ],
  }
}

function getTotalsCells({ transactionCount, supplyAmount, vatAmount }: Totals): CellValue[] {
  return [transactionCount, supplyAmount, vatAmount]
}

export function createInvoiceSheet(type: TransactionType, rows: CounterpartyTotals[]): Sheet {
  return {
    name: `${ledger.types[type]}처별 ${filing.invoiceSummary}`,
    rows: [
      [ledger.counterparty, TRANSACTION_HEADERS.businessNumber, '매수', ledger.supply, filing.tax],
      ...rows.map((row) => [
        row.counterpartyName ?? ledger.noCounterparty,
        row.businessNumber && formatBusinessNumber(row.businessNumber),
        ...getTotalsCells(row),
      ]),
      [ledger.total, null, ...getTotalsCells(addTotals(rows))],
    ],
  }
}

export function createTransactionSheet(transactions: ExportedTransaction[]): Sheet {
  const columns = Object.keys(TRANSACTION_HEADERS) as TransactionColumn[]
  const records = [TRANSACTION_HEADERS, ...transactions.map(getTransactionCells)]
  return {
    name: TRANSACTION_SHEET_NAME,
    rows: records.map((cells) => columns.map((column) => cells[column])),
  }
}
