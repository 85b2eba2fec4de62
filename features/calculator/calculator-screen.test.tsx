import { screen } from '@testing-library/react-native'

import { createTestContext } from '@/test/test-context'
import { fillField, press, renderApp } from '@/test/render-app'

describe('Calculator', () => {
  it('shows dashes while the field is empty', async () => {
    await renderApp()

    expect(screen.getByTestId('calculator-total')).toHaveTextContent('–')
  })

  it('types on the keypad', async () => {
    await renderApp()

    for (const key of ['1', '2', '000', '5', 'Delete digit']) await press(key)

    expect(screen.getByTestId('calculator-input')).toHaveDisplayValue('12,000')
  })

  it('reads a pasted amount', async () => {
    await renderApp()

    await fillField('Supply price', '₩1,234,000원')

    expect(screen.getByTestId('calculator-total')).toHaveTextContent('₩1,357,400')
  })

  it('spells the amount in Korean', async () => {
    await renderApp()

    await fillField('Supply price', '1250000')

    expect(screen.getByText('백이십오만 원')).toBeOnTheScreen()
  })

  it('copies plain digits and shows a toast', async () => {
    const { copiedTexts } = await renderApp()
    await fillField('Supply price', '1250000')

    await press('Copy Total')

    expect(copiedTexts).toEqual(['1375000'])
    expect(screen.getByText('Copied ₩1,375,000')).toBeOnTheScreen()
  })

  it('clears the field', async () => {
    await renderApp()
    await fillField('Supply price', '5000')

    await press('Clear')

    expect(screen.getByTestId('calculator-input')).toHaveDisplayValue('')
  })

  it('runs no query on a keystroke', async () => {
    const context = await createTestContext()
    const query = jest.spyOn(context.connection, 'query')
    await renderApp({ context })
    query.mockClear()

    await press('7')

    expect(query).not.toHaveBeenCalled()
  })
})
