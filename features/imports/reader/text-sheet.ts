import { analyse } from 'chardet'
import { decode } from 'iconv-lite/web'
import Papa from 'papaparse'

import { RefusalError } from '../file-refusal'
import { HEADER_SEARCH_ROW_COUNT, MAX_SHEET_ROW_COUNT } from '../import-limits'
import { findTable } from '../layouts/find-table'
import { isBlankCell, type Sheet, type SheetRow } from '../layouts/sheet'

const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'EUC-KR']
/** chardet runs some thirty recognisers over every byte that it is given. */
const ENCODING_SAMPLE_BYTES = 16 * 1024
const DELIMITERS = [',', '\t', ';', '|']
const REPLACEMENT_CHARACTER = '\uFFFD'

export function decodeText(bytes: Uint8Array): string {
  const ranking = analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTES))
  return decode(bytes, ranking.find(({ name }) => ENCODINGS.includes(name))?.name ?? 'UTF-8')
}

/** Stops after `rowLimit` rows that are not empty. */
function parseRows(text: string, delimiter: string, rowLimit: number) {
  const rows: SheetRow[] = []
  const malformedRowNumbers: number[] = []
  let rowNumber = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      rowNumber += 1
      if (errors.length > 0) malformedRowNumbers.push(rowNumber)
      if (!cells.every(isBlankCell)) rows.push({ rowNumber, cells })
      if (rows.length >= rowLimit) parser.abort()
    },
  })
  return { sheet: { name: '', rows, usesDate1904: false }, malformedRowNumbers }
}

/** An unquoted `1,000` shifts the cells after it, and a partial download ends within a row. */
function markDefects(bodyRows: SheetRow[], columnCount: number, endsWithNewline: boolean): void {
  for (const row of bodyRows) {
    if (!row.cells.slice(columnCount).every(isBlankCell)) row.defect = 'extraCells'
  }
  const shortRows = bodyRows.filter((row) => row.cells.length < columnCount)
  const [shortRow] = shortRows
  const isOnlyLastRowShort = bodyRows.length > 1 && shortRow === bodyRows.at(-1)
  if (shortRow && isOnlyLastRowShort && !endsWithNewline) shortRow.defect = 'cutOff'
}

/** Title rows defeat delimiter guessing, so the delimiter is the one that reveals a header. */
export function readTextSheet(decodedText: string): Sheet {
  const text = decodedText.replace(/\r\n?/g, '\n')
  if (text.trim() === '') throw new RefusalError('empty')

  for (const delimiter of DELIMITERS) {
    const top = findTable(parseRows(text, delimiter, HEADER_SEARCH_ROW_COUNT).sheet)
    if (!top) continue
    if (text.includes(REPLACEMENT_CHARACTER)) throw new RefusalError('unknownEncoding')

    const { sheet, malformedRowNumbers } = parseRows(text, delimiter, MAX_SHEET_ROW_COUNT + 1)
    // A stray quote swallows the rows after it.
    const [malformedRowNumber] = malformedRowNumbers
    if (malformedRowNumber) throw new RefusalError('unclosedQuote', String(malformedRowNumber))
    const bodyRows = sheet.rows.slice(top.titleRows.length + 1)
    markDefects(bodyRows, top.headers.length, text.endsWith('\n'))
    return sheet
  }
  throw new RefusalError('unknownLayout')
}
