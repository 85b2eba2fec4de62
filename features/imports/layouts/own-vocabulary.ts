/** The headers and values of users' own spreadsheets and of the app's export, normalised. */

import {
  BASIS_VALUES,
  CATEGORY_VALUES,
  EVIDENCE_VALUES,
  FLAG_VALUE,
  TRANSACTION_HEADERS as EXPORTED,
} from '@/features/filing/export/transaction-columns'
import type { AmountBasis, EvidenceType, TaxCategory, TransactionType } from '@/lib/ledger'

import { normalizeLabel } from './sheet'

/** @param exportedLabel what the app's export writes, which is preferred to the other spellings */
function listLabels(exportedLabel: string, otherLabels = ''): string[] {
  return `${normalizeLabel(exportedLabel)} ${otherLabels}`.trim().split(/\s+/)
}

export const OWN_HEADERS = {
  date: listLabels(
    EXPORTED.date,
    `일자 거래일 거래일자 거래날짜 작성일자 작성일 거래일시 일시 년월일 연월일 매출일 매출일자
     매입일 매입일자 판매일 구매일 영업일 영업일자 발행일 발행일자 date transactiondate`,
  ),
  type: [
    ...'매출/매입 매입/매출 매출매입 매입매출 매출매입구분 매입매출구분'.split(' '),
    ...listLabels(EXPORTED.type, '유형 거래구분 거래유형 종류 type transactiontype'),
  ],
  name: listLabels(
    EXPORTED.counterpartyName,
    `거래처명 상호 상호명 업체 업체명 매출처 매입처 고객 고객명 counterparty customer vendor
     supplier client company`,
  ),
  businessNumber: listLabels(EXPORTED.businessNumber, '사업자번호 등록번호 businessnumber'),
  supply: listLabels(
    EXPORTED.supplyAmount,
    '공급가 공급금액 금액(부가세별도) 금액(vat별도) supply supplyamount supplyprice net netamount',
  ),
  vat: listLabels(
    EXPORTED.vatAmount,
    '세액 부가세액 부가가치세 부가세(10%) 세금 vat vatamount vat(10%) tax taxamount',
  ),
  total: listLabels(
    EXPORTED.totalAmount,
    `합계금액 합계액 총액 총금액 공급대가 금액(부가세포함) 금액(vat포함) 합계(부가세포함)
     합계(vat포함) total totalamount gross`,
  ),
  amount: '금액 거래금액 amount'.split(' '),
  saleAmount: '매출액 매출 매출금액 판매금액 sales'.split(' '),
  purchaseAmount: '매입액 매입 매입금액 구매금액 purchases'.split(' '),
  memo: listLabels(
    EXPORTED.memo,
    '적요 내용 거래내용 내역 품목 품목명 품명 비고 memo description note notes',
  ),
  evidence: listLabels(EXPORTED.evidenceType, '증빙구분 증빙유형 증빙종류 evidence'),
  category: listLabels(EXPORTED.taxCategory, '과세유형 taxcategory'),
  fixedAsset: listLabels(EXPORTED.isFixedAsset),
  creditNote: listLabels(EXPORTED.isCreditNote),
  basis: listLabels(EXPORTED.enteredBasis),
  id: listLabels(EXPORTED.id),
}

export const EVIDENCE_LABELS: Record<EvidenceType, string[]> = {
  taxInvoice: listLabels(
    EVIDENCE_VALUES.taxInvoice,
    '전자세금계산서 계산서 전자계산서 세계 taxinvoice invoice',
  ),
  card: listLabels(EVIDENCE_VALUES.card, '신용카드 체크카드 법인카드 카드전표 card'),
  cashReceipt: listLabels(EVIDENCE_VALUES.cashReceipt, '현영 cashreceipt'),
  none: listLabels(EVIDENCE_VALUES.none, '없음 무증빙 현금 간이영수증 none noevidence'),
}

export const CATEGORY_LABELS: Record<TaxCategory, string[]> = {
  taxable: listLabels(CATEGORY_VALUES.taxable, '일반 공제 taxable'),
  zeroRated: listLabels(CATEGORY_VALUES.zeroRated, '영세 zero-rated'),
  exempt: listLabels(CATEGORY_VALUES.exempt, 'exempt'),
  nonDeductible: listLabels(CATEGORY_VALUES.nonDeductible, '불공 non-deductible notdeductible'),
}

export const BASIS_LABELS: Record<AmountBasis, string[]> = {
  supply: listLabels(BASIS_VALUES.supply),
  total: listLabels(BASIS_VALUES.total),
}

export const FLAG_LABELS = {
  set: listLabels(FLAG_VALUE, '예 o yes true'),
  unset: listLabels('n', '아니오 아니요 x no false'),
}

export const CANCELLATION_PATTERN = /취소|반품|환불|refund|return/

/** Null when the label names both directions, or neither. */
export function parseTypeLabel(label: string): TransactionType | null {
  const isSale = /매출|판매|^수입$|sale|income|revenue/.test(label)
  const isPurchase = /매입|구매|구입|지출|비용|purchase|expense/.test(label)
  if (isSale === isPurchase) return null
  return isSale ? 'sale' : 'purchase'
}
