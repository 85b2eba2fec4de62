import type { Locator, Page } from '@playwright/test'

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true })
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true })
}

/** Presses the control with this test id, and answers the file chooser that it opens. */
export async function pickFiles(
  page: Page,
  testId: string,
  files: Parameters<Locator['setInputFiles']>[0],
) {
  const fileChooser = page.waitForEvent('filechooser')
  await page.getByTestId(testId).click()
  await (await fileChooser).setFiles(files)
}

export function createJsonFile(content: unknown) {
  return {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(content)),
  }
}

/** Drags one finger to the left across the element, with real touch events. */
export async function swipeLeft(element: Locator): Promise<void> {
  const STEP_COUNT = 10
  const STEP_WIDTH = 16
  const box = await element.boundingBox()
  if (!box) throw new Error(`element must be visible, received ${element}`)
  const start = { x: box.x + box.width - 20, y: box.y + box.height / 2 }
  const session = await element.page().context().newCDPSession(element.page())

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] })
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const touchPoints = [{ x: start.x - step * STEP_WIDTH, y: start.y }]
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints })
  }
  // The finger rests before it lifts: after a fling, Chromium ignores the next tap.
  await element.page().waitForTimeout(300)
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
