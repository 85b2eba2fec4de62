import { CFB } from '@e965/xlsx'
import * as fc from 'fast-check'
import { strToU8, unzipSync, zipSync } from 'fflate'
import { encode } from 'iconv-lite/web'
import { describe, expect, it, vi } from 'vitest'

import {
  createFile,
  createInvoiceRows,
  createTextFile,
  createWorkbookFile,
  readSample,
} from '@/test/import-files'
import { importFiles, readFirstList, toPickedFile } from '@/test/import-helpers'
import { readAllTransactions } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { BYTES_PER_MEGABYTE, MAX_ROW_COUNT } from './import-limits'
import { readFiles } from './read-files'

const HEADER = '날짜,구분,거래처,공급가액'
const SALE = '2026-07-01,매출,똠양식당,1000'
const LEDGER_TEXT = `장부\n${HEADER}\n${SALE}\n`
const XLS = readSample('tax-invoice-purchases.xls').bytes
const XLSX = createFile(createInvoiceRows('매출', [{}, {}, {}]), 'xlsx').bytes
const PASSWORD_RECORD = [0x2f, 0, 6, 0, 0, 0, 1, 2, 3, 4]
const SHORT_FORMULA_RECORD = [0x06, 0, 2, 0, 0, 0]

async function findRefusalCause(bytes: Uint8Array) {
  const { refusals } = await readFiles([toPickedFile({ name: 'file', bytes })])
  return refusals[0]?.cause
}

function createEncryptedWorkbook(): Uint8Array {
  const container = CFB.utils.cfb_new()
  CFB.utils.cfb_add(container, 'EncryptedPackage', [1, 2, 3])
  CFB.utils.cfb_add(container, 'EncryptionInfo', [4, 0, 4, 0])
  return new Uint8Array(CFB.write(container, { type: 'array' }))
}

/** An `.xls` with `record` before its last one, where it moves no sheet. */
function insertRecord(record: number[]): Uint8Array {
  const container = CFB.read(XLS, { type: 'array' })
  const stream = Array.from<number>(CFB.find(container, 'Workbook').content)
  const endRecordOffset = stream.lastIndexOf(0x0a)
  CFB.utils.cfb_add(container, 'Workbook', stream.toSpliced(endRecordOffset, 0, ...record))
  return new Uint8Array(CFB.write(container, { type: 'array' }))
}

function replaceSheetXml(xml: Uint8Array): Uint8Array {
  return zipSync({ ...unzipSync(XLSX), 'xl/worksheets/sheet1.xml': xml }, { level: 1 })
}

describe('text files', () => {
  it.each([
    ['UTF-8 with a BOM', encode(LEDGER_TEXT, 'utf-8', { addBOM: true })],
    ['CP949', encode(LEDGER_TEXT, 'cp949')],
    [
      "Excel's Unicode text",
      encode(LEDGER_TEXT.replaceAll(',', '\t'), 'utf-16le', { addBOM: true }),
    ],
    ['semicolons', strToU8(`sep=;\n${LEDGER_TEXT.replaceAll(',', ';')}`)],
    ['CR line ends', strToU8(LEDGER_TEXT.replaceAll('\n', '\r'))],
    ['decomposed Hangul', strToU8(LEDGER_TEXT.normalize('NFD'))],
    ['an HTML table', createFile([HEADER.split(','), SALE.split(',')], 'html').bytes],
  ])('reads %s', async (_, bytes) => {
    const { rows } = await readFirstList({ name: 'download', bytes })
    expect(rows).toMatchObject([{ counterpartyName: '똠양식당', content: { supplyAmount: 1000 } }])
  })

  it('does not import the row in which a file is cut off', async () => {
    const bytes = strToU8(`${HEADER},메모\n${SALE},납품\n2026-07-02,매출,똠양식당,12`)
    const list = await readFirstList({ name: 'cut.csv', bytes })
    expect(list).toMatchObject({ rows: [{}], problems: [{ rowNumber: 3, cause: 'cutOff' }] })
  })
})

describe('refusals', () => {
  it.each([
    ['empty', 'no bytes', new Uint8Array()],
    ['empty', 'an empty workbook', createFile([], 'xlsx').bytes],
    ['noRows', 'a header alone', createTextFile(HEADER).bytes],
    ['unknownLayout', 'another table', createTextFile('이름,전화', '김,010').bytes],
    ['unknownLayout', 'a picture', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0xff, 0xfe)],
    ['unknownLayout', 'another archive', zipSync({ 'a.txt': strToU8('a') })],
    [
      'unknownEncoding',
      'Latin-1 text',
      encode('date,memo,total\n2026-07-01,café,1100\n', 'latin1'),
    ],
    ['damaged', 'a truncated .xls', XLS.slice(0, -2000)],
    ['damaged', 'a formula without its expression', insertRecord(SHORT_FORMULA_RECORD)],
    [
      'damaged',
      'a section of an older format',
      insertRecord([0x09, 0x02, 2, 0, 0, 0, 0x0a, 0, 0, 0]),
    ],
    ['damaged', 'a truncated .xlsx', XLSX.slice(0, -100)],
    [
      'unclosedQuote',
      'text that ends inside quotes',
      strToU8(`${HEADER}\n2026-07-01,매출,한빛,"1,0`),
    ],
    ['passwordProtected', 'an encrypted .xlsx', createEncryptedWorkbook()],
    ['passwordProtected', 'an encrypted .xls', insertRecord(PASSWORD_RECORD)],
    [
      'repeatedColumn',
      'two tables side by side',
      createTextFile('날짜,금액,날짜,금액', '20260701,1,20260701,2').bytes,
    ],
    ['scaledAmounts', 'amounts in thousands', createTextFile('(단위: 천원)', HEADER, SALE).bytes],
  ])('gives the cause %s for %s', async (cause, _, bytes) => {
    expect(await findRefusalCause(bytes)).toBe(cause)
  })

  it('refuses a file above 20 MB without reading it', async () => {
    const file = { name: 'large.xls', byteCount: 20 * BYTES_PER_MEGABYTE + 1, readBytes: vi.fn() }
    expect((await readFiles([file])).refusals).toMatchObject([{ cause: 'tooLarge' }])
    expect(file.readBytes).not.toHaveBeenCalled()
  })

  it('refuses a workbook that unpacks to more than 200 MB', async () => {
    const bytes = replaceSheetXml(new Uint8Array(200 * BYTES_PER_MEGABYTE))
    expect(await findRefusalCause(bytes)).toBe('tooLargeUnpacked')
  })

  it('refuses a workbook with too many rows before parsing them', async () => {
    const bytes = replaceSheetXml(strToU8('<row><c><v>1</v></c></row>'.repeat(101_000)))
    expect(await findRefusalCause(bytes)).toBe('tooManyRows')
  })

  it.each([
    [MAX_ROW_COUNT, undefined],
    [MAX_ROW_COUNT + 1, 'tooManyRows'],
  ])('answers %i rows and a total row with the cause %s', async (rowCount, cause) => {
    const text = `${HEADER}\n${`${SALE}\n`.repeat(rowCount)}합계,,,1\n`
    expect(await findRefusalCause(strToU8(text))).toBe(cause)
  })

  it('reads the other files when one is refused', async () => {
    const picked = [{ name: 'empty.csv', bytes: new Uint8Array() }, createTextFile(HEADER, SALE)]
    expect(await readFiles(picked.map(toPickedFile))).toMatchObject({
      sources: [{ fileName: 'ledger.csv' }],
      refusals: [{ fileName: 'empty.csv' }],
    })
  })

  it('names a sheet that it did not read', async () => {
    const file = createWorkbookFile({
      목록: createInvoiceRows('매출', [{}]),
      품목: [['a']],
      메모: [['a']],
    })
    const { sources } = await readFiles([toPickedFile(file)])
    expect(sources).toMatchObject([{ skippedSheetNames: ['메모'] }])
  })
})

describe('damaged files', () => {
  it('reads the values of an .xls whose array formula is damaged', async () => {
    const bytes = insertRecord([0x21, 0, 2, 0, 0, 0])
    expect((await readFirstList({ name: 'list.xls', bytes })).rows).toHaveLength(10)
  })

  const mutations = fc.record({
    writes: fc.array(fc.tuple(fc.noBias(fc.nat()), fc.nat(255)), { minLength: 1, maxLength: 6 }),
    cutOffset: fc.option(fc.noBias(fc.nat()), { freq: 2 }),
  })

  it.each([
    ['.xls', XLS],
    ['.xlsx', XLSX],
    ['uncompressed .xlsx', zipSync(unzipSync(XLSX), { level: 0 })],
    ['CSV', readSample('own-ledger-cp949.csv').bytes],
  ])('refuses a mutated %s, or imports exactly the rows that it read', async (name, original) => {
    // SheetJS logs each record that it does not know.
    vi.spyOn(console, 'error').mockImplementation(() => undefined)
    const property = fc.asyncProperty(mutations, async ({ writes, cutOffset }) => {
      const bytes = original.slice(0, cutOffset === null ? undefined : cutOffset % original.length)
      for (const [offset, value] of writes) bytes[offset % original.length] = value
      if (await findRefusalCause(bytes)) return

      const context = await createTestContext()
      const { addedCount } = await importFiles(context, [{ name, bytes }])
      expect(await readAllTransactions(context)).toHaveLength(addedCount)
    })
    await fc.assert(property, { seed: 4, numRuns: 300 })
  })
})
