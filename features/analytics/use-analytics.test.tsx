import { act } from '@testing-library/react-native'
import { AppState, type AppStateStatus } from 'react-native'

import { readSettings } from '@/features/settings/settings-service'
import { createFakeAnalyticsSink } from '@/test/fake-analytics-sink'
import { flushUpdates, openTab, renderApp } from '@/test/render-app'
import { createTestContext } from '@/test/test-context'

import { dequeueBatch, enqueueEvent, setAnalyticsEnabled } from './analytics-service'
import { FLUSH_INTERVAL_MS } from './use-analytics-upload'

async function createOptedInContext() {
  const context = await createTestContext()
  await setAnalyticsEnabled(context, true)
  return context
}

async function renderOptedInApp(url = '/') {
  const analyticsSink = createFakeAnalyticsSink()
  await renderApp({ url, context: await createOptedInContext(), services: { analyticsSink } })
  return analyticsSink
}

async function changeAppState(state: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls
  await act(() => subscriptions.forEach(([, listener]) => listener(state)))
  await flushUpdates()
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear())

it('makes no request with default settings', async () => {
  const analyticsSink = createFakeAnalyticsSink()
  await renderApp({ services: { analyticsSink } })

  await openTab('Settings')
  await changeAppState('background')
  await flushUpdates(FLUSH_INTERVAL_MS)

  expect(analyticsSink.requests).toEqual([])
})

it('queues nothing with the no-op sink', async () => {
  const { context } = await renderApp({ context: await createOptedInContext() })

  expect((await readSettings(context)).analyticsQueue).toEqual([])
})

it('reports the launch and the first screen', async () => {
  const sink = await renderOptedInApp()

  expect(sink.storedEvents).toMatchObject([
    { name: 'app_opened', props: {} },
    { name: 'screen_viewed', props: { screen: 'calculator' } },
  ])
})

it('reports a later screen at the next flush', async () => {
  const sink = await renderOptedInApp()

  await openTab('Settings')
  await flushUpdates(FLUSH_INTERVAL_MS)

  expect(sink.storedEvents.at(-1)?.props).toEqual({ screen: 'settings' })
})

it('does not report a path that holds a date', async () => {
  const sink = await renderOptedInApp('/day/2026-12-15')

  expect(sink.storedEvents).toMatchObject([{ name: 'app_opened' }])
})

it('flushes when the app goes to the background', async () => {
  const sink = await renderOptedInApp()
  await openTab('Settings')

  await changeAppState('background')

  expect(sink.storedEvents.at(-1)?.props).toEqual({ screen: 'settings' })
})

it.each([
  ['background', 2],
  ['inactive', 1],
] as const)('after the state %s, has reported app_opened %i times', async (state, eventCount) => {
  const sink = await renderOptedInApp()

  await changeAppState(state)
  await changeAppState('active')

  expect(sink.storedEvents.filter(({ name }) => name === 'app_opened')).toHaveLength(eventCount)
})

it('requests a pending erasure at launch although the switch is off', async () => {
  const context = await createOptedInContext()
  await enqueueEvent(context, 'app_opened', {})
  const batch = await dequeueBatch(context)
  await setAnalyticsEnabled(context, false)
  const analyticsSink = createFakeAnalyticsSink()

  await renderApp({ context, services: { analyticsSink } })

  expect(analyticsSink.requests).toEqual([{ type: 'erase', installId: batch?.installId }])
})
