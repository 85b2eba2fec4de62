import type { VatReturn } from '@/db/schema'
import type { BusinessType } from '@/lib/ledger'
import type { Period } from '@/lib/periods'

import { filesQuarterly, getReturnId, getReturnOrdinal, parseReturnId } from './return-keys'
import type { ReturnKey } from './return-keys'
import { VAT_RETURN_DEFAULTS } from './vat-return-schema'

function getRecordOrdinal({ id }: VatReturn): number {
  const key = parseReturnId(id)
  if (!key) throw new Error(`A stored return must have a valid id, received ${id}`)
  return getReturnOrdinal(key)
}

/** The return's own record, or else the nearest earlier one, or else the earliest. */
function findSourceRecord(records: readonly VatReturn[], key: ReturnKey): VatReturn | undefined {
  const sorted = [...records].sort((a, b) => getRecordOrdinal(a) - getRecordOrdinal(b))
  const upToKey = sorted.filter((record) => getRecordOrdinal(record) <= getReturnOrdinal(key))
  return upToKey.at(-1) ?? sorted[0]
}

/** A period has one business type, because the type decides how its months divide into returns. */
export function getBusinessType(records: readonly VatReturn[], period: Period): BusinessType {
  return (findSourceRecord(records, { period, kind: 'final' }) ?? VAT_RETURN_DEFAULTS).businessType
}

/** A return without a record inherits the business type and credit choices, and no amounts. */
export function resolveReturn(records: readonly VatReturn[], key: ReturnKey): VatReturn {
  const id = getReturnId(key)
  const source = findSourceRecord(records, key)
  const businessType = getBusinessType(records, key.period)
  if (source?.id === id) return { ...source, businessType }

  const { claimsCardCredit, claimsEFilingCredit } = source ?? VAT_RETURN_DEFAULTS
  return { ...VAT_RETURN_DEFAULTS, id, businessType, claimsCardCredit, claimsEFilingCredit }
}

/** The records after `changed` is saved. The period's other return takes its business type. */
export function applyReturn(records: readonly VatReturn[], changed: VatReturn): VatReturn[] {
  const periodPrefix = changed.id.slice(0, changed.id.lastIndexOf('-'))
  const otherRecords = records
    .filter(({ id }) => id !== changed.id)
    .map((record) =>
      record.id.startsWith(periodPrefix)
        ? { ...record, businessType: changed.businessType }
        : record,
    )
  return [...otherRecords, changed]
}

export function areReturnsEqual(a: VatReturn, b: VatReturn): boolean {
  return (Object.keys(a) as (keyof VatReturn)[]).every((field) => a[field] === b[field])
}

/**
 * The record that an edit of the return `key` produces. Only a quarterly corporation has a
 * preliminary return, so choosing another business type on one changes the final return.
 */
export function changeReturn(
  records: readonly VatReturn[],
  key: ReturnKey,
  edited: VatReturn,
): VatReturn {
  const { businessType, claimsCardCredit, claimsEFilingCredit } = edited
  if (key.kind === 'final' || filesQuarterly(businessType)) return edited
  const finalReturn = resolveReturn(records, { ...key, kind: 'final' })
  return { ...finalReturn, businessType, claimsCardCredit, claimsEFilingCredit }
}
