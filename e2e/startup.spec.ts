import { expect, test } from './fixtures'

/** Text of the exported bundle that occurs only inside the module that it stands for. */
const MODULE_MARKERS = {
  vatFormulas: /\.calculateAmounts=/,
  backupParser: /\.parseBackup=/,
  backupSerializer: /\.serializeBackup=/,
  worksheet: /\.buildWorksheet=/,
  deadlines: /\.getDeadlineDate=/,
  importService: /\.previewImport=/,
  spreadsheetLibrary: /SheetJS/,
}

test('runs no spreadsheet, backup or filing code before the calculator', async ({ page }) => {
  await page.coverage.startJSCoverage()
  await page.goto('/')
  await page.getByTestId('calculator-input').fill('10000')
  const scripts = await page.coverage.stopJSCoverage()

  const evaluatedModules = Object.entries(MODULE_MARKERS).filter(([name, marker]) => {
    const script = scripts.find(({ source }) => marker.test(source))
    expect(script, `the script of ${name}`).toBeDefined()
    const offset = script.source.search(marker)
    const innermostRange = script.functions
      .flatMap(({ ranges }) => ranges)
      .findLast(({ startOffset, endOffset }) => startOffset <= offset && offset < endOffset)
    return innermostRange.count > 0
  })

  expect(evaluatedModules.map(([name]) => name)).toEqual(['vatFormulas'])
})
