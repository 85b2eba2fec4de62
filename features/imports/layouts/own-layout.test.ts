import { describe, expect, it } from 'vitest'

import { createFile, createTextFile, createWorkbookFile } from '@/test/import-files'
import { createImportRequest, readFirstList } from '@/test/import-helpers'

const HEADER = '날짜,구분,거래처,공급가액,부가세,메모'
const SALE = '2026-07-01,매출,한빛상사,1000,100,납품'

const readLines = (...lines: string[]) => readFirstList(createTextFile(...lines))

describe("the user's own spreadsheet", () => {
  it.each([
    ['a supply price', 'Date,Type,Supply', '1000'],
    ['a total', 'date,type,total', '1100'],
    ['a total and VAT', '거래일,유형,합계(원),세액', '1100,100'],
    ['a supply price and total', '일자,구분,공급 가액,합계금액', '1000,1100'],
    ['금액 beside a total', '일자,구분,금액,합계', '1000,1100'],
  ])('derives the other amounts from %s', async (_, header, amounts) => {
    const { rows } = await readLines(header, `2026-07-01,Sale,${amounts}`)
    expect(rows).toMatchObject([{ content: { supplyAmount: 1000, vatAmount: 100, type: 'sale' } }])
  })

  it('rounds the results of formulas to the won', async () => {
    const file = createFile(
      [
        ['날짜', '구분', '공급가액', '부가세', '합계'],
        [46204, '매입', 10_000 / 1.1, 1000 / 1.1, 10_000],
      ],
      'xlsx',
    )
    const { rows } = await readFirstList(file)
    expect(rows).toMatchObject([
      { content: { date: '2026-07-01', supplyAmount: 9091, vatAmount: 909 } },
    ])
  })

  it('asks for the type and basis of a list with only 금액', async () => {
    const { askedOptions } = await readLines('날짜,금액', '2026-07-01,1100')
    expect(askedOptions).toEqual(['type', 'basis', 'evidenceType'])
  })

  it("applies the user's answers", async () => {
    const options = { type: 'purchase', basis: 'total', evidenceType: 'card' } as const
    const { rows } = await readFirstList(createTextFile('날짜,금액', '2026-07-01,1100'), options)
    expect(rows).toMatchObject([
      { content: { type: 'purchase', supplyAmount: 1000, evidenceType: 'card' } },
    ])
  })

  it('gives a row the same key on either basis', async () => {
    const file = createTextFile('날짜,금액', '2026-07-01,1100')
    const onTotal = await readFirstList(file, { basis: 'total' })
    const onSupply = await readFirstList(file, { basis: 'supply' })
    expect(onTotal.rows.map((row) => row.key)).toEqual(onSupply.rows.map((row) => row.key))
  })

  it('asks for the type when 구분 holds something else', async () => {
    const { askedOptions } = await readLines('날짜,구분,합계', '2026-07-01,카드,1100')
    expect(askedOptions).toContain('type')
  })

  it('reads a sale and a purchase from the two columns of one day', async () => {
    const { rows } = await readLines('날짜,매출,매입', '2026-07-01,5000,2000')
    expect(rows.map(({ content }) => [content.type, content.supplyAmount])).toEqual([
      ['sale', 5000],
      ['purchase', 2000],
    ])
  })

  it('takes the type from the heading above each block of rows', async () => {
    const block = ['날짜,합계', '2026-07-01,1100']
    const { rows } = await readLines('매출', ...block, '매입', ...block)
    expect(rows.map((row) => row.content.type)).toEqual(['sale', 'purchase'])
  })

  it('reads each sheet, and takes the type from its name', async () => {
    const rows = [
      ['날짜', '합계'],
      ['2026-07-01', 1100],
    ]
    const { lists } = await createImportRequest([
      createWorkbookFile({ 매출: rows, 매입: rows }, 'xlsx'),
    ])
    expect(lists.map((list) => list.rows[0]?.content.type)).toEqual(['sale', 'purchase'])
  })

  it('names the cell of a date such as 1/7/2026', async () => {
    const { problems } = await readLines('장부', '', HEADER, '1/7/2026,매출,한빛상사,1000,100,')
    expect(problems).toEqual([
      { rowNumber: 4, cause: 'ambiguousDate', cell: { address: 'A4', text: '1/7/2026' } },
    ])
  })

  it.each([
    ['missingDate', ',매출,한빛상사,1000,100,'],
    ['missingAmount', '2026-07-02,매출,한빛상사,,,'],
    ['invalidAmount', '2026-07-02,매출,한빛상사,천원,100,'],
    ['invalidAmount', '2026-07-02,매출,한빛상사,1000,0.1,'],
    ['unknownType', '2026-07-02,이체,한빛상사,1000,100,'],
    ['subtotal', '2026-07-31,매출,소계,1000,100,'],
    ['extraCells', '2026-07-02,매출,한빛상사,1,000,100,납품'],
  ])('lists a row with the problem %s', async (cause, line) => {
    expect(await readLines(HEADER, SALE, line)).toMatchObject({
      rows: [{}],
      problems: [{ rowNumber: 3, cause }],
    })
  })

  it('lists a row whose amounts do not add up', async () => {
    const { problems } = await readLines(
      '날짜,구분,공급가액,부가세,합계',
      '2026-07-01,매출,1000,100,1200',
    )
    expect(problems).toMatchObject([{ cause: 'totalMismatch', cell: { address: 'E2' } }])
  })

  it('sets aside subtotals, repeated headers and the total row', async () => {
    const list = await readLines(
      HEADER,
      SALE,
      '7월 소계,,,1000,100,',
      HEADER,
      SALE,
      '합계,,,2000,200,',
    )
    expect(list).toMatchObject({
      problems: [],
      summaryRowNumbers: [3, 4, 6],
      totalsCheck: { status: 'matched' },
    })
  })
})
