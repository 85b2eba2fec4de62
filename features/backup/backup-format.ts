import type { Counterparty, Transaction, VatPeriod, VatReturn } from '@/db/schema'

export const BACKUP_FORMAT = 'vat-app-backup'
export const BACKUP_VERSION = 1

export const BACKUP_LISTS = ['transactions', 'counterparties', 'periods', 'vatReturns'] as const

export type BackupList = (typeof BACKUP_LISTS)[number]
export type RecordCounts = Record<BackupList, number>
export type BackupTransaction = Transaction & { importKeys?: string[] }

/** A backup that passed every check, with the defaults and name keys filled in. */
export interface Backup {
  exportedAt: string | null
  transactions: BackupTransaction[]
  counterparties: Counterparty[]
  periods: VatPeriod[]
  vatReturns: VatReturn[]
}

/** Receives a fraction from 0 to 1. The work waits for the result, so the screen can paint. */
export type ProgressListener = (fraction: number) => void | Promise<void>

/** How many records are checked, inserted or serialized between two progress reports. */
export const RECORDS_PER_CHUNK = 2000

export function countBackupRecords(backup: Backup): RecordCounts {
  return {
    transactions: backup.transactions.length,
    counterparties: backup.counterparties.length,
    periods: backup.periods.length,
    vatReturns: backup.vatReturns.length,
  }
}

export function sumRecordCounts(counts: RecordCounts): number {
  return BACKUP_LISTS.reduce((sum, list) => sum + counts[list], 0)
}
