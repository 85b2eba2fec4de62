import * as fc from 'fast-check'
import { afterAll, describe, expect, it } from 'vitest'

import { savePeriodFigures } from '@/features/payment/payment-service'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { createTestContext } from '@/test/test-context'

import { PERIODS } from './arbitraries'
import * as backupCommands from './commands/backup-commands'
import type { Model } from './commands/command'
import * as entryCommands from './commands/entry-commands'
import * as filingCommands from './commands/filing-commands'
import * as importCommands from './commands/import-commands'
import { createTemporaryDirectory, listIntegrityErrors } from './database-files'

const SEED = 1

const directory = createTemporaryDirectory()
afterAll(directory.remove)

const { addCommand, editDetailsCommand, deleteCommand, undoDeleteCommand } = entryCommands
const { importCommand, undoImportCommand } = importCommands

/** A command that is listed twice is twice as likely. The short lists reach rare combinations. */
const COMMANDS_BY_FOCUS = {
  'any change': [
    ...[entryCommands, importCommands, backupCommands, filingCommands].flatMap(Object.values),
    ...[addCommand, addCommand, addCommand, importCommand],
  ],
  'imports and undos': [
    ...[addCommand, editDetailsCommand, deleteCommand, undoDeleteCommand, undoDeleteCommand],
    ...[importCommand, importCommand, undoImportCommand, undoImportCommand],
  ],
  'imports and return choices': [importCommand, importCommand, filingCommands.saveReturnCommand],
}

/** Starts with one period, because a restore keeps no copy of an empty ledger. */
async function createInitialState() {
  const connection = openNodeSqliteConnection(directory.createPath())
  await connection.execute('PRAGMA synchronous = OFF')
  const context = await createTestContext({ connection })
  const figures = {
    autoSync: true,
    manualSalesSupply: null,
    manualPurchaseSupply: null,
    preliminaryPaid: 80_000,
  }
  await savePeriodFigures(context, { period: PERIODS[0], figures })

  const model: Model = {
    ledger: { entries: [], periods: { '2025-2': figures }, returns: {} },
    backups: [],
    replacedLedgers: [],
    lastImport: null,
    lastDeletion: null,
  }
  return { model, real: context }
}

describe('a random sequence', () => {
  it.each([
    ['any change', 8],
    ['imports and undos', 5],
    ['imports and return choices', 3],
  ] as const)('of %s agrees with the model on every figure', async (focus, numRuns) => {
    const sequences = fc.commands(COMMANDS_BY_FOCUS[focus], { maxCommands: 80, size: 'max' })
    const property = fc.asyncProperty(sequences, async (commands) => {
      const state = await createInitialState()

      await fc.asyncModelRun(() => state, commands)

      expect(await listIntegrityErrors(state.real.connection)).toEqual([])
      await state.real.connection.close()
    })
    await fc.assert(property, { seed: SEED, numRuns })
  })
})
