const TIMESTAMP = '2026-12-15T00:00:00.000Z'
const LONG_NAME = '주식회사 한빛글로벌종합무역물류유통 서울강남제일지점 '.repeat(3).slice(0, 60)

function createTransaction(index: number) {
  const isLargest = index >= 198
  const supplyAmount = isLargest ? 9_999_999_999_999 : 10_000 * (index + 1)
  const vatAmount = Math.floor(supplyAmount / 10)
  return {
    id: `transaction-${index}`,
    date: '2026-12-15',
    type: index % 3 === 0 ? 'purchase' : 'sale',
    supplyAmount,
    vatAmount,
    totalAmount: supplyAmount + vatAmount,
    enteredBasis: 'supply',
    counterpartyId: index % 2 === 1 ? 'long-name' : null,
    memo: isLargest ? '아주 긴 메모 '.repeat(25) : null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...(index === 195 && { isCreditNote: true, isFixedAsset: true, evidenceType: 'cashReceipt' }),
  }
}

/** 200 transactions on one day, 14-digit totals, a 60-character name and a 200-character memo. */
export const EXTREME_BACKUP = {
  format: 'vat-app-backup',
  version: 1,
  exportedAt: TIMESTAMP,
  transactions: Array.from({ length: 200 }, (_, index) => createTransaction(index)),
  counterparties: [
    {
      id: 'long-name',
      name: LONG_NAME,
      lastUsedAt: TIMESTAMP,
      useCount: 100,
      businessNumber: '1248100998',
    },
  ],
  periods: [],
}
