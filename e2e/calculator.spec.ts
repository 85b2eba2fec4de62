import { getButton } from './actions'
import { expect, test } from './fixtures'

test('converts a total typed on the keypad', async ({ page }) => {
  await page.goto('/')
  await page.getByRole('radio', { name: 'Total → Supply' }).tap()

  for (const key of ['1', '000', '1']) await getButton(page, key).tap()

  await expect(page.getByTestId('calculator-supply')).toHaveText('₩9,092')
})

test('keeps the caret at its digit while editing mid-number', async ({ page }) => {
  await page.goto('/')
  const input = page.getByTestId('calculator-input')
  await input.pressSequentially('123456')
  await input.press('ArrowLeft')
  await input.press('ArrowLeft')

  await input.pressSequentially('789')

  await expect(input).toHaveValue('123,478,956')
})

test('copies plain digits', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.goto('/')
  await page.getByTestId('calculator-input').fill('1250000')

  await getButton(page, 'Copy Total').tap()

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('1375000')
})
