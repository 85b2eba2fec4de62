import { isValidDate } from '@/lib/dates'

import type { Cell } from './sheet'

const MILLISECONDS_PER_DAY = 86_400_000
const UNIX_EPOCH_SERIAL = 25_569
const DATE_1904_OFFSET = 1462
/** 2000-01-01 to 2099-12-31. Any other number in a date column is not taken for a date. */
const SERIAL_RANGE = { minimum: 36_526, maximum: 73_050 }

/** A date may be followed by a time or a weekday. */
const YEAR_FIRST =
  /^(\d{4})\s*[-./년\s]\s*(\d{1,2})\s*[-./월\s]\s*(\d{1,2})(?:\s*[일.])?(?=$|[\sT(])/
const COMPACT = /^(\d{4})(\d{2})(\d{2})(?=$|[\sT(]|\d{6}$|\.0+$)/
const MONTH_NAME_FIRST = /^(?:[a-z]+, )?([a-z]{3})[a-z]*\.? (\d{1,2}),? (\d{4})\b/i
const MONTH_NAME_SECOND = /^(\d{1,2})[- ]([a-z]{3})[a-z]*\.?[- ](\d{4})\b/i
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ')
/** 1/7/2026 and 26.7.1 read as several dates, and 7/1 has no year. */
const AMBIGUOUS = /^\d{1,2}\s*[-./월년]\s*\d{1,2}/
const YEAR_AND_MONTH = /^(20\d{2})\s*[-./년]?\s*(\d{1,2})\s*[월.]?$/

function getDateText(cell: Cell): string {
  return String(cell ?? '')
    .normalize('NFKC')
    .replace(/["'=\u200b]/g, '')
    .trim()
}

function buildDate(year = '', month = '', day = ''): string | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  return isValidDate(date) ? date : null
}

function getMonthNumber(name = ''): string {
  return String(MONTH_NAMES.indexOf(name.toLowerCase()) + 1)
}

/** UTC has no offset, so the phone's time zone cannot move the day. */
function convertSerial(serial: number): string | null {
  const day = Math.floor(serial)
  if (day < SERIAL_RANGE.minimum || day > SERIAL_RANGE.maximum) return null
  return new Date((day - UNIX_EPOCH_SERIAL) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

/** `YYYY-MM-DD`, or null when the cell is not exactly one date. */
export function parseDateCell(cell: Cell, usesDate1904: boolean): string | null {
  const text = getDateText(cell)
  const numeric = YEAR_FIRST.exec(text) ?? COMPACT.exec(text)
  if (numeric) return buildDate(numeric[1], numeric[2], numeric[3])
  if (/^\d{5}(\.\d+)?$/.test(text)) {
    return convertSerial(Number(text) + (usesDate1904 ? DATE_1904_OFFSET : 0))
  }
  const monthFirst = MONTH_NAME_FIRST.exec(text)
  if (monthFirst) return buildDate(monthFirst[3], getMonthNumber(monthFirst[1]), monthFirst[2])
  const dayFirst = MONTH_NAME_SECOND.exec(text)
  return dayFirst && buildDate(dayFirst[3], getMonthNumber(dayFirst[2]), dayFirst[1])
}

/** The first day of the month in the cell. A spreadsheet may have made a date of `2026-07`. */
export function parseMonthCell(cell: Cell, usesDate1904: boolean): string | null {
  // As a number, 2026.10 has lost the digit that tells October from January.
  if (typeof cell === 'number' && /^\d{4}\.1$/.test(String(cell))) return null
  const match = YEAR_AND_MONTH.exec(getDateText(cell))
  return (match && buildDate(match[1], match[2], '1')) ?? parseDateCell(cell, usesDate1904)
}

export function isAmbiguousDate(cell: Cell): boolean {
  return AMBIGUOUS.test(getDateText(cell))
}
