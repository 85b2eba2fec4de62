import { read, utils, type WorkBook } from '@e965/xlsx'
import { beforeEach, describe, expect, it } from 'vitest'

import { addVatReturn, PERIOD_2 } from '@/test/filing-fixtures'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

import { createAccountantExport } from './export-service'
import { TRANSACTION_SHEET_NAME } from './transaction-columns'
import { writeWorkbook } from './write-workbook'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function exportWorkbook(): Promise<WorkBook> {
  return read((await createAccountantExport(context, { period: PERIOD_2, kind: 'final' })).bytes)
}

async function exportRows(sheetName: string): Promise<unknown[][]> {
  const sheet = (await exportWorkbook()).Sheets[sheetName] ?? {}
  return utils.sheet_to_json(sheet, { header: 1, defval: null })
}

describe('createAccountantExport', () => {
  it('holds the worksheet, both summaries and the transactions', async () => {
    expect((await exportWorkbook()).SheetNames).toEqual([
      '신고서',
      '매출처별 세금계산서합계표',
      '매입처별 세금계산서합계표',
      '거래내역',
    ])
  })

  it('writes a form line with its number, label and amounts', async () => {
    await addTransaction(context)

    expect(await exportRows('신고서')).toContainEqual([
      '매출',
      '(1)',
      '과세 세금계산서 발급분',
      100_000,
      10_000,
    ])
  })

  it('sums the invoices of each counterparty', async () => {
    await addTransaction(context, { type: 'purchase', counterpartyName: '새롬인쇄' })
    await addTransaction(context, { type: 'purchase', counterpartyName: '새롬인쇄' })

    expect((await exportRows('매입처별 세금계산서합계표')).slice(1)).toEqual([
      ['새롬인쇄', null, 2, 200_000, 20_000],
      ['합계', null, 2, 200_000, 20_000],
    ])
  })

  it('writes every field of a transaction, and a credit note as negative numbers', async () => {
    const { id } = await addTransaction(context, {
      type: 'purchase',
      counterpartyName: '미르컴퓨터',
      evidenceType: 'card',
      isFixedAsset: true,
      isCreditNote: true,
      memo: '모니터 반품',
    })

    // prettier-ignore
    expect((await exportRows(TRANSACTION_SHEET_NAME))[1]).toEqual([
      '2026-12-15', '매입', '미르컴퓨터', null, -100_000, -10_000, -110_000, '카드', '과세', 'Y', 'Y', '모니터 반품', '공급가액', id,
    ])
  })

  it('lists only the transactions that the return covers', async () => {
    await addVatReturn(context, { businessType: 'quarterlyCorporation' })
    await addTransaction(context, { date: '2026-09-30' })
    await addTransaction(context, { date: '2026-10-01' })

    const dates = (await exportRows(TRANSACTION_SHEET_NAME)).map((row) => row[0])

    expect(dates).toEqual(['날짜', '2026-10-01'])
  })

  it.each(['=1+1', '+82', '@SUM(A1)', '007', '<b>&amp;</b>', 'a_x0041_b', ' 두 줄\n메모 😀'])(
    'keeps the memo %j as text',
    async (memo) => {
      await addTransaction(context, { memo })

      const cell = (await exportWorkbook()).Sheets[TRANSACTION_SHEET_NAME]?.L2

      expect({ type: cell.t, value: cell.v, formula: cell.f }).toEqual({ type: 's', value: memo })
    },
  )
})

describe('writeWorkbook', () => {
  it('writes a sum beyond 2^53 as exact text', () => {
    const bytes = writeWorkbook([{ name: 'Sums', rows: [[10_009_999_999_998_999n]] }])

    expect(read(bytes).Sheets.Sums?.A1.v).toBe('10009999999998999')
  })
})
