import { expect, test } from './fixtures'

test('keeps saved manual figures after a reload', async ({ page }) => {
  await page.goto('/payment?period=2026-1')
  await page.getByRole('switch', { name: 'Auto-sync from calendar' }).tap()
  await page.getByLabel('Sales supply total').fill('2000000')
  await page.getByLabel('Purchase supply total').fill('400000')
  await page.getByRole('button', { name: 'Save' }).tap()
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden()

  await page.reload()

  await expect(page.getByTestId('payment-result')).toHaveText('Payable₩160,000')
})

test('keeps the period and its edits when a change of year is declined', async ({ page }) => {
  await page.goto('/payment?period=2026-2')
  await page.getByLabel('Preliminary tax paid').pressSequentially('80000')

  await page.getByRole('button', { name: 'Year 2026' }).tap()
  await page.getByRole('radio', { name: '2025' }).tap()
  await page.getByRole('button', { name: 'Keep editing' }).tap()

  await expect(page).toHaveURL(/period=2026-2/)
  await expect(page.getByTestId('payment-result')).toHaveText('Refundable₩80,000')
})

test('stays on the chosen period after a visit to another tab', async ({ page }) => {
  await page.goto('/payment')
  await page.getByRole('radio', { name: /^Period 1/ }).tap()

  await page.getByRole('tab', { name: 'Calculator' }).tap()
  await page.getByRole('tab', { name: 'VAT Payment' }).tap()

  await expect(page.getByRole('radio', { name: /^Period 1/ })).toBeChecked()
})
