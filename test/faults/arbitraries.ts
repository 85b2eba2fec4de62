/** What the user of the random sequences types, and the Hometax rows that they import. */

import * as fc from 'fast-check'

import { BUSINESS_TYPES, EVIDENCE_TYPES } from '@/lib/ledger'
import { HANBIT_NUMBER } from '@/test/import-files'

import { splitTotal, type Category, type Entry } from './model/entry'
import type { FileRow, ListName } from './model/import-model'

/** On both sides of a quarter, a period, a year and each change of a credit's rate. */
export const DATES = [
  ...['2025-12-31', '2026-03-31', '2026-04-01', '2026-06-30', '2026-07-01', '2026-12-31'],
  '2028-01-01',
]
export const PERIODS = [
  { year: 2025, half: 2 },
  { year: 2026, half: 1 },
  { year: 2026, half: 2 },
  { year: 2028, half: 1 },
] as const

export const BUSINESS_NUMBERS: Record<string, string> = {
  한빛상사: HANBIT_NUMBER,
  대한유통: '124-81-00998',
}
/** Names that no file holds. */
export const NICKNAMES = ['동네식당', '우리문구', 'Corner Shop']
export const NAMES = [...Object.keys(BUSINESS_NUMBERS), ...NICKNAMES]

/** The Transaction form, filled in. */
export interface TypedFields extends Omit<Entry, 'supply' | 'vat'> {
  amount: bigint
  basis: 'supply' | 'total'
  printedVat: bigint | null
  isCreditNote: boolean
}

const PLAIN_FIELDS = { category: 'taxable', isFixedAsset: false } as const

function createRow(
  list: ListName,
  id: string,
  fields: Omit<Entry, keyof typeof PLAIN_FIELDS | 'evidence'>,
): FileRow {
  const evidence = list === 'invoices' ? 'taxInvoice' : 'card'
  return { list, id, entry: { ...PLAIN_FIELDS, ...fields, evidence } }
}

const HANBIT_SALE = { type: 'sale', name: '한빛상사' } as const
const DAEHAN_PURCHASE = { type: 'purchase', name: '대한유통' } as const
const HANBIT_PURCHASE = { type: 'purchase', name: '한빛상사' } as const

const SALE_INVOICES = [
  createRow('invoices', 'S1', {
    ...HANBIT_SALE,
    date: '2026-06-30',
    supply: 700_000n,
    vat: 70_000n,
  }),
  createRow('invoices', 'S2', {
    ...HANBIT_SALE,
    date: '2026-04-01',
    supply: 123_456n,
    vat: 12_340n,
  }),
  createRow('invoices', 'S3', {
    ...HANBIT_SALE,
    date: '2026-07-01',
    supply: -700_000n,
    vat: -70_000n,
  }),
]
const PURCHASE_INVOICES = [
  createRow('invoices', 'P1', {
    ...DAEHAN_PURCHASE,
    date: '2026-07-01',
    supply: 500_001n,
    vat: 49_999n,
  }),
  createRow('invoices', 'P2', {
    ...HANBIT_PURCHASE,
    date: '2026-03-31',
    supply: 9_000_000n,
    vat: 900_000n,
  }),
]
/** The first one pays for the invoice P1, in the period before it. */
const CARD_PURCHASES = [
  createRow('cardPurchases', 'C1', {
    ...DAEHAN_PURCHASE,
    date: '2026-06-30',
    supply: 500_000n,
    vat: 50_000n,
  }),
  createRow('cardPurchases', 'C2', {
    ...HANBIT_PURCHASE,
    date: '2026-12-31',
    supply: 8_182n,
    vat: 818n,
  }),
]
export const CARD_SALES_DATES = ['2026-06-30', '2026-12-31']

export const dateArbitrary = fc.constantFrom(...DATES)
export const nameArbitrary = fc.constantFrom(null, ...NAMES)
export const evidenceArbitrary = fc.constantFrom(...EVIDENCE_TYPES)

/** Small amounts show rounding, and large ones reach the card credit's cap. */
const amountArbitrary = fc.noBias(
  fc.oneof(
    fc.bigInt(1n, 200n),
    fc.bigInt(10_000n, 20_000_000n),
    fc.bigInt(100_000_000n, 900_000_000n),
    fc.bigInt(9_999_999_999_990n, 9_999_999_999_999n),
  ),
)
const rareFlag = fc.constantFrom(false, false, false, true)

const freelyTypedFields = fc.constantFrom('sale', 'purchase').chain((type) =>
  fc.record<TypedFields>({
    type: fc.constant(type),
    date: dateArbitrary,
    amount: amountArbitrary,
    basis: fc.constantFrom('supply', 'total'),
    printedVat: fc.constant(null),
    evidence: evidenceArbitrary,
    category: fc.constantFrom<Category[]>(
      ...(['taxable', 'taxable', 'taxable', 'zeroRated', 'exempt'] as const),
      type === 'purchase' ? 'nonDeductible' : 'taxable',
    ),
    isFixedAsset: type === 'purchase' ? rareFlag : fc.constant(false),
    isCreditNote: rareFlag,
    name: nameArbitrary,
  }),
)

/** A trade that a file also holds, typed on its day or the next. */
const typedDocumentFields = fc
  .record({
    row: fc.constantFrom(...SALE_INVOICES, ...PURCHASE_INVOICES, ...CARD_PURCHASES),
    dateOffset: fc.nat(1),
    nickname: fc.option(fc.constantFrom(...NICKNAMES), { freq: 2 }),
    evidence: evidenceArbitrary,
    isUnusual: rareFlag,
  })
  .map(({ row: { entry }, dateOffset, nickname, evidence, isUnusual }): TypedFields => {
    const sign = entry.supply < 0n ? -1n : 1n
    const isUnusualPurchase = isUnusual && entry.type === 'purchase'
    return {
      type: entry.type,
      date: DATES[DATES.indexOf(entry.date) + dateOffset] ?? entry.date,
      amount: entry.supply * sign,
      basis: 'supply',
      printedVat: entry.vat * sign,
      evidence,
      category: isUnusualPurchase ? 'nonDeductible' : 'taxable',
      isFixedAsset: isUnusualPurchase,
      isCreditNote: sign < 0n,
      name: nickname ?? entry.name,
    }
  })

export const typedFieldsArbitrary = fc.oneof(freelyTypedFields, typedDocumentFields)

const cardSalesRows = fc
  .tuple(fc.constantFrom(...CARD_SALES_DATES), fc.constantFrom(3_300_007n, 600_000_000n))
  .map(([date, total]) => [
    createRow('cardSales', date.slice(0, 7), {
      type: 'sale',
      name: null,
      date,
      ...splitTotal(total),
    }),
  ])

/** The rows of one file. Files overlap, because each is a selection from the same rows. */
export const fileRowsArbitrary = fc.oneof(
  cardSalesRows,
  ...[SALE_INVOICES, PURCHASE_INVOICES, CARD_PURCHASES].map((rows) =>
    fc.subarray(rows, { minLength: 1 }),
  ),
)

const smallAmount = fc.constantFrom(0, 0, 12_345, 3_000_000)

export const periodRecordArbitrary = fc.record({
  autoSync: fc.boolean(),
  manualSalesSupply: fc.option(amountArbitrary),
  manualPurchaseSupply: fc.option(amountArbitrary),
  preliminaryPaid: smallAmount,
})

export const returnRecordArbitrary = fc.record({
  businessType: fc.constantFrom('soleProprietor', ...BUSINESS_TYPES),
  claimsCardCredit: fc.constantFrom(true, true, false),
  claimsEFilingCredit: fc.boolean(),
  otherInputTax: smallAmount,
  otherCredit: smallAmount,
  isEarlyRefund: fc.boolean(),
})
