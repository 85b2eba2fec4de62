import { describe, expect, it } from 'vitest'

import * as files from '@/test/import-files'
import { readFirstList } from '@/test/import-helpers'
import expectedFigures from '@/test/samples/expected.json'

import { sumRows } from '../import-summary'

async function readFirstRow(...parameters: Parameters<typeof readFirstList>) {
  const [row] = (await readFirstList(...parameters)).rows
  return { ...row, ...row?.content }
}

describe.each(Object.entries(expectedFigures))('the sample %s', (name, expected) => {
  it('gives the expected count and signed sums', async () => {
    const { rows } = await readFirstList(files.readSample(name))
    expect({
      rowCount: rows.length,
      supplyAmount: Number(sumRows(rows, 'supplyAmount')),
      vatAmount: Number(sumRows(rows, 'vatAmount')),
    }).toEqual(expected)
  })

  it('agrees with its own totals', async () => {
    const list = await readFirstList(files.readSample(name))
    expect(list).toMatchObject({ problems: [], totalsCheck: { status: 'matched' } })
  })
})

describe('invoice lists', () => {
  it.each([
    ['매출', 'sale'],
    ['매입', 'purchase'],
  ] as const)('reads the other party of a %s invoice', async (direction, type) => {
    expect(await readFirstRow(files.createInvoiceFile(direction, [{}]))).toMatchObject({
      type,
      date: '2026-12-15',
      counterpartyName: '한빛상사',
      businessNumber: '9998100015',
      memo: '물품 대금',
    })
  })

  it.each([
    ['keeps the printed VAT', { vat: 10_458 }, { vatAmount: 10_458, totalAmount: 110_458 }],
    [
      'reads a negative amount as a credit note',
      { supply: -500 },
      { supplyAmount: 500, isCreditNote: true },
    ],
    ['reads 영세율 as zero-rated', { vat: 0, label: '위수탁영세율' }, { taxCategory: 'zeroRated' }],
    ['puts a name on one line', { name: '한빛\n상사' }, { counterpartyName: '한빛 상사' }],
    ['uses 대표자명 when 상호 is empty', { name: '' }, { counterpartyName: '김대표' }],
    ['drops a resident number', { businessNumber: '900101-1234567' }, { businessNumber: null }],
  ])('%s', async (_, trade, expected) => {
    expect(await readFirstRow(files.createInvoiceFile('매출', [trade]))).toMatchObject(expected)
  })

  it('reads a 계산서 among tax invoices as exempt', async () => {
    const rows = files
      .createInvoiceRows('매입', [{ vat: 0 }])
      .map((row) => row.map((cell) => (cell === '세금계산서' ? '계산서' : cell)))
    expect(await readFirstRow(files.createFile(rows))).toMatchObject({ taxCategory: 'exempt' })
  })

  it('reads a list without 세액 as exempt', async () => {
    const row = await readFirstRow(files.readSample('exempt-invoice-purchases.xls'))
    expect(row).toMatchObject({ taxCategory: 'exempt', vatAmount: 0 })
  })

  it.each(['매출', '매입'] as const)(
    'finds the other party of %s in reversed columns',
    async (direction) => {
      const rows = files
        .createInvoiceRows(direction, [{}])
        .map((row, index) => (index < 5 ? row : row.toReversed()))
      expect(await readFirstRow(files.createFile(rows))).toMatchObject({
        counterpartyName: '한빛상사',
      })
    },
  )

  it('reads the older layout', async () => {
    const file = files.createFile([
      ['매입 전자세금계산서 목록'],
      '번호 작성일자 승인번호 공급자사업자등록번호 상호 공급받는자사업자등록번호 상호 공급가액 세액'.split(
        ' ',
      ),
      [
        1,
        '20140701',
        '201407014100000012345678',
        9998100015,
        '한빛상사',
        9998101009,
        '예시상회',
        '1,000',
        '100',
      ],
    ])
    expect(await readFirstRow(file)).toMatchObject({
      date: '2014-07-01',
      businessNumber: '9998100015',
    })
  })

  it("finds the direction from the user's number when the title is gone", async () => {
    const rows = files.createInvoiceRows('매입', [{}]).toSpliced(4, 1)
    expect(await readFirstRow(files.createFile(rows))).toMatchObject({ type: 'purchase' })
  })

  it('asks for the direction when every title row is gone', async () => {
    const rows = files.createInvoiceRows('매입', [{}]).slice(5)
    expect((await readFirstList(files.createFile(rows))).askedOptions).toEqual(['type'])
  })

  it.each([
    ['zeroAmount', { supply: 0 }],
    ['vatWithoutSupply', { supply: 0, vat: 100 }],
    ['amountTooLarge', { supply: 10 ** 13 }],
    ['invalidApprovalNumber', { approvalNumber: '2.02607E+23' }],
    ['repeatedRow', { approvalNumber: 'A1' }],
  ])('lists a row with the problem %s', async (cause, trade) => {
    const list = await readFirstList(files.createInvoiceFile('매출', [{}, trade]))
    expect(list).toMatchObject({ rows: [{}], problems: [{ rowNumber: 8, cause }] })
  })

  it('shortens a long name and memo, and reports the row', async () => {
    const trade = { name: '가'.repeat(61), memo: '나'.repeat(201) }
    expect(await readFirstList(files.createInvoiceFile('매출', [trade]))).toMatchObject({
      rows: [
        { counterpartyName: `${'가'.repeat(59)}…`, content: { memo: `${'나'.repeat(199)}…` } },
      ],
      shortenedRowNumbers: [7],
    })
  })

  it("reports rows that do not add up to the file's total", async () => {
    const rows = files.createInvoiceRows('매출', [{}]).with(2, ['총 공급가액', '300,000'])
    expect((await readFirstList(files.createFile(rows))).totalsCheck).toEqual({
      status: 'mismatched',
      field: 'supply',
      statedValue: 300_000,
      readValue: 100_000,
    })
  })
})

describe('card purchases', () => {
  it.each([
    ['reads 공제 as taxable', { label: '공제' }, { taxCategory: 'taxable', evidenceType: 'card' }],
    ['reads 불공제 as non-deductible', { label: '불공제' }, { taxCategory: 'nonDeductible' }],
    ['reads VAT 0 as exempt', { vat: 0, label: '불공제' }, { taxCategory: 'exempt' }],
    [
      'reads a row of 비과세 only as exempt',
      { supply: 0, untaxed: 7000 },
      { taxCategory: 'exempt', totalAmount: 7000 },
    ],
    [
      'notes the 비과세 of a mixed row in the memo',
      { untaxed: 7000 },
      { totalAmount: 110_000, memo: '비과세 7,000' },
    ],
  ])('%s', async (_, trade, expected) => {
    expect(await readFirstRow(files.createCardPurchaseFile([trade]))).toMatchObject(expected)
  })

  it('keeps two identical tolls apart', async () => {
    const { rows } = await readFirstList(files.createCardPurchaseFile([{}, {}]))
    expect(new Set(rows.map((row) => row.key)).size).toBe(2)
  })
})

describe('cash receipts', () => {
  it('reads a purchase with its merchant and 봉사료', async () => {
    expect(
      await readFirstRow(files.createCashReceiptFile('매입', [{ untaxed: 500 }])),
    ).toMatchObject({
      type: 'purchase',
      evidenceType: 'cashReceipt',
      counterpartyName: '한빛상사',
      totalAmount: 110_000,
      memo: '봉사료 500',
    })
  })

  it.each([1000, -1000])('reads a 취소거래 of %i as a credit note', async (supply) => {
    const file = files.createCashReceiptFile('매출', [{ supply, label: '취소거래' }])
    expect(await readFirstRow(file)).toMatchObject({ totalAmount: 1100, isCreditNote: true })
  })

  it('takes the VAT out of a sale without a split, and asks about it', async () => {
    const file = files.createCashReceiptFile('매출', [{ supply: 11_000, vat: 0 }])
    expect(await readFirstList(file)).toMatchObject({
      askedOptions: ['zeroVatCategory'],
      rows: [{ content: { supplyAmount: 10_000, vatAmount: 1000, taxCategory: 'taxable' } }],
    })
  })

  it('leaves a sale without VAT whole when the user calls it exempt', async () => {
    const file = files.createCashReceiptFile('매출', [{ supply: 11_000, vat: 0 }])
    const row = await readFirstRow(file, { zeroVatCategory: 'exempt' })
    expect(row).toMatchObject({ supplyAmount: 11_000, taxCategory: 'exempt' })
  })
})

describe('card sales', () => {
  it("books the taxable part on the month's last day", async () => {
    expect(
      await readFirstList(files.createCardSalesFile({ '2026-11': 1_150_000 }, 50_000)),
    ).toMatchObject({
      rows: [{ content: { date: '2026-11-30', supplyAmount: 1_000_000, vatAmount: 100_000 } }],
      summaryRowNumbers: [4],
      totalsCheck: { status: 'matched' },
    })
  })
})
