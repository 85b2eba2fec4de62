import type { DateRange } from '@/lib/dates'
import type { BusinessType } from '@/lib/ledger'
import { getPeriodBounds, getPeriodId, parsePeriodId, type Period } from '@/lib/periods'

/** In the order in which they are due. */
export const RETURN_KINDS = ['preliminary', 'final'] as const

export type ReturnKind = (typeof RETURN_KINDS)[number]

export interface ReturnKey {
  period: Period
  kind: ReturnKind
}

/** `2026-2-final` */
export function getReturnId({ period, kind }: ReturnKey): string {
  return `${getPeriodId(period)}-${kind}`
}

export function parseReturnId(id: string): ReturnKey | null {
  const period = parsePeriodId(id.slice(0, 6))
  const kind = RETURN_KINDS.find((candidate) => id.slice(6) === `-${candidate}`)
  return period && kind ? { period, kind } : null
}

/** A number that grows with the return's deadline. */
export function getReturnOrdinal({ period, kind }: ReturnKey): number {
  return (period.year * 2 + period.half) * 2 + RETURN_KINDS.indexOf(kind)
}

export function filesQuarterly(businessType: BusinessType): boolean {
  return businessType === 'quarterlyCorporation'
}

export function listReturnKinds(businessType: BusinessType): readonly ReturnKind[] {
  return filesQuarterly(businessType) ? RETURN_KINDS : ['final']
}

/** The dates that a return covers: three months for a quarterly corporation, otherwise six. */
export function getReturnRange({ period, kind }: ReturnKey, businessType: BusinessType): DateRange {
  const bounds = getPeriodBounds(period)
  if (!filesQuarterly(businessType)) return bounds
  const { year, half } = period
  return kind === 'preliminary'
    ? { ...bounds, endDate: `${year}-${half === 1 ? '03-31' : '09-30'}` }
    : { ...bounds, startDate: `${year}-${half === 1 ? '04-01' : '10-01'}` }
}
