import { useMemo } from 'react'

import { useI18n } from '@/lib/i18n'
import { getPeriodId } from '@/lib/periods'

import { listMonthDeadlines } from './deadlines'
import { useVatReturns } from './use-vat-returns'

export interface MonthDeadline {
  date: string
  title: string
  periodId: string
}

/** Empty until the business type has been read. */
export function useMonthDeadlines(month: string): MonthDeadline[] {
  const { deadlineTitles } = useI18n().messages.filing
  const { data: records } = useVatReturns()

  return useMemo(() => {
    const deadlines = records ? listMonthDeadlines(records, month) : []
    return deadlines.map(({ date, period, kind, isNotice }) => ({
      date,
      title: deadlineTitles[isNotice ? 'notice' : kind](period),
      periodId: getPeriodId(period),
    }))
  }, [deadlineTitles, month, records])
}
