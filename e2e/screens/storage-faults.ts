import type { Page } from '@playwright/test'

/** From now on, the page's SQLite worker gets a statement that fails, or none at all. */
export async function injectStorageFault(page: Page, fault: 'failure' | 'stall'): Promise<void> {
  await page.evaluate((isStall) => {
    const postMessage = Worker.prototype.postMessage
    Worker.prototype.postMessage = function (message) {
      if (isStall) return
      const data = message.data?.source ? { ...message.data, source: 'invalid' } : message.data
      postMessage.call(this, { ...message, data })
    }
  }, fault === 'stall')
}

/** The page's SQLite worker cannot start, as if the database could not be opened. */
export async function blockDatabase(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('unable to open database file')
    }
  })
}
