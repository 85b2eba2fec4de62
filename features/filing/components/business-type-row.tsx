import { router } from 'expo-router'

import { ListRow } from '@/components/data/list-row'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { getNextReturn } from '../deadlines'
import { getBusinessType } from '../return-choices'
import { useVatReturns } from '../use-vat-returns'

/** Leads to the business type and credit choices of the next return due. */
export function BusinessTypeRow() {
  const { choices } = useI18n().messages.filing
  const { data: records } = useVatReturns()
  const today = useToday()
  const businessType = records && getBusinessType(records, getNextReturn(records, today).period)

  return (
    <ListRow
      icon="storefront-outline"
      title={choices.businessType}
      description={businessType && choices.businessTypes[businessType]}
      onPress={() => router.navigate('/business-type')}
    />
  )
}
