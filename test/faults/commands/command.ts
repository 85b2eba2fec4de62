import * as fc from 'fast-check'
import { expect } from 'vitest'

import type { TestContext } from '@/test/test-context'

import type { Ledger } from '../model/entry'
import type { ImportEffect, StoredEntry } from '../model/import-model'
import { getExpectedFigures, readAppFigures } from '../read-figures'

export interface Model {
  ledger: Ledger<StoredEntry>
  /** The exported files, oldest first. */
  backups: { ledger: Ledger<StoredEntry>; text: string }[]
  /** The ledgers that restores replaced, oldest first. */
  replacedLedgers: Ledger<StoredEntry>[]
  lastImport: ImportEffect | null
  /** What the Undo button of the toast brings back. The next toast replaces it. */
  lastDeletion: { entry: StoredEntry; undo(): Promise<void> } | null
}

export type Command = fc.AsyncCommand<Model, TestContext>

interface CommandDefinition<Input> {
  name: string
  canRun?(model: Readonly<Model>, input: Input): boolean
  /** Does the same to the model and to the app. */
  run(model: Model, context: TestContext, input: Input): Promise<void>
}

/** Each command ends by comparing every figure of the app with the model's. */
export function defineCommand<Input>(
  inputs: fc.Arbitrary<Input>,
  { name, canRun = () => true, run }: CommandDefinition<Input>,
): fc.Arbitrary<Command> {
  return inputs.map((input) => ({
    check: (model) => canRun(model, input),
    async run(model, context) {
      await run(model, context, input)
      expect(await readAppFigures(context)).toEqual(getExpectedFigures(model.ledger))
    },
    toString: () => `\n${name} ${fc.stringify(input)}`,
  }))
}

export function setEntries(model: Model, entries: readonly StoredEntry[]): void {
  model.ledger = { ...model.ledger, entries }
}

/** @param index any natural number, which wraps around */
export function pickItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length]
  if (item === undefined) throw new Error('items must not be empty')
  return item
}
