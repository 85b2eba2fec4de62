import { keepPreviousData } from '@tanstack/react-query'
import { useId, useMemo, useRef, useState } from 'react'

import { useServiceMutation, useServiceQuery, useStorageErrorToast } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'

import { DEFAULT_LIST_OPTIONS, type ListOptions } from './import-row'
import { commitImport, previewImport } from './import-service'
import { readList } from './layouts/read-list'
import type { OverlapAnswer } from './plan/overlap-answer'
import { NO_ANSWERS, type ImportRequest } from './plan/plan-import'
import type { ImportSource } from './read-files'
import type { ImportSummary } from './undo-record'

/** The user's choices, and the dry run under them. */
export function useImportPreview(sources: ImportSource[]) {
  const previewId = useId()
  const [choices, setChoices] = useState({
    revision: 0,
    options: sources.map(() => DEFAULT_LIST_OPTIONS),
    answers: NO_ANSWERS,
  })
  const { revision, options, answers } = choices
  const changeChoices = (changes: Partial<typeof choices>) =>
    setChoices({ ...choices, ...changes, revision: revision + 1 })

  const items = useMemo(
    () =>
      sources.map((source, index) => {
        const listOptions = options[index] ?? DEFAULT_LIST_OPTIONS
        return { source, options: listOptions, list: readList(source.table, listOptions) }
      }),
    [sources, options],
  )
  const lists = useMemo(() => items.map((item) => item.list), [items])
  const request: ImportRequest = { lists, answers }

  return {
    request,
    items,
    // The revision stands for the request, which is too large for a query key.
    queryKey: ['import-preview', previewId, revision],
    hasOpenQuestions: items.some((item) =>
      item.list.askedOptions.some((name) => item.options[name] === null),
    ),
    setOptions: (listIndex: number, changed: ListOptions) =>
      changeChoices({
        options: options.map((old, index) => (index === listIndex ? changed : old)),
      }),
    answerReviews(keys: string[], isAccepted: boolean) {
      const reviews = new Map(answers.reviews)
      keys.forEach((key) => reviews.set(key, isAccepted))
      changeChoices({ answers: { ...answers, reviews } })
    },
    answerOverlap(id: string, answer: OverlapAnswer) {
      changeChoices({
        answers: { ...answers, overlaps: new Map(answers.overlaps).set(id, answer) },
      })
    },
  }
}

export type ImportPreviewState = ReturnType<typeof useImportPreview>

/** @param isEnabled false while saving, so that the write does not start another dry run */
export function useImportPlan({ queryKey, request }: ImportPreviewState, isEnabled: boolean) {
  return useServiceQuery(queryKey, (context) => previewImport(context, request), {
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}

export function useImportCommit(onImported: (summary: ImportSummary) => void) {
  const labels = useI18n().messages.imports
  const analytics = useAnalytics()
  const showStorageError = useStorageErrorToast()
  const [progress, setProgress] = useState<number | null>(null)
  const isRunning = useRef(false)

  const mutation = useServiceMutation(
    (context, request: ImportRequest) => commitImport(context, request, setProgress),
    {
      onSuccess(summary) {
        playLightHaptic()
        analytics.track('import_completed', {})
        onImported(summary)
      },
      onError(error) {
        isRunning.current = false
        setProgress(null)
        showStorageError(error, labels.importFailed)
      },
    },
  )

  function startCommit(request: ImportRequest) {
    if (isRunning.current) return
    isRunning.current = true
    setProgress(0)
    mutation.mutate(request)
  }

  return { progress, startCommit }
}
