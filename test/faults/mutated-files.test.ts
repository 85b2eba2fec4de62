import { readFileSync } from 'node:fs'

import * as fc from 'fast-check'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'

import { describeProblem, InvalidBackupError } from '@/features/backup/backup-problem'
import { prepareRestore, restoreBackup } from '@/features/backup/restore-service'
import { saveVatReturn } from '@/features/filing/vat-return-service'
import { VAT_RETURN_DEFAULTS } from '@/features/filing/vat-return-schema'
import { readFiles } from '@/features/imports/read-files'
import { messagesByLanguage } from '@/lib/messages'
import { readBackupText } from '@/platform/files'
import {
  buildBackupText,
  exportBackupText,
  restoreBackupText,
  readLedgerRows,
} from '@/test/backup-fixtures'
import { createFakeFiles, type NamedBytes } from '@/test/fake-files'
import { createCardPurchaseFile, createCardSalesFile, createFile } from '@/test/import-files'
import { createCashReceiptFile, createInvoiceFile, type Rows } from '@/test/import-files'
import { importFiles, toPickedFile, undoImport } from '@/test/import-helpers'
import { addTransaction } from '@/test/ledger-fixtures'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTestContext, type TestContext } from '@/test/test-context'

import { createTemporaryDirectory, listIntegrityErrors } from './database-files'
import { backupMutation, mutateBackup, mutateSheet, sheetMutation } from './mutations'
import { readAppFigures } from './read-figures'

const SEED = 7
const TRADES = [{}, { date: '2026-12-16', supply: -30_000 }, { supply: 70_000, label: '불공제' }]
const OWN_ROWS: Rows = [
  ['날짜', '구분', '거래처', '공급가액', '부가세', '메모'],
  ['2026-12-15', '매출', '한빛상사', 100_000, 10_000, '납품'],
  ['2026-12-16', '매입', '대한유통', 40_000, 4_000, '자재'],
]

const directory = createTemporaryDirectory()
afterAll(directory.remove)

const ledgerPath = directory.createPath()
let validBackup: string

/** Has a record of every kind, and sales and purchases that the files match or overlap. */
beforeAll(async () => {
  const context = await createTestContext({ connection: openNodeSqliteConnection(ledgerPath) })
  await restoreBackupText(context, buildBackupText())
  await saveVatReturn(context, { ...VAT_RETURN_DEFAULTS, id: '2026-2-final', otherCredit: 500 })
  await addTransaction(context, { counterpartyName: '한빛상사' })
  await addTransaction(context, {
    type: 'purchase',
    counterpartyName: '한빛상사',
    isFixedAsset: true,
  })
  await addTransaction(context, { supplyAmount: 900_000, evidenceType: 'none' })
  await importFiles(context, [createCardSalesFile({ '2026-12': 330_000 })])
  validBackup = await exportBackupText(context)
  // A restore leaves no import to undo.
  await restoreBackupText(context, validBackup)
  await context.connection.close()
})

async function withLedgerCopy(work: (context: TestContext, path: string) => Promise<void>) {
  const path = directory.copyFile(ledgerPath)
  const connection = openNodeSqliteConnection(path)
  await connection.execute('PRAGMA synchronous = OFF')
  await work(await createTestContext({ connection }), path)
  await connection.close()
}

/** Every sum can be read, and the ledger's own backup restores it unchanged. */
async function expectUsableLedger(context: TestContext): Promise<void> {
  expect(await listIntegrityErrors(context.connection)).toEqual([])
  const expectedFigures = await readAppFigures(context)
  const restored = await createTestContext()
  await restoreBackupText(restored, await exportBackupText(context))
  expect(await readAppFigures(restored)).toEqual(expectedFigures)
}

describe('a mutated backup', () => {
  it('is refused with a cause and an untouched file, or gives a usable ledger', async () => {
    const outcomes = new Set<string>()
    const property = fc.asyncProperty(backupMutation, (mutation) =>
      withLedgerCopy(async (context, path) => {
        const file = toPickedFile({
          name: 'backup.json',
          bytes: mutateBackup(validBackup, mutation),
        })
        const store = { ...createFakeFiles().backupStore, pick: () => readBackupText(file) }
        try {
          const plan = await prepareRestore(context, store)
          if (plan) await restoreBackup(context, plan.backup)
        } catch (error) {
          if (!(error instanceof InvalidBackupError)) throw error
          outcomes.add('refused')
          expect(describeProblem(error.problem, messagesByLanguage.ko.backup)).not.toBe('')
          expect(readFileSync(path).equals(readFileSync(ledgerPath))).toBe(true)
          return
        }
        outcomes.add('restored')
        await expectUsableLedger(context)
      }),
    )

    await fc.assert(property, { seed: SEED, numRuns: 150 })

    expect(outcomes).toEqual(new Set(['refused', 'restored']))
  })
})

describe('a spreadsheet with mutated cells', () => {
  it.each<[string, NamedBytes]>([
    ['tax invoices', createInvoiceFile('매출', TRADES)],
    ['card purchases', createCardPurchaseFile(TRADES)],
    ['cash receipts', createCashReceiptFile('매출', TRADES)],
    ['card sales', createCardSalesFile({ '2026-11': 220_000, '2026-12': 660_000 })],
    ['an own ledger', createFile(OWN_ROWS)],
  ])('of %s is refused, or gives a usable ledger and an exact undo', async (_, validFile) => {
    let importCount = 0
    const property = fc.asyncProperty(sheetMutation, (mutation) =>
      withLedgerCopy(async (context) => {
        const file = mutateSheet(validFile, mutation)
        if ((await readFiles([toPickedFile(file)])).refusals.length > 0) return
        const expectedRows = await readLedgerRows(context)

        await importFiles(context, [file])
        importCount += 1
        await expectUsableLedger(context)

        await undoImport(context)
        expect(await readLedgerRows(context)).toEqual(expectedRows)
      }),
    )

    await fc.assert(property, { seed: SEED, numRuns: 12 })

    expect(importCount).toBeGreaterThan(0)
  })
})
