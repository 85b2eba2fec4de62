import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { ko } from 'date-fns/locale/ko'

import { toLocalDate } from './dates'
import type { Language } from './language'
import { formatCompactWon, formatWon } from './won'

const DATE_PATTERNS = {
  full: { en: 'EEE, MMM d, yyyy', ko: 'yyyy년 M월 d일 (EEE)' },
  dayTitle: { en: 'EEEE, MMMM d', ko: 'M월 d일 EEEE' },
  medium: { en: 'MMM d, yyyy', ko: 'yyyy.M.d' },
  monthDay: { en: 'MMM d', ko: 'M월 d일' },
  yearMonth: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  shortYearMonth: { en: 'MMM yyyy', ko: 'yyyy년 M월' },
  month: { en: 'MMM', ko: 'M월' },
}

export type DateStyle = keyof typeof DATE_PATTERNS

export function createFormatters(language: Language) {
  const locale = language === 'ko' ? ko : enUS
  return {
    formatWon: (amount: number | bigint) => formatWon(amount, language),
    formatCompactWon: (amount: number | bigint) => formatCompactWon(amount, language),
    formatDate: (dateOrMonth: string, style: DateStyle) =>
      format(toLocalDate(dateOrMonth), DATE_PATTERNS[style][language], { locale }),
  }
}

export type Formatters = ReturnType<typeof createFormatters>
