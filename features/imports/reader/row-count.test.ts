import { strToU8, unzipSync } from 'fflate'
import { describe, expect, it } from 'vitest'

import { createWorkbookFile } from '@/test/import-files'

import { RefusalError } from '../file-refusal'
import { assertArchiveRowCount } from './row-count'

const FILLED_ROW = '<row><c><v>1</v></c></row>'

/** The parts of an `.xlsx` with two sheets, each of which holds `rowXml` 60,000 times. */
function createParts(secondSheetName: string, rowXml: string) {
  const file = createWorkbookFile({ 세금계산서: [], [secondSheetName]: [] }, 'xlsx')
  const sheet = strToU8(rowXml.repeat(60_000))
  return {
    ...unzipSync(file.bytes),
    'xl/worksheets/sheet1.xml': sheet,
    'xl/worksheets/sheet2.xml': sheet,
  }
}

describe('assertArchiveRowCount', () => {
  it.each([
    FILLED_ROW,
    '<row><c t="inlineStr"><is><t>a</t></is></c></row>',
    '<x:row><x:c><x:v>1</x:v></x:c></x:row>',
  ])('adds up the sheets with rows like %s', (rowXml) => {
    expect(() => assertArchiveRowCount(createParts('2월', rowXml))).toThrow(RefusalError)
  })

  it("leaves Hometax's item sheet out of the sum", () => {
    expect(() => assertArchiveRowCount(createParts('품목', FILLED_ROW))).not.toThrow()
  })

  it('does not count rows that only have formatting', () => {
    expect(() => assertArchiveRowCount(createParts('2월', '<row><c s="1"/></row>'))).not.toThrow()
  })
})
