import type { TransactionSummary } from '@/components/data/transaction-row'
import { hasVat, type TaxCategory } from '@/lib/ledger'

import { hasKeyOfKind } from '../import-keys'
import type { ImportRow } from '../import-row'
import type { ImportList } from '../layouts/read-list'
import { findMatches } from './find-matches'
import type { DraftEntry, LedgerDraft } from './ledger-draft'
import { getDecisionKey, getMergedCategory, isReceiptRow, listRowKeys, mergeRow } from './merge-row'

/** A row that the user decides about. Accepting it changes the stored transaction. */
export interface RowReview {
  key: string
  reason: 'match' | 'changedDecision' | 'changedTotal'
  incoming: TransactionSummary
  stored: TransactionSummary
  /** Whether `stored` is from an earlier list of this import, and so not saved yet. */
  isFromOtherList: boolean
  /** The category that accepting a match gives the stored transaction, if it is another. */
  changedCategory: TaxCategory | null
  isAccepted: boolean
}

export interface RowOutcomes {
  newCount: number
  knownCount: number
  reviewsByKey: Map<string, RowReview>
}

function findChange(
  draft: LedgerDraft,
  { transaction, keys }: DraftEntry,
  row: ImportRow,
): RowReview['reason'] | null {
  const { totalAmount, isCreditNote, taxCategory } = row.content
  if (row.kind === 'cardSales') {
    const isSame =
      transaction.totalAmount === totalAmount && transaction.isCreditNote === isCreditNote
    return isSame ? null : 'changedTotal'
  }
  if (!isReceiptRow(row) || hasKeyOfKind(keys, 'invoice')) return null
  const wasNonDeductible = draft.findByKey(getDecisionKey(row)) !== undefined
  const hasChanged = wasNonDeductible !== (taxCategory === 'nonDeductible')
  const isApplicable = transaction.type === 'purchase' && hasVat(transaction.taxCategory)
  return hasChanged &&
    isApplicable &&
    hasVat(taxCategory) &&
    transaction.taxCategory !== taxCategory
    ? 'changedDecision'
    : null
}

function applyChange(draft: LedgerDraft, entry: DraftEntry, row: ImportRow): void {
  if (row.content.totalAmount === 0) {
    draft.deleteEntry(entry)
  } else if (row.kind === 'cardSales') {
    draft.updateEntry(entry, row.content)
  } else {
    draft.updateEntry(entry, { taxCategory: row.content.taxCategory })
    draft.removeKey(getDecisionKey(row))
    listRowKeys(row).forEach((key) => draft.addKey(entry, key))
  }
}

/**
 * Applies one list to the draft, which already holds the lists before it.
 * @param answers by row key, whether the user accepted its review
 */
export function applyList(
  draft: LedgerDraft,
  list: ImportList,
  answers: ReadonlyMap<string, boolean>,
  outcomes: RowOutcomes,
): void {
  /** Returns whether the review is accepted. */
  function addReview(
    reason: RowReview['reason'],
    row: ImportRow,
    entry: DraftEntry,
    isPreselected: boolean,
  ): boolean {
    const { transaction, stored } = entry
    const category = reason === 'match' ? getMergedCategory(entry, row) : null
    const storedName = draft.counterparties.getById(transaction.counterpartyId)?.name ?? null
    const isAccepted = answers.get(row.key) ?? isPreselected
    outcomes.reviewsByKey.set(row.key, {
      key: row.key,
      reason,
      incoming: { ...row.content, counterpartyName: row.counterpartyName },
      stored: { ...transaction, counterpartyName: storedName },
      isFromOtherList: stored === null,
      changedCategory: category === transaction.taxCategory ? null : category,
      isAccepted,
    })
    return isAccepted
  }

  const knownEntries = new Set<DraftEntry>()
  const unknownRows: ImportRow[] = []
  for (const row of [...list.rows, ...list.emptiedRows]) {
    const entry = draft.findByKey(row.key) ?? draft.findById(row.transactionId)
    const isEmptied = row.content.totalAmount === 0
    if (!entry) {
      if (!isEmptied) unknownRows.push(row)
      continue
    }
    knownEntries.add(entry)
    const reason = findChange(draft, entry, row)
    if (!reason) outcomes.knownCount += 1
    else if (addReview(reason, row, entry, true)) applyChange(draft, entry, row)
  }

  const matches = findMatches(draft, unknownRows, knownEntries)
  for (const row of unknownRows) {
    const match = matches.get(row)
    if (match && addReview('match', row, match.entry, match.doPartiesAgree)) {
      mergeRow(draft, match.entry, row)
      continue
    }
    if (!match) outcomes.newCount += 1
    const counterpartyId = draft.counterparties.resolveId(row)
    draft.addEntry({ counterpartyId, ...row.content }, listRowKeys(row), row.transactionId)
  }
}
