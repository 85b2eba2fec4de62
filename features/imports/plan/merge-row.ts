import { hasVat, type TaxCategory } from '@/lib/ledger'

import { buildKey, hasKeyOfKind } from '../import-keys'
import type { ImportRow, ListKind } from '../import-row'
import type { DraftEntry, LedgerDraft } from './ledger-draft'

/** The list with the higher rank gives a matched transaction its date, amounts and evidence. */
const RANKS: Record<ListKind, number> = {
  invoice: 3,
  cardPurchase: 2,
  cashReceipt: 2,
  cardSales: 2,
  sheet: 1,
  export: 1,
}
const LIST_KINDS = Object.keys(RANKS) as ListKind[]

export function isReceiptRow({ kind }: ImportRow): boolean {
  return kind === 'cardPurchase' || kind === 'cashReceipt'
}

/** Remembers Hometax's decision, so that a change of it can be told from the user's own edit. */
export function getDecisionKey(row: ImportRow): string {
  return buildKey('nonDeductible', row.key)
}

export function listRowKeys(row: ImportRow): string[] {
  const hasDecision = isReceiptRow(row) && row.content.taxCategory === 'nonDeductible'
  return hasDecision ? [row.key, getDecisionKey(row)] : [row.key]
}

function listStoredKinds({ keys }: DraftEntry): ListKind[] {
  return LIST_KINDS.filter((kind) => hasKeyOfKind(keys, kind))
}

function isOutranked(row: ImportRow, entry: DraftEntry): boolean {
  return listStoredKinds(entry).some((kind) => RANKS[kind] > RANKS[row.kind])
}

/** Whether the user, and not only a card slip or cash receipt, says 불공제. */
function isMarkedByUser({ transaction, keys }: DraftEntry, row: ImportRow): boolean {
  if (row.isCategoryStated && row.content.taxCategory === 'nonDeductible') return true
  const isSlipDecision =
    hasKeyOfKind(keys, 'nonDeductible') && !hasKeyOfKind(keys, 'userNonDeductible')
  return transaction.taxCategory === 'nonDeductible' && !isSlipDecision
}

/** The category that mergeRow gives. It is the same in whichever order the lists arrive. */
export function getMergedCategory(entry: DraftEntry, row: ImportRow): TaxCategory {
  const storedCategory = entry.transaction.taxCategory
  const fileCategory = row.content.taxCategory
  if (row.isVatAssumed) return storedCategory
  if (hasVat(storedCategory) !== hasVat(fileCategory)) {
    return isOutranked(row, entry) ? storedCategory : fileCategory
  }
  if (!hasVat(storedCategory)) {
    const isFromHometaxOnly = isOutranked(row, entry) && !hasKeyOfKind(entry.keys, 'typed')
    return row.isCategoryStated && isFromHometaxOnly ? fileCategory : storedCategory
  }
  if (isMarkedByUser(entry, row)) return 'nonDeductible'
  // A card slip is marked 불공제 so that the invoice for the same purchase is what deducts.
  if (row.kind === 'invoice') return fileCategory
  if (hasKeyOfKind(entry.keys, 'invoice')) return storedCategory
  return fileCategory === 'nonDeductible' ? fileCategory : storedCategory
}

/** The fields that the list with the higher rank decides. */
function getRankedFields(draft: LedgerDraft, { transaction }: DraftEntry, row: ImportRow) {
  const { supplyAmount, vatAmount, enteredBasis } = row.isVatAssumed ? transaction : row.content
  return {
    supplyAmount,
    vatAmount,
    enteredBasis,
    date: row.content.date,
    evidenceType: row.content.evidenceType,
    memo: transaction.memo ?? row.content.memo,
    counterpartyId: draft.counterparties.resolveId(row) ?? transaction.counterpartyId,
  }
}

/** Makes one transaction stand for both. The user's memo stays. */
export function mergeRow(draft: LedgerDraft, entry: DraftEntry, row: ImportRow): void {
  const { transaction } = entry
  const isTyped = listStoredKinds(entry).length === 0
  const hasUserDecision = isMarkedByUser(entry, row)

  draft.updateEntry(entry, {
    ...(!isOutranked(row, entry) && getRankedFields(draft, entry, row)),
    taxCategory: getMergedCategory(entry, row),
    isFixedAsset: transaction.isFixedAsset || row.content.isFixedAsset,
  })
  if (isTyped) draft.addKey(entry, buildKey('typed', transaction.id))
  listRowKeys(row).forEach((key) => draft.addKey(entry, key))
  if (hasUserDecision && hasKeyOfKind(entry.keys, 'nonDeductible')) {
    draft.addKey(entry, buildKey('userNonDeductible', transaction.id))
  }
}
