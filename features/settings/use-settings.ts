import { useServiceQuery } from '@/db/use-service'

import { readSettings } from './settings-service'

export const SETTINGS_QUERY_KEY = ['settings']

/** Has data from the first render: the settings are read while the database opens. */
export function useSettings() {
  return useServiceQuery(SETTINGS_QUERY_KEY, readSettings)
}
