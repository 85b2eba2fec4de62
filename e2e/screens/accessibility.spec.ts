import { AxeBuilder } from '@axe-core/playwright'

import { messagesByLanguage } from '@/lib/messages'

import { expect, test } from '../fixtures'
import { openScreenState, SCREEN_STATES } from './screen-states'

const VARIANTS = [
  { colorScheme: 'light', language: 'en' },
  { colorScheme: 'dark', language: 'ko' },
] as const

for (const { colorScheme, language } of VARIANTS) {
  test.describe(`${colorScheme}, ${language}`, () => {
    test.use({ colorScheme, locale: language })

    for (const state of SCREEN_STATES) {
      test(`${state.name} has no serious accessibility violation`, async ({ page }) => {
        await openScreenState(page, state, messagesByLanguage[language])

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
