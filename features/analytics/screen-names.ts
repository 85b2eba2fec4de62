import type { EventProps } from './analytics-service'

type ScreenName = EventProps<'screen_viewed'>['screen']

const SCREEN_NAME_BY_PATHNAME = new Map<string, ScreenName>([
  ['/', 'calculator'],
  ['/calendar', 'calendar'],
  ['/payment', 'payment'],
  ['/settings', 'settings'],
  ['/worksheet', 'worksheet'],
  ['/import', 'import'],
  ['/search', 'search'],
  ['/counterparties', 'counterparties'],
])

/** Other paths can hold a date or a record id, and are not reported. */
export function findScreenName(pathname: string): ScreenName | undefined {
  return SCREEN_NAME_BY_PATHNAME.get(pathname)
}
