import type { NativeStackNavigationOptions } from 'expo-router'
import { createContext, use, type ComponentType, type PropsWithChildren } from 'react'

import type { SqlConnection } from '@/db/sql-connection'

import type { AnalyticsSink } from './analytics-sink'
import type { FileServices } from './files'

export interface DatePickerProps {
  date: string
  onSelect(date: string): void
  onCancel(): void
}

/** How a route is presented as a bottom sheet. */
export interface SheetPresenter {
  screenOptions: NativeStackNavigationOptions
  Container: ComponentType<PropsWithChildren>
}

/** What differs by environment. An entry point builds it and passes it to AppRoot. */
export interface PlatformServices extends FileServices {
  openConnection(): Promise<SqlConnection>
  /** Null is the no-op sink: nothing is queued and no request is made. */
  analyticsSink: AnalyticsSink | null
  /** Open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>
  sheetPresenter: SheetPresenter
  copyText(text: string): Promise<void>
  getNow(): Date
  createId(): string
}

export const PlatformServicesContext = createContext<PlatformServices | null>(null)

export function usePlatformServices(): PlatformServices {
  const services = use(PlatformServicesContext)
  if (!services) throw new Error('usePlatformServices requires a PlatformServicesContext provider')
  return services
}
