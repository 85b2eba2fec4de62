import { buildKey, hasKeyOfKind, isOffset } from '../import-keys'
import type { ImportRow, TransactionContent } from '../import-row'
import type { DraftEntry, LedgerDraft } from './ledger-draft'

export const MAX_MATCH_DAY_COUNT = 3
const MILLISECONDS_PER_DAY = 86_400_000

export interface Match {
  entry: DraftEntry
  doPartiesAgree: boolean
}

/** `YYYY-MM-DD` parses as UTC, in which every day is equally long. */
function getDayNumber(date: string): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY
}

function getAmountKey({ type, isCreditNote, totalAmount }: TransactionContent): string {
  return `${type}${isCreditNote ? '-' : '+'}${totalAmount}`
}

/** A monthly total, or an offset against one, is no single transaction. */
function isMatchable({ keys }: DraftEntry): boolean {
  return !hasKeyOfKind(keys, 'cardSales') && !isOffset(keys)
}

function isFromAnotherList(row: ImportRow, entry: DraftEntry): boolean {
  if (!hasKeyOfKind(entry.keys, row.kind)) return true
  // A spreadsheet's key is its content, so a corrected memo or name gives the row a new key.
  // The key starts with the row's date, which stays when an invoice moves the transaction's.
  const prefix = buildKey('sheet', row.content.date, '')
  return row.kind === 'sheet' && entry.keys.some((key) => key.startsWith(prefix))
}

/**
 * Pairs rows with transactions of the same type, sign and total within three days. The best pairs
 * are taken first: agreeing counterparties, then the nearest dates.
 * @param knownEntries the transactions that other rows of the same list already stand for
 */
export function findMatches(
  draft: LedgerDraft,
  rows: ImportRow[],
  knownEntries: ReadonlySet<DraftEntry>,
): Map<ImportRow, Match> {
  const candidatesByAmount = new Map<string, Map<number, Set<DraftEntry>>>()
  for (const entry of draft.listEntries()) {
    if (knownEntries.has(entry) || !isMatchable(entry)) continue
    const amountKey = getAmountKey(entry.transaction)
    const day = getDayNumber(entry.transaction.date)
    const byDay = candidatesByAmount.get(amountKey) ?? new Map<number, Set<DraftEntry>>()
    candidatesByAmount.set(amountKey, byDay.set(day, (byDay.get(day) ?? new Set()).add(entry)))
  }
  const searches = rows.flatMap((row) => {
    const byDay = row.kind !== 'cardSales' && candidatesByAmount.get(getAmountKey(row.content))
    return byDay ? [{ row, byDay, day: getDayNumber(row.content.date) }] : []
  })

  const matches = new Map<ImportRow, Match>()
  function takeCandidate(row: ImportRow, candidates: Set<DraftEntry> | undefined, parties: string) {
    if (!candidates || matches.has(row)) return
    for (const entry of candidates) {
      if (!isFromAnotherList(row, entry)) continue
      if (draft.counterparties.compareParty(row, entry.transaction.counterpartyId) !== parties) {
        continue
      }
      matches.set(row, { entry, doPartiesAgree: parties === 'agree' })
      candidates.delete(entry)
      return
    }
  }
  for (const parties of ['agree', 'unknown']) {
    for (let distance = 0; distance <= MAX_MATCH_DAY_COUNT; distance += 1) {
      for (const { row, byDay, day } of searches) {
        takeCandidate(row, byDay.get(day - distance), parties)
        takeCandidate(row, byDay.get(day + distance), parties)
      }
    }
  }
  return matches
}
