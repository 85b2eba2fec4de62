import { useEffect, useState } from 'react'
import { AppState } from 'react-native'

import { shiftDate, toDateString, toLocalDate } from '@/lib/dates'

import { usePlatformServices } from './platform-services'

/** Today's local date, refreshed at midnight and when the app returns to the foreground. */
export function useToday(): string {
  const { getNow } = usePlatformServices()
  const [today, setToday] = useState(() => toDateString(getNow()))

  useEffect(() => {
    const refreshToday = () => setToday(toDateString(getNow()))
    const subscription = AppState.addEventListener('change', refreshToday)
    const nextMidnight = toLocalDate(shiftDate(today, 1))
    const timer = setTimeout(refreshToday, nextMidnight.getTime() - getNow().getTime() + 1000)
    return () => {
      subscription.remove()
      clearTimeout(timer)
    }
  }, [getNow, today])

  return today
}
