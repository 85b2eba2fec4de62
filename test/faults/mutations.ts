/** Mutations that keep most of a file valid, so that they get past its first checks. */

import { read, utils } from '@e965/xlsx'
import * as fc from 'fast-check'

import { BACKUP_LISTS } from '@/features/backup/backup-format'
import type { NamedBytes } from '@/test/fake-files'
import { createFile, type Rows } from '@/test/import-files'

const boundaryValue = fc.constantFrom<(string | number | null)[]>(
  ...[null, 0, -1, 0.5, 1, 9_999_999_999_999, 10_000_000_000_000, 2 ** 53, 1e308],
  ...['', ' ', '\u0000', '\uD83D', '__proto__', '=1+1', '가'.repeat(201), '9'.repeat(19)],
  ...['0001-01-01', '1000-01-01', '9999-12-31', '2026-02-29', '9999-12-31T23:59:59.999Z'],
  ...['2026-12', '9999-12', '9999-2-final', '합계', '매입', '취소거래', 'exempt', 'purchase'],
)
const index = fc.noBias(fc.nat(9999))

export const backupMutation = fc.oneof(
  { weight: 1, arbitrary: fc.record({ offset: index, byte: fc.nat(255) }) },
  {
    weight: 2,
    arbitrary: fc.record({
      list: fc.constantFrom(...BACKUP_LISTS),
      recordIndex: index,
      fieldIndex: index,
      value: boundaryValue,
    }),
  },
)

export const sheetMutation = fc.record({
  writes: fc.array(fc.tuple(index, index, boundaryValue), { minLength: 1, maxLength: 4 }),
  repeatsLastRow: fc.boolean(),
})

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

/** Changes one byte, or sets one field of a record. An index wraps around. */
export function mutateBackup(text: string, mutation: ValueOf<typeof backupMutation>): Uint8Array {
  if ('offset' in mutation) {
    const bytes = Buffer.from(text)
    bytes[mutation.offset % bytes.length] = mutation.byte
    return bytes
  }
  const file = JSON.parse(text)
  const records = file[mutation.list]
  const record = records[mutation.recordIndex % records.length]
  const fields = Object.keys(record)
  record[String(fields[mutation.fieldIndex % fields.length])] = mutation.value
  return Buffer.from(JSON.stringify(file))
}

/** Sets cells of the first sheet, and may repeat its last row. An index wraps around. */
export function mutateSheet(file: NamedBytes, mutation: ValueOf<typeof sheetMutation>): NamedBytes {
  const [worksheet = {}] = Object.values(read(file.bytes).Sheets)
  const rows: Rows = utils.sheet_to_json(worksheet, { header: 1, defval: null })
  for (const [rowIndex, columnIndex, value] of mutation.writes) {
    const cells = rows[rowIndex % rows.length] ?? []
    cells[columnIndex % cells.length] = value
  }
  return createFile(mutation.repeatsLastRow ? [...rows, ...rows.slice(-1)] : rows)
}
