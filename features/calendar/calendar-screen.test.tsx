import { act, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'

import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import {
  fillField,
  flushUpdates,
  press,
  pressTestId,
  renderApp,
  requestRowDeletion,
} from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

async function renderWithTransaction(url: string, fields = {}) {
  const context = await createTestContext()
  await addTransaction(context, { counterpartyName: 'Hanbit', ...fields })
  return renderApp({ context, url })
}

describe('Calendar', () => {
  it('shows the hint in an empty month', async () => {
    await renderApp({ url: '/calendar' })

    expect(screen.getByText('Tap a day to add a transaction')).toBeOnTheScreen()
  })

  it('abbreviates a sum, and labels its cell with the full amount', async () => {
    await renderWithTransaction('/calendar', { supplyAmount: 1_259_000 })

    expect(screen.getByRole('button', { name: /Sales ₩1,259,000/ })).toHaveTextContent('151.25M')
  })

  it('opens a month from the picker', async () => {
    await renderApp({ url: '/calendar' })

    await press(/Choose a month/)
    await press('Previous year')
    await press('March 2025', 'radio')

    expect(screen.getByTestId('day-2025-03-31')).toBeOnTheScreen()
  })

  it('returns to today', async () => {
    await renderApp({ url: '/calendar?month=2025-03' })

    await press('Today')

    expect(screen.getByTestId('day-2026-12-15')).toBeOnTheScreen()
  })

  it('shows the next month after a swipe to the left', async () => {
    await renderApp({ url: '/calendar' })

    await act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]))
    await flushUpdates()

    expect(screen.getByTestId('day-2027-01-31')).toBeOnTheScreen()
  })

  it('moves today when the app returns to the foreground', async () => {
    const { context } = await renderApp({ url: '/calendar' })
    context.setNow('2026-12-16T09:00:00')

    await act(() =>
      AppState.addEventListener.mock.calls.forEach(
        ([type, listener]) => type === 'change' && listener('active'),
      ),
    )

    expect(screen.getByRole('button', { name: /December 16, Today/ })).toBeOnTheScreen()
  })

  it('marks a filing deadline', async () => {
    await renderApp({ url: '/calendar?month=2027-01' })

    expect(screen.getByTestId('day-2027-01-25')).toHaveAccessibleName(/2026 Period 2/)
  })

  it('records a sale to a recent counterparty in three taps', async () => {
    const { context } = await renderWithTransaction('/calendar', { date: '2026-12-01' })

    await press('Add a transaction')
    await fillField('Amount', '70000')
    await press('Hanbit')
    await press('Save')

    const [first, second] = await readAllTransactions(context)
    expect(second).toMatchObject({
      type: 'sale',
      supplyAmount: 70_000,
      counterpartyId: first.counterpartyId,
    })
  })

  it('loads again after a storage error', async () => {
    const { context } = await renderWithTransaction('/calendar?month=2026-11')
    await context.connection.execute('ALTER TABLE transactions RENAME TO unavailable')
    await press('Next month')
    await context.connection.execute('ALTER TABLE unavailable RENAME TO transactions')

    await press('Try again')

    expect(screen.getByTestId('month-sales')).toHaveTextContent('₩100,000')
  })
})

describe('Day sheet', () => {
  it('shows a badge for each unusual detail', async () => {
    await renderWithTransaction('/day/2026-12-15', { evidenceType: 'card', isCreditNote: true })

    expect(screen.getByRole('button', { name: /^Hanbit/ })).toHaveTextContent(
      /CardCredit note−₩100,000/,
    )
  })

  it('updates the calendar when the type of a row is edited', async () => {
    await renderWithTransaction('/calendar')
    await pressTestId('day-2026-12-15')

    await press(/^Hanbit/)
    await press('Purchase', 'radio')
    await press('Save')
    await press('Close')

    expect(screen.getByTestId('month-purchases')).toHaveTextContent('₩100,000')
  })

  it('keeps a row whose deletion is cancelled', async () => {
    const { context } = await renderWithTransaction('/day/2026-12-15')

    await requestRowDeletion(/^Hanbit/)
    await press('Cancel')

    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('lists a deleted row again after Undo', async () => {
    await renderWithTransaction('/day/2026-12-15')
    await requestRowDeletion(/^Hanbit/)
    await pressTestId('dialog-confirm')

    await press('Undo')

    expect(screen.getByRole('button', { name: /^Hanbit/ })).toBeOnTheScreen()
  })
})
