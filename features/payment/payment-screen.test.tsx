import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { addPeriodFigures, addVatReturn, PERIOD_2 } from '@/test/filing-fixtures'
import { addTransaction, type TransactionFields } from '@/test/ledger-fixtures'
import { fillField, flushUpdates, openTab, press, renderApp } from '@/test/render-app'
import { createTestContext, setWritesFailing } from '@/test/test-context'

import { readPeriodOverview } from './payment-service'

const PRELIMINARY_LABEL = 'Preliminary tax paid'
const AUTO_SYNC_LABEL = 'Auto-sync from calendar'

async function renderPayment(transactions: TransactionFields[] = [], now?: string) {
  const context = await createTestContext({ now })
  for (const fields of transactions) await addTransaction(context, fields)
  return renderApp({ url: '/payment', context })
}

const getResult = () => screen.getByTestId('payment-result')
const getPreliminaryField = () => screen.getByLabelText(PRELIMINARY_LABEL)
const querySaveButton = () => screen.queryByRole('button', { name: 'Save' })

describe('the estimate', () => {
  it('shows Nothing due for an empty period', async () => {
    await renderPayment()

    expect(getResult()).toHaveTextContent('Nothing due₩0')
  })

  it('shows the deadline and the days left', async () => {
    await renderPayment([{}])

    expect(screen.getByText('File and pay by Mon, Jan 25, 2027')).toBeOnTheScreen()
    expect(screen.getByText('41 days left')).toBeOnTheScreen()
  })

  it('says how many transactions it counted and left out', async () => {
    await renderPayment([{}, {}, { taxCategory: 'exempt' }])

    expect(screen.getByText('From 2 calendar transactions')).toBeOnTheScreen()
    expect(screen.getByText(/^1 left out/)).toBeOnTheScreen()
  })

  it('shows another year from the year picker', async () => {
    await renderPayment([{ date: '2024-08-01' }])

    await press('Year 2026')
    await press('2024', 'radio')

    expect(getResult()).toHaveTextContent('Payable₩10,000')
  })

  it('falls back to today’s period for an invalid link', async () => {
    await renderApp({ url: '/payment?period=9999-2' })

    expect(screen.getByRole('button', { name: 'Year 2026' })).toBeOnTheScreen()
  })

  it('opens a month of the chart on the calendar', async () => {
    const { view } = await renderPayment([{ date: '2026-08-03' }])

    await press('Aug 2026, sales ₩100,000, purchases ₩0')

    expect(view.getPathnameWithParams()).toBe('/calendar?month=2026-08')
  })
})

describe('editing', () => {
  it('copies a negative sum into the manual field as it is', async () => {
    await renderPayment([{ isCreditNote: true }])

    await press(AUTO_SYNC_LABEL, 'switch')

    expect(screen.getByLabelText('Sales supply total')).toHaveDisplayValue('-100,000')
  })

  it('has nothing to save after the switch goes off and on again', async () => {
    await renderPayment([{}])

    await press(AUTO_SYNC_LABEL, 'switch')
    await press(AUTO_SYNC_LABEL, 'switch')

    expect(querySaveButton()).toBeNull()
  })

  it('stores the switch, the manual figures and the preliminary tax', async () => {
    const { context } = await renderPayment([{}])
    await press(AUTO_SYNC_LABEL, 'switch')
    await fillField('Purchase supply total', '')
    await fillField(PRELIMINARY_LABEL, '3000')

    await press('Save')

    expect((await readPeriodOverview(context, PERIOD_2)).figures).toEqual({
      autoSync: false,
      manualSalesSupply: 100_000n,
      manualPurchaseSupply: null,
      preliminaryPaid: 3_000,
    })
  })

  it('keeps the typed text when the write fails', async () => {
    const { context } = await renderPayment()
    await fillField(PRELIMINARY_LABEL, '3000')
    await setWritesFailing(context, true)

    await press('Save')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(getPreliminaryField()).toHaveDisplayValue('3,000')
  })
})

describe('unsaved edits', () => {
  beforeEach(async () => {
    await renderPayment([{ date: '2026-03-02' }])
    await fillField(PRELIMINARY_LABEL, '3000')
  })

  it('stay when the user declines to change period', async () => {
    await press(/^Period 1/, 'radio')
    await press('Keep editing')

    expect(getResult()).toHaveTextContent('Refundable₩3,000')
  })

  it('are discarded when the user confirms', async () => {
    await press(/^Period 1/, 'radio')
    await press('Discard')

    expect(getResult()).toHaveTextContent('Payable₩10,000')
  })

  it('survive a visit to another tab', async () => {
    await openTab('Calculator')
    await openTab('VAT Payment')

    expect(getPreliminaryField()).toHaveDisplayValue('3,000')
  })

  it('raise the question when a link changes the period', async () => {
    await openTab('Calculator')

    await act(async () => router.navigate('/payment?period=2026-1'))
    await flushUpdates()

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('are saved before the worksheet opens', async () => {
    await press(/^Return worksheet/)
    await press('Save and open')

    expect(await screen.findByTestId('return-line-24')).toHaveTextContent('3,000')
  })
})

describe('the due banner', () => {
  it('leads to the previous period in January', async () => {
    await renderPayment([{}], '2027-01-10T10:00:00')

    await press(/2026 Period 2 final return is due/)

    expect(getResult()).toHaveTextContent('Payable₩10,000')
  })

  it('is gone after the deadline', async () => {
    await renderPayment([{}], '2027-01-26T10:00:00')

    expect(screen.queryByText(/is due/)).toBeNull()
  })

  it('leads a quarterly corporation to its preliminary worksheet', async () => {
    const context = await createTestContext({ now: '2026-10-05T10:00:00' })
    await addVatReturn(context, { businessType: 'quarterlyCorporation' })
    await renderApp({ url: '/payment', context })

    await press(/2026 Period 2 preliminary return is due/)

    expect(screen.getByRole('radio', { name: 'Preliminary' })).toBeChecked()
  })
})

describe('the expected notice', () => {
  const PREVIOUS_SALE = { date: '2026-03-02', supplyAmount: 40_000_000 }

  it('is offered and not filled in', async () => {
    await renderPayment([PREVIOUS_SALE])

    expect(screen.getByText('Expected notice ₩1,997,000')).toBeOnTheScreen()
    expect(getPreliminaryField()).toHaveDisplayValue('')
  })

  it('fills the field on a tap', async () => {
    await renderPayment([PREVIOUS_SALE])

    await press(/^Expected notice/)

    expect(getPreliminaryField()).toHaveDisplayValue('1,997,000')
  })

  it('is not offered over a stored amount', async () => {
    const context = await createTestContext()
    await addTransaction(context, PREVIOUS_SALE)
    await addPeriodFigures(context, { preliminaryPaid: 2_000_000 })

    await renderApp({ url: '/payment', context })

    expect(screen.queryByText(/^Expected notice/)).toBeNull()
  })
})
