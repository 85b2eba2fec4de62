/** What an import must do when the user accepts every match and calls card sales separate. */

import { getTotal, type Entry } from './entry'

const MILLISECONDS_PER_DAY = 86_400_000

export type ListName = 'invoices' | 'cardPurchases' | 'cardSales'

/** A row of a Hometax list. */
export interface FileRow {
  list: ListName
  /** Unique within the list: an approval number, or the month of card sales. */
  id: string
  entry: Entry
}

export interface StoredEntry extends Entry {
  /** The app's id. Null for an entry that the model has just imported. */
  id: string | null
  rowIds: Partial<Record<ListName, string>>
  /** Grows with each edit by the user. */
  revision: number
}

export function listMatches(entries: readonly StoredEntry[], row: FileRow): StoredEntry[] {
  if (row.list === 'cardSales') return []
  return entries.filter(
    (stored) =>
      !stored.rowIds[row.list] &&
      !stored.rowIds.cardSales &&
      stored.type === row.entry.type &&
      getTotal(stored) === getTotal(row.entry) &&
      Math.abs(Date.parse(stored.date) - Date.parse(row.entry.date)) <= 3 * MILLISECONDS_PER_DAY,
  )
}

/** The category stays. A tax invoice outranks a card slip. */
function mergeRow(stored: StoredEntry, { list, id, entry }: FileRow): StoredEntry {
  const { date, supply, vat, evidence, name } = entry
  const fileFields = stored.rowIds.invoices ? {} : { date, supply, vat, evidence, name }
  return { ...stored, ...fileFields, rowIds: { ...stored.rowIds, [list]: id } }
}

/** An entry that the row leaves as it is keeps its object identity. */
export function applyRow(entries: readonly StoredEntry[], row: FileRow): readonly StoredEntry[] {
  const known = entries.find(({ rowIds }) => rowIds[row.list] === row.id)
  if (known) {
    const isTotalChanged = row.list === 'cardSales' && getTotal(known) !== getTotal(row.entry)
    const replacement = { ...known, ...row.entry, name: known.name }
    return isTotalChanged ? entries.with(entries.indexOf(known), replacement) : entries
  }
  const [match] = listMatches(entries, row)
  if (match) return entries.with(entries.indexOf(match), mergeRow(match, row))
  return [...entries, { ...row.entry, id: null, rowIds: { [row.list]: row.id }, revision: 0 }]
}

/** The entries before and after an import. */
export interface ImportEffect {
  before: readonly StoredEntry[]
  after: readonly StoredEntry[]
}

/** Reverts what the import wrote, except the entries that the user has edited or deleted since. */
export function revertImport(entries: readonly StoredEntry[], { before, after }: ImportEffect) {
  const written = after.filter((entry) => !before.includes(entry))
  return entries.flatMap((entry) => {
    const isUnedited = written.some(
      ({ id, revision }) => id === entry.id && revision === entry.revision,
    )
    return isUnedited ? before.filter(({ id }) => id === entry.id) : [entry]
  })
}
