import type { VatReturn } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { VAT_RETURN_DEFAULTS } from '@/features/filing/vat-return-schema'
import { saveVatReturn } from '@/features/filing/vat-return-service'
import type { PeriodFigures } from '@/features/payment/estimate'
import { savePeriodFigures } from '@/features/payment/payment-service'
import { VAT_PERIOD_DEFAULTS } from '@/features/payment/vat-period-schema'
import type { Period } from '@/lib/periods'

/** The periods of the test clock's year. */
export const PERIOD_1: Period = { year: 2026, half: 1 }
export const PERIOD_2: Period = { year: 2026, half: 2 }

/** Saves the 2026 Period 2 final return with no credit, unless `fields` say otherwise. */
export function addVatReturn(context: ServiceContext, fields: Partial<VatReturn> = {}) {
  return saveVatReturn(context, {
    ...VAT_RETURN_DEFAULTS,
    id: '2026-2-final',
    claimsEFilingCredit: false,
    ...fields,
  })
}

export function addPeriodFigures(
  context: ServiceContext,
  figures: Partial<PeriodFigures>,
  period = PERIOD_2,
) {
  return savePeriodFigures(context, { period, figures: { ...VAT_PERIOD_DEFAULTS, ...figures } })
}
