import { screen } from '@testing-library/react-native'

import { readSettings } from '@/features/settings/settings-service'
import type { BackupStore } from '@/platform/files'
import { buildBackupText, buildTransactionRecords } from '@/test/backup-fixtures'
import { createFakeAnalyticsSink } from '@/test/fake-analytics-sink'
import { createFakeFiles } from '@/test/fake-files'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext, setWritesFailing, type TestContext } from '@/test/test-context'

const THREE_TRANSACTIONS = buildBackupText({ transactions: buildTransactionRecords(3) })

/** Has one transaction, saved on December 15, and picks THREE_TRANSACTIONS. */
async function renderSettings(options: { now?: string; store?: Partial<BackupStore> } = {}) {
  const context = await createTestContext()
  await addTransaction(context, { memo: 'Original' })
  if (options.now) context.setNow(options.now)

  const query = jest.spyOn(context.connection, 'query')
  const files = createFakeFiles()
  files.backupToPick = THREE_TRANSACTIONS
  const backupStore = { ...files.backupStore, ...options.store }
  const services = { backupStore, analyticsSink: createFakeAnalyticsSink() }
  await renderApp({ url: '/settings', context, services })
  return { context, files, query }
}

async function importBackup(): Promise<void> {
  await pressTestId('backup-import')
  await pressTestId('dialog-confirm')
}

async function readMemos(context: TestContext) {
  return (await readAllTransactions(context)).map(({ memo }) => memo)
}

describe('Export backup', () => {
  it('shares the file and shows its time', async () => {
    const { files } = await renderSettings()

    await pressTestId('backup-export')

    expect(files.sharedBackups).toEqual([expect.stringContaining('Original')])
    expect(screen.getByText('Last backup today at 10:00')).toBeOnTheScreen()
  })

  it('shows a toast when the file cannot be written', async () => {
    const write = () => Promise.reject(new Error('ENOSPC'))
    await renderSettings({ store: { write } })

    await pressTestId('backup-export')

    expect(screen.getByTestId('toast')).toHaveTextContent(/Could not export.*out of storage/)
  })
})

describe('Import backup', () => {
  it('shows the counts before the confirmation', async () => {
    await renderSettings()

    await pressTestId('backup-import')

    expect(screen.getByLabelText('Transactions: Now 1, After 3')).toBeOnTheScreen()
  })

  it('replaces the ledger after the confirmation', async () => {
    const { context } = await renderSettings()

    await importBackup()

    expect(await readAllTransactions(context)).toHaveLength(3)
    expect(screen.getByText('Backup restored')).toBeOnTheScreen()
  })

  it('shows progress until the restore ends', async () => {
    const { query } = await renderSettings()
    await pressTestId('backup-import')
    const { promise: blockedQuery, resolve: unblock } = Promise.withResolvers<never[]>()
    query.mockReturnValueOnce(blockedQuery)

    await pressTestId('dialog-confirm')

    expect(screen.getByRole('progressbar', { name: 'Restoring your records' })).toBeOnTheScreen()
    unblock([])
    await screen.findByText('Backup restored')
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
  })

  it('changes nothing when the confirmation is cancelled', async () => {
    const { context } = await renderSettings()

    await pressTestId('backup-import')
    await pressTestId('dialog-cancel')

    expect(await readMemos(context)).toEqual(['Original'])
  })

  it('does nothing when the pick is cancelled', async () => {
    await renderSettings({ store: { pick: async () => null } })

    await pressTestId('backup-import')

    expect(screen.queryByTestId(/toast|dialog-confirm/)).not.toBeOnTheScreen()
  })

  it('refuses a file whose last record is bad, and names the record', async () => {
    const text = buildBackupText({ transactions: [...buildTransactionRecords(2), { id: 't2' }] })
    await renderSettings({ store: { pick: async () => text } })

    await pressTestId('backup-import')

    expect(screen.getByText('This file is not a valid backup')).toBeOnTheScreen()
    expect(screen.getByText('Transaction 3: date is missing.')).toBeOnTheScreen()
  })

  it('shows a toast when the write fails', async () => {
    const { context } = await renderSettings()
    await setWritesFailing(context, true)

    await importBackup()

    expect(screen.getByText('Could not restore the backup')).toBeOnTheScreen()
  })
})

describe('Undo backup import', () => {
  it('says when the copy was taken and what will be lost', async () => {
    const { context } = await renderSettings()
    await importBackup()
    await addTransaction(context)

    await press(/^Undo backup import/)

    expect(screen.getByText('Copy taken Dec 15, 2026 10:00')).toBeOnTheScreen()
    expect(screen.getByText(/includes 1 transaction that you added or edited/)).toBeOnTheScreen()
  })

  it('brings the earlier data back, and then is no longer offered', async () => {
    const { context } = await renderSettings()
    await importBackup()

    await press(/^Undo backup import/)
    await pressTestId('dialog-confirm')

    expect(await readMemos(context)).toEqual(['Original'])
    expect(screen.queryByText('Undo backup import')).not.toBeOnTheScreen()
  })
})

describe('Backup reminder', () => {
  it('is hidden after 29 days', async () => {
    await renderSettings({ now: '2027-01-13T23:00:00' })

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen()
  })

  it('appears after 30 days', async () => {
    await renderSettings({ now: '2027-01-14T08:00:00' })

    expect(screen.getByText('Time for a backup')).toBeOnTheScreen()
  })

  it('exports when pressed, and then disappears', async () => {
    const { files } = await renderSettings({ now: '2027-01-14T08:00:00' })

    await press(/Time for a backup/)

    expect(files.sharedBackups).toHaveLength(1)
    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen()
  })
})

describe('Backup usage events', () => {
  it.each([
    ['backup_exported', () => pressTestId('backup-export')],
    ['backup_restored', importBackup],
  ])('queues %s', async (name, runAction) => {
    const { context } = await renderSettings()
    await press('Usage analytics', 'switch')

    await runAction()

    const { analyticsQueue } = await readSettings(context)
    expect(analyticsQueue).toContainEqual(expect.objectContaining({ name, props: {} }))
  })
})
