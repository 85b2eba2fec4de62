import { isBlankCell, type Cell } from './sheet'

export type AmountFailure = 'invalidAmount' | 'ambiguousAmount'

/** CP949 shows the backslash as the won sign. `="1000"` and `'1000` are spreadsheet escapes. */
const DECORATION = /[\s₩\\원"'’=\u200b]|krw/gi
const NEGATIVE = /^[-−–△▲](.+)$|^\((.+)\)$|^(.+)-$/
/** 1.234 is a thousand in some locales and one in others. */
const AMBIGUOUS = /^[1-9]\d{0,2}\.\d{3}$/
const DECIMAL_POINT = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/
const DECIMAL_COMMA = /^(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d{1,2})?$/
const SCIENTIFIC = /^\d\.(\d+)e\+(\d+)$/i

function parseMagnitude(text: string): number | AmountFailure {
  const [, fraction = '', exponent] = SCIENTIFIC.exec(text) ?? []
  // 1.23E+12 has lost its last ten digits.
  if (exponent) return fraction.length >= Number(exponent) ? Number(text) : 'invalidAmount'
  if (AMBIGUOUS.test(text)) return 'ambiguousAmount'
  if (DECIMAL_POINT.test(text)) return Number(text.replace(/,/g, ''))
  if (!DECIMAL_COMMA.test(text)) return 'invalidAmount'
  // 12,34 is more likely a mistyped 12,340 than 12.34 won.
  if (/^\d{1,3},\d+$/.test(text) && !/^0,0+$/.test(text)) return 'ambiguousAmount'
  return Number(text.replace(/\./g, '').replace(',', '.'))
}

/** Null for an empty cell. The result of a formula may have a fraction. */
export function parseAmountCell(cell: Cell): number | null | AmountFailure {
  if (typeof cell === 'number') return Number.isFinite(cell) ? cell : 'invalidAmount'
  if (cell === undefined || isBlankCell(cell)) return null

  const text = cell.normalize('NFKC').replace(DECORATION, '').replace(/^\+/, '')
  // The accounting format shows zero as a dash.
  if (/^[-−–—]$/.test(text)) return 0
  const negative = NEGATIVE.exec(text)
  if (!negative) return parseMagnitude(text)
  const magnitude = parseMagnitude(negative[1] ?? negative[2] ?? negative[3] ?? '')
  return typeof magnitude === 'number' ? 0 - magnitude : magnitude
}

/** Halves round away from zero, as a spreadsheet displays them. */
export function roundToWon(amount: number): number {
  return amount < 0 ? 0 - Math.round(-amount) : Math.round(amount)
}
