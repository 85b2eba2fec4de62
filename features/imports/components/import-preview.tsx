import { View } from 'react-native'

import { QueryFallback } from '@/components/data/query-fallback'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { Section } from '@/components/layout/section'
import { StackScreen } from '@/components/layout/stack-screen'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { useI18n } from '@/lib/i18n'

import type { ImportPlan } from '../plan/plan-import'
import type { ReadFiles } from '../read-files'
import type { ImportSummary } from '../undo-record'
import { useImportCommit, useImportPlan, useImportPreview } from '../use-import-preview'
import type { ImportPreviewState } from '../use-import-preview'
import { getSourceName, ListCard } from './list-card'
import { OverlapCard } from './overlap-card'
import { PlanTotals } from './plan-totals'
import { PreviewFooter } from './preview-footer'
import { ProblemSection } from './problem-section'
import { RefusalNotices } from './refusal-notices'
import { ReviewSection } from './review-section'
import { RowSection } from './row-section'

const REVIEW_REASONS = ['changedTotal', 'changedDecision', 'match'] as const

interface ImportPreviewProps {
  files: ReadFiles
  onCancel(): void
  onImported(summary: ImportSummary): void
}

function PlanQuestions({ plan, preview }: { plan: ImportPlan; preview: ImportPreviewState }) {
  const labels = useI18n().messages.imports.preview
  const { answers } = preview.request
  return (
    <>
      {plan.overlaps.length > 0 && (
        <Section title={labels.overlapTitle}>
          {/* Not paged: confirming stores the answer to every question. */}
          {plan.overlaps.map((question) => (
            <OverlapCard
              key={question.id}
              question={question}
              answer={answers.overlaps.get(question.id) ?? question.answer}
              onAnswer={(answer) => preview.answerOverlap(question.id, answer)}
            />
          ))}
        </Section>
      )}
      {REVIEW_REASONS.map((reason) => (
        <ReviewSection
          key={reason}
          reason={reason}
          reviews={plan.reviews.filter((review) => review.reason === reason)}
          answers={answers.reviews}
          onAnswer={preview.answerReviews}
        />
      ))}
    </>
  )
}

export function ImportPreview({ files, onCancel, onImported }: ImportPreviewProps) {
  const labels = useI18n().messages.imports
  const preview = useImportPreview(files.sources)
  const { progress, startCommit } = useImportCommit(onImported)
  const isSaving = progress !== null
  const planQuery = useImportPlan(preview, !isSaving)
  const { answers } = preview.request
  useDiscardGuard(!isSaving && answers.reviews.size + answers.overlaps.size > 0)

  const footer = isSaving ? (
    <ProgressBar label={labels.preview.saving} fraction={progress} />
  ) : (
    <PreviewFooter
      plan={planQuery.data}
      hasOpenQuestions={preview.hasOpenQuestions}
      onCancel={onCancel}
      onConfirm={() => startCommit(preview.request)}
    />
  )

  const totals = planQuery.data ? (
    <PlanTotals plan={planQuery.data} lists={preview.request.lists} />
  ) : (
    <QueryFallback query={planQuery} />
  )
  // The cards of several lists would push the totals off the screen.
  const hasSeveralLists = files.sources.length > 1

  return (
    <StackScreen
      title={labels.title}
      subtitle={isSaving ? labels.preview.savingSubtitle : labels.subtitle}
      footer={footer}
    >
      <ScreenScrollView>
        <View
          className={`grow gap-3 ${isSaving ? 'opacity-50' : 'opacity-100'}`}
          style={{ pointerEvents: isSaving ? 'none' : 'auto' }}
        >
          <RefusalNotices refusals={files.refusals} />
          {hasSeveralLists && totals}
          {preview.items.map((item, index) => (
            <ListCard
              key={index}
              {...item}
              onChangeOptions={(options) => preview.setOptions(index, options)}
            />
          ))}
          {!hasSeveralLists && totals}
          {planQuery.data && <PlanQuestions plan={planQuery.data} preview={preview} />}
          {preview.items.map(({ source, list }, index) => (
            <ProblemSection
              key={index}
              problems={list.problems}
              sourceName={hasSeveralLists ? getSourceName(source) : null}
            />
          ))}
          {!preview.hasOpenQuestions && <RowSection lists={preview.request.lists} />}
        </View>
      </ScreenScrollView>
    </StackScreen>
  )
}
