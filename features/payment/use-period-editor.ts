import { keepPreviousData } from '@tanstack/react-query'
import { router, useIsFocused, useLocalSearchParams } from 'expo-router'
import { useEffect, useEffectEvent, useState } from 'react'
import { Keyboard } from 'react-native'

import { useToast } from '@/components/ui/toast'
import { useDiscardConfirmation } from '@/components/ui/use-discard-guard'
import { useServiceMutation, useServiceQuery } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { resolvePeriodParam } from '@/features/filing/filing-routes'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { getPeriodId, type Period } from '@/lib/periods'

import type { PeriodFigures } from './estimate'
import { readPeriodOverview, savePeriodFigures } from './payment-service'
import { areFiguresEqual } from './period-form'

interface PeriodDraft {
  period: Period
  figures: PeriodFigures
}

/** Every change of period goes through the route, where the editor guards unsaved edits. */
export function selectPeriod(period: Period): void {
  router.setParams({ period: getPeriodId(period) })
}

/** Asks when the route names another period than the draft's, and puts the route back on a no. */
function useDraftGuard(draft: PeriodDraft | null, routePeriod: Period, discardDraft: () => void) {
  const confirmDiscard = useDiscardConfirmation()
  const isFocused = useIsFocused()
  const hasConflict = draft !== null && getPeriodId(draft.period) !== getPeriodId(routePeriod)

  const resolveConflict = useEffectEvent(async () => {
    if (await confirmDiscard()) discardDraft()
    else if (draft) selectPeriod(draft.period)
  })
  useEffect(() => {
    if (hasConflict && isFocused) void resolveConflict()
  }, [hasConflict, isFocused])
}

/** The period on screen and its unsaved edits. A draft keeps its period on screen. */
export function usePeriodEditor(today: string) {
  const { common } = useI18n().messages
  const showToast = useToast()
  const analytics = useAnalytics()
  const routePeriod = resolvePeriodParam(useLocalSearchParams<{ period?: string }>().period, today)
  const [draft, setDraft] = useState<PeriodDraft | null>(null)
  const discardDraft = () => setDraft(null)
  useDraftGuard(draft, routePeriod, discardDraft)

  const period = draft?.period ?? routePeriod
  // The previous period's cards stay while the next loads, so they update without remounting.
  const query = useServiceQuery(
    ['period-overview', getPeriodId(period)],
    (context) => readPeriodOverview(context, period),
    { placeholderData: keepPreviousData },
  )
  const overview = query.isError ? undefined : query.data

  // A saved draft ends when the query returns it, so the old figures never show in between.
  if (draft && overview && areFiguresEqual(draft.figures, overview.figures)) setDraft(null)

  const mutation = useServiceMutation(savePeriodFigures, {
    onSuccess: (_result, { figures }) => {
      Keyboard.dismiss()
      playLightHaptic()
      showToast({ message: common.saved })
      analytics.track('period_saved', { autoSync: figures.autoSync })
    },
  })

  return {
    period,
    query,
    overview,
    draftFigures: draft?.figures,
    isSaving: mutation.isPending,
    discardDraft,
    editFigures(changes: Partial<PeriodFigures>) {
      if (!overview || query.isPlaceholderData) return
      setDraft((current) => ({
        period,
        figures: { ...(current ?? overview).figures, ...changes },
      }))
    },
    saveDraft(onSuccess?: () => void) {
      if (draft) mutation.mutate(draft, { onSuccess })
    },
  }
}
