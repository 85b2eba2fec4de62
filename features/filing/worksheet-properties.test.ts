import * as fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { calculateEstimate } from '@/features/payment/estimate'
import { readPeriodOverview } from '@/features/payment/payment-service'
import { listTransactionPage } from '@/features/transactions/transaction-repository'
import {
  applySign,
  hasVat,
  BUSINESS_TYPES,
  EVIDENCE_TYPES,
  TAX_CATEGORIES,
  TRANSACTION_TYPES,
  type TaxClass,
} from '@/lib/ledger'
import { getPeriodBounds } from '@/lib/periods'
import { MAX_AMOUNT } from '@/lib/vat'
import { addPeriodFigures, addVatReturn, PERIOD_2 } from '@/test/filing-fixtures'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext } from '@/test/test-context'

import { explainDifference } from './estimate-difference'
import { isInGroup } from './filing-repository'
import { readFilingSources } from './filing-service'
import { listReturnKinds } from './return-keys'
import { addGroupTotals, type TransactionGroup } from './transaction-groups'
import { buildWorksheet } from './worksheet'

const RUN_OPTIONS = { seed: 20_261_215, numRuns: 120 }
const PERIOD_RANGE = getPeriodBounds(PERIOD_2)
const DATES = ['2026-06-30', '2026-07-01', '2026-09-30', '2026-10-01', '2026-12-31', '2027-01-01']

// prettier-ignore
const GROUPS: TransactionGroup[] = ['1', '3', '4', '5', '6', '10', '12', '15', '17', 'exemptSales', 'omittedPurchases']

/** The table of docs/tax-rules.md, written independently of the product's predicates. */
function listExpectedGroups(row: TaxClass): TransactionGroup[] {
  const { evidenceType, taxCategory } = row
  if (row.type === 'sale') {
    if (taxCategory === 'exempt') return ['exemptSales']
    if (taxCategory === 'zeroRated') return [evidenceType === 'taxInvoice' ? '5' : '6']
    return [({ taxInvoice: '1', card: '3', cashReceipt: '3', none: '4' } as const)[evidenceType]]
  }
  if (taxCategory === 'exempt' || evidenceType === 'none') return ['omittedPurchases']
  if (evidenceType !== 'taxInvoice') return [taxCategory === 'taxable' ? '15' : 'omittedPurchases']
  const line = row.isFixedAsset ? '12' : '10'
  return taxCategory === 'nonDeductible' ? [line, '17'] : [line]
}

const amount = fc.oneof(
  fc.integer({ min: 1, max: 50_000_000 }),
  fc.integer({ min: 1, max: MAX_AMOUNT }),
)
const optionalAmount = fc.oneof(fc.constant(0), amount)
const manualSum = fc.option(fc.bigInt({ min: -(10n ** 17n), max: 10n ** 17n }))

const transaction = fc
  .record({
    date: fc.constantFrom(...DATES),
    type: fc.constantFrom(...TRANSACTION_TYPES),
    evidenceType: fc.constantFrom(...EVIDENCE_TYPES),
    taxCategory: fc.constantFrom(...TAX_CATEGORIES),
    isFixedAsset: fc.boolean(),
    isCreditNote: fc.boolean(),
    supplyAmount: amount,
    vatOffset: fc.integer({ min: 0, max: 500 }),
  })
  .map(({ vatOffset, ...row }) => {
    const isSale = row.type === 'sale'
    const taxCategory = isSale && row.taxCategory === 'nonDeductible' ? 'taxable' : row.taxCategory
    const vatAmount = hasVat(taxCategory) ? Math.floor(row.supplyAmount / 10) + vatOffset : 0
    return { ...row, taxCategory, vatAmount, isFixedAsset: row.isFixedAsset && !isSale }
  })

const returnFields = fc.record({
  claimsCardCredit: fc.boolean(),
  claimsEFilingCredit: fc.boolean(),
  otherInputTax: optionalAmount,
  otherCredit: optionalAmount,
})

const scenario = fc.record({
  transactions: fc.array(transaction, { maxLength: 40, size: 'max' }),
  businessType: fc.constantFrom(...BUSINESS_TYPES),
  preliminaryFields: returnFields,
  finalFields: returnFields,
  isEarlyRefund: fc.boolean(),
  figures: fc.record({
    autoSync: fc.boolean(),
    manualSalesSupply: manualSum,
    manualPurchaseSupply: manualSum,
    preliminaryPaid: optionalAmount,
  }),
})

type Scenario = typeof scenario extends fc.Arbitrary<infer Value> ? Value : never

async function loadScenario(input: Scenario) {
  const { businessType, isEarlyRefund } = input
  const context = await createTestContext()
  const stored = []
  for (const fields of input.transactions) stored.push(await addTransaction(context, fields))
  await addPeriodFigures(context, input.figures)
  const id = '2026-2-preliminary'
  await addVatReturn(context, { ...input.preliminaryFields, id, businessType, isEarlyRefund })
  await addVatReturn(context, { ...input.finalFields, businessType })

  const sources = await readFilingSources(context, PERIOD_2)
  const worksheets = listReturnKinds(businessType).map((kind) =>
    buildWorksheet(sources, { period: PERIOD_2, kind }),
  )
  const inPeriod = stored.filter(
    ({ date }) => date >= PERIOD_RANGE.startDate && date <= PERIOD_RANGE.endDate,
  )
  const listExpectedRows = (group: TransactionGroup) =>
    inPeriod.filter((row) => listExpectedGroups(row).includes(group))
  return { context, sources, worksheets, listExpectedRows }
}

function checkScenarios(check: (loaded: Awaited<ReturnType<typeof loadScenario>>) => unknown) {
  const property = fc.asyncProperty(scenario, async (input) => {
    const loaded = await loadScenario(input)
    await check(loaded)
    await loaded.context.connection.close()
  })
  return fc.assert(property, RUN_OPTIONS)
}

const addAmounts = (amounts: (number | bigint)[]) =>
  amounts.reduce<bigint>((sum, value) => sum + BigInt(value), 0n)

describe('any ledger', () => {
  it('sums each transaction on its lines, or reports it as left out', () =>
    checkScenarios(({ worksheets, listExpectedRows }) => {
      for (const group of GROUPS) {
        const reported = worksheets.map(({ lines, totals, choices }) => {
          if (group === 'exemptSales' || group === 'omittedPurchases') {
            const { supplyAmount, vatAmount } = addGroupTotals(totals, group)
            return supplyAmount + vatAmount
          }
          const { amount, tax } = lines[group as keyof typeof lines]
          return (amount ?? 0n) + tax - BigInt(group === '15' ? choices.otherInputTax : 0)
        })
        const expected = listExpectedRows(group).map((row) =>
          applySign(row.totalAmount, row.isCreditNote),
        )
        expect(addAmounts(reported), `group ${group}`).toBe(addAmounts(expected))
      }
    }))

  it('lists behind each line the transactions that it sums', () =>
    checkScenarios(async ({ context, listExpectedRows }) => {
      const getIds = (rows: { id: string }[]) => rows.map(({ id }) => id).sort()
      for (const group of GROUPS) {
        const listed = await context.database.read((executor) =>
          listTransactionPage(executor, isInGroup(group, PERIOD_RANGE), {
            cursor: null,
            limit: 50,
          }),
        )
        expect(getIds(listed), `group ${group}`).toEqual(getIds(listExpectedRows(group)))
      }
    }))

  it('explains the difference between the tab’s estimate and line 30 to the won', () =>
    checkScenarios(async ({ context, sources, worksheets }) => {
      const { figures, sums } = await readPeriodOverview(context, PERIOD_2)
      const { netTax } = calculateEstimate(figures, sums)
      for (const worksheet of worksheets) {
        const { items } = explainDifference(sources, worksheet)
        expect(netTax + addAmounts(items.map((item) => item.amount))).toBe(worksheet.lines[30].tax)
      }
    }))
})
