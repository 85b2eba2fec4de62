import DateTimePicker from '@react-native-community/datetimepicker'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { Platform } from 'react-native'

import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { fillField, flushUpdates, press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext, setWritesFailing } from '@/test/test-context'

const FORM_URL = '/transaction?date=2026-12-05'

async function renderEditForm(fields = {}) {
  const context = await createTestContext()
  const { id } = await addTransaction(context, fields)
  return renderApp({ context, url: `/transaction?id=${id}` })
}

describe('a new transaction', () => {
  it('starts from the amount and basis on the calculator', async () => {
    await renderApp()
    await press('Total → Supply', 'radio')
    await fillField('Total including VAT', '110000')

    await press('Record as a transaction')

    expect(screen.getByTestId('form-supply')).toHaveTextContent('₩100,000')
  })

  it('is refused without an amount', async () => {
    const { context } = await renderApp({ url: FORM_URL })

    await press('Save')

    expect(screen.getByText('Enter an amount')).toBeOnTheScreen()
    expect(await readAllTransactions(context)).toEqual([])
  })

  it('takes the date from the native picker', async () => {
    const { context } = await renderApp({ url: `${FORM_URL}&amount=1000` })
    await press(/^Date/)

    await act(() => DateTimePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 2)))
    if (Platform.OS === 'ios') await press('Done')
    await press('Save')

    expect(await readAllTransactions(context)).toMatchObject([{ date: '2027-01-02' }])
  })

  it('moves to the next day with the arrow', async () => {
    await renderApp({ url: FORM_URL })

    await press('Next day')

    expect(screen.getByRole('button', { name: 'Date, Sun, Dec 6, 2026' })).toBeOnTheScreen()
  })

  it.each([
    ['card', 'VAT-inclusive'],
    ['taxInvoice', 'Supply'],
  ])('after a VAT-inclusive %s sale starts as %s', async (evidenceType, expectedBasis) => {
    const context = await createTestContext()
    await addTransaction(context, { evidenceType, enteredBasis: 'total' })

    await renderApp({ context, url: FORM_URL })

    expect(screen.getByRole('radio', { name: expectedBasis })).toBeChecked()
  })

  it('does not apply the basis of card sales to a purchase', async () => {
    const context = await createTestContext()
    await addTransaction(context, { evidenceType: 'card', enteredBasis: 'total' })
    await renderApp({ context, url: FORM_URL })

    await press('Purchase', 'radio')

    expect(screen.getByRole('radio', { name: 'Supply' })).toBeChecked()
  })

  it('is written once on a double tap', async () => {
    const { context } = await renderApp({ url: `${FORM_URL}&amount=1000` })
    const saveButton = screen.getByRole('button', { name: 'Save' })

    await fireEvent.press(saveButton)
    await fireEvent.press(saveButton)
    await flushUpdates()

    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('keeps its text and shows a toast when the write fails', async () => {
    const { context } = await renderApp({ url: `${FORM_URL}&amount=1000` })
    await fillField('Memo', 'Deposit')
    await setWritesFailing(context, true)

    await press('Save')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByDisplayValue('Deposit')).toBeOnTheScreen()
  })

  it('stores its tax details', async () => {
    const { context } = await renderApp({ url: `${FORM_URL}&amount=100000` })
    await press('Purchase', 'radio')
    await press('Card', 'radio')
    await press(/^Tax details/)
    await press('Not deductible', 'radio')
    await press('Fixed asset', 'switch')
    await press('Credit note', 'switch')
    await fillField('VAT on the document', '9990')

    await press('Save')

    expect(await readAllTransactions(context)).toMatchObject([
      {
        evidenceType: 'card',
        taxCategory: 'nonDeductible',
        isFixedAsset: true,
        isCreditNote: true,
        vatAmount: 9_990,
      },
    ])
  })

  it("takes a chosen counterparty's last category", async () => {
    const context = await createTestContext()
    await addTransaction(context, { counterpartyName: 'Northwind', taxCategory: 'zeroRated' })
    await renderApp({ context, url: FORM_URL })

    await press('Northwind')

    expect(screen.getByRole('button', { name: 'Tax details, Zero-rated' })).toBeOnTheScreen()
  })
})

describe('Save and add another', () => {
  it('saves the next transaction on the same date, with the same evidence', async () => {
    const { context } = await renderApp({ url: `${FORM_URL}&amount=1000` })
    await press('Card', 'radio')
    await press('Save and add another')

    await fillField('Amount', '2000')
    await press('Save')

    const expected = { date: '2026-12-05', evidenceType: 'card' }
    expect(await readAllTransactions(context)).toMatchObject([expected, expected])
  })

  it('empties the amount', async () => {
    await renderApp({ url: `${FORM_URL}&amount=1000` })

    await press('Save and add another')

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('')
  })
})

describe('leaving a changed form', () => {
  beforeEach(async () => {
    await renderApp({ url: FORM_URL })
    await fillField('Amount', '1000')
  })

  it('discards on Cancel without asking', async () => {
    await press('Cancel')

    expect(screen.queryByText('New transaction')).not.toBeOnTheScreen()
  })

  it('stays after the back gesture when the user keeps editing', async () => {
    await act(() => router.back())
    await press('Keep editing')

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,000')
  })

  it('closes after the back button when the user discards', async () => {
    await press('Back')
    await pressTestId('dialog-confirm')

    expect(screen.queryByText('New transaction')).not.toBeOnTheScreen()
  })
})

describe('a stored transaction', () => {
  it('reopens with the entered basis and amount', async () => {
    await renderEditForm({ enteredBasis: 'total' })

    expect(screen.getByRole('radio', { name: 'VAT-inclusive' })).toBeChecked()
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('110,000')
  })

  it('is duplicated to today', async () => {
    const { context } = await renderEditForm({ date: '2026-11-03', memo: 'Rent' })

    await press('Duplicate to today')
    await press('Save')

    expect(await readAllTransactions(context)).toMatchObject([
      { date: '2026-11-03', memo: 'Rent' },
      { date: '2026-12-15', memo: 'Rent' },
    ])
  })

  it('comes back when its deletion is undone', async () => {
    const { context } = await renderEditForm({ counterpartyName: 'Hanbit' })
    const expected = await readAllTransactions(context)
    await press('Delete')
    await pressTestId('dialog-confirm')

    await press('Undo')

    expect(await readAllTransactions(context)).toEqual(expected)
  })

  it('is not found under an unknown id', async () => {
    await renderApp({ url: '/transaction?id=missing' })

    expect(screen.getByText('This page does not exist')).toBeOnTheScreen()
  })
})
