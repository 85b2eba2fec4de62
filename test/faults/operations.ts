/** The writes that the fault tests interrupt. Each gives the same rows in every process. */

import type { SqlConnection } from '@/db/sql-connection'
import { buildBackupText, buildTransactionRecords, restoreBackupText } from '@/test/backup-fixtures'
import type { NamedBytes } from '@/test/fake-files'
import { importFiles } from '@/test/import-helpers'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext, type TestContext } from '@/test/test-context'

/** More than the 2,000 rows of one insert statement. */
export const INCOMING_ROW_COUNT = 2500

export function buildIncomingBackup(): string {
  return buildBackupText({ transactions: buildTransactionRecords(INCOMING_ROW_COUNT) })
}

/** The first 100 rows match stored sales, so the import updates rows as well as inserting. */
export function buildIncomingSpreadsheet(): NamedBytes {
  const rows = Array.from({ length: INCOMING_ROW_COUNT }, (_, index) => {
    const day = 1 + ((index + 1) % 28)
    const typeAndName = index < 100 ? '매출,shop' : `매입,거래처 ${index % 50}`
    return `2026.12.${day},${typeAndName},${(index + 1) * 1000},행 ${index}\n`
  })
  const text = `날짜,구분,거래처,공급가액,메모\n${rows.join('')}`
  return { name: 'ledger.csv', bytes: new Uint8Array(Buffer.from(text)) }
}

/** Opens the database as the app does, which applies the pending migrations. */
async function openContext(connection: SqlConnection): Promise<TestContext> {
  let idCount = 0
  return { ...(await createTestContext({ connection })), createId: () => `id-${(idCount += 1)}` }
}

interface Operation {
  /** The schema of the file that it starts from. */
  schema: 'first' | 'current'
  run(connection: SqlConnection): Promise<unknown>
}

export const OPERATIONS = {
  save: {
    schema: 'current',
    run: async (connection) =>
      addTransaction(await openContext(connection), { counterpartyName: '한빛상사' }),
  },
  restore: {
    schema: 'current',
    run: async (connection) =>
      restoreBackupText(await openContext(connection), buildIncomingBackup()),
  },
  import: {
    schema: 'current',
    run: async (connection) =>
      importFiles(await openContext(connection), [buildIncomingSpreadsheet()]),
  },
  migration: { schema: 'first', run: openContext },
} satisfies Record<string, Operation>

export type OperationName = keyof typeof OPERATIONS

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[]
