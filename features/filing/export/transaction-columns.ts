/**
 * The transaction sheet of the accountant export. Its text is Korean in every app language, and
 * the import reads it back, so changing a header or a value breaks files that users already hold.
 */

import type { Transaction } from '@/db/schema'
import { formatBusinessNumber } from '@/lib/business-number'
import { applySign } from '@/lib/ledger'
import type { AmountBasis, EvidenceType, TaxCategory, TransactionType } from '@/lib/ledger'

export const TRANSACTION_SHEET_NAME = '거래내역'

/** In column order. The header is the sheet's first row. */
export const TRANSACTION_HEADERS = {
  date: '날짜',
  type: '구분',
  counterpartyName: '거래처',
  businessNumber: '사업자등록번호',
  supplyAmount: '공급가액',
  vatAmount: '부가세',
  totalAmount: '합계',
  evidenceType: '증빙',
  taxCategory: '과세구분',
  isFixedAsset: '고정자산',
  isCreditNote: '반품·취소',
  memo: '메모',
  enteredBasis: '입력기준',
  id: '거래ID',
} as const

export type TransactionColumn = keyof typeof TRANSACTION_HEADERS

export const TYPE_VALUES: Record<TransactionType, string> = { sale: '매출', purchase: '매입' }

export const BASIS_VALUES: Record<AmountBasis, string> = { supply: '공급가액', total: '합계' }

export const EVIDENCE_VALUES: Record<EvidenceType, string> = {
  taxInvoice: '세금계산서',
  card: '카드',
  cashReceipt: '현금영수증',
  none: '증빙 없음',
}

export const CATEGORY_VALUES: Record<TaxCategory, string> = {
  taxable: '과세',
  zeroRated: '영세율',
  exempt: '면세',
  nonDeductible: '불공제',
}

/** The cell of a flag that is set. The cell of one that is not set is empty. */
export const FLAG_VALUE = 'Y'

export interface ExportedTransaction extends Transaction {
  counterpartyName: string | null
  businessNumber: string | null
}

/** Null is an empty cell. The date is `YYYY-MM-DD` text, and a credit note is negative. */
export function getTransactionCells(
  transaction: ExportedTransaction,
): Record<TransactionColumn, string | number | null> {
  const { businessNumber, isCreditNote } = transaction
  return {
    date: transaction.date,
    type: TYPE_VALUES[transaction.type],
    counterpartyName: transaction.counterpartyName,
    businessNumber: businessNumber && formatBusinessNumber(businessNumber),
    supplyAmount: applySign(transaction.supplyAmount, isCreditNote),
    vatAmount: applySign(transaction.vatAmount, isCreditNote),
    totalAmount: applySign(transaction.totalAmount, isCreditNote),
    evidenceType: EVIDENCE_VALUES[transaction.evidenceType],
    taxCategory: CATEGORY_VALUES[transaction.taxCategory],
    isFixedAsset: transaction.isFixedAsset ? FLAG_VALUE : null,
    isCreditNote: isCreditNote ? FLAG_VALUE : null,
    memo: transaction.memo,
    enteredBasis: BASIS_VALUES[transaction.enteredBasis],
    id: transaction.id,
  }
}
