import { useServiceQuery } from '@/db/use-service'

import { readVatReturns } from './vat-return-service'

export function useVatReturns() {
  return useServiceQuery(['vat-returns'], readVatReturns)
}
