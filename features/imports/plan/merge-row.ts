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

function getMergedCategory({ transaction, keys }: DraftEntry, row: ImportRow): TaxCategory {
  const fileCategory = row.content.taxCategory
  if (hasVat(transaction.taxCategory) !== hasVat(fileCategory)) return fileCategory
  // A card slip is marked 불공제 so that the invoice for the same purchase is what deducts.
  const isSlipDecision = hasKeyOfKind(keys, 'nonDeductible') && !hasKeyOfKind(keys, 'typed')
  return isSlipDecision && row.kind === 'invoice' ? fileCategory : transaction.taxCategory
}

/** Makes one transaction stand for both. The user's memo and category stay. */
export function mergeRow(draft: LedgerDraft, entry: DraftEntry, row: ImportRow): void {
  const { transaction, keys } = entry
  const storedKinds = LIST_KINDS.filter((kind) => hasKeyOfKind(keys, kind))

  if (storedKinds.every((kind) => RANKS[kind] <= RANKS[row.kind])) {
    draft.updateEntry(entry, {
      ...row.content,
      memo: transaction.memo ?? row.content.memo,
      taxCategory: getMergedCategory(entry, row),
      isFixedAsset: transaction.isFixedAsset || row.content.isFixedAsset,
      counterpartyId: draft.counterparties.resolveId(row) ?? transaction.counterpartyId,
    })
  }
  if (storedKinds.length === 0) draft.addKey(entry, buildKey('typed', transaction.id))
  listRowKeys(row).forEach((key) => draft.addKey(entry, key))
}
