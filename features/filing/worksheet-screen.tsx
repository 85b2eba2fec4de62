import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { QueryFallback } from '@/components/data/query-fallback'
import { SaveActions } from '@/components/layout/save-actions'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { createOptions } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useDiscardConfirmation, useDiscardGuard } from '@/components/ui/use-discard-guard'
import type { VatReturn } from '@/db/schema'
import { useServiceQuery } from '@/db/use-service'
import { useI18n } from '@/lib/i18n'
import { getPeriodId, type Period } from '@/lib/periods'
import { useToday } from '@/platform/use-today'

import { ChoicesCard } from './components/choices-card'
import { ReturnResultCard } from './components/return-result-card'
import { WorksheetSections } from './components/worksheet-sections'
import { getDefaultReturnKind } from './deadlines'
import { resolvePeriodParam, type WorksheetParams } from './filing-routes'
import { readFilingSources } from './filing-service'
import { applyReturn, changeReturn, getBusinessType } from './return-choices'
import { filesQuarterly, RETURN_KINDS, type ReturnKey, type ReturnKind } from './return-keys'
import { useAccountantExport } from './use-accountant-export'
import { useReturnEditor } from './use-return-editor'
import { buildWorksheet, type FilingSources } from './worksheet'

interface WorksheetEditorProps {
  storedSources: FilingSources
  period: Period
  initialKind: ReturnKind
}

function WorksheetEditor({ storedSources, period, initialKind }: WorksheetEditorProps) {
  const { filing, ledger } = useI18n().messages
  const confirmDiscard = useDiscardConfirmation()
  const exportMutation = useAccountantExport()
  const storedRecords = storedSources.records
  const { draft, setDraft, isSaving, saveReturn } = useReturnEditor(storedRecords)
  useDiscardGuard(draft !== null)

  const records = draft ? applyReturn(storedRecords, draft) : storedRecords
  const isQuarterly = filesQuarterly(getBusinessType(records, period))
  const [selectedKind, setSelectedKind] = useState(initialKind)
  // Only a quarterly corporation has a preliminary return.
  if (!isQuarterly && selectedKind !== 'final') setSelectedKind('final')
  const key: ReturnKey = { period, kind: isQuarterly ? selectedKind : 'final' }
  // Switching discards the draft, so it waits until the quarterly type is saved.
  const canSwitchReturn = isQuarterly && filesQuarterly(getBusinessType(storedRecords, period))
  const sources = { ...storedSources, records }
  const worksheet = buildWorksheet(sources, key)

  const editChoices = (choices: VatReturn) => setDraft(changeReturn(storedRecords, key, choices))
  const saveChoices = () => saveReturn(worksheet.choices)

  async function selectKind(kind: ReturnKind) {
    if (kind === key.kind || (draft && !(await confirmDiscard()))) return
    setDraft(null)
    setSelectedKind(kind)
  }

  return (
    <StackScreen
      title={filing.title}
      subtitle={filing.subtitle(ledger.periodName(period))}
      footer={
        draft ? (
          <SaveActions isSaving={isSaving} onSave={saveChoices} onCancel={() => setDraft(null)} />
        ) : (
          <Button
            label={filing.export}
            isBusy={exportMutation.isPending}
            onPress={() => exportMutation.mutate(key)}
          />
        )
      }
    >
      <ScreenScrollView>
        <ChoicesCard
          returnKey={key}
          choices={worksheet.choices}
          isFirstUse={storedRecords.length === 0}
          isSaving={isSaving}
          onChange={editChoices}
          onConfirm={saveChoices}
        />
        {canSwitchReturn && (
          <SegmentedControl
            label={filing.returnKind}
            options={createOptions(RETURN_KINDS, filing.returnKinds)}
            value={key.kind}
            onChange={(kind) => void selectKind(kind)}
          />
        )}
        <ReturnResultCard worksheet={worksheet} />
        <WorksheetSections sources={sources} worksheet={worksheet} onChange={editChoices} />
      </ScreenScrollView>
    </StackScreen>
  )
}

export function WorksheetScreen() {
  const { filing, ledger } = useI18n().messages
  const params = useLocalSearchParams<WorksheetParams>()
  const today = useToday()
  const period = resolvePeriodParam(params.period, today)
  const periodId = getPeriodId(period)
  const requestedKind = RETURN_KINDS.find((kind) => kind === params.kind)
  const query = useServiceQuery(['filing-sources', periodId], (context) =>
    readFilingSources(context, period),
  )

  if (!query.data || query.isError) {
    return (
      <StackScreen title={filing.title} subtitle={ledger.periodName(period)}>
        <QueryFallback query={query} />
      </StackScreen>
    )
  }
  return (
    <WorksheetEditor
      key={periodId}
      storedSources={query.data}
      period={period}
      initialKind={requestedKind ?? getDefaultReturnKind(period, today)}
    />
  )
}
