/** Typing, editing, deleting and merging. Typed values go through the form's own rules. */

import * as fc from 'fast-check'

import { mergeCounterparties } from '@/features/counterparties/counterparty-service'
import {
  applyChanges,
  createFormValues,
  resolveValues,
  toFormValues,
  toTransactionInput,
  type FormValues,
} from '@/features/transactions/transaction-form'
import { TAX_DETAIL_DEFAULTS } from '@/features/transactions/transaction-schema'
import {
  deleteTransaction,
  readTransaction,
  saveTransaction,
  undoTransactionDeletion,
} from '@/features/transactions/transaction-service'
import { readAllCounterparties } from '@/test/ledger-fixtures'
import type { TestContext } from '@/test/test-context'

import { dateArbitrary, evidenceArbitrary, nameArbitrary, NAMES, NICKNAMES } from '../arbitraries'
import { typedFieldsArbitrary, type TypedFields } from '../arbitraries'
import { splitTotal, type Entry } from '../model/entry'
import type { StoredEntry } from '../model/import-model'
import { defineCommand, pickItem, setEntries, type Model } from './command'

function getExpectedAmounts({ amount, basis, printedVat, category }: TypedFields) {
  if (category === 'zeroRated' || category === 'exempt') return { supply: amount, vat: 0n }
  return basis === 'total'
    ? splitTotal(amount)
    : { supply: amount, vat: printedVat ?? amount / 10n }
}

function toEntry(fields: TypedFields): Entry {
  const { date, type, evidence, category, isFixedAsset, name } = fields
  const { supply, vat } = getExpectedAmounts(fields)
  const sign = fields.isCreditNote ? -1n : 1n
  return {
    date,
    type,
    evidence,
    category,
    isFixedAsset,
    name,
    supply: supply * sign,
    vat: vat * sign,
  }
}

function fillForm(fields: TypedFields): FormValues {
  const { type, basis, isFixedAsset, isCreditNote } = fields
  return createFormValues(fields.date, {
    ...{ type, basis, isFixedAsset, isCreditNote },
    amount: String(fields.amount),
    printedVat: String(fields.printedVat ?? ''),
    counterpartyName: fields.name ?? '',
    evidenceType: fields.evidence,
    taxCategory: fields.category,
  })
}

async function submitForm(context: TestContext, id: StoredEntry['id'], values: FormValues) {
  const input = toTransactionInput(String(id), resolveValues(values, TAX_DETAIL_DEFAULTS))
  await saveTransaction(context, input)
}

function editEntry(model: Model, entry: StoredEntry, changes: Partial<Entry>): void {
  const { entries } = model.ledger
  const edited = { ...entry, ...changes, revision: entry.revision + 1 }
  setEntries(model, entries.with(entries.indexOf(entry), edited))
}

const hasEntries = ({ ledger }: Readonly<Model>) => ledger.entries.length > 0
const indexArbitrary = fc.nat(99)

export const addCommand = defineCommand(typedFieldsArbitrary, {
  name: 'add',
  async run(model, context, fields) {
    const id = context.createId()
    await submitForm(context, id, fillForm(fields))
    setEntries(model, [
      ...model.ledger.entries,
      { ...toEntry(fields), id, rowIds: {}, revision: 0 },
    ])
  },
})

export const editAmountCommand = defineCommand(fc.tuple(indexArbitrary, typedFieldsArbitrary), {
  name: 'editAmount',
  canRun: hasEntries,
  async run(model, context, [index, fields]) {
    const entry = pickItem(model.ledger.entries, index)
    await submitForm(context, entry.id, fillForm(fields))
    editEntry(model, entry, toEntry(fields))
  },
})

const detailsArbitrary = fc.record({
  date: dateArbitrary,
  name: nameArbitrary,
  evidence: evidenceArbitrary,
})

/** The stored amounts must stay, a printed VAT included. */
export const editDetailsCommand = defineCommand(fc.tuple(indexArbitrary, detailsArbitrary), {
  name: 'editDetails',
  canRun: hasEntries,
  async run(model, context, [index, { date, name, evidence }]) {
    const entry = pickItem(model.ledger.entries, index)
    const stored = await readTransaction(context, String(entry.id))
    if (!stored) throw new Error(`The app has no transaction with id ${entry.id}`)
    const changes = { date, counterpartyName: name ?? '', evidenceType: evidence }
    await submitForm(context, entry.id, applyChanges(toFormValues(stored), changes))
    editEntry(model, entry, { date, name, evidence })
  },
})

export const deleteCommand = defineCommand(indexArbitrary, {
  name: 'delete',
  canRun: hasEntries,
  async run(model, context, index) {
    const entry = pickItem(model.ledger.entries, index)
    const deleted = await deleteTransaction(context, String(entry.id))
    if (!deleted) throw new Error(`The app has no transaction with id ${entry.id}`)
    setEntries(
      model,
      model.ledger.entries.filter((other) => other !== entry),
    )
    model.lastDeletion = { entry, undo: () => undoTransactionDeletion(context, deleted) }
  },
})

export const undoDeleteCommand = defineCommand(fc.constant(null), {
  name: 'undoDelete',
  canRun: ({ lastDeletion }) => lastDeletion !== null,
  async run(model) {
    if (!model.lastDeletion) return
    await model.lastDeletion.undo()
    setEntries(model, [...model.ledger.entries, model.lastDeletion.entry])
    model.lastDeletion = null
  },
})

function listMergePairs({ ledger }: Readonly<Model>) {
  const isUsed = (name: string) => ledger.entries.some((entry) => entry.name === name)
  return NICKNAMES.filter(isUsed).flatMap((source) =>
    NAMES.filter((target) => target !== source && isUsed(target)).map((target) => ({
      source,
      target,
    })),
  )
}

export const mergeCommand = defineCommand(indexArbitrary, {
  name: 'merge',
  canRun: (model) => listMergePairs(model).length > 0,
  async run(model, context, index) {
    const { source, target } = pickItem(listMergePairs(model), index)
    const counterparties = await readAllCounterparties(context)
    const getId = (name: string) => String(counterparties.find((row) => row.name === name)?.id)
    await mergeCounterparties(context, { sourceId: getId(source), targetId: getId(target) })

    setEntries(
      model,
      model.ledger.entries.map((entry) =>
        entry.name === source ? { ...entry, name: target } : entry,
      ),
    )
    model.lastDeletion = null
    // No rule says which counterparty an undo gives an entry whose former one was merged away.
    const { before = [], after = [] } = model.lastImport ?? {}
    if (before.some((entry) => entry.name === source && !after.includes(entry))) {
      model.lastImport = null
    }
  },
})
