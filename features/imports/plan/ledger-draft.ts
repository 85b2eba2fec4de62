import type { ImportKey, Transaction } from '@/db/schema'

import type { TransactionContent } from '../import-row'
import { CounterpartyDirectory, type CounterpartyIdentity } from './counterparty-directory'

export interface KeyedTransaction {
  transaction: Transaction
  keys: string[]
}

/** The part of the ledger that an import can touch. */
export interface LedgerSnapshot {
  entries: KeyedTransaction[]
  counterparties: CounterpartyIdentity[]
  /** The months whose every sale is in `entries`. */
  completeMonths: string[]
}

export interface DraftEntry extends KeyedTransaction {
  /** Null for a transaction that the draft adds. */
  readonly stored: KeyedTransaction | null
  isDeleted: boolean
}

export interface TransactionChanges {
  created: Transaction[]
  updated: Transaction[]
  deletedIds: string[]
  addedKeys: ImportKey[]
  removedKeys: string[]
}

export type TransactionFields = TransactionContent & Pick<Transaction, 'counterpartyId'>

/** A snapshot with an import applied in memory. The dry run and the commit both build one. */
export class LedgerDraft {
  readonly counterparties: CounterpartyDirectory
  readonly completeMonths: string[]
  private readonly byId = new Map<string, DraftEntry>()
  private readonly byKey = new Map<string, DraftEntry>()
  private readonly now: string
  private readonly createId: () => string

  constructor(snapshot: LedgerSnapshot, now: string, createId: () => string) {
    this.now = now
    this.createId = createId
    this.completeMonths = snapshot.completeMonths
    this.counterparties = new CounterpartyDirectory(snapshot.counterparties, createId)
    for (const stored of snapshot.entries) this.register({ ...stored, stored, isDeleted: false })
  }

  listEntries(): DraftEntry[] {
    return [...this.byId.values()].filter((entry) => !entry.isDeleted)
  }

  findById(id: string | null): DraftEntry | undefined {
    return id === null ? undefined : this.byId.get(id)
  }

  findByKey(key: string): DraftEntry | undefined {
    return this.byKey.get(key)
  }

  listKeys(prefix: string): string[] {
    return [...this.byKey.keys()].filter((key) => key.startsWith(prefix))
  }

  addEntry(fields: TransactionFields, keys: string[], id: string | null = null): void {
    const { now } = this
    const transaction = { id: id ?? this.createId(), createdAt: now, updatedAt: now, ...fields }
    this.register({ transaction, keys, stored: null, isDeleted: false })
  }

  updateEntry(entry: DraftEntry, changes: Partial<TransactionFields>): void {
    const names = Object.keys(changes) as (keyof TransactionFields)[]
    if (names.every((name) => changes[name] === entry.transaction[name])) return
    entry.transaction = { ...entry.transaction, ...changes, updatedAt: this.now }
  }

  deleteEntry(entry: DraftEntry): void {
    entry.keys.forEach((key) => this.removeKey(key))
    entry.isDeleted = true
  }

  addKey(entry: DraftEntry, key: string): void {
    if (this.byKey.has(key)) return
    entry.keys = [...entry.keys, key]
    this.byKey.set(key, entry)
  }

  removeKey(key: string): void {
    const entry = this.byKey.get(key)
    if (entry) entry.keys = entry.keys.filter((otherKey) => otherKey !== key)
    this.byKey.delete(key)
  }

  /** The entries that differ from what is stored, the deleted ones included. */
  listChangedEntries(): DraftEntry[] {
    return [...this.byId.values()].filter(({ stored, transaction, keys, isDeleted }) =>
      stored ? isDeleted || transaction !== stored.transaction || keys !== stored.keys : !isDeleted,
    )
  }

  private register(entry: DraftEntry): void {
    this.byId.set(entry.transaction.id, entry)
    for (const key of entry.keys) this.byKey.set(key, entry)
  }
}

export function collectChanges(changedEntries: DraftEntry[]): TransactionChanges {
  const changes: TransactionChanges = {
    created: [],
    updated: [],
    deletedIds: [],
    addedKeys: [],
    removedKeys: [],
  }
  for (const { stored, transaction, keys, isDeleted } of changedEntries) {
    if (isDeleted) changes.deletedIds.push(transaction.id)
    else if (!stored) changes.created.push(transaction)
    else if (transaction !== stored.transaction) changes.updated.push(transaction)

    const storedKeys = stored?.keys ?? []
    const addedKeys = keys.filter((key) => !storedKeys.includes(key))
    changes.addedKeys.push(...addedKeys.map((key) => ({ key, transactionId: transaction.id })))
    changes.removedKeys.push(...storedKeys.filter((key) => !keys.includes(key)))
  }
  return changes
}
