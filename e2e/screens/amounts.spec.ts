import { messagesByLanguage } from '@/lib/messages'

import { expect, test } from '../fixtures'
import { openScreenState, SCREEN_STATES } from './screen-states'

test.use({ viewport: { width: 320, height: 640 } })

for (const state of SCREEN_STATES.filter(({ name }) => name.endsWith('-extreme'))) {
  test(`${state.name} cuts off no amount on a narrow phone`, async ({ page }) => {
    await openScreenState(page, state, messagesByLanguage.en)

    const amounts = await page
      .getByText(/^−?₩?[\d,.]{4,}[MBT]?$/)
      .filter({ visible: true })
      .evaluateAll((elements) =>
        elements.map((element) => ({
          text: element.textContent,
          isCutOff:
            element.scrollWidth > element.clientWidth + 1 ||
            element.getBoundingClientRect().right > window.innerWidth,
        })),
      )

    expect(amounts).not.toEqual([])
    expect(amounts.filter(({ isCutOff }) => isCutOff)).toEqual([])
  })
}
