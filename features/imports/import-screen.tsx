import { router } from 'expo-router'
import { useState } from 'react'
import { View } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { useI18n } from '@/lib/i18n'

import { FileGuides } from './components/file-guides'
import { ImportPreview } from './components/import-preview'
import { RefusalNotices } from './components/refusal-notices'
import { UndoImportCard } from './components/undo-import-card'
import type { FileRefusal } from './file-refusal'
import type { ReadFiles } from './read-files'
import type { ImportSummary } from './undo-record'
import { useFilePicker } from './use-file-picker'

type Step =
  | { name: 'start'; refusals: FileRefusal[] }
  | { name: 'preview'; files: ReadFiles }
  | { name: 'done'; summary: ImportSummary }

const START: Step = { name: 'start', refusals: [] }

function ImportResult({ summary }: { summary: ImportSummary }) {
  const labels = useI18n().messages.imports
  const params = { month: summary.lastMonth ?? undefined }
  return (
    <EmptyState
      icon="checkmark-circle"
      title={labels.doneTitle}
      description={labels.result(summary.addedCount, summary.updatedCount)}
    >
      <Button
        label={labels.openCalendar}
        onPress={() => router.dismissTo({ pathname: '/calendar', params })}
      />
    </EmptyState>
  )
}

export function ImportScreen() {
  const labels = useI18n().messages.imports
  const [step, setStep] = useState(START)
  const { progress, pickFiles } = useFilePicker((files) =>
    setStep(
      files.sources.length > 0
        ? { name: 'preview', files }
        : { name: 'start', refusals: files.refusals },
    ),
  )

  if (step.name === 'preview') {
    return (
      <ImportPreview
        files={step.files}
        onCancel={() => setStep(START)}
        onImported={(summary) => setStep({ name: 'done', summary })}
      />
    )
  }

  const isDone = step.name === 'done'
  const footer =
    progress === null ? (
      <Button
        testID="import-pick"
        icon="folder-open-outline"
        variant={isDone ? 'secondary' : 'primary'}
        label={isDone ? labels.pickMore : labels.pick}
        onPress={pickFiles}
      />
    ) : (
      <ProgressBar label={labels.reading} fraction={progress} />
    )

  return (
    <StackScreen
      title={labels.title}
      subtitle={isDone ? undefined : labels.subtitle}
      footer={footer}
    >
      {/* The key scrolls back to the top, where a refusal appears. */}
      <ScreenScrollView key={isDone ? 'done' : JSON.stringify(step.refusals)}>
        {isDone ? (
          <ImportResult summary={step.summary} />
        ) : (
          <View>
            <RefusalNotices refusals={step.refusals} />
            <EmptyState
              icon="documents-outline"
              title={labels.introTitle}
              description={labels.intro}
            />
          </View>
        )}
        <UndoImportCard onUndone={() => setStep(START)} />
        {!isDone && <FileGuides />}
      </ScreenScrollView>
    </StackScreen>
  )
}
