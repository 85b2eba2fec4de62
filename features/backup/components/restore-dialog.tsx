import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import { countBackupRecords } from '../backup-format'
import type { RestorePlan } from '../restore-service'
import type { RestoreStep } from '../use-restore-flow'
import { RecordCountTable } from './record-count-table'

export interface PlanDescription {
  title: string
  /** Where the data comes from. */
  subtitle: string | null
  /** What happens to the current data. */
  consequence: string | null
  confirmLabel: string
}

interface RestoreDialogProps<Plan> {
  step: RestoreStep<Plan>
  describePlan(plan: Plan): PlanDescription
}

/** One dialog for the progress and the confirmation, so that it stays open between the steps. */
export function RestoreDialog<Plan extends RestorePlan>({
  step,
  describePlan,
}: RestoreDialogProps<Plan>) {
  const { backup: labels, common } = useI18n().messages

  if (step.name === 'checking' || step.name === 'restoring') {
    return (
      <Dialog label={labels[step.name]} onRequestClose={() => undefined}>
        <ProgressBar label={labels[step.name]} fraction={step.fraction} />
        <Text size="label" tone="muted-foreground">
          {labels.keepOpen}
        </Text>
      </Dialog>
    )
  }
  if (step.name !== 'confirming') return null

  const { plan, respond } = step
  const { title, subtitle, consequence, confirmLabel } = describePlan(plan)
  return (
    <Dialog label={title} onRequestClose={() => respond(false)}>
      <View className="gap-1">
        <Text role="heading" size="heading" isStrong>
          {title}
        </Text>
        {subtitle !== null && (
          <Text size="label" tone="muted-foreground">
            {subtitle}
          </Text>
        )}
      </View>
      <RecordCountTable
        currentCounts={plan.currentCounts}
        nextCounts={countBackupRecords(plan.backup)}
      />
      {consequence !== null && <Text tone="muted-foreground">{consequence}</Text>}
      <View className="mt-3 flex-row gap-2">
        <Button
          testID="dialog-cancel"
          variant="secondary"
          className="flex-1"
          label={common.cancel}
          onPress={() => respond(false)}
        />
        <Button
          testID="dialog-confirm"
          variant="danger"
          className="flex-1"
          label={confirmLabel}
          onPress={() => respond(true)}
        />
      </View>
    </Dialog>
  )
}
