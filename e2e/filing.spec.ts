import { readFile } from 'node:fs/promises'

import { read, utils } from '@e965/xlsx'

import { expect, test } from './fixtures'

test('keeps the business type and other input tax after a reload', async ({ page }) => {
  await page.goto('/worksheet?period=2026-2')
  await page.getByRole('radio', { name: 'Small corporation' }).tap()
  await page.getByLabel('Other input tax').fill('12345')
  await page.getByRole('button', { name: 'Save' }).tap()
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden()

  await page.reload()

  await expect(page.getByRole('button', { name: /Small corporation/ })).toBeVisible()
  await expect(page.getByTestId('return-line-30')).toHaveText('−12,345')
})

test('exports a workbook whose line 30 is the one on screen', async ({ page }) => {
  await page.goto('/worksheet?period=2026-2&sample')
  const shownTax = await page.getByTestId('return-line-30').innerText()
  const downloadPromise = page.waitForEvent('download')

  await page.getByRole('button', { name: 'Export for your accountant' }).tap()

  const workbook = read(await readFile(await (await downloadPromise).path()))
  const rows = utils.sheet_to_json<unknown[]>(workbook.Sheets['신고서'] ?? {}, { header: 1 })
  expect(rows.find((row) => row[1] === '(30)')?.[4]).toBe(Number(shownTax.replaceAll(',', '')))
})
