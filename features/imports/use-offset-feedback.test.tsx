import { screen } from '@testing-library/react-native'

import { createCardSalesFile } from '@/test/import-files'
import { importFiles } from '@/test/import-helpers'
import { addTransaction, readAllTransactions } from '@/test/ledger-fixtures'
import { press, pressTestId, renderApp } from '@/test/render-app'
import { createTestContext, type TestContext } from '@/test/test-context'

const CARD_SALES = createCardSalesFile({ '2026-12': 66_000 })

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function saveTakings() {
  await renderApp({ url: '/transaction?amount=100000', context })
  await press('Save')
}

async function listOffsets() {
  return (await readAllTransactions(context)).filter((row) => row.isCreditNote)
}

describe('saving takings after the card file', () => {
  beforeEach(async () => {
    await importFiles(context, [CARD_SALES])
    await saveTakings()
  })

  it('asks with both sums', () => {
    expect(screen.getByText(/Card sales: ₩66,000\s+Sales you entered: ₩110,000/)).toBeOnTheScreen()
  })

  it.each([
    ['Already included', 1],
    ['Separate sales', 0],
  ])('answered with %s adds %i offsets', async (label, offsetCount) => {
    await press(label)
    expect(await listOffsets()).toHaveLength(offsetCount)
  })
})

describe('in a month with an offset', () => {
  beforeEach(async () => {
    await addTransaction(context, { supplyAmount: 10_000 })
    await importFiles(context, [CARD_SALES])
  })

  async function openOffset() {
    const [offset] = await listOffsets()
    await renderApp({ url: `/transaction?id=${offset.id}`, context })
  }

  it('saving takings names the new offset', async () => {
    await saveTakings()
    expect(screen.getByTestId('toast')).toHaveTextContent(/offset .* is now ₩66,000/)
  })

  it('saving the offset says that only its memo changes', async () => {
    await openOffset()
    await press('Save')
    expect(screen.getByTestId('toast')).toHaveTextContent(/only its memo/)
  })

  it('deleting the offset says that the sales are now separate', async () => {
    await openOffset()
    await press('Delete')
    await pressTestId('dialog-confirm')
    expect(screen.getByTestId('toast')).toHaveTextContent(/count as separate sales/)
  })
})
