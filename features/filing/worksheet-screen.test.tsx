import { screen } from '@testing-library/react-native'

import { addPeriodFigures, addVatReturn } from '@/test/filing-fixtures'
import { addTransaction } from '@/test/ledger-fixtures'
import { fillField, press, renderApp } from '@/test/render-app'
import { createTestContext, setWritesFailing, type TestContext } from '@/test/test-context'

import { readVatReturns } from './vat-return-service'

const WORKSHEET_URL = '/worksheet?period=2026-2'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
  await addTransaction(context, {
    date: '2026-08-03',
    supplyAmount: 3_000_000,
    counterpartyName: 'Hanbit Trading',
  })
  await addTransaction(context, {
    supplyAmount: 1_000_000,
    evidenceType: 'card',
    counterpartyName: 'Shop till',
  })
})

const renderWorksheet = () => renderApp({ url: WORKSHEET_URL, context })
const getLine = (lineNumber: number) => screen.getByTestId(`return-line-${lineNumber}`)

describe('the first use', () => {
  it('shows the lines below the question', async () => {
    await renderWorksheet()

    expect(screen.getByText('First, which describes your business?')).toBeOnTheScreen()
    expect(getLine(30)).toHaveTextContent('395,000')
  })

  it('recalculates as soon as a credit is chosen', async () => {
    await renderWorksheet()

    await press('Card sales credit', 'switch')

    expect(getLine(20)).toHaveTextContent('14,300')
  })

  it('stops asking once the defaults are confirmed', async () => {
    await renderWorksheet()

    await press('Confirm')

    expect(screen.queryByText('First, which describes your business?')).toBeNull()
  })
})

describe('the worksheet', () => {
  beforeEach(() => addVatReturn(context))

  it('copies a figure as plain digits', async () => {
    const { copiedTexts } = await renderWorksheet()

    await press('Copy (1) Tax invoices, Amount, 3,000,000')

    expect(copiedTexts).toEqual(['3000000'])
  })

  it('opens the transactions behind a line', async () => {
    await renderWorksheet()

    await press(/^Transactions of \(3\) Card, cash receipt/)

    expect(screen.getByText('Shop till')).toBeOnTheScreen()
    expect(screen.queryByText('Hanbit Trading')).toBeNull()
  })

  it('stores other input tax', async () => {
    await renderWorksheet()
    await fillField('Other input tax', '7000')

    await press('Save')

    expect(await readVatReturns(context)).toMatchObject([{ otherInputTax: 7_000 }])
  })

  it('keeps the typed amount when the write fails', async () => {
    await renderWorksheet()
    await fillField('Other credits', '7000')
    await setWritesFailing(context, true)

    await press('Save')

    expect(screen.getByText('Could not save')).toBeOnTheScreen()
    expect(screen.getByLabelText('Other credits')).toHaveDisplayValue('7,000')
  })

  it('asks before leaving with unsaved edits', async () => {
    await renderApp({ url: '/payment', context })
    await press(/^Return worksheet/)
    await fillField('Other credits', '7000')

    await press('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  it('says in manual mode that it reads the calendar, and explains the difference', async () => {
    await addPeriodFigures(context, { autoSync: false, manualSalesSupply: 1_000_000n })

    await renderWorksheet()

    expect(screen.getByText('This worksheet reads the calendar')).toBeOnTheScreen()
    expect(screen.getByText('₩300,000 more tax than the estimate')).toBeOnTheScreen()
  })

  it('opens a counterparty’s invoices from the summary', async () => {
    await addTransaction(context, { counterpartyName: 'Daon Studio', memo: 'Logo' })
    await addTransaction(context, { counterpartyName: 'Hanbit Trading', memo: 'Catalog' })
    await renderWorksheet()

    await press(/^Tax invoice summary/)
    await press(/^Transactions of Daon Studio/)

    expect(screen.getByText(/Logo/)).toBeOnTheScreen()
    expect(screen.queryByText(/Catalog/)).toBeNull()
  })

  it('shares the workbook of the return on screen', async () => {
    const { files } = await renderWorksheet()

    await press('Export for your accountant')

    expect(files.sharedSpreadsheets.map(({ name }) => name)).toEqual([
      'mirisem-vat-2026-2-final.xlsx',
    ])
  })

  it('shows a toast when the workbook cannot be shared', async () => {
    const share = jest.fn().mockRejectedValue(new Error('ENOSPC'))
    const spreadsheetStore = { pick: async () => [], share }
    await renderApp({ url: WORKSHEET_URL, context, services: { spreadsheetStore } })

    await press('Export for your accountant')

    expect(screen.getByTestId('toast')).toHaveTextContent(/Could not export.*out of storage/)
  })
})

describe('a quarterly corporation', () => {
  beforeEach(() => addVatReturn(context, { businessType: 'quarterlyCorporation' }))

  it('switches to its preliminary return', async () => {
    await renderWorksheet()

    await press('Preliminary', 'radio')

    expect(getLine(30)).toHaveTextContent('300,000')
  })

  it('gets one six-month return when it changes type on the preliminary one', async () => {
    await renderApp({ url: `${WORKSHEET_URL}&kind=preliminary`, context })
    await press(/^Business and credits/)

    await press('Small corporation', 'radio')
    await press('Save')

    expect(await readVatReturns(context)).toMatchObject([
      { id: '2026-2-final', businessType: 'smallCorporation' },
    ])
  })
})

describe('the business type screen', () => {
  it('saves the choices of the return that is due in January', async () => {
    context.setNow('2027-01-10T10:00:00')
    await renderApp({ url: '/settings', context })
    await press('Business type, Sole proprietor')

    await press('Small corporation', 'radio')
    await press('Save')

    expect(await readVatReturns(context)).toMatchObject([
      { id: '2026-2-final', businessType: 'smallCorporation' },
    ])
  })
})
