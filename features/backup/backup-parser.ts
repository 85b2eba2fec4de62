import { z } from 'zod'

import { counterpartySchema } from '@/features/counterparties/counterparty-schema'
import { vatReturnSchema } from '@/features/filing/vat-return-schema'
import { vatPeriodSchema } from '@/features/payment/vat-period-schema'
import { transactionSchema } from '@/features/transactions/transaction-schema'
import { isValidDate, toDateString } from '@/lib/dates'
import { getNameKeys } from '@/lib/names'
import { timestampField } from '@/lib/record-fields'

import {
  BACKUP_FORMAT,
  BACKUP_LISTS,
  BACKUP_VERSION,
  RECORDS_PER_CHUNK,
  type Backup,
  type BackupList,
  type ProgressListener,
} from './backup-format'
import { InvalidBackupError, type FieldProblem } from './backup-problem'

const BYTE_ORDER_MARK = '\uFEFF'

/** It is displayed in local time, where the end of the year 9999 may have no four-digit year. */
const exportedAtField = timestampField.pipe(
  z.string().refine((timestamp) => isValidDate(toDateString(new Date(timestamp)))),
)
const listField = z.array(z.unknown())

/** Unknown top-level keys are ignored. */
const fileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: exportedAtField.nullable().default(null),
  transactions: listField,
  counterparties: listField,
  periods: listField,
  vatReturns: listField.default([]),
})

/** The compiled schema checks the same rules about four times faster without a JIT. */
const backupTransactionSchema = z.compile(
  transactionSchema.safeExtend({ importKeys: z.array(z.string().min(1)).optional() }),
)

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value)
}

function toFieldProblem(input: unknown, { issues }: z.ZodError): FieldProblem {
  if (!isObject(input)) return { cause: 'notRecord', field: '', value: input }

  // An unknown key comes first, because a newer app's field may explain the other issues.
  const unknownKey = issues.find((issue) => issue.code === 'unrecognized_keys')?.keys[0]
  if (unknownKey !== undefined) return { cause: 'unknownKey', field: unknownKey }

  const field = String(issues[0]?.path[0])
  const value = input[field]
  if (value === undefined) return { cause: 'missingField', field }
  const isWrongTotal = field === 'totalAmount' && issues[0]?.code === 'custom'
  return { cause: isWrongTotal ? 'wrongTotal' : 'invalidValue', field, value }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text)
  } catch {
    throw new InvalidBackupError({ cause: 'notJson' })
  }
}

function parseTopLevel(text: string): z.output<typeof fileSchema> {
  const file = parseJson(text)
  if (!isObject(file) || file.format !== BACKUP_FORMAT) {
    throw new InvalidBackupError({ cause: 'wrongFormat' })
  }
  if (typeof file.version === 'number' && file.version > BACKUP_VERSION) {
    throw new InvalidBackupError({ cause: 'newerVersion' })
  }
  const result = fileSchema.safeParse(file)
  if (!result.success) throw new InvalidBackupError(toFieldProblem(file, result.error))
  return result.data
}

function createRecordError(list: BackupList, index: number, problem: FieldProblem) {
  return new InvalidBackupError({ ...problem, record: { list, index } })
}

/** Adds `value` to `values`, and returns false if it was there already. */
function addUnique(values: Set<string>, value: string): boolean {
  const previousSize = values.size
  return values.add(value).size > previousSize
}

function checkCounterpartyNames(backup: Backup): void {
  const nameKeys = new Set<string>()
  backup.counterparties.forEach(({ name, nameKey }, index) => {
    if (addUnique(nameKeys, nameKey)) return
    throw createRecordError('counterparties', index, {
      cause: 'duplicateName',
      field: 'name',
      value: name,
    })
  })
}

function checkTransactionReferences(backup: Backup): void {
  const counterpartyIds = new Set(backup.counterparties.map(({ id }) => id))
  const usedImportKeys = new Set<string>()
  backup.transactions.forEach(({ counterpartyId, importKeys }, index) => {
    if (counterpartyId !== null && !counterpartyIds.has(counterpartyId)) {
      throw createRecordError('transactions', index, {
        cause: 'missingCounterparty',
        field: 'counterpartyId',
        value: counterpartyId,
      })
    }
    const value = importKeys?.find((key) => !addUnique(usedImportKeys, key))
    if (value === undefined) return
    throw createRecordError('transactions', index, {
      cause: 'duplicate',
      field: 'importKeys',
      value,
    })
  })
}

/**
 * Checks every record without touching the database.
 * @throws InvalidBackupError for the first problem found
 */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const file = parseTopLevel(text)
  const recordCount = BACKUP_LISTS.reduce((sum, list) => sum + file[list].length, 0)
  let checkedCount = 0

  async function parseList<Row extends { id: string }>(list: BackupList, schema: z.ZodType<Row>) {
    const inputs = file[list]
    const rows: Row[] = []
    const ids = new Set<string>()
    for (let index = 0; index < inputs.length; index += 1) {
      const result = schema.safeParse(inputs[index])
      if (!result.success) {
        throw createRecordError(list, index, toFieldProblem(inputs[index], result.error))
      }
      const { id } = result.data
      if (!addUnique(ids, id)) {
        throw createRecordError(list, index, { cause: 'duplicate', field: 'id', value: id })
      }
      rows.push(result.data)
      // Releasing the input keeps one copy of each record in memory instead of two.
      inputs[index] = null

      checkedCount += 1
      if (checkedCount % RECORDS_PER_CHUNK === 0) await onProgress?.(checkedCount / recordCount)
    }
    return rows
  }

  const counterparties = await parseList('counterparties', counterpartySchema)
  const backup: Backup = {
    exportedAt: file.exportedAt,
    counterparties: counterparties.map((row) => ({ ...row, ...getNameKeys(row.name) })),
    transactions: await parseList('transactions', backupTransactionSchema),
    periods: await parseList('periods', vatPeriodSchema),
    vatReturns: await parseList('vatReturns', vatReturnSchema),
  }
  checkCounterpartyNames(backup)
  checkTransactionReferences(backup)
  return backup
}
