import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'

import { NativeDatePicker } from '@/platform/native-date-picker'
import { nativeSheetPresenter } from '@/platform/native-sheet-presenter'
import { PlatformServicesContext, type PlatformServices } from '@/platform/platform-services'

import { createFakeFiles } from './fake-files'
import { createTestContext, type TestContext } from './test-context'

interface RenderOptions {
  url?: string
  /** A context from createTestContext, to start with data or on another date. */
  context?: TestContext
  services?: Partial<PlatformServices>
}

/** Lets pending queries, navigation and state updates finish. Timers are fake. */
export async function flushUpdates(milliseconds = 50): Promise<void> {
  for (let step = 0; step < 5; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(milliseconds / 5))
  }
}

/** Renders the real routes on real SQLite. The phone's language is English. */
export async function renderApp(options: RenderOptions = {}) {
  const context = options.context ?? (await createTestContext())
  const files = createFakeFiles()
  const copiedTexts: string[] = []
  const services: PlatformServices = {
    backupStore: files.backupStore,
    spreadsheetStore: files.spreadsheetStore,
    deleteCachedFiles: files.deleteCachedFiles,
    openConnection: async () => ({ ...context.connection, close: async () => undefined }),
    analyticsSink: null,
    DatePicker: NativeDatePicker,
    sheetPresenter: nativeSheetPresenter,
    copyText: async (text) => void copiedTexts.push(text),
    getNow: context.getNow,
    createId: context.createId,
    ...options.services,
  }

  const view = await renderRouter('./app', {
    initialUrl: options.url ?? '/',
    wrapper: ({ children }) => (
      <PlatformServicesContext value={services}>{children}</PlatformServicesContext>
    ),
  })
  await flushUpdates()
  return { context, files, copiedTexts, view }
}

/** Presses the control with this accessible name, then waits for what follows. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name }))
  await flushUpdates()
}

export async function pressTestId(testId: string): Promise<void> {
  await fireEvent.press(await screen.findByTestId(testId))
  await flushUpdates()
}

export async function openTab(name: string): Promise<void> {
  await fireEvent.press(await screen.findByLabelText(name))
  await flushUpdates()
}

/** Replaces the text of the field with this label. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await waitFor(() => {
    const input = screen.getAllByLabelText(label).find(({ type }) => type === 'TextInput')
    if (!input) throw new Error(`No text input has the label ${label}`)
    return input
  })
  await fireEvent.changeText(field, text)
  await flushUpdates()
}

/** A closed swipe action cannot be pressed in Jest; its accessibility action runs the same code. */
export async function requestRowDeletion(rowName: RegExp): Promise<void> {
  await fireEvent(await screen.findByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  })
  await flushUpdates()
}
