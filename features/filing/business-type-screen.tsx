import { useState } from 'react'

import { QueryFallback } from '@/components/data/query-fallback'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { Section } from '@/components/layout/section'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import type { VatReturn } from '@/db/schema'
import { useI18n } from '@/lib/i18n'
import { useToday } from '@/platform/use-today'

import { BusinessTypeField, CreditFields } from './components/choice-fields'
import { getNextReturn } from './deadlines'
import { changeReturn, resolveReturn } from './return-choices'
import { parseReturnId, type ReturnKey } from './return-keys'
import { useReturnEditor } from './use-return-editor'
import { useVatReturns } from './use-vat-returns'

function ChoicesEditor({ records }: { records: VatReturn[] }) {
  const { filing, common } = useI18n().messages
  const today = useToday()
  // Saving a business type can change which return is next, and the screen stays on this one.
  const [nextReturn] = useState<ReturnKey>(() => getNextReturn(records, today))
  const { draft, setDraft, isSaving, saveReturn } = useReturnEditor(records)
  const leaveScreen = useDiscardGuard(draft !== null)

  const choices = draft ?? resolveReturn(records, nextReturn)
  const key = parseReturnId(choices.id) ?? nextReturn
  const fieldProps = {
    returnKey: key,
    choices,
    onChange: (edited: VatReturn) => setDraft(changeReturn(records, key, edited)),
  }

  return (
    <StackScreen
      title={filing.choices.title}
      subtitle={filing.choices.appliesFrom(filing.returnName(key.period, key.kind))}
      footer={
        <Button
          label={common.save}
          isBusy={isSaving}
          onPress={() => saveReturn(choices, { onSuccess: leaveScreen })}
        />
      }
    >
      <ScreenScrollView>
        <Section title={filing.choices.businessType}>
          <BusinessTypeField {...fieldProps} />
        </Section>
        <Section title={filing.choices.credits}>
          <CreditFields {...fieldProps} />
        </Section>
        <Text size="caption" tone="muted-foreground">
          {filing.choices.scopeNote}
        </Text>
      </ScreenScrollView>
    </StackScreen>
  )
}

/** The business type and credit choices of the next return due. */
export function BusinessTypeScreen() {
  const { filing } = useI18n().messages
  const query = useVatReturns()

  if (query.data) return <ChoicesEditor records={query.data} />
  return (
    <StackScreen title={filing.choices.title}>
      <QueryFallback query={query} />
    </StackScreen>
  )
}
