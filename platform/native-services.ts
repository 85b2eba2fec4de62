import { setStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Platform } from 'react-native'

import { createAnalyticsSink } from './analytics-sink'
import { openExpoSqliteConnection } from './expo-sqlite-connection'
import { NativeDatePicker } from './native-date-picker'
import { nativeFileServices } from './native-files'
import { nativeSheetPresenter } from './native-sheet-presenter'
import type { PlatformServices } from './platform-services'

export const nativeServices: PlatformServices = {
  ...nativeFileServices,
  openConnection: openExpoSqliteConnection,
  analyticsSink: createAnalyticsSink({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    appVersion: Constants.expoConfig?.version ?? '0.0.0',
    platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
  }),
  DatePicker: NativeDatePicker,
  sheetPresenter: nativeSheetPresenter,
  async copyText(text) {
    if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text')
  },
  getNow: () => new Date(),
  createId: randomUUID,
}
