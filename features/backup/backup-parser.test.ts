import { describe, expect, it } from 'vitest'

import { messagesByLanguage } from '@/lib/messages'
import {
  buildBackupText,
  buildTransactionRecords,
  COUNTERPARTY_RECORD,
  PERIOD_RECORD,
  TRANSACTION_RECORD,
} from '@/test/backup-fixtures'

import { parseBackup } from './backup-parser'
import { describeProblem, InvalidBackupError } from './backup-problem'

function withTransaction(fields: Record<string, unknown>): string {
  return buildBackupText({ transactions: [{ ...TRANSACTION_RECORD, ...fields }] })
}

async function getRefusalDetail(text: string, language: 'en' | 'ko' = 'en'): Promise<string> {
  const error: unknown = await parseBackup(text).catch((reason: unknown) => reason)
  if (!(error instanceof InvalidBackupError)) throw new Error('Expected an InvalidBackupError')
  return describeProblem(error.problem, messagesByLanguage[language].backup)
}

describe('parseBackup', () => {
  it('fills in the defaults of a file that has only the original fields', async () => {
    const backup = await parseBackup(buildBackupText())

    expect(backup).toMatchObject({
      transactions: [{ ...TRANSACTION_RECORD, evidenceType: 'taxInvoice', isCreditNote: false }],
      counterparties: [{ ...COUNTERPARTY_RECORD, businessNumber: null, nameKey: '(주)한빛' }],
      periods: [{ ...PERIOD_RECORD, manualSalesSupply: 2_000_000n }],
      vatReturns: [],
    })
  })

  it.each([
    ['a byte order mark', `\uFEFF${buildBackupText()}`],
    ['CRLF line endings', buildBackupText().replaceAll(',"', ',\r\n"')],
    ['an unknown top-level key', buildBackupText({ device: 'Galaxy' })],
    ['no export time', buildBackupText({ exportedAt: undefined })],
    ['VAT that is not 10%', withTransaction({ supplyAmount: 9, vatAmount: 1, totalAmount: 10 })],
    ['a VAT of 0', withTransaction({ supplyAmount: 9, vatAmount: 0, totalAmount: 9 })],
  ])('accepts %s', async (_, text) => {
    expect((await parseBackup(text)).transactions).toHaveLength(1)
  })

  it.each([
    ['an empty file', '', 'It is not JSON, or it is cut short.'],
    ['a truncated file', buildBackupText().slice(0, -9), 'It is not JSON, or it is cut short.'],
    ['JSON null', 'null', 'It lacks the format name “vat-app-backup”.'],
    [
      'no format',
      buildBackupText({ format: undefined }),
      'It lacks the format name “vat-app-backup”.',
    ],
    [
      'version 2',
      buildBackupText({ version: 2 }),
      'A newer version of Mirisem made it. Update the app.',
    ],
    ['version 0', buildBackupText({ version: 0 }), 'version cannot be 0.'],
    ['a missing list', buildBackupText({ transactions: undefined }), 'transactions is missing.'],
    ['a list that is an object', buildBackupText({ periods: {} }), 'periods cannot be {…}.'],
    [
      'an export time that cannot be displayed',
      buildBackupText({ exportedAt: '9999-12-31T23:59:59-23:00' }),
      'exportedAt cannot be “9999-12-31T23:59:59-23:00”.',
    ],
  ])('refuses %s', async (_, text, expectedDetail) => {
    expect(await getRefusalDetail(text)).toBe(expectedDetail)
  })

  it.each([
    [{ date: '2026-02-30' }, 'date cannot be “2026-02-30”.'],
    [{ supplyAmount: -5 }, 'supplyAmount cannot be -5.'],
    [{ supplyAmount: '500000' }, 'supplyAmount cannot be “500000”.'],
    [{ memo: 'x'.repeat(201) }, `memo cannot be “${'x'.repeat(40)}…”.`],
    [{ type: undefined }, 'type is missing.'],
    [{ totalAmount: 550_001 }, 'The total 550001 is not supply price + VAT.'],
    [{ isFixedAsset: true }, 'isFixedAsset cannot be true.'],
    [{ discount: 1 }, 'discount is unknown. The app may need an update.'],
    [{ counterpartyId: 'c9' }, 'Its counterparty “c9” is not in the file.'],
    [{ importKeys: ['k', 'k'] }, 'importKeys “k” appears twice.'],
  ])('refuses a transaction with %j', async (fields, expectedDetail) => {
    expect(await getRefusalDetail(withTransaction(fields))).toBe(`Transaction 1: ${expectedDetail}`)
  })

  it.each([
    [
      { transactions: [TRANSACTION_RECORD, TRANSACTION_RECORD] },
      'Transaction 2: id “t1” appears twice.',
    ],
    [{ periods: [PERIOD_RECORD, PERIOD_RECORD] }, 'VAT period 2: id “2026-1” appears twice.'],
    [{ periods: [{ ...PERIOD_RECORD, half: 2 }] }, 'VAT period 1: id cannot be “2026-1”.'],
    [{ vatReturns: [null] }, 'VAT return 1: null is not a record.'],
    [
      {
        counterparties: [
          COUNTERPARTY_RECORD,
          { ...COUNTERPARTY_RECORD, id: 'c2', name: '(주) 한빛' },
        ],
      },
      'Counterparty 2: Another counterparty has the name “(주) 한빛”, ignoring case and spaces.',
    ],
  ])('names the record in refusal %#', async (fields, expectedDetail) => {
    expect(await getRefusalDetail(buildBackupText(fields))).toBe(expectedDetail)
  })

  it('names the last of many records, in Korean', async () => {
    const transactions = [...buildTransactionRecords(4999), { ...TRANSACTION_RECORD, date: '' }]

    const detail = await getRefusalDetail(buildBackupText({ transactions }), 'ko')

    expect(detail).toBe('5,000번째 거래: date 값(“”)이 올바르지 않아요.')
  })

  it('reports progress after each chunk', async () => {
    const fractions: number[] = []
    const text = buildBackupText({ transactions: buildTransactionRecords(4998) })

    await parseBackup(text, (fraction) => void fractions.push(fraction))

    expect(fractions).toEqual([0.4, 0.8])
  })
})
