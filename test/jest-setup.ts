// Registers the router's mocks of its native dependencies before any screen loads them.
import 'expo-router/testing-library'

jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }))
