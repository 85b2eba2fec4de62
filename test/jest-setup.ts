// Registers the router's mocks of its native dependencies before any screen loads them.
import 'expo-router/testing-library'

jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: 'en' }]
  return { getLocales, useLocales: getLocales }
})
// The Android module is required at import. A test reads the picker's props from this mock.
jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null))
