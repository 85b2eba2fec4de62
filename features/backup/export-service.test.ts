import { describe, expect, it } from 'vitest'

import { readSettings, saveLanguage } from '@/features/settings/settings-service'
import { buildBackupText, exportBackupText, restoreBackupText } from '@/test/backup-fixtures'
import { createFakeFiles } from '@/test/fake-files'
import { addTransaction } from '@/test/ledger-fixtures'
import { createTestContext, setWritesFailing } from '@/test/test-context'

import { exportBackup } from './export-service'

function createStore(share: () => Promise<unknown>) {
  return { ...createFakeFiles().backupStore, share: async () => void (await share()) }
}

describe('exportBackup', () => {
  it('writes empty lists for an empty ledger', async () => {
    const context = await createTestContext({ now: '2026-12-15T01:00:00Z' })

    expect(JSON.parse(await exportBackupText(context))).toEqual({
      format: 'vat-app-backup',
      version: 1,
      exportedAt: '2026-12-15T01:00:00.000Z',
      transactions: [],
      counterparties: [],
      periods: [],
    })
  })

  it('writes only the original fields for a ledger that uses no others', async () => {
    const context = await createTestContext()
    await restoreBackupText(context, buildBackupText())

    const file = JSON.parse(await exportBackupText(context))

    expect(file).toEqual(JSON.parse(buildBackupText({ exportedAt: file.exportedAt })))
  })

  it('writes only the fields of a return that differ from their defaults', async () => {
    const context = await createTestContext()
    const vatReturns = [{ id: '2026-2-final', claimsEFilingCredit: false, otherCredit: 7 }]
    await restoreBackupText(context, buildBackupText({ vatReturns }))

    expect(JSON.parse(await exportBackupText(context)).vatReturns).toEqual(vatReturns)
  })

  it('records the time and marks every change as backed up', async () => {
    const context = await createTestContext()
    await addTransaction(context)

    const { exportedAt } = JSON.parse(await exportBackupText(context))

    expect(await readSettings(context)).toMatchObject({
      lastBackupAt: exportedAt,
      changedSinceBackupAt: null,
    })
  })

  it('counts a change made during the export as not backed up', async () => {
    const context = await createTestContext()
    await addTransaction(context)

    await exportBackup(
      context,
      createStore(() => addTransaction(context)),
    )

    expect((await readSettings(context)).changedSinceBackupAt).toEqual(expect.any(String))
  })

  it('does not count a setting saved during the export as a change', async () => {
    const context = await createTestContext()
    await addTransaction(context)

    await exportBackup(
      context,
      createStore(() => saveLanguage(context, 'ko')),
    )

    expect((await readSettings(context)).changedSinceBackupAt).toBeNull()
  })

  it('records nothing when sharing fails', async () => {
    const context = await createTestContext()
    await addTransaction(context)
    const expectedSettings = await readSettings(context)
    const store = createStore(() => Promise.reject(new Error('Sharing failed')))

    await expect(exportBackup(context, store)).rejects.toThrow('Sharing failed')

    expect(await readSettings(context)).toEqual(expectedSettings)
  })

  it('exports from a database that refuses writes', async () => {
    const context = await createTestContext()
    await addTransaction(context)
    await setWritesFailing(context, true)

    expect(JSON.parse(await exportBackupText(context)).transactions).toHaveLength(1)
  })
})
