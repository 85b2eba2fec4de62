/** The rules of the Transaction form, as pure functions. */

import { isValidDate } from '@/lib/dates'
import {
  countCharacters,
  hasVat,
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  TAX_CATEGORIES,
  type AmountBasis,
  type EvidenceType,
  type TaxCategory,
  type TransactionType,
} from '@/lib/ledger'
import type { Messages } from '@/lib/messages'
import { calculateAmounts, calculateAmountsWithVat, type VatAmounts } from '@/lib/vat'

import type { TransactionItem } from './transaction-repository'
import type { TransactionInput, UsualTaxDetails } from './transaction-service'

export interface FormValues {
  date: string
  type: TransactionType
  basis: AmountBasis
  amount: string
  counterpartyName: string
  memo: string
  /** Null until the user chooses: the usual value for the type and counterparty applies. */
  evidenceType: EvidenceType | null
  taxCategory: TaxCategory | null
  isFixedAsset: boolean
  isCreditNote: boolean
  /** Empty for VAT at 10%. */
  printedVat: string
}

export type ResolvedValues = FormValues & UsualTaxDetails
export type FormErrors = Partial<Record<keyof FormValues, keyof Messages['transactions']['errors']>>

export function createFormValues(date: string, fields: Partial<FormValues> = {}): FormValues {
  return {
    date,
    type: 'sale',
    basis: 'supply',
    amount: '',
    counterpartyName: '',
    memo: '',
    evidenceType: null,
    taxCategory: null,
    isFixedAsset: false,
    isCreditNote: false,
    printedVat: '',
    ...fields,
  }
}

/** Reopens the entered basis and amount. A stored VAT that is not 10% stays, as a printed one. */
export function toFormValues(transaction: TransactionItem): FormValues {
  const { enteredBasis: basis, vatAmount, taxCategory } = transaction
  const amount = basis === 'supply' ? transaction.supplyAmount : transaction.totalAmount
  const isVatPrinted =
    hasVat(taxCategory) && vatAmount !== calculateAmounts(amount, basis).vatAmount
  return {
    date: transaction.date,
    type: transaction.type,
    basis,
    amount: String(amount),
    counterpartyName: transaction.counterpartyName ?? '',
    memo: transaction.memo ?? '',
    evidenceType: transaction.evidenceType,
    taxCategory,
    isFixedAsset: transaction.isFixedAsset,
    isCreditNote: transaction.isCreditNote,
    printedVat: isVatPrinted ? String(vatAmount) : '',
  }
}

/** A printed VAT belongs to one amount and basis, so changing either drops it. */
export function applyChanges(values: FormValues, changes: Partial<FormValues>): FormValues {
  const next = { ...values, ...changes }
  const isSameAmount = next.amount === values.amount && next.basis === values.basis
  return isSameAmount ? next : { ...next, printedVat: '' }
}

export function listTaxCategories(type: TransactionType): TaxCategory[] {
  return TAX_CATEGORIES.filter((category) => type === 'purchase' || category !== 'nonDeductible')
}

/** Fills in what the user has not chosen, and drops what the type and category do not allow. */
export function resolveValues(values: FormValues, usual: UsualTaxDetails): ResolvedValues {
  const category = values.taxCategory ?? usual.taxCategory
  const taxCategory = listTaxCategories(values.type).includes(category) ? category : 'taxable'
  return {
    ...values,
    evidenceType: values.evidenceType ?? usual.evidenceType,
    taxCategory,
    isFixedAsset: values.isFixedAsset && values.type === 'purchase',
    printedVat: hasVat(taxCategory) ? values.printedVat : '',
  }
}

export function deriveAmounts(values: ResolvedValues): VatAmounts {
  const amount = Number(values.amount)
  if (!hasVat(values.taxCategory)) return calculateAmountsWithVat(amount, values.basis, 0)
  if (values.printedVat === '') return calculateAmounts(amount, values.basis)
  return calculateAmountsWithVat(amount, values.basis, Number(values.printedVat))
}

export function validateValues(values: ResolvedValues): FormErrors {
  const { supplyAmount, vatAmount } = deriveAmounts(values)
  const errors: FormErrors = {}
  if (Number(values.amount) === 0) errors.amount = 'amountRequired'
  else if (vatAmount > supplyAmount) errors.printedVat = 'vatTooLarge'
  if (!isValidDate(values.date)) errors.date = 'dateInvalid'
  if (countCharacters(values.counterpartyName.trim()) > MAX_NAME_LENGTH) {
    errors.counterpartyName = 'nameTooLong'
  }
  if (countCharacters(values.memo.trim()) > MAX_MEMO_LENGTH) errors.memo = 'memoTooLong'
  return errors
}

export function toTransactionInput(id: string, values: ResolvedValues): TransactionInput {
  return {
    id,
    date: values.date,
    type: values.type,
    ...deriveAmounts(values),
    enteredBasis: values.basis,
    counterpartyName: values.counterpartyName.trim() || null,
    memo: values.memo.trim() || null,
    evidenceType: values.evidenceType,
    taxCategory: values.taxCategory,
    isFixedAsset: values.isFixedAsset,
    isCreditNote: values.isCreditNote,
  }
}
