import type { ServiceContext } from '@/db/service-context'
import { TRANSACTION_TYPES } from '@/lib/ledger'

import { listCounterpartyTotals, listExportedTransactions } from '../filing-repository'
import { loadFilingSources } from '../filing-service'
import { getReturnId, type ReturnKey } from '../return-keys'
import { INVOICE_GROUPS } from '../transaction-groups'
import { buildWorksheet } from '../worksheet'
import { createInvoiceSheet, createReturnSheet, createTransactionSheet } from './accountant-sheets'

export interface AccountantExport {
  fileName: string
  bytes: Uint8Array
}

export async function createAccountantExport(
  context: ServiceContext,
  key: ReturnKey,
): Promise<AccountantExport> {
  // One read, so that no write falls between the sheets.
  const sheets = await context.database.read(async (executor) => {
    const worksheet = buildWorksheet(await loadFilingSources(executor, key.period), key)
    const invoiceSheets = []
    for (const type of TRANSACTION_TYPES) {
      const rows = await listCounterpartyTotals(executor, INVOICE_GROUPS[type], worksheet.range)
      invoiceSheets.push(createInvoiceSheet(type, rows))
    }
    const transactions = await listExportedTransactions(executor, worksheet.range)
    return [createReturnSheet(worksheet), ...invoiceSheets, createTransactionSheet(transactions)]
  })

  // The spreadsheet library is large, and is evaluated only here.
  const { writeWorkbook } = await import('./write-workbook')
  return { fileName: `mirisem-vat-${getReturnId(key)}.xlsx`, bytes: writeWorkbook(sheets) }
}
