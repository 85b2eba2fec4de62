/** Builds files in the layouts that the import reads. Every name and number is fictional. */

import { readFileSync } from 'node:fs'
import { join } from 'node:path'

import { utils, write, type BookType } from '@e965/xlsx'

import { calculateAmounts } from '@/lib/vat'

import type { NamedBytes } from './fake-files'

export type Rows = (string | number | null)[][]

export const OWN_NUMBER = '999-81-01009'
export const HANBIT_NUMBER = '999-81-00015'

/** Tests and benchmarks run in the repository's root. */
export function readSample(name: string): NamedBytes {
  return { name, bytes: new Uint8Array(readFileSync(join('test/samples', name))) }
}

export function createWorkbookFile(
  sheets: Record<string, Rows>,
  bookType: BookType = 'xls',
): NamedBytes {
  const workbook = utils.book_new()
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name)
  }
  const options = { type: 'array', bookType, bookSST: true, compression: true } as const
  return { name: `list.${bookType}`, bytes: new Uint8Array(write(workbook, options)) }
}

export function createFile(rows: Rows, bookType?: BookType): NamedBytes {
  return createWorkbookFile({ Sheet1: rows }, bookType)
}

export function createTextFile(...lines: string[]): NamedBytes {
  return { name: 'ledger.csv', bytes: new Uint8Array(Buffer.from(`${lines.join('\n')}\n`)) }
}

export interface Trade {
  date?: string | number
  approvalNumber?: string
  name?: string
  businessNumber?: string
  supply?: number
  vat?: number
  untaxed?: number
  /** 종류, 공제여부 or 거래구분, by layout. */
  label?: string
  memo?: string
}

/** A trade of 100,000 with 한빛상사 on 2026-12-15, unless it says otherwise. */
function completeTrade(trade: Trade, index: number) {
  const { supply = 100_000, untaxed = 0 } = trade
  const { vat = calculateAmounts(supply, 'supply').vatAmount } = trade
  const defaults = {
    date: '2026-12-15',
    name: '한빛상사',
    businessNumber: HANBIT_NUMBER,
    memo: '물품 대금',
  }
  return {
    ...defaults,
    approvalNumber: `A${index + 1}`,
    ...trade,
    supply,
    vat,
    untaxed,
    total: supply + vat + untaxed,
  }
}

const splitHeader = (header: string) => header.trim().split(/\s*,\s*/)

export function createInvoiceRows(direction: '매출' | '매입', trades: Trade[]): Rows {
  const header = `작성일자, 승인번호, 발급일자, 전송일자, 공급자사업자등록번호, 종사업장번호, 상호,
    대표자명, 주소, 공급받는자사업자등록번호, 종사업장번호, 상호, 대표자명, 주소, 합계금액, 공급가액,
    세액, 전자세금계산서분류, 전자세금계산서종류, 발급유형, 비고, 영수/청구 구분, 공급자 이메일,
    공급받는자 이메일1, 공급받는자 이메일2, 품목일자, 품목명, 품목규격, 품목수량, 품목단가,
    품목공급가액, 품목세액, 품목비고`
  const own = [OWN_NUMBER, '', '예시상회', '박대표', '예시로 1']
  const rows = trades.map(completeTrade).map((trade) => {
    const other = [trade.businessNumber, '', trade.name, '김대표', '예시로 2']
    return [
      ...[trade.date, trade.approvalNumber, '2027-01-05', '2027-01-06'],
      ...(direction === '매출' ? [...own, ...other] : [...other, ...own]),
      ...[trade.total, trade.supply, trade.vat, '세금계산서', trade.label ?? '일반', '인터넷발급'],
      ...['', '청구', 'a@example.com', 'b@example.com', '', trade.date, trade.memo],
      ...['', '1', '500', 500, 50, ''],
    ]
  })
  const title = `${direction} 전자(수정) 세금계산서 목록조회`
  return [
    ['사업자 등록번호', OWN_NUMBER, '상호', '예시상회'],
    [],
    [],
    [],
    [title],
    splitHeader(header),
    ...rows,
  ]
}

export function createInvoiceFile(direction: '매출' | '매입', trades: Trade[]): NamedBytes {
  return createFile(createInvoiceRows(direction, trades))
}

export function createCardPurchaseFile(trades: Trade[]): NamedBytes {
  const header = `승인일자, 카드사, 카드번호, 가맹점사업자번호, 가맹점명, 공급가액, 세액, 비과세, 합계,
    공제여부결정`
  const rows = trades
    .map(completeTrade)
    .map((trade) => [
      ...[trade.date, '예시카드', '1234-5678-9012-3456', trade.businessNumber, trade.name],
      ...[trade.supply, trade.vat, trade.untaxed, trade.total, trade.label ?? '공제'],
    ])
  return createFile([splitHeader(header), ...rows])
}

export function createCashReceiptFile(direction: '매출' | '매입', trades: Trade[]): NamedBytes {
  const isSale = direction === '매출'
  const header = isSale
    ? '매출일시, 공급가액, 부가세, 봉사료, 총금액, 승인번호, 거래구분'
    : '매입일시, 가맹점사업자번호, 가맹점명, 공급가액, 부가세, 봉사료, 매입금액, 승인번호, 거래구분'
  const rows = trades
    .map(completeTrade)
    .map((trade) => [
      `${trade.date} 12:30:45`,
      ...(isSale ? [] : [trade.businessNumber, trade.name]),
      ...[trade.supply, trade.vat, trade.untaxed, trade.total],
      ...[trade.approvalNumber, trade.label ?? '승인거래'],
    ])
  return createFile([splitHeader(header), ...rows])
}

/** @param totalsByMonth VAT-inclusive */
export function createCardSalesFile(
  totalsByMonth: Record<string, number>,
  untaxed = 0,
): NamedBytes {
  const header =
    '순번, 승인년월, 자료구분, 건수, 매출액계, 신용카드 결제, 구매전용카드결제, 비과세금액'
  const rows = Object.entries(totalsByMonth).map(([month, total], index) => [
    ...[index + 1, month, '신용카드', 10],
    ...[total, total, 0, untaxed],
  ])
  const sum = Object.values(totalsByMonth).reduce((left, right) => left + right, 0)
  return createFile([
    ['신용카드 매출자료'],
    splitHeader(header),
    ...rows,
    ['합계', '', '', '', sum],
  ])
}
