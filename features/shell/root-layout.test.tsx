import { screen } from '@testing-library/react-native'

import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { press, renderApp } from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

describe('starting the app', () => {
  it('opens on a second try after the database failed to open', async () => {
    const context = await createTestContext()
    const openConnection = jest
      .fn()
      .mockRejectedValueOnce(new Error('unable to open database file'))
      .mockResolvedValue(context.connection)
    await renderApp({ context, services: { openConnection } })

    await press('Try again')

    expect(screen.getByTestId('calculator-input')).toBeOnTheScreen()
  })

  it('asks for an update, and keeps the data, when the database is newer', async () => {
    const context = await createTestContext()
    await addTransaction(context)
    await context.connection.execute('PRAGMA user_version = 999')

    await renderApp({ context })

    expect(screen.getByText('Update Mirisem to continue')).toBeOnTheScreen()
    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('leads from an unknown route to the calculator', async () => {
    await renderApp({ url: '/no-such-page' })

    await press('Go to the calculator')

    expect(screen.getByTestId('calculator-input')).toBeOnTheScreen()
  })
})
