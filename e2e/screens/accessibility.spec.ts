import { AxeBuilder } from '@axe-core/playwright'
import type { Page } from '@playwright/test'

import { messagesByLanguage } from '@/lib/messages'

import { expect, test } from '../fixtures'
import { openScreenState, SCREEN_STATES } from './screen-states'

const VARIANTS = [
  { colorScheme: 'light', language: 'en' },
  { colorScheme: 'dark', language: 'ko' },
] as const

/**
 * axe compares a button's name with the text that is on screen, and so misreads a row that the
 * bottom edge of a list cuts through. This moves that edge to the end of the row.
 */
async function revealClippedButton(page: Page): Promise<void> {
  const hiddenHeight = await page.evaluate(() => {
    const lists = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    )
    const hiddenHeights = lists.slice(-1).flatMap((list) => {
      const edge = list.getBoundingClientRect().bottom
      const boxes = [...list.querySelectorAll('button')].map((button) =>
        button.getBoundingClientRect(),
      )
      return boxes.filter(({ top }) => top < edge).map(({ bottom }) => bottom - edge)
    })
    return Math.floor(Math.max(0, ...hiddenHeights))
  })
  const { width, height } = page.viewportSize()
  await page.setViewportSize({ width, height: height + hiddenHeight })
}

for (const { colorScheme, language } of VARIANTS) {
  test.describe(`${colorScheme}, ${language}`, () => {
    test.use({ colorScheme, locale: language })

    for (const state of SCREEN_STATES) {
      test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
        await openScreenState(page, state, messagesByLanguage[language])

        await revealClippedButton(page)

        const { violations } = await new AxeBuilder({ page }).analyze()

        const seriousViolations = violations
          .filter(({ impact }) => impact === 'serious' || impact === 'critical')
          .flatMap(({ id, nodes }) =>
            nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
          )
        expect(seriousViolations).toEqual([])
      })
    }
  })
}
