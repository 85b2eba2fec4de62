import { getTableName, sql } from 'drizzle-orm'

import { counterparties, importKeys, transactions, vatPeriods, vatReturns } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { parseBackup } from '@/features/backup/backup-parser'
import { exportBackup } from '@/features/backup/export-service'
import { restoreBackup } from '@/features/backup/restore-service'

import { createFakeFiles } from './fake-files'

const TIMESTAMP = '2026-03-05T01:00:00.000Z'

/** These three hold only the fields of the original format. */
export const TRANSACTION_RECORD = {
  id: 't1',
  date: '2026-03-05',
  type: 'sale',
  supplyAmount: 500_000,
  vatAmount: 50_000,
  totalAmount: 550_000,
  enteredBasis: 'supply',
  counterpartyId: 'c1',
  memo: '카탈로그',
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
}
export const COUNTERPARTY_RECORD = { id: 'c1', name: '㈜한빛', lastUsedAt: TIMESTAMP, useCount: 1 }
export const PERIOD_RECORD = {
  id: '2026-1',
  year: 2026,
  half: 1,
  autoSync: false,
  manualSalesSupply: 2_000_000,
  manualPurchaseSupply: null,
  preliminaryPaid: 80_000,
  updatedAt: TIMESTAMP,
}

/** A valid backup with one record of each kind, unless `fields` replace its top-level keys. */
export function buildBackupText(fields: Record<string, unknown> = {}): string {
  return JSON.stringify({
    format: 'vat-app-backup',
    version: 1,
    exportedAt: '2026-12-12T10:00:00.000Z',
    transactions: [TRANSACTION_RECORD],
    counterparties: [COUNTERPARTY_RECORD],
    periods: [PERIOD_RECORD],
    ...fields,
  })
}

export function buildTransactionRecords(count: number) {
  return Array.from({ length: count }, (_, index) => ({ ...TRANSACTION_RECORD, id: `t${index}` }))
}

export async function exportBackupText(context: ServiceContext): Promise<string> {
  const files = createFakeFiles()
  await exportBackup(context, files.backupStore)
  return files.sharedBackups.join('')
}

export async function restoreBackupText(context: ServiceContext, text: string): Promise<void> {
  await restoreBackup(context, await parseBackup(text))
}

/** Every row that a backup covers, by table name, in insertion order. */
export function readLedgerRows({ database }: ServiceContext) {
  return database.read(async (executor) => {
    const rowsByTable: Record<string, unknown[]> = {}
    for (const table of [transactions, counterparties, importKeys, vatPeriods, vatReturns]) {
      rowsByTable[getTableName(table)] = await executor
        .select()
        .from(table)
        .orderBy(table === importKeys ? importKeys.key : sql`rowid`)
    }
    return rowsByTable
  })
}
