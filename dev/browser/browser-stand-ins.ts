import type { PlatformServices } from '@/platform/platform-services'

import { BrowserDatePicker } from './browser-date-picker'
import { browserFileServices } from './browser-files'
import { browserSheetPresenter } from './browser-sheet-presenter'

/** Replaces the services whose native modules do not run in a browser. */
export const browserStandIns: Partial<PlatformServices> = {
  ...browserFileServices,
  DatePicker: BrowserDatePicker,
  sheetPresenter: browserSheetPresenter,
}
