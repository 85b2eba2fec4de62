import * as fc from 'fast-check'

import { prepareUndo, undoRestore } from '@/features/backup/restore-service'
import { exportBackupText, restoreBackupText } from '@/test/backup-fixtures'

import { defineCommand, pickItem, type Model } from './command'

function replaceLedger(model: Model, ledger: Model['ledger']): void {
  Object.assign(model, { ledger, lastImport: null, lastDeletion: null })
}

export const exportCommand = defineCommand(fc.constant(null), {
  name: 'export',
  async run(model, context) {
    model.backups.push({ ledger: model.ledger, text: await exportBackupText(context) })
  },
})

export const restoreCommand = defineCommand(fc.nat(99), {
  name: 'restore',
  canRun: ({ backups }) => backups.length > 0,
  async run(model, context, index) {
    const { ledger, text } = pickItem(model.backups, index)
    await restoreBackupText(context, text)
    model.replacedLedgers.push(model.ledger)
    replaceLedger(model, ledger)
  },
})

export const undoRestoreCommand = defineCommand(fc.constant(null), {
  name: 'undoRestore',
  canRun: ({ replacedLedgers }) => replacedLedgers.length > 0,
  async run(model, context) {
    const plan = await prepareUndo(context)
    const ledger = model.replacedLedgers.pop()
    if (!plan || !ledger) throw new Error('Both the app and the model must have a ledger copy')
    await undoRestore(context, plan)
    replaceLedger(model, ledger)
  },
})
