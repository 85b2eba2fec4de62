import { Fragment } from 'react'

import type { SheetPresenter } from './platform-services'

export const nativeSheetPresenter: SheetPresenter = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetCornerRadius: 24,
  },
  Container: Fragment,
}
