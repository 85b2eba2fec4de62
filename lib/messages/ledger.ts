import type { Period } from '../periods'
import { formatNumber } from '../won'

export const en = {
  supply: 'Supply price',
  vat: 'VAT',
  total: 'Total',
  sales: 'Sales',
  purchases: 'Purchases',
  counterparty: 'Counterparty',
  noCounterparty: 'No counterparty',
  creditNote: 'Credit note',
  fixedAsset: 'Fixed asset',
  evidence: 'Evidence',
  types: { sale: 'Sale', purchase: 'Purchase' },
  evidenceTypes: {
    taxInvoice: 'Tax invoice',
    card: 'Card',
    cashReceipt: 'Cash receipt',
    none: 'No evidence',
  },
  taxCategories: {
    taxable: 'Taxable',
    zeroRated: 'Zero-rated',
    exempt: 'Exempt',
    nonDeductible: 'Not deductible',
  },
  yearName: (year: number) => String(year),
  periodName: ({ year, half }: Period) => `${year} Period ${half}`,
  transactionCount: (count: number) =>
    `${formatNumber(count)} ${count === 1 ? 'transaction' : 'transactions'}`,
}

export const ko: typeof en = {
  supply: '공급가액',
  vat: '부가세',
  total: '합계',
  sales: '매출',
  purchases: '매입',
  counterparty: '거래처',
  noCounterparty: '거래처 없음',
  creditNote: '반품·취소',
  fixedAsset: '고정자산',
  evidence: '증빙',
  types: { sale: '매출', purchase: '매입' },
  evidenceTypes: {
    taxInvoice: '세금계산서',
    card: '카드',
    cashReceipt: '현금영수증',
    none: '증빙 없음',
  },
  taxCategories: {
    taxable: '과세',
    zeroRated: '영세율',
    exempt: '면세',
    nonDeductible: '불공제',
  },
  yearName: (year) => `${year}년`,
  periodName: ({ year, half }) => `${year}년 ${half}기`,
  transactionCount: (count) => `거래 ${formatNumber(count)}건`,
}
