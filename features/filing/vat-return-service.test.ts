import { beforeEach, describe, expect, it } from 'vitest'

import type { Period } from '@/lib/periods'
import { addVatReturn, PERIOD_1, PERIOD_2 } from '@/test/filing-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { resolveReturn } from './return-choices'
import type { ReturnKind } from './return-keys'
import { VAT_RETURN_DEFAULTS, vatReturnSchema } from './vat-return-schema'
import { readVatReturns } from './vat-return-service'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function readReturn(period: Period, kind: ReturnKind = 'final') {
  return resolveReturn(await readVatReturns(context), { period, kind })
}

describe('a return without a record', () => {
  it('has the defaults when nothing is stored', async () => {
    expect(await readReturn(PERIOD_2)).toEqual({ ...VAT_RETURN_DEFAULTS, id: '2026-2-final' })
  })

  it('takes the choices of the nearest earlier record', async () => {
    await addVatReturn(context, { id: '2025-1-final' })
    await addVatReturn(context, { id: '2025-2-final', claimsCardCredit: true })
    await addVatReturn(context, { id: '2026-2-final' })

    expect(await readReturn(PERIOD_1)).toMatchObject({ claimsCardCredit: true })
  })

  it('takes the choices of the earliest record when none is earlier', async () => {
    await addVatReturn(context, { id: '2027-1-final' })
    await addVatReturn(context, { id: '2026-2-final', businessType: 'smallCorporation' })

    expect(await readReturn(PERIOD_1)).toMatchObject({ businessType: 'smallCorporation' })
  })

  it('treats a final return as later than its preliminary return', async () => {
    const businessType = 'quarterlyCorporation'
    await addVatReturn(context, { id: '2026-1-final', businessType, claimsEFilingCredit: true })
    await addVatReturn(context, { id: '2026-1-preliminary', businessType })

    expect(await readReturn(PERIOD_2)).toMatchObject({ claimsEFilingCredit: true })
  })

  it('inherits no typed amounts', async () => {
    await addVatReturn(context, { id: '2026-1-final', otherInputTax: 5_000, otherCredit: 700 })

    expect(await readReturn(PERIOD_2)).toMatchObject({ otherInputTax: 0, otherCredit: 0 })
  })
})

describe('saveVatReturn', () => {
  it('does not rewrite a later period that has its own record', async () => {
    await addVatReturn(context, { id: '2026-2-final' })

    await addVatReturn(context, { id: '2026-1-final', businessType: 'smallCorporation' })

    expect(await readReturn(PERIOD_2)).toMatchObject({ businessType: 'soleProprietor' })
  })

  it('gives both returns of a period one business type', async () => {
    await addVatReturn(context, { id: '2026-2-final', otherCredit: 700 })

    await addVatReturn(context, { id: '2026-2-preliminary', businessType: 'quarterlyCorporation' })

    expect(await readReturn(PERIOD_2)).toMatchObject({
      businessType: 'quarterlyCorporation',
      otherCredit: 700,
    })
  })
})

describe('vatReturnSchema', () => {
  it('fills in the defaults', () => {
    const id = '2026-2-preliminary'

    expect(vatReturnSchema.parse({ id })).toEqual({ ...VAT_RETURN_DEFAULTS, id })
  })

  it.each([
    ['an id without a kind', { id: '2026-2' }],
    ['a negative credit', { otherCredit: -1 }],
    ['an early refund on a final return', { isEarlyRefund: true }],
    ['an unknown key', { penalty: 1 }],
  ])('refuses %s', (_name, fields) => {
    expect(vatReturnSchema.safeParse({ id: '2026-2-final', ...fields }).success).toBe(false)
  })
})
