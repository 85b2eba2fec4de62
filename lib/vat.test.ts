import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { calculateAmounts, calculatePayment, calculateSupplyFromTotal, MAX_AMOUNT } from './vat'

const SEEDED = { seed: 20261215, numRuns: 5000 }
const anyAmount = fc.integer({ min: 1, max: MAX_AMOUNT })

describe('calculateAmounts', () => {
  it.each([
    [10_000, 'supply', 10_000, 1_000, 11_000],
    [9, 'supply', 9, 0, 9],
    [MAX_AMOUNT, 'supply', MAX_AMOUNT, 999_999_999_999, 10_999_999_999_998],
    [11_000, 'total', 10_000, 1_000, 11_000],
    [10_001, 'total', 9_092, 909, 10_001],
    [10, 'total', 9, 1, 10],
    [1, 'total', 1, 0, 1],
  ] as const)('splits %d entered as %s', (amount, basis, supplyAmount, vatAmount, totalAmount) => {
    expect(calculateAmounts(amount, basis)).toEqual({ supplyAmount, vatAmount, totalAmount })
  })

  it('takes the VAT of any supply price by dropping its last digit', () => {
    fc.assert(
      fc.property(anyAmount, (supply) => {
        expect(calculateAmounts(supply, 'supply').vatAmount).toBe(
          Number(String(supply).slice(0, -1)),
        )
      }),
      SEEDED,
    )
  })

  it('finds the supply price nearest to any total divided by 1.1', () => {
    fc.assert(
      fc.property(anyAmount, (total) => {
        const { supplyAmount } = calculateAmounts(total, 'total')
        expect(Math.abs(supplyAmount * 11 - total * 10)).toBeLessThanOrEqual(5)
      }),
      SEEDED,
    )
  })

  it('makes supply and VAT add up to the total', () => {
    fc.assert(
      fc.property(anyAmount, fc.constantFrom('supply', 'total'), (amount, basis) => {
        const { supplyAmount, vatAmount, totalAmount } = calculateAmounts(amount, basis)
        expect(supplyAmount + vatAmount).toBe(totalAmount)
      }),
      SEEDED,
    )
  })
})

describe('calculateSupplyFromTotal', () => {
  it('rounds a negative total as its positive counterpart', () => {
    expect(calculateSupplyFromTotal(-10_001n)).toBe(-9_092n)
  })
})

describe('calculatePayment', () => {
  const noFigures = { salesSupply: 0n, purchaseSupply: 0n, preliminaryPaid: 0n }

  it('subtracts input tax and preliminary tax from output tax', () => {
    expect(
      calculatePayment({
        salesSupply: 1_000_000n,
        purchaseSupply: 400_000n,
        preliminaryPaid: 80_000n,
      }),
    ).toEqual({
      outputTax: 100_000n,
      inputTax: 40_000n,
      taxBeforePreliminary: 60_000n,
      netTax: -20_000n,
    })
  })

  it('truncates the tax of a negative sum toward zero', () => {
    expect(calculatePayment({ ...noFigures, salesSupply: -1_999n }).outputTax).toBe(-199n)
  })

  it('is exact beyond 2^53', () => {
    const salesSupply = 10_009_999_999_998_999n
    expect(calculatePayment({ ...noFigures, salesSupply }).netTax).toBe(1_000_999_999_999_899n)
  })
})
