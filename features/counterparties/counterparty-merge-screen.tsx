import { EmptyState } from '@/components/data/empty-state'
import { StackScreen } from '@/components/layout/stack-screen'
import { useConfirmation } from '@/components/ui/confirm-dialog'
import { useToast } from '@/components/ui/toast'
import type { Counterparty } from '@/db/schema'
import { useServiceMutation } from '@/db/use-service'
import { useI18n } from '@/lib/i18n'
import { goBack } from '@/lib/navigation'

import { CounterpartyList } from './components/counterparty-list'
import { CounterpartyLoader, type CounterpartyProps } from './components/counterparty-loader'
import { canMerge, mergeCounterparties } from './counterparty-service'

function MergePicker({ counterparty: target }: CounterpartyProps) {
  const { counterparties } = useI18n().messages
  const requestConfirmation = useConfirmation()
  const showToast = useToast()
  const mutation = useServiceMutation(mergeCounterparties, {
    onSuccess() {
      showToast({ message: counterparties.merged })
      goBack()
    },
  })

  async function requestMerge(source: Counterparty) {
    if (!canMerge(source, target)) {
      showToast({
        isError: true,
        message: counterparties.mergeRefused,
        detail: counterparties.mergeRefusedDetail,
      })
      return
    }
    const isConfirmed = await requestConfirmation({
      title: counterparties.mergeDialogTitle,
      message: counterparties.mergeDialogMessage(source.name, target.name),
      confirmLabel: counterparties.merge,
    })
    if (isConfirmed) mutation.mutate({ sourceId: source.id, targetId: target.id })
  }

  return (
    <StackScreen
      title={counterparties.mergeTitle}
      subtitle={counterparties.mergeSubtitle(target.name)}
    >
      <CounterpartyList
        excludedId={target.id}
        emptyState={<EmptyState icon="people-outline" title={counterparties.mergeEmpty} />}
        onSelect={requestMerge}
      />
    </StackScreen>
  )
}

export function CounterpartyMergeScreen() {
  return <CounterpartyLoader Content={MergePicker} />
}
