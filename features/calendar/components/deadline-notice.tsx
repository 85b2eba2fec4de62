import { router } from 'expo-router'

import { Notice } from '@/components/data/notice'
import { useI18n } from '@/lib/i18n'

interface DeadlineNoticeProps {
  deadline: { date: string; title: string; periodId: string }
}

export function DeadlineNotice({ deadline }: DeadlineNoticeProps) {
  const { formatDate } = useI18n()
  return (
    <Notice
      icon="flag"
      tint="warning"
      title={`${formatDate(deadline.date, 'monthDay')} · ${deadline.title}`}
      onPress={() => {
        if (router.canDismiss()) router.dismissAll()
        router.navigate({ pathname: '/payment', params: { period: deadline.periodId } })
      }}
    />
  )
}
