import { insertRows } from '@/db/insert-rows'
import { counterparties, transactions, type Counterparty, type Transaction } from '@/db/schema'
import { openDatabase } from '@/db/database'
import type { SqlConnection } from '@/db/sql-connection'
import { TAX_DETAIL_DEFAULTS } from '@/features/transactions/transaction-schema'
import { shiftDate, toLocalDate } from '@/lib/dates'
import { hasVat } from '@/lib/ledger'
import { getNameKeys } from '@/lib/names'
import { calculateAmounts, calculateAmountsWithVat } from '@/lib/vat'

import { createRandom } from './seeded-random'

interface Trade extends Partial<Transaction> {
  name: string
  type: Transaction['type']
  memos: string[]
  /** The usual supply price; each transaction is between half and one and a half times this. */
  usualAmount: number
  monthlyCount: number
}

/** A design studio with a small shop. Every name is fictional. */
// prettier-ignore
const TRADES: Trade[] = [
  { name: '한빛상사', type: 'sale', memos: ['카탈로그 디자인', '패키지 디자인'], usualAmount: 1_800_000, monthlyCount: 2 },
  { name: '다온스튜디오', type: 'sale', memos: ['로고 착수금', '로고 잔금'], usualAmount: 900_000, monthlyCount: 2 },
  { name: '행복식품', type: 'sale', memos: ['라벨 디자인', '상세 페이지'], usualAmount: 700_000, monthlyCount: 3 },
  { name: '(주)가람물류', type: 'sale', memos: ['회사 소개서'], usualAmount: 2_400_000, monthlyCount: 1 },
  { name: '스튜디오 매장', type: 'sale', memos: ['포스터·엽서 판매'], usualAmount: 380_000, monthlyCount: 6, evidenceType: 'card' },
  { name: 'Northwind Press', type: 'sale', memos: ['해외 표지 디자인'], usualAmount: 1_500_000, monthlyCount: 0.3, taxCategory: 'zeroRated', evidenceType: 'none' },
  { name: '새롬인쇄', type: 'purchase', memos: ['교정 인쇄', '카탈로그 인쇄'], usualAmount: 760_000, monthlyCount: 4 },
  { name: '누리오피스', type: 'purchase', memos: ['토너', '복사 용지'], usualAmount: 90_000, monthlyCount: 3, evidenceType: 'card' },
  { name: '대구화방', type: 'purchase', memos: ['수입지', '목업 재료'], usualAmount: 160_000, monthlyCount: 2, evidenceType: 'cashReceipt' },
  { name: '별빛공유오피스', type: 'purchase', memos: ['회의실 대관'], usualAmount: 450_000, monthlyCount: 1 },
  { name: '온새미로 한정식', type: 'purchase', memos: ['거래처 식사'], usualAmount: 120_000, monthlyCount: 0.7, evidenceType: 'card', taxCategory: 'nonDeductible' },
  { name: '미르컴퓨터', type: 'purchase', memos: ['작업용 모니터'], usualAmount: 1_400_000, monthlyCount: 0.2, isFixedAsset: true },
]

const DAY_COUNT = 365
const WORKING_DAYS_PER_MONTH = 22

export function createSampleLedger(endDate: string) {
  const random = createRandom(1)
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => shiftDate(endDate, -index))
  const weekdays = dates.filter((date) => ![0, 6].includes(toLocalDate(date).getDay())).reverse()
  const ledger = { counterparties: [] as Counterparty[], transactions: [] as Transaction[] }

  for (const { name, memos, usualAmount, monthlyCount, ...fields } of TRADES) {
    const counterpartyId = random.nextUuid()
    const rows = weekdays
      .filter(() => random.nextFraction() < monthlyCount / WORKING_DAYS_PER_MONTH)
      .map((date): Transaction => {
        const amount = Math.round((usualAmount * (0.5 + random.nextFraction())) / 10_000) * 10_000
        const createdAt = toLocalDate(date).toISOString()
        return {
          ...TAX_DETAIL_DEFAULTS,
          ...(hasVat(fields.taxCategory ?? 'taxable')
            ? calculateAmounts(amount, 'supply')
            : calculateAmountsWithVat(amount, 'supply', 0)),
          id: random.nextUuid(),
          date,
          enteredBasis: 'supply',
          counterpartyId,
          memo: random.pickItem(memos),
          createdAt,
          updatedAt: createdAt,
          ...fields,
        }
      })
    ledger.transactions.push(...rows)
    ledger.counterparties.push({
      id: counterpartyId,
      name,
      ...getNameKeys(name),
      lastUsedAt: rows.at(-1)?.createdAt ?? toLocalDate(endDate).toISOString(),
      useCount: rows.length,
      businessNumber: null,
    })
  }
  return ledger
}

/** Adds a year of trade up to `endDate`. A ledger that has any record is left as it is. */
export async function loadSampleLedger(connection: SqlConnection, endDate: string): Promise<void> {
  const database = await openDatabase(connection)
  await database.write(async (executor) => {
    const recordCount =
      (await executor.$count(transactions)) + (await executor.$count(counterparties))
    if (recordCount > 0) return
    const ledger = createSampleLedger(endDate)
    await insertRows(executor, counterparties, ledger.counterparties)
    await insertRows(executor, transactions, ledger.transactions)
  })
}
