/** Sorts a month's sales by where they came from, to find what may be counted twice. */

import type { Transaction } from '@/db/schema'
import { applySign, type EvidenceType } from '@/lib/ledger'
import { calculateAmountsWithVat, type VatAmounts } from '@/lib/vat'

import { hasKeyOfKind, isOffset } from '../import-keys'
import type { DraftEntry, LedgerDraft } from './ledger-draft'

export const RECEIPT_SOURCES = ['card', 'cashReceipt'] as const
export type ReceiptSource = (typeof RECEIPT_SOURCES)[number]

/** Nobody invoices one customer on this many days of a month: it is a name such as 매장. */
const DAILY_TAKINGS_DAY_COUNT = 7
/** The entries that are likeliest to hold card and cash-receipt sales come first. */
const EVIDENCE_ORDER: EvidenceType[] = ['card', 'cashReceipt', 'none', 'taxInvoice']

/** Sales that share a return line and a row of the invoice summary, with their signed sums. */
export interface SalesGroup extends Pick<
  Transaction,
  'evidenceType' | 'taxCategory' | 'counterpartyId'
> {
  amounts: VatAmounts
}

export interface MonthSales {
  /** What only Hometax's card and cash-receipt lists report. */
  receipts: Record<ReceiptSource, DraftEntry[]>
  /** Typed or spreadsheet sales that do not look like invoices. */
  takings: SalesGroup[]
  /** Typed or spreadsheet sales with a tax invoice and a counterparty. */
  namedSales: SalesGroup[]
  /** Sales from Hometax's invoice lists. */
  invoices: SalesGroup[]
}

export function addAmounts(left: VatAmounts, right: VatAmounts, sign: 1 | -1 = 1): VatAmounts {
  const supplyAmount = left.supplyAmount + sign * right.supplyAmount
  return calculateAmountsWithVat(supplyAmount, 'supply', left.vatAmount + sign * right.vatAmount)
}

export function sumGroupTotals(groups: SalesGroup[]): number {
  return groups.reduce((sum, group) => sum + group.amounts.totalAmount, 0)
}

export function getGroupId({ evidenceType, taxCategory, counterpartyId }: SalesGroup): string {
  return `${evidenceType}/${taxCategory}/${counterpartyId ?? ''}`
}

/** Only the invoice summary is by counterparty, so other evidence is grouped without it. */
export function groupSales(entries: DraftEntry[]): SalesGroup[] {
  const groups = new Map<string, SalesGroup>()
  for (const { transaction } of entries) {
    const { evidenceType, taxCategory, isCreditNote } = transaction
    const counterpartyId = evidenceType === 'taxInvoice' ? transaction.counterpartyId : null
    const supplyAmount = applySign(transaction.supplyAmount, isCreditNote)
    const vatAmount = applySign(transaction.vatAmount, isCreditNote)
    const amounts = calculateAmountsWithVat(supplyAmount, 'supply', vatAmount)
    const group = { evidenceType, taxCategory, counterpartyId, amounts }
    const previous = groups.get(getGroupId(group))
    if (previous) previous.amounts = addAmounts(previous.amounts, amounts)
    else groups.set(getGroupId(group), group)
  }
  return [...groups.values()].sort(
    (left, right) =>
      EVIDENCE_ORDER.indexOf(left.evidenceType) - EVIDENCE_ORDER.indexOf(right.evidenceType) ||
      (getGroupId(left) < getGroupId(right) ? -1 : 1),
  )
}

function getOrigin({ keys }: DraftEntry): ReceiptSource | 'invoice' | 'entered' | null {
  if (isOffset(keys)) return null
  if (hasKeyOfKind(keys, 'cardSales')) return 'card'
  if (!hasKeyOfKind(keys, 'cashReceipt'))
    return hasKeyOfKind(keys, 'invoice') ? 'invoice' : 'entered'
  // A receipt that was matched with another record is counted once already.
  const otherKinds = ['invoice', 'typed', 'sheet', 'export'] as const
  return otherKinds.some((kind) => hasKeyOfKind(keys, kind)) ? null : 'cashReceipt'
}

/** @param sales every sale of one month */
export function classifySales(draft: LedgerDraft, sales: DraftEntry[]): MonthSales {
  const listByOrigin = (origin: ReturnType<typeof getOrigin>) =>
    sales.filter((entry) => getOrigin(entry) === origin)
  const entered = listByOrigin('entered')

  const datesByCounterparty = new Map<string | null, Set<string>>()
  for (const { counterpartyId, date } of entered.map((entry) => entry.transaction)) {
    const dates = datesByCounterparty.get(counterpartyId) ?? new Set()
    datesByCounterparty.set(counterpartyId, dates.add(date))
  }
  const isTakings = ({ counterpartyId }: SalesGroup) =>
    counterpartyId === null ||
    (!draft.counterparties.getById(counterpartyId)?.businessNumber &&
      (datesByCounterparty.get(counterpartyId)?.size ?? 0) >= DAILY_TAKINGS_DAY_COUNT)

  const enteredGroups = groupSales(entered)
  return {
    receipts: { card: listByOrigin('card'), cashReceipt: listByOrigin('cashReceipt') },
    takings: enteredGroups.filter(isTakings),
    namedSales: enteredGroups.filter((group) => !isTakings(group)),
    invoices: groupSales(listByOrigin('invoice')),
  }
}
