import { ListRow } from '@/components/data/list-row'
import { QueryFallback } from '@/components/data/query-fallback'
import { Card } from '@/components/layout/card'
import { SaveActions } from '@/components/layout/save-actions'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { TabScreen } from '@/components/layout/tab-screen'
import { useConfirmation } from '@/components/ui/confirm-dialog'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { openWorksheet } from '@/features/filing/filing-routes'
import type { ReturnKey, ReturnKind } from '@/features/filing/return-keys'
import { useI18n } from '@/lib/i18n'
import type { Period } from '@/lib/periods'
import { useToday } from '@/platform/use-today'
import { useScreenSize } from '@/lib/use-screen-size'

import { DueBanner } from './components/due-banner'
import { ResultCard } from './components/result-card'
import { SupplyCard } from './components/supply-card'
import { TaxBreakdownCard } from './components/tax-breakdown-card'
import { YearPicker } from './components/year-picker'
import { calculateEstimate, type PeriodFigures } from './estimate'
import type { PeriodOverview } from './payment-service'
import { selectPeriod, usePeriodEditor } from './use-period-editor'

const HALVES = [1, 2] as const

interface EstimateCardsProps {
  overview: PeriodOverview
  figures: PeriodFigures
  onChange(changes: Partial<PeriodFigures>): void
}

function EstimateCards({ overview, figures, onChange }: EstimateCardsProps) {
  const estimate = calculateEstimate(figures, overview.sums)
  return (
    <>
      <ResultCard period={overview.period} netTax={estimate.netTax} />
      <TaxBreakdownCard
        period={overview.period}
        estimate={estimate}
        preliminaryPaid={figures.preliminaryPaid}
        onChangePreliminaryPaid={(preliminaryPaid) => onChange({ preliminaryPaid })}
      />
      <SupplyCard overview={overview} figures={figures} onChange={onChange} />
    </>
  )
}

export function PaymentScreen() {
  const { payment, filing } = useI18n().messages
  const requestConfirmation = useConfirmation()
  const today = useToday()
  const editor = usePeriodEditor(today)
  const { period, overview, draftFigures } = editor
  const separator = useScreenSize().isNarrow ? '\n' : ' · '
  const halfOptions = HALVES.map((half) => ({
    value: half,
    label: payment.halves[half].join(separator),
  }))

  async function showWorksheet(worksheetPeriod: Period, kind?: ReturnKind) {
    const navigate = () => openWorksheet(worksheetPeriod, kind)
    if (!draftFigures) navigate()
    else if (await requestConfirmation(payment.saveFirstDialog)) editor.saveDraft(navigate)
  }

  // The tab estimates whole periods, so a preliminary return has only its worksheet.
  function showDueReturn(dueReturn: ReturnKey) {
    if (dueReturn.kind === 'final') selectPeriod(dueReturn.period)
    else void showWorksheet(dueReturn.period, dueReturn.kind)
  }

  return (
    <TabScreen
      title={payment.title}
      accessory={
        <YearPicker year={period.year} onChange={(year) => selectPeriod({ ...period, year })} />
      }
      footer={
        draftFigures && (
          <SaveActions
            isSaving={editor.isSaving}
            onSave={editor.saveDraft}
            onCancel={editor.discardDraft}
          />
        )
      }
    >
      <ScreenScrollView>
        <SegmentedControl
          label={payment.period}
          options={halfOptions}
          value={period.half}
          onChange={(half) => selectPeriod({ ...period, half })}
        />
        <DueBanner today={today} shownPeriod={period} onOpen={showDueReturn} />
        {overview ? (
          <>
            <EstimateCards
              overview={overview}
              figures={draftFigures ?? overview.figures}
              onChange={editor.editFigures}
            />
            <Text size="caption" tone="muted-foreground" className="text-center">
              {payment.disclaimer}
            </Text>
            <Card>
              <ListRow
                icon="document-text-outline"
                title={filing.title}
                description={payment.worksheetDetail}
                onPress={() => void showWorksheet(period)}
              />
            </Card>
          </>
        ) : (
          <QueryFallback query={editor.query} />
        )}
      </ScreenScrollView>
    </TabScreen>
  )
}
