import { router } from 'expo-router'

import { Notice } from '@/components/data/notice'
import { useSettings } from '@/features/settings/use-settings'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { countDaysSince } from '../backup-age'

const REMINDER_DAY_COUNT = 30

interface BackupReminderProps {
  /** Opens Settings by default. */
  onPress?(): void
}

function openSettings(): void {
  router.navigate('/settings')
}

/** Renders nothing until a change has gone 30 days without a backup. */
export function BackupReminder({ onPress = openSettings }: BackupReminderProps) {
  const { backup } = useI18n().messages
  const today = useToday()
  const changedAt = useSettings().data?.changedSinceBackupAt
  const dayCount = changedAt ? countDaysSince(changedAt, today) : 0

  if (dayCount < REMINDER_DAY_COUNT) return null
  return (
    <Notice
      icon="time-outline"
      title={backup.reminder}
      description={backup.reminderDescription(dayCount)}
      onPress={onPress}
    />
  )
}
