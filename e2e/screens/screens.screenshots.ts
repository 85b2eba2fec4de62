/** `npm run screenshots`: writes screenshots/<variant>/<state>.png. */

import type { Page } from '@playwright/test'

import { messagesByLanguage } from '@/lib/messages'

import { test } from '../fixtures'
import { openScreenState, SCREEN_STATES } from './screen-states'

const MAX_EXTRA_HEIGHT = 1700

const VARIANTS = [
  { language: 'ko', colorScheme: 'light', width: 390, height: 844, textScale: 100 },
  { language: 'en', colorScheme: 'dark', width: 390, height: 844, textScale: 100 },
  { language: 'ko', colorScheme: 'dark', width: 320, height: 640, textScale: 130 },
  { language: 'en', colorScheme: 'light', width: 320, height: 640, textScale: 130 },
  { language: 'ko', colorScheme: 'dark', width: 430, height: 932, textScale: 100 },
  { language: 'en', colorScheme: 'light', width: 430, height: 932, textScale: 100 },
] as const

/** A browser has no system text size, so this scales the type classes. Amounts size themselves. */
async function scaleText(page: Page, percent: number): Promise<void> {
  await page.evaluate((factor) => {
    for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
      if (!(rule instanceof CSSStyleRule) || !rule.selectorText.startsWith('.text-')) continue
      for (const property of ['font-size', 'line-height']) {
        const size = parseFloat(rule.style.getPropertyValue(property))
        if (size) rule.style.setProperty(property, `${size * factor}px`)
      }
    }
  }, percent / 100)
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map((element) =>
        getComputedStyle(element).overflowY === 'auto'
          ? element.scrollHeight - element.clientHeight
          : 0,
      ),
    ),
  )
}

for (const { language, colorScheme, width, height, textScale } of VARIANTS) {
  const variantName = `${language}-${colorScheme}-${width}-text${textScale}`

  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme, viewport: { width, height }, deviceScaleFactor: 2 })

    for (const state of SCREEN_STATES) {
      test(state.name, async ({ page }) => {
        await openScreenState(page, state, messagesByLanguage[language])
        await scaleText(page, textScale)
        await page.waitForTimeout(100)
        await page.screenshot({ path: `screenshots/${variantName}/${state.name}.png` })

        const hiddenHeight = Math.min(await measureHiddenHeight(page), MAX_EXTRA_HEIGHT)
        if (hiddenHeight < height / 4) return
        await page.setViewportSize({ width, height: height + hiddenHeight })
        await page.waitForTimeout(300)
        await page.screenshot({ path: `screenshots/${variantName}/full/${state.name}.png` })
      })
    }
  })
}
