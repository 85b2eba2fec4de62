import { test as base, expect } from '@playwright/test'

export const NOW = '2026-12-15T10:00:00+09:00'

/** A page whose date is December 15, 2026, and whose uncaught errors fail the test. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = []
    page.on('pageerror', (error) => pageErrors.push(error))
    await page.clock.setSystemTime(NOW)
    // Against a development server, this keeps Fast Refresh from reloading the page.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined)
    await runTest(page)
    expect(pageErrors).toEqual([])
  },
})

export { expect }
