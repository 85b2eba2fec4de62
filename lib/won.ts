import type { Language } from './language'

type Amount = number | bigint

const MINUS_SIGN = '−'
const ABBREVIATION_THRESHOLD = 1_000_000n

const UNITS: Record<Language, { size: bigint; suffix: string }[]> = {
  en: [
    { size: 10n ** 12n, suffix: 'T' },
    { size: 10n ** 9n, suffix: 'B' },
    { size: 10n ** 6n, suffix: 'M' },
  ],
  ko: [
    { size: 10n ** 12n, suffix: '조' },
    { size: 10n ** 8n, suffix: '억' },
    { size: 10n ** 4n, suffix: '만' },
  ],
}

function splitSign(amount: Amount): { sign: string; magnitude: bigint } {
  const value = BigInt(amount)
  return value < 0n ? { sign: MINUS_SIGN, magnitude: -value } : { sign: '', magnitude: value }
}

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',')
}

/** `1,250,000` */
export function formatNumber(amount: Amount): string {
  const { sign, magnitude } = splitSign(amount)
  return sign + groupDigits(String(magnitude))
}

/** `₩1,250,000` or `1,250,000원` */
export function formatWon(amount: Amount, language: Language): string {
  const { sign, magnitude } = splitSign(amount)
  const digits = formatNumber(magnitude)
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`
}

/** Full digits below 1,000,000; then three significant digits, rounded down: `1.25M`, `125만`. */
export function formatCompactWon(amount: Amount, language: Language): string {
  const { sign, magnitude } = splitSign(amount)
  const unit = UNITS[language].find(({ size }) => magnitude >= size)
  if (!unit || magnitude < ABBREVIATION_THRESHOLD) return formatNumber(amount)

  const whole = String(magnitude / unit.size)
  const hundredths = String(((magnitude % unit.size) * 100n) / unit.size).padStart(2, '0')
  const fraction = hundredths.slice(0, Math.max(0, 3 - whole.length)).replace(/0+$/, '')
  return `${sign}${groupDigits(whole)}${fraction ? `.${fraction}` : ''}${unit.suffix}`
}
