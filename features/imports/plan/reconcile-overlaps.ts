/**
 * A shop's daily takings match no row of a card or cash-receipt list, yet hold the same money.
 * Both stay as they are, and a credit note on the month's last day offsets the overlap. Offsets
 * are recomputed from the whole month, so the order of the files makes no difference.
 */

import { getMonth, getMonthBounds } from '@/lib/dates'
import { hasVat } from '@/lib/ledger'
import { calculateAmounts, calculateAmountsWithVat, type VatAmounts } from '@/lib/vat'

import { buildKey } from '../import-keys'
import type { DraftEntry, LedgerDraft, TransactionFields } from './ledger-draft'
import { addAmounts, classifySales, getGroupId, groupSales, sumGroupTotals } from './month-sales'
import { RECEIPT_SOURCES, type ReceiptSource, type SalesGroup } from './month-sales'
import { readOverlapAnswer, writeOverlapAnswer, type OverlapAnswer } from './overlap-answer'

/** The memo of an offset, in the app's language. */
export type OffsetMemos = Record<ReceiptSource, { entered: string; invoiced: string }>

/** The totals include VAT. */
export interface OverlapQuestion {
  id: string
  month: string
  source: ReceiptSource
  receiptTotal: number
  takingsTotal: number
  namedSalesTotal: number
  invoicedTotal: number
  answer: OverlapAnswer
  offsetTotal: number
}

const NO_AMOUNTS = calculateAmountsWithVat(0, 'supply', 0)

/** The smaller of the two, with its own split, so that no won is gained or lost by rounding. */
function getCommonPart(left: VatAmounts, right: VatAmounts): VatAmounts {
  const { supplyAmount, vatAmount } = left.totalAmount < right.totalAmount ? left : right
  if (supplyAmount < 1) return NO_AMOUNTS
  return calculateAmountsWithVat(supplyAmount, 'supply', Math.max(0, vatAmount))
}

/** Takes what `receipts` and `groups` have in common out of both, up to `limit` with VAT. */
function takeOverlap(receipts: SalesGroup, groups: SalesGroup[], limit = Infinity): SalesGroup[] {
  const parts: SalesGroup[] = []
  for (const group of groups) {
    if (group.taxCategory !== receipts.taxCategory) continue
    const remainingLimit = limit - sumGroupTotals(parts)
    let amounts = getCommonPart(receipts.amounts, group.amounts)
    if (amounts.totalAmount > remainingLimit) {
      amounts = hasVat(group.taxCategory)
        ? calculateAmounts(remainingLimit, 'total')
        : calculateAmountsWithVat(remainingLimit, 'total', 0)
    }
    if (amounts.totalAmount === 0) continue
    receipts.amounts = addAmounts(receipts.amounts, amounts, -1)
    group.amounts = addAmounts(group.amounts, amounts, -1)
    parts.push({ ...group, amounts })
  }
  return parts
}

function replaceOffsets(
  draft: LedgerDraft,
  month: string,
  offsets: Map<string, TransactionFields>,
) {
  for (const key of draft.listKeys(buildKey('offset', month, ''))) {
    const entry = draft.findByKey(key)
    if (entry && !offsets.has(key)) draft.deleteEntry(entry)
  }
  for (const [key, fields] of offsets) {
    const entry = draft.findByKey(key)
    if (entry) draft.updateEntry(entry, { ...fields, memo: entry.transaction.memo })
    else draft.addEntry(fields, [key])
  }
}

function reconcileMonth(
  draft: LedgerDraft,
  { month, sales }: { month: string; sales: DraftEntry[] },
  answers: ReadonlyMap<string, OverlapAnswer>,
  memos: OffsetMemos,
): OverlapQuestion[] {
  const { receipts, takings, namedSales, invoices } = classifySales(draft, sales)
  const takingsTotal = sumGroupTotals(takings)
  const namedSalesTotal = sumGroupTotals(namedSales)
  const invoicesTotal = sumGroupTotals(invoices)
  const offsets = new Map<string, TransactionFields>()

  function addOffset(source: ReceiptSource, reason: 'entered' | 'invoiced', part: SalesGroup) {
    const { amounts, ...taxFields } = part
    const key = buildKey('offset', month, source, reason, getGroupId(part))
    offsets.set(key, {
      ...taxFields,
      ...addAmounts(offsets.get(key) ?? NO_AMOUNTS, amounts),
      date: getMonthBounds(month).endDate,
      type: 'sale',
      enteredBasis: 'total',
      memo: memos[source][reason],
      isFixedAsset: false,
      isCreditNote: true,
    })
  }

  const questions = RECEIPT_SOURCES.flatMap((source): OverlapQuestion[] => {
    const [firstReceipt] = receipts[source]
    const receiptGroups = groupSales(receipts[source])
    const receiptTotal = sumGroupTotals(receiptGroups)
    const hasOtherSales = Math.max(takingsTotal, namedSalesTotal, invoicesTotal) > 0
    if (!firstReceipt || receiptTotal <= 0 || !hasOtherSales) return []

    const id = `${month}/${source}`
    const answer = answers.get(id) ?? readOverlapAnswer(draft, month, source)
    writeOverlapAnswer(draft, firstReceipt, { month, source, answer })
    const invoiced = answer.isInNamedSales ? invoices : [...invoices, ...namedSales]
    const entered = [answer.isInTakings ? takings : [], answer.isInNamedSales ? namedSales : []]

    let remainingInvoiced = answer.invoicedAmount
    for (const group of receiptGroups) {
      // An invoice outranks a receipt, so this part comes off line 3 and line 1 stays whole.
      for (const { amounts } of takeOverlap(group, invoiced, remainingInvoiced)) {
        addOffset(source, 'invoiced', { ...group, amounts })
        remainingInvoiced -= amounts.totalAmount
      }
      // This part comes off the entries' own lines, and the receipts reach line 3.
      for (const part of takeOverlap(group, entered.flat())) addOffset(source, 'entered', part)
    }
    const invoicedTotal = invoicesTotal + (answer.isInNamedSales ? 0 : namedSalesTotal)
    const offsetTotal = receiptTotal - sumGroupTotals(receiptGroups)
    const totals = { receiptTotal, takingsTotal, namedSalesTotal, invoicedTotal, offsetTotal }
    return [{ id, month, source, answer, ...totals }]
  })

  replaceOffsets(draft, month, offsets)
  return questions
}

/**
 * Brings the offsets of `months` up to date, and returns what they depend on.
 * @param answers by question id; a question without one keeps its stored or default answer
 */
export function reconcileOverlaps(
  draft: LedgerDraft,
  months: ReadonlySet<string>,
  answers: ReadonlyMap<string, OverlapAnswer>,
  memos: OffsetMemos,
): OverlapQuestion[] {
  const allSales = draft.listEntries().filter(({ transaction }) => transaction.type === 'sale')
  return draft.completeMonths
    .filter((month) => months.has(month))
    .flatMap((month) => {
      const sales = allSales.filter(({ transaction }) => getMonth(transaction.date) === month)
      return reconcileMonth(draft, { month, sales }, answers, memos)
    })
}
