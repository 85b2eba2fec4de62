import { fireEvent, screen } from '@testing-library/react-native'

import { addTransaction } from '@/test/ledger-fixtures'
import { fillField, flushUpdates, press, renderApp } from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

async function openSearch() {
  const context = await createTestContext()
  await addTransaction(context, { counterpartyName: '한빛상사', date: '2026-03-02' })
  await addTransaction(context, { counterpartyName: '누리오피스', type: 'purchase' })
  await renderApp({ context, url: '/calendar' })
  await press('Search')
}

async function searchFor(text: string) {
  await fillField('Search transactions', text)
  await flushUpdates(300)
}

const listRowNames = () =>
  screen
    .queryAllByRole('button', { name: /₩/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0])

describe('Search', () => {
  it('finds a counterparty by its initial consonants', async () => {
    await openSearch()

    await searchFor('ㅎㅂ')

    expect(listRowNames()).toEqual(['한빛상사'])
  })

  it('filters by type', async () => {
    await openSearch()

    await press('Purchase', 'radio')

    expect(listRowNames()).toEqual(['누리오피스'])
  })

  it('filters by period', async () => {
    await openSearch()

    await press(/^Period/)
    await press('2026 Period 1', 'radio')

    expect(listRowNames()).toEqual(['한빛상사'])
  })

  it('says so when nothing matches', async () => {
    await openSearch()

    await searchFor('zzz')

    expect(screen.getByText('No transactions found')).toBeOnTheScreen()
  })

  it('runs no query while the user is still typing', async () => {
    const context = await createTestContext()
    const query = jest.spyOn(context.connection, 'query')
    await renderApp({ context, url: '/search' })
    query.mockClear()

    await fireEvent.changeText(screen.getByLabelText('Search transactions'), 'H')
    await flushUpdates(50)

    expect(query).not.toHaveBeenCalled()
  })

  it('totals the whole result, beyond the first page', async () => {
    const context = await createTestContext()
    for (let index = 0; index < 120; index += 1) await addTransaction(context)

    await renderApp({ context, url: '/search' })

    expect(screen.getByTestId('result-sales')).toHaveTextContent('₩12,000,000')
  })
})
