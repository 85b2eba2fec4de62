import { screen } from '@testing-library/react-native'

import type { SqlConnection } from '@/db/sql-connection'
import { openNodeSqliteConnection } from '@/test/node-sqlite-connection'
import { fillField, flushUpdates, press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

import {
  createTemporaryDirectory,
  readDatabaseState,
  removePageLimit,
  setFreePageCount,
  STORED_TRANSACTION_COUNT,
  writeLedgerFile,
} from './database-files'
import { buildIncomingBackup, buildIncomingSpreadsheet } from './operations'

const DISK_FULL_DETAIL = 'The phone is out of storage. Free some space and try again.'

const directory = createTemporaryDirectory()
afterAll(directory.remove)

async function openOnFullDisk(schema: 'first' | 'current'): Promise<SqlConnection> {
  const path = directory.createPath()
  await writeLedgerFile(path, schema)
  const connection = openNodeSqliteConnection(path)
  await setFreePageCount(connection, 0)
  return connection
}

async function renderOnFullDisk(url: string) {
  const connection = await openOnFullDisk('current')
  const initialState = await readDatabaseState(connection)
  const { files } = await renderApp({ url, context: await createTestContext({ connection }) })
  return { connection, initialState, files }
}

async function countTransactions(connection: SqlConnection) {
  const [row] = await connection.query('select count(*) from transactions', [])
  return row?.[0]
}

function expectDiskFullToast(message: string): void {
  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByText(DISK_FULL_DETAIL)).toBeOnTheScreen()
}

describe('a full disk', () => {
  it('is named after a save, and the form saves once there is space', async () => {
    const { connection } = await renderOnFullDisk('/transaction?date=2026-12-05&amount=1000')
    await fillField('Memo', 'Deposit')

    await press('Save')
    expectDiskFullToast('Could not save')
    expect(screen.getByDisplayValue('Deposit')).toBeOnTheScreen()

    await removePageLimit(connection)
    await press('Save')
    expect(await countTransactions(connection)).toBe(STORED_TRANSACTION_COUNT + 1)
  })

  it('is named after a restore, which changes nothing', async () => {
    const { connection, initialState, files } = await renderOnFullDisk('/settings')
    files.backupToPick = buildIncomingBackup()

    await pressTestId('backup-import')
    await pressTestId('dialog-confirm')

    expectDiskFullToast('Could not restore the backup')
    expect(await readDatabaseState(connection)).toEqual(initialState)
  })

  it('is named after an import, which changes nothing', async () => {
    const { connection, initialState, files } = await renderOnFullDisk('/import')
    files.spreadsheetsToPick = [buildIncomingSpreadsheet()]
    await pressTestId('import-pick')
    await flushUpdates()

    await pressTestId('import-confirm')

    expectDiskFullToast('Could not import')
    expect(await readDatabaseState(connection)).toEqual(initialState)
  })

  it('is named after a migration, and the app starts once there is space', async () => {
    const connection = await openOnFullDisk('first')
    const openConnection = async () => ({ ...connection, close: async () => undefined })

    await renderApp({ services: { openConnection } })
    expect(screen.getByText(/out of storage\. Nothing was deleted/)).toBeOnTheScreen()

    await removePageLimit(connection)
    await press('Try again')
    expect(screen.getByTestId('calculator-input')).toBeOnTheScreen()
    expect(await countTransactions(connection)).toBe(STORED_TRANSACTION_COUNT)
  })
})
