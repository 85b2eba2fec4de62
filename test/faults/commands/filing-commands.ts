import * as fc from 'fast-check'

import { saveVatReturn } from '@/features/filing/vat-return-service'
import { savePeriodFigures } from '@/features/payment/payment-service'
import { getPeriodId } from '@/lib/periods'

import { periodRecordArbitrary, PERIODS, returnRecordArbitrary } from '../arbitraries'
import { defineCommand } from './command'

const periodArbitrary = fc.constantFrom(...PERIODS)

export const savePeriodCommand = defineCommand(fc.tuple(periodArbitrary, periodRecordArbitrary), {
  name: 'savePeriod',
  async run(model, context, [period, figures]) {
    await savePeriodFigures(context, { period, figures })
    const periods = { ...model.ledger.periods, [getPeriodId(period)]: figures }
    model.ledger = { ...model.ledger, periods }
  },
})

const returnInputs = fc.tuple(periodArbitrary, fc.boolean(), returnRecordArbitrary)

export const saveReturnCommand = defineCommand(returnInputs, {
  name: 'saveReturn',
  async run(model, context, [period, prefersPreliminary, fields]) {
    const { businessType } = fields
    const isPreliminary = prefersPreliminary && businessType === 'quarterlyCorporation'
    const id = `${getPeriodId(period)}-${isPreliminary ? 'preliminary' : 'final'}`
    const record = { ...fields, isEarlyRefund: isPreliminary && fields.isEarlyRefund }
    await saveVatReturn(context, { id, ...record })

    // Both returns of a period have one business type.
    const returns = { ...model.ledger.returns, [id]: record }
    for (const [otherId, other] of Object.entries(returns)) {
      if (otherId.startsWith(getPeriodId(period))) returns[otherId] = { ...other, businessType }
    }
    model.ledger = { ...model.ledger, returns }
  },
})
