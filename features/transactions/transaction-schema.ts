import { z } from 'zod'

import {
  AMOUNT_BASES,
  EVIDENCE_TYPES,
  hasVat,
  MAX_MEMO_LENGTH,
  TAX_CATEGORIES,
  TRANSACTION_TYPES,
} from '@/lib/ledger'
import {
  createAmountField,
  createTextField,
  dateField,
  idField,
  timestampField,
} from '@/lib/record-fields'
import { MAX_AMOUNT } from '@/lib/vat'

export const TAX_DETAIL_DEFAULTS = {
  evidenceType: 'taxInvoice',
  taxCategory: 'taxable',
  isFixedAsset: false,
  isCreditNote: false,
} as const

/** What every stored transaction satisfies, whether it was typed, restored or imported. */
export const transactionSchema = z
  .strictObject({
    id: idField,
    date: dateField,
    type: z.enum(TRANSACTION_TYPES),
    supplyAmount: createAmountField(1),
    vatAmount: createAmountField(0),
    totalAmount: createAmountField(1, 2 * MAX_AMOUNT),
    enteredBasis: z.enum(AMOUNT_BASES),
    counterpartyId: idField.nullable(),
    memo: createTextField(MAX_MEMO_LENGTH).nullable(),
    createdAt: timestampField,
    updatedAt: timestampField,
    evidenceType: z.enum(EVIDENCE_TYPES).default(TAX_DETAIL_DEFAULTS.evidenceType),
    taxCategory: z.enum(TAX_CATEGORIES).default(TAX_DETAIL_DEFAULTS.taxCategory),
    isFixedAsset: z.boolean().default(TAX_DETAIL_DEFAULTS.isFixedAsset),
    isCreditNote: z.boolean().default(TAX_DETAIL_DEFAULTS.isCreditNote),
  })
  .check(({ value, issues }) => {
    const addIssue = (field: keyof typeof value, message: string) =>
      issues.push({ code: 'custom', path: [field], input: value[field], message })

    if (value.supplyAmount + value.vatAmount !== value.totalAmount) {
      addIssue('totalAmount', `must equal supplyAmount + vatAmount, received ${value.totalAmount}`)
    }
    if (!hasVat(value.taxCategory) && value.vatAmount !== 0) {
      addIssue('vatAmount', `must be 0 when taxCategory is ${value.taxCategory}`)
    }
    if (value.type === 'sale' && value.taxCategory === 'nonDeductible') {
      addIssue('taxCategory', 'must not be nonDeductible when type is sale')
    }
    if (value.type === 'sale' && value.isFixedAsset) {
      addIssue('isFixedAsset', 'must be false when type is sale')
    }
  })
