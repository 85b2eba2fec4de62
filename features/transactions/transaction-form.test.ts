import { describe, expect, it } from 'vitest'

import {
  applyChanges,
  createFormValues,
  deriveAmounts,
  resolveValues,
  toFormValues,
  validateValues,
} from './transaction-form'
import { TAX_DETAIL_DEFAULTS } from './transaction-schema'

const createValues = (fields) =>
  resolveValues(
    createFormValues('2026-12-15', { amount: '100000', ...fields }),
    TAX_DETAIL_DEFAULTS,
  )

describe('validateValues', () => {
  it.each([
    [{ amount: '' }, { amount: 'amountRequired' }],
    [{ amount: '0' }, { amount: 'amountRequired' }],
    [{ date: '2026-02-30' }, { date: 'dateInvalid' }],
    [{ counterpartyName: '가'.repeat(61) }, { counterpartyName: 'nameTooLong' }],
    [{ memo: '가'.repeat(201) }, { memo: 'memoTooLong' }],
    [{ basis: 'total', printedVat: '100000' }, { printedVat: 'vatTooLarge' }],
  ])('refuses case %#', (fields, expected) => {
    expect(validateValues(createValues(fields))).toEqual(expected)
  })

  it('counts an emoji as one character', () => {
    expect(validateValues(createValues({ memo: '🍰'.repeat(200) }))).toEqual({})
  })
})

describe('deriveAmounts', () => {
  it('charges no VAT on an exempt total', () => {
    expect(deriveAmounts(createValues({ basis: 'total', taxCategory: 'exempt' }))).toEqual({
      supplyAmount: 100_000,
      vatAmount: 0,
      totalAmount: 100_000,
    })
  })

  it('takes a printed VAT out of a total', () => {
    expect(deriveAmounts(createValues({ basis: 'total', printedVat: '9000' }))).toEqual({
      supplyAmount: 91_000,
      vatAmount: 9_000,
      totalAmount: 100_000,
    })
  })
})

describe('resolveValues', () => {
  it('drops the purchase-only details from a sale', () => {
    expect(createValues({ taxCategory: 'nonDeductible', isFixedAsset: true })).toMatchObject({
      taxCategory: 'taxable',
      isFixedAsset: false,
    })
  })

  it('prefers a chosen evidence to the usual one', () => {
    const values = createFormValues('2026-12-15', { evidenceType: 'none' })

    expect(
      resolveValues(values, { evidenceType: 'card', taxCategory: 'taxable' }).evidenceType,
    ).toBe('none')
  })
})

describe('editing a transaction whose VAT is not 10%', () => {
  const amounts = { supplyAmount: 684_284, vatAmount: 68_464, totalAmount: 752_748 }
  const stored = toFormValues({
    ...TAX_DETAIL_DEFAULTS,
    ...amounts,
    type: 'sale',
    date: '2026-12-15',
    enteredBasis: 'supply',
  })
  const deriveAfter = (changes) =>
    deriveAmounts(resolveValues(applyChanges(stored, changes), TAX_DETAIL_DEFAULTS))

  it('keeps the amounts when only the memo changes', () => {
    expect(deriveAfter({ memo: 'Checked' })).toEqual(amounts)
  })

  it('recomputes the VAT when the amount changes', () => {
    expect(deriveAfter({ amount: '700000' }).vatAmount).toBe(70_000)
  })
})
