import { pino } from 'pino'

import { parseConfig } from './config.ts'
import { createDatabasePool } from './db/client.ts'
import { describeError } from './describe-error.ts'
import { formatReport } from './features/report/report-format.ts'
import { listDailyUsage } from './features/report/report-service.ts'

// The report scans the whole table, which takes longer than a request may.
const STATEMENT_TIMEOUT_MS = 10 * 60 * 1000

async function printReport(): Promise<void> {
  const config = parseConfig(process.env)
  const pool = createDatabasePool(config.DATABASE_URL, pino(process.stderr), STATEMENT_TIMEOUT_MS)
  try {
    console.log(formatReport(await listDailyUsage(pool.database)))
  } finally {
    await pool.close()
  }
}

try {
  await printReport()
} catch (error) {
  console.error(`Report failed: ${describeError(error)}`)
  process.exitCode = 1
}
