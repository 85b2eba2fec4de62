import { screen } from '@testing-library/react-native'

import { createFakeAnalyticsSink } from '@/test/fake-analytics-sink'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext, setWritesFailing } from '@/test/test-context'

import { readSettings } from './settings-service'

jest.mock('expo-constants', () => ({
  __esModule: true,
  ...jest.requireActual('expo-constants'),
  default: { expoConfig: { version: '1.2.3' } },
}))

async function renderSettings() {
  const context = await createTestContext()
  await addTransaction(context, { counterpartyName: 'Hanbit Trading' })
  const services = { analyticsSink: createFakeAnalyticsSink() }
  return renderApp({ url: '/settings', context, services })
}

async function deleteAllData(): Promise<void> {
  await press('Delete all data')
  await pressTestId('dialog-confirm')
}

describe('Settings', () => {
  it('shows the app version', async () => {
    await renderSettings()

    expect(screen.getByText('Mirisem 1.2.3')).toBeOnTheScreen()
  })

  it('counts the counterparties', async () => {
    await renderSettings()

    expect(screen.getByRole('button', { name: 'Counterparties, 1 saved' })).toBeOnTheScreen()
  })

  it('changes the language at once', async () => {
    await renderSettings()

    await press(/^Language/)
    await press('한국어', 'radio')

    expect(screen.getByRole('button', { name: '언어, 한국어' })).toBeOnTheScreen()
  })

  it('turns usage analytics on', async () => {
    const { context } = await renderSettings()

    await press('Usage analytics', 'switch')

    expect((await readSettings(context)).analyticsEnabled).toBe(true)
  })
})

describe('Delete all data', () => {
  it('keeps everything when the confirmation is cancelled', async () => {
    const { context } = await renderSettings()

    await press('Delete all data')
    await pressTestId('dialog-cancel')

    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('empties the ledger on screen', async () => {
    await renderSettings()

    await deleteAllData()

    expect(screen.getByText('All data deleted')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Counterparties, None yet' })).toBeOnTheScreen()
  })

  it('removes the exported files from the cache', async () => {
    const { files } = await renderSettings()
    await pressTestId('backup-export')

    await deleteAllData()

    expect(files.writtenBackups.size).toBe(0)
  })

  it('issues a new install id', async () => {
    const { context } = await renderSettings()
    const { installId } = await readSettings(context)

    await deleteAllData()

    expect((await readSettings(context)).installId).not.toBe(installId)
  })

  it('shows a toast when the write fails', async () => {
    const { context } = await renderSettings()
    await setWritesFailing(context, true)

    await deleteAllData()

    expect(screen.getByText('Could not delete your data')).toBeOnTheScreen()
  })
})
