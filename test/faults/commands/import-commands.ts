import * as fc from 'fast-check'

import type { NamedBytes } from '@/test/fake-files'
import { createCardPurchaseFile, createCardSalesFile, createInvoiceFile } from '@/test/import-files'
import { importFiles, previewFiles, undoImport } from '@/test/import-helpers'
import { readAllTransactions } from '@/test/ledger-fixtures'
import type { TestContext } from '@/test/test-context'

import { BUSINESS_NUMBERS, fileRowsArbitrary } from '../arbitraries'
import { getTotal } from '../model/entry'
import { applyRow, listMatches, revertImport } from '../model/import-model'
import type { FileRow, StoredEntry } from '../model/import-model'
import { defineCommand, pickItem, setEntries } from './command'

const SEPARATE_SALES = { isInTakings: false, isInNamedSales: false, invoicedAmount: 0 }

function createListFile(rows: FileRow[]): NamedBytes {
  const { list, id: month, entry: firstEntry } = pickItem(rows, 0)
  if (list === 'cardSales') return createCardSalesFile({ [month]: Number(getTotal(firstEntry)) })

  const trades = rows.map(({ id, entry }) => ({
    approvalNumber: id,
    date: entry.date,
    name: String(entry.name),
    businessNumber: BUSINESS_NUMBERS[String(entry.name)],
    supply: Number(entry.supply),
    vat: Number(entry.vat),
  }))
  if (list === 'cardPurchases') return createCardPurchaseFile(trades)
  return createInvoiceFile(firstEntry.type === 'sale' ? '매출' : '매입', trades)
}

async function importAcceptingMatches(context: TestContext, file: NamedBytes) {
  const { reviews } = await previewFiles(context, [file])
  const choices = { reviews: new Map(reviews.map(({ key }) => [key, true])) }
  const { overlaps } = await previewFiles(context, [file], choices)
  await importFiles(context, [file], {
    ...choices,
    overlaps: new Map(overlaps.map(({ id }) => [id, SEPARATE_SALES])),
  })
}

/** Gives each new entry the id of its transaction. The rows of one file differ in their dates. */
async function assignIds(context: TestContext, entries: readonly StoredEntry[]) {
  const knownIds = entries.map(({ id }) => id)
  const created = (await readAllTransactions(context)).filter(({ id }) => !knownIds.includes(id))
  return entries.map((entry) =>
    entry.id
      ? entry
      : { ...entry, id: created.find(({ date }) => date === entry.date)?.id ?? null },
  )
}

/**
 * The model does not choose among several matches, and does not track which counterparty has its
 * business number yet.
 */
function isUnambiguous(entries: readonly StoredEntry[], row: FileRow): boolean {
  const matches = listMatches(entries, row)
  const hasOtherBusiness = ({ name }: StoredEntry) =>
    name !== row.entry.name && String(name) in BUSINESS_NUMBERS
  return matches.length <= 1 && !matches.some(hasOtherBusiness)
}

export const importCommand = defineCommand(fileRowsArbitrary, {
  name: 'import',
  canRun: ({ ledger }, rows) => rows.every((row) => isUnambiguous(ledger.entries, row)),
  async run(model, context, rows) {
    const before = model.ledger.entries
    await importAcceptingMatches(context, createListFile(rows))

    const expected = rows.reduce(applyRow, before)
    const after = await assignIds(context, expected)
    setEntries(model, after)
    // A file with nothing new may still store an answer, so the model cannot tell what Undo reverts.
    model.lastImport = expected === before ? null : { before, after }
    model.lastDeletion = null
  },
})

export const undoImportCommand = defineCommand(fc.constant(null), {
  name: 'undoImport',
  canRun: ({ lastImport }) => lastImport !== null,
  async run(model, context) {
    if (!model.lastImport) return
    await undoImport(context)
    setEntries(model, revertImport(model.ledger.entries, model.lastImport))
    model.lastImport = null
    model.lastDeletion = null
  },
})
