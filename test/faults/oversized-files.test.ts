import { execFile } from 'node:child_process'
import { truncateSync, writeFileSync } from 'node:fs'
import { promisify } from 'node:util'

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { afterAll, describe, expect, it } from 'vitest'

import { createWorkbookFile } from '@/test/import-files'

import { createTemporaryDirectory } from './database-files'
import type { ReadOutcome } from './read-file-child'

const MEGABYTE = 1024 * 1024
/** V8 aborts the process above this. An `.xlsx` at the limit of 100,000 rows is read within it. */
const HEAP_CAP_MEGABYTES = 128
/** Buffers are outside the heap, so the whole process has a limit too. */
const RESIDENT_CAP_MEGABYTES = 350

const HEADER = ['날짜', '구분', '거래처', '공급가액', '부가세']
const SALE = ['2026-07-01', '매출', '한빛', 1000, 100]

const directory = createTemporaryDirectory()
afterAll(directory.remove)

/** @param content a number is the size of a file of zeros */
async function readInCappedProcess(kind: string, content: Uint8Array | string | number) {
  const path = directory.createPath()
  writeFileSync(path, typeof content === 'number' ? '' : content)
  if (typeof content === 'number') truncateSync(path, content)

  // Through tsx's launcher: on Linux, a direct child would inherit this process's peak size.
  const { stdout } = await promisify(execFile)('node_modules/.bin/tsx', [
    `--max-old-space-size=${HEAP_CAP_MEGABYTES}`,
    '--import=./bench/sql-loader.ts',
    ...['test/faults/read-file-child.ts', kind, path],
  ])
  const outcome = JSON.parse(stdout) as ReadOutcome
  expect(outcome.peakResidentMegabytes).toBeLessThan(RESIDENT_CAP_MEGABYTES)
  return outcome.refusalCause
}

/** An `.xlsx` file in which each sheet has a header and `rowCount` sales. */
function createLongWorkbook(sheetCount: number, rowCount: number): Uint8Array {
  const sheets = Array.from({ length: sheetCount }, (_, index) => [
    `${index + 1}월`,
    [HEADER, SALE],
  ])
  const parts = unzipSync(createWorkbookFile(Object.fromEntries(sheets), 'xlsx').bytes)
  for (const [name, content] of Object.entries(parts)) {
    if (!name.startsWith('xl/worksheets/')) continue
    // A row or cell without a reference follows the one before it.
    const xml = strFromU8(content).replace(/<row r="2".*<\/row>/, (row) =>
      row.replace(/ r="\w+"/g, '').repeat(rowCount),
    )
    parts[name] = strToU8(xml.replace(/<dimension[^>]*>/, ''))
  }
  return zipSync(parts, { level: 1 })
}

function createPaddedWorkbook(paddingBytes: number): Uint8Array {
  const parts = unzipSync(createLongWorkbook(1, 1))
  return zipSync({ ...parts, 'xl/media/image1.bmp': new Uint8Array(paddingBytes) }, { level: 1 })
}

function createLongCsv(rowCount: number): string {
  return `${HEADER.join()}\n${`${SALE.join()}\n`.repeat(rowCount)}`
}

function createLongHtmlTable(rowCount: number): string {
  const toRow = (cells: unknown[]) => `<tr><td>${cells.join('</td><td>')}</td></tr>`
  return `<html><body><table>${toRow(HEADER)}${toRow(SALE).repeat(rowCount)}</table></body></html>`
}

describe('under a memory cap', { concurrent: true }, () => {
  it('refuses a backup above 100 MB', async () => {
    expect(await readInCappedProcess('backup', 100 * MEGABYTE + 1)).toBe('tooLarge')
  })

  it.each([
    ['a spreadsheet above 20 MB', 'tooLarge', () => 20 * MEGABYTE + 1],
    [
      'an .xlsx above 200 MB unpacked',
      'tooLargeUnpacked',
      () => createPaddedWorkbook(200 * MEGABYTE),
    ],
    ['a CSV of 500,000 rows', 'tooManyRows', () => createLongCsv(500_000)],
    ['an .xlsx of 150,000 rows', 'tooManyRows', () => createLongWorkbook(1, 150_000)],
    ['an .xlsx of 12 sheets of 40,000 rows', 'tooManyRows', () => createLongWorkbook(12, 40_000)],
    ['an HTML table of 200,000 rows', 'tooManyRows', () => createLongHtmlTable(200_000)],
  ])('refuses %s', async (_, expectedCause, createContent) => {
    expect(await readInCappedProcess('spreadsheet', createContent())).toBe(expectedCause)
  })
})
