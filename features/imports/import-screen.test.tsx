import { fireEvent, screen } from '@testing-library/react-native'

import { updateSettings } from '@/features/settings/settings-repository'
import { createFakeAnalyticsSink } from '@/test/fake-analytics-sink'
import type { NamedBytes } from '@/test/fake-files'
import {
  createCardPurchaseFile,
  createCardSalesFile,
  createInvoiceFile,
  createTextFile,
  readSample,
} from '@/test/import-files'
import { importFiles } from '@/test/import-helpers'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { fillField, flushUpdates, press, pressTestId, renderApp } from '@/test/render-app'
import expectedFigures from '@/test/samples/expected.json'
import { createTestContext, setWritesFailing, type TestContext } from '@/test/test-context'

const INVOICE = createInvoiceFile('매출', [{}])

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function pickFiles(picked: NamedBytes[], options: Parameters<typeof renderApp>[0] = {}) {
  const { files } = await renderApp({ url: '/import', context, ...options })
  files.spreadsheetsToPick = picked
  await pressTestId('import-pick')
  await flushUpdates()
}

describe('the import screen', () => {
  it.each(Object.entries(expectedFigures))('previews the figures of %s', async (name, expected) => {
    await pickFiles([readSample(name)])
    const formatWon = (amount: number) => `₩${amount.toLocaleString('en-US')}`
    expect(await screen.findByTestId('import-new-count')).toHaveTextContent(`${expected.rowCount}`)
    expect(screen.getByTestId('import-supply')).toHaveTextContent(formatWon(expected.supplyAmount))
    expect(screen.getByTestId('import-vat')).toHaveTextContent(formatWon(expected.vatAmount))
  })

  it('saves the rows on confirmation', async () => {
    await pickFiles([INVOICE])
    await press('Import 1')
    expect(screen.getByText('Import complete')).toBeOnTheScreen()
    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('saves nothing when the preview is cancelled', async () => {
    await pickFiles([INVOICE])
    await press('Cancel')
    expect(screen.getByTestId('import-pick')).toBeOnTheScreen()
    expect(await readAllTransactions(context)).toEqual([])
  })

  it('stays as it is when the pick is cancelled', async () => {
    await pickFiles([])
    expect(screen.getByText('Where to get the files')).toBeOnTheScreen()
  })

  it('names the file and the cause of a refusal', async () => {
    await pickFiles([{ name: 'empty.xls', bytes: new Uint8Array() }])
    expect(screen.getByTestId('import-refusals')).toHaveTextContent(/empty\.xls.*The file is empty/)
  })

  it('lists an unreadable row with its number and cell', async () => {
    await pickFiles([createTextFile('date,type,total', '1/7/2026,sale,1100')])
    expect(screen.getByText('Row 2')).toBeOnTheScreen()
    expect(screen.getByText('Cell A2: 1/7/2026')).toBeOnTheScreen()
  })

  it('has nothing to confirm for a file that was imported before', async () => {
    await importFiles(context, [INVOICE])
    await pickFiles([INVOICE])
    expect(screen.getByRole('button', { name: 'Nothing to add' })).toBeDisabled()
  })

  it('waits for the answers that a file leaves open', async () => {
    await pickFiles([createTextFile('날짜,금액', '2026-07-01,1100')])
    expect(screen.getByTestId('import-confirm')).toBeDisabled()
    for (const answer of ['Purchase', 'VAT included', 'Card']) await press(answer, 'radio')
    await pressTestId('import-confirm')
    expect(await readAllTransactions(context)).toMatchObject([
      { type: 'purchase', supplyAmount: 1000, evidenceType: 'card' },
    ])
  })

  it('answers every doubtful row at once, also those not yet shown', async () => {
    const amounts = Array.from({ length: 20 }, (_, index) => 1000 * (index + 1))
    for (const supplyAmount of amounts) await addTransaction(context, { supplyAmount })
    await pickFiles([
      createInvoiceFile(
        '매출',
        amounts.map((supply) => ({ supply })),
      ),
    ])
    const [answerAll] = screen.getAllByRole('radio', { name: 'Same transaction' })
    await fireEvent.press(answerAll)
    await flushUpdates()
    await press('Save changes')
    expect(await readAllTransactions(context)).toHaveLength(20)
  })

  it('says that a match makes a typed purchase non-deductible', async () => {
    await addTransaction(context, { type: 'purchase', counterpartyName: '한빛상사' })
    await pickFiles([createCardPurchaseFile([{ label: '불공제' }])])
    expect(screen.getByText(/Its tax category becomes “No.*deductible”/)).toBeOnTheScreen()
  })

  it.each([
    ['after the card of one file', [INVOICE], ['list.xls', 'New']],
    ['before the cards of several', [INVOICE, INVOICE], ['New', 'list.xls', 'list.xls']],
  ])('shows the counts %s', async (_, files, expected) => {
    await pickFiles(files)
    expect(screen.getAllByText(/^(New|list\.xls)$/).map(({ children }) => children[0])).toEqual(
      expected,
    )
  })

  it('adds card sales in full when the user calls them separate', async () => {
    await addTransaction(context)
    await pickFiles([createCardSalesFile({ '2026-12': 55_000 })])
    await press('Separate sales', 'radio')
    await pressTestId('import-confirm')
    expect(await readAllTransactions(context)).toHaveLength(2)
  })

  it('offsets the typed amount of invoices paid by card', async () => {
    await pickFiles([INVOICE, createCardSalesFile({ '2026-12': 55_000 })])
    await fillField('Of those, paid by card', '22000')
    expect(screen.getByText(/₩22,000 is counted once/)).toBeOnTheScreen()
  })

  it('keeps the preview after a failed save, so that it can be tried again', async () => {
    await pickFiles([INVOICE])
    await setWritesFailing(context, true)
    await pressTestId('import-confirm')
    expect(screen.getByTestId('toast')).toHaveTextContent(/Could not import/)
    await setWritesFailing(context, false)
    await pressTestId('import-confirm')
    expect(await readAllTransactions(context)).toHaveLength(1)
  })

  it('undoes the last import when it is opened later', async () => {
    await importFiles(context, [INVOICE])
    await renderApp({ url: '/import', context })
    await press(/Undo the last import/)
    await pressTestId('dialog-confirm')
    expect(await readAllTransactions(context)).toEqual([])
    expect(screen.queryByTestId('import-undo')).toBeNull()
  })

  it('tracks a completed import', async () => {
    await context.database.write((executor) => updateSettings(executor, { analyticsEnabled: true }))
    const analyticsSink = createFakeAnalyticsSink()
    await pickFiles([INVOICE], { services: { analyticsSink } })
    await pressTestId('import-confirm')
    await flushUpdates(120_000)
    expect(analyticsSink.storedEvents.map(({ name }) => name)).toContain('import_completed')
  })
})
