import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type QueryKey,
  type UseQueryOptions,
} from '@tanstack/react-query'
import { createContext, use } from 'react'

import { useToast } from '@/components/ui/toast'
import { useI18n } from '@/lib/i18n'

import type { ServiceContext } from './service-context'
import { isDiskFullError } from './storage-errors'

export const AppServiceContext = createContext<ServiceContext | null>(null)

export function useServiceContext(): ServiceContext {
  const context = use(AppServiceContext)
  if (!context) throw new Error('useServiceContext requires an AppServiceContext provider')
  return context
}

/** @param queryKey must hold every value that `read` depends on */
export function useServiceQuery<Data>(
  queryKey: QueryKey,
  read: (context: ServiceContext) => Promise<Data>,
  options?: Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime' | 'staleTime'>,
) {
  const context = useServiceContext()
  return useQuery({ queryKey, queryFn: () => read(context), ...options })
}

/** Any write may change any sum, so every query reads again and no stale result is kept. */
export function refreshQueries(queryClient: QueryClient): Promise<void> {
  queryClient.removeQueries({ predicate: (query) => query.getObserversCount() === 0 })
  return queryClient.invalidateQueries()
}

/** Returns a function that reports a failed write. The error's own text may hold user data. */
export function useStorageErrorToast(): (error: unknown, message?: string) => void {
  const { common } = useI18n().messages
  const showToast = useToast()
  return (error, message) =>
    showToast({
      isError: true,
      message: message ?? common.writeFailed,
      detail: isDiskFullError(error) ? common.diskFullDetail : common.writeFailedDetail,
    })
}

/** Refreshes the queries after a write. A failure shows the storage toast, or calls `onError`. */
export function useServiceMutation<Input = void, Result = void>(
  write: (context: ServiceContext, input: Input) => Promise<Result>,
  options: { onSuccess?(result: Result, input: Input): void; onError?(error: Error): void } = {},
) {
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const showStorageError = useStorageErrorToast()
  return useMutation({
    mutationFn: (input: Input) => write(context, input),
    onSuccess: (result, input) => {
      void refreshQueries(queryClient)
      options.onSuccess?.(result, input)
    },
    onError: (error) => (options.onError ?? showStorageError)(error),
  })
}
