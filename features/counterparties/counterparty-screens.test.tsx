import { screen } from '@testing-library/react-native'

import { addTransaction, readAllCounterparties } from '@/test/ledger-fixtures'
import { fillField, flushUpdates, press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

async function openCounterparties() {
  const context = await createTestContext()
  await addTransaction(context, { counterpartyName: 'Hanbit', date: '2026-03-02' })
  await addTransaction(context, { counterpartyName: 'Hanbit', supplyAmount: 200_000 })
  await addTransaction(context, { counterpartyName: 'Daon', supplyAmount: 400_000 })
  await renderApp({ context, url: '/settings' })
  await press(/^Counterparties/)
  return context
}

describe('Counterparties', () => {
  it('narrows the list by name', async () => {
    await openCounterparties()

    await fillField('Search counterparties', 'han')
    await flushUpdates(300)

    expect(screen.getAllByRole('button', { name: /Last used/ })).toHaveLength(1)
  })

  it('totals the chosen period of one counterparty', async () => {
    await openCounterparties()
    await press(/^Hanbit/)

    await press(/^Period/)
    await press('2026 Period 2', 'radio')

    expect(screen.getByTestId('result-sales')).toHaveTextContent('₩200,000')
  })

  it('shows a new name on the page', async () => {
    await openCounterparties()
    await press(/^Hanbit/)
    await press('Edit')

    await fillField('Name', 'Hanbit Trading')
    await press('Save')

    expect(screen.getByRole('heading', { name: 'Hanbit Trading' })).toBeOnTheScreen()
  })

  it('refuses a business number with a wrong check digit', async () => {
    await openCounterparties()
    await press(/^Hanbit/)
    await press('Edit')

    await fillField('Business number', '116-82-00278')
    await press('Save')

    expect(screen.getByText(/not a valid business number/)).toBeOnTheScreen()
  })

  it('merges another counterparty into the open one', async () => {
    const context = await openCounterparties()
    await press(/^Hanbit/)
    await press('Merge')

    await press(/^Daon/)
    await pressTestId('dialog-confirm')

    expect(await readAllCounterparties(context)).toMatchObject([{ name: 'Hanbit' }])
    expect(screen.getByTestId('result-sales')).toHaveTextContent('₩700,000')
  })
})
