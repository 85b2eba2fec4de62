/** The twelve acceptance checks of the specification, through the real routes on real SQLite. */

import { screen, within } from '@testing-library/react-native'

import { addTransaction, readAllCounterparties, readAllTransactions } from './ledger-fixtures'
import {
  fillField,
  flushUpdates,
  openTab,
  press,
  pressTestId,
  renderApp,
  requestRowDeletion,
} from './render-app'
import { createTestContext } from './test-context'

async function addHanbitSaleOnFifth() {
  await pressTestId('day-2026-12-05')
  await press('Add')
  await fillField('Amount', '500000')
  await fillField('Counterparty', 'Hanbit Trading')
  await press('Save')
}

async function openPeriodOneWithMarchTrade() {
  const context = await createTestContext()
  await addTransaction(context, { date: '2026-03-10', supplyAmount: 1_000_000 })
  await addTransaction(context, { date: '2026-03-20', supplyAmount: 400_000, type: 'purchase' })
  const app = await renderApp({ context })
  await openTab('VAT Payment')
  await press(/^Period 1/, 'radio')
  return app
}

async function openSettingsWithThreeTransactions() {
  const context = await createTestContext()
  await addTransaction(context, { counterpartyName: 'Hanbit Trading', memo: 'Catalog' })
  await addTransaction(context, { counterpartyName: '누리오피스', type: 'purchase' })
  await addTransaction(context, { date: '2026-07-01' })
  return renderApp({ context, url: '/settings' })
}

const readLedger = async (context) => [
  await readAllTransactions(context),
  await readAllCounterparties(context),
]

it('1. Forward calculation', async () => {
  await renderApp()

  await fillField('Supply price', '10000')

  expect(screen.getByTestId('calculator-vat')).toHaveTextContent('₩1,000')
  expect(screen.getByTestId('calculator-total')).toHaveTextContent('₩11,000')
})

it('2. Reverse rounding', async () => {
  await renderApp()

  await press('Total → Supply', 'radio')
  await fillField('Total including VAT', '10001')

  expect(screen.getByTestId('calculator-supply')).toHaveTextContent('₩9,092')
  expect(screen.getByTestId('calculator-vat')).toHaveTextContent('₩909')
})

it('3. Add a sale', async () => {
  await renderApp({ url: '/calendar' })

  await addHanbitSaleOnFifth()
  await press('Close')

  const sum = within(screen.getByTestId('day-2026-12-05')).getByText('500,000')
  expect(sum).toHaveProp('className', expect.stringContaining('text-sale'))
  expect(screen.getByTestId('month-sales')).toHaveTextContent('₩500,000')
})

it('4. Counterparty auto-complete', async () => {
  await renderApp({ url: '/calendar' })
  await addHanbitSaleOnFifth()

  await press('Add')
  await fillField('Counterparty', 'Han')
  await press('Hanbit Trading')

  expect(screen.getByLabelText('Counterparty')).toHaveDisplayValue('Hanbit Trading')
})

it('5. VAT-inclusive entry', async () => {
  const { context } = await renderApp({ url: '/calendar' })

  await press('Add a transaction')
  await press('Purchase', 'radio')
  await press('VAT-inclusive', 'radio')
  await fillField('Amount', '110000')
  await press('Save')

  expect(await readAllTransactions(context)).toMatchObject([
    { type: 'purchase', supplyAmount: 100_000, vatAmount: 10_000 },
  ])
})

it('6. Auto-sync', async () => {
  await openPeriodOneWithMarchTrade()

  expect(screen.getByTestId('payment-output-tax')).toHaveTextContent('₩100,000')
  expect(screen.getByTestId('payment-input-tax')).toHaveTextContent(/₩40,000$/)
  expect(screen.getByTestId('payment-result')).toHaveTextContent(/Payable.*₩60,000/)
})

it('7. Preliminary deduction and refund', async () => {
  await openPeriodOneWithMarchTrade()

  await fillField('Preliminary tax paid', '80000')

  expect(screen.getByTestId('payment-result')).toHaveTextContent(/Refundable.*₩20,000/)
})

it('8. Period boundary', async () => {
  const context = await createTestContext()
  await addTransaction(context, { date: '2026-07-01', supplyAmount: 500_000 })

  await renderApp({ context, url: '/payment?period=2026-1' })
  expect(screen.getByTestId('payment-output-tax')).toHaveTextContent('₩0')

  await press(/^Period 2/, 'radio')
  expect(screen.getByTestId('payment-output-tax')).toHaveTextContent('₩50,000')
})

it('9. Manual mode', async () => {
  const { context } = await openPeriodOneWithMarchTrade()

  await press('Auto-sync from calendar', 'switch')
  await fillField('Sales supply total', '2000000')
  await press('Save')
  await screen.unmount()
  await renderApp({ context, url: '/payment?period=2026-1' })

  expect(screen.getByLabelText('Sales supply total')).toHaveDisplayValue('2,000,000')
  expect(screen.getByTestId('payment-result')).toHaveTextContent(/Payable.*₩160,000/)
})

it('10. Backup round trip', async () => {
  const { context, files } = await openSettingsWithThreeTransactions()
  const expected = await readLedger(context)

  await pressTestId('backup-export')
  await press('Delete all data')
  await pressTestId('dialog-confirm')
  expect(await readLedger(context)).toEqual([[], []])

  files.backupToPick = files.sharedBackups[0]
  await pressTestId('backup-import')
  await pressTestId('dialog-confirm')
  await flushUpdates(500)
  expect(await readLedger(context)).toEqual(expected)
})

it('11. Bad import', async () => {
  const { context, files } = await openSettingsWithThreeTransactions()
  const expected = await readLedger(context)
  files.backupToPick = JSON.stringify({
    version: 1,
    transactions: [],
    counterparties: [],
    periods: [],
  })

  await pressTestId('backup-import')

  expect(await screen.findByTestId('toast')).toHaveTextContent(/This file is not a valid backup/)
  expect(await readLedger(context)).toEqual(expected)
})

it('12. Delete a transaction', async () => {
  await renderApp({ url: '/calendar' })
  await addHanbitSaleOnFifth()
  await press('Close')
  await openTab('VAT Payment')
  expect(screen.getByTestId('payment-output-tax')).toHaveTextContent('₩50,000')

  await openTab('Calendar')
  await pressTestId('day-2026-12-05')
  await requestRowDeletion(/^Hanbit Trading/)
  await pressTestId('dialog-confirm')
  await press('Close')

  expect(screen.getByTestId('day-2026-12-05')).toHaveTextContent('5')
  await openTab('VAT Payment')
  expect(screen.getByTestId('payment-output-tax')).toHaveTextContent('₩0')
})
