/** Applies the row limit before SheetJS builds an object for every cell. */

import { strFromU8 } from 'fflate'

import { RefusalError } from '../file-refusal'
import { MAX_SHEET_ROW_COUNT } from '../import-limits'

/** Hometax's second sheet, which repeats the money of the first. */
export const ITEM_SHEET_NAME = '품목'

const WORKSHEET_PART = /^xl\/worksheets\/[^/]+\.xml$/
const [TAG_END, SLASH, COLON] = toCharacterCodes('>/:')
const ROW_NAME = toCharacterCodes('row')
const VALUE_NAME = toCharacterCodes('v')
const INLINE_TEXT_NAME = toCharacterCodes('is')

function toCharacterCodes(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0))
}

/** Whether `</name`, or `prefix:name`, comes just before `index`. */
function isAfterName(xml: Uint8Array, index: number, name: number[]): boolean {
  const startIndex = index - name.length
  if (xml[startIndex - 1] !== SLASH && xml[startIndex - 1] !== COLON) return false
  return name.every((code, offset) => xml[startIndex + offset] === code)
}

/** Counts the rows with a value, up to just past the limit, without decoding the XML. */
function countFilledRows(xml: Uint8Array): number {
  let rowCount = 0
  let hasValue = false
  for (let index = 0; index < xml.length && rowCount <= MAX_SHEET_ROW_COUNT; index += 1) {
    if (xml[index] !== TAG_END) continue
    if (!hasValue) {
      hasValue = isAfterName(xml, index, VALUE_NAME) || isAfterName(xml, index, INLINE_TEXT_NAME)
    } else if (isAfterName(xml, index, ROW_NAME)) {
      rowCount += 1
      hasValue = false
    }
  }
  return rowCount
}

/** Finds the first tag with `text` in it, and returns the group that `attribute` captures there. */
function findAttribute(xml: Uint8Array | undefined, text: string, attribute: RegExp) {
  const tags = xml ? strFromU8(xml).split('<') : []
  return tags.find((tag) => tag.includes(text))?.match(attribute)?.[1]
}

function findItemPartName(parts: Record<string, Uint8Array>): string | undefined {
  const id = findAttribute(parts['xl/workbook.xml'], `name="${ITEM_SHEET_NAME}"`, /:id="([^"]+)"/)
  const relationships = parts['xl/_rels/workbook.xml.rels']
  const target = id && findAttribute(relationships, `Id="${id}"`, /(worksheets\/[^"]+)"/)
  return target && `xl/${target}`
}

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_SHEET_ROW_COUNT) throw new RefusalError('tooManyRows')
}

/** The sheets of an `.xlsx` share the limit. The item sheet, which is not imported, has its own. */
export function assertArchiveRowCount(parts: Record<string, Uint8Array>): void {
  const itemPartName = findItemPartName(parts)
  let totalRowCount = 0
  for (const [name, content] of Object.entries(parts)) {
    if (!WORKSHEET_PART.test(name)) continue
    const rowCount = countFilledRows(content)
    if (name !== itemPartName) totalRowCount += rowCount
    assertRowCount(Math.max(rowCount, totalRowCount))
  }
}

/** @param markup an HTML table or SpreadsheetML */
export function assertMarkupRowCount(markup: string): void {
  const rowStartTag = /<(tr|(\w+:)?row)[\s>]/gi
  for (let rowCount = 1; rowStartTag.test(markup); rowCount += 1) assertRowCount(rowCount)
}
