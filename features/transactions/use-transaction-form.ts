import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'

import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { useToast } from '@/components/ui/toast'
import { useServiceContext, useServiceMutation, useServiceQuery } from '@/db/use-service'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { useOffsetFeedback } from '@/features/imports/use-offset-feedback'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import type { TransactionType } from '@/lib/ledger'
import { useToday } from '@/platform/use-today'

import {
  applyChanges,
  createFormValues,
  resolveValues,
  toTransactionInput,
  validateValues,
  type FormValues,
} from './transaction-form'
import { TAX_DETAIL_DEFAULTS } from './transaction-schema'
import { readUsualTaxDetails, saveTransaction } from './transaction-service'

interface Draft {
  /** Fixed before saving, so that a double tap on Save writes one record. */
  id: string
  initialValues: FormValues
  values: FormValues
  /** How often Save was refused. Errors show from the first refusal on. */
  refusalCount: number
}

export function useTransactionForm(initialValues: FormValues, storedId: string | undefined) {
  const { messages, formatDate } = useI18n()
  const { createId } = useServiceContext()
  const analytics = useAnalytics()
  const showToast = useToast()
  const { describeUpdate, askOpenQuestions } = useOffsetFeedback()
  const today = useToday()

  function createDraft(values: FormValues, id = createId()): Draft {
    return { id, initialValues: values, values, refusalCount: 0 }
  }

  const [draft, setDraft] = useState(() => createDraft(initialValues, storedId))
  const isEditing = draft.id === storedId
  const leave = useDiscardGuard(
    JSON.stringify(draft.values) !== JSON.stringify(draft.initialValues),
  )

  const { type, counterpartyName } = draft.values
  const usualDetails = useServiceQuery(
    ['usual-tax-details', type, counterpartyName],
    (context) => readUsualTaxDetails(context, type, counterpartyName),
    { placeholderData: keepPreviousData, enabled: !isEditing },
  )
  const values = resolveValues(draft.values, usualDetails.data ?? TAX_DETAIL_DEFAULTS)
  const errors = validateValues(values)

  const mutation = useServiceMutation(saveTransaction, {
    onSuccess({ transaction, isOffset, offsets }) {
      playLightHaptic()
      analytics.track('transaction_saved', { mode: isEditing ? 'edit' : 'create' })
      showToast({
        message: messages.transactions.saved(formatDate(transaction.date, 'monthDay')),
        detail: isOffset ? messages.imports.offsets.memoOnly : describeUpdate(offsets),
      })
      void askOpenQuestions(offsets)
    },
  })

  function changeValues(changes: Partial<FormValues>) {
    setDraft((current) => ({ ...current, values: applyChanges(current.values, changes) }))
  }

  function save(onSaved: () => void) {
    if (Object.keys(errors).length > 0) setDraft({ ...draft, refusalCount: draft.refusalCount + 1 })
    else mutation.mutate(toTransactionInput(draft.id, values), { onSuccess: onSaved })
  }

  return {
    draftId: draft.id,
    values,
    errors: draft.refusalCount > 0 ? errors : {},
    refusalCount: draft.refusalCount,
    isEditing,
    isSaving: mutation.isPending,
    changeValues,
    changeType(nextType: TransactionType) {
      // The starting basis is a habit of the starting type, and does not carry over to the other.
      const isBasisUnused = values.amount === '' && values.basis === draft.initialValues.basis
      const basis = nextType === draft.initialValues.type ? draft.initialValues.basis : 'supply'
      changeValues(isBasisUnused ? { type: nextType, basis } : { type: nextType })
    },
    leave,
    saveAndLeave: () => save(leave),
    saveAndAddAnother: () =>
      save(() =>
        setDraft(createDraft(createFormValues(values.date, { type, basis: values.basis }))),
      ),
    duplicateToToday() {
      // Measured against an empty form, so that leaving the unsaved copy asks first.
      setDraft({ ...createDraft(createFormValues(today)), values: { ...values, date: today } })
      showToast({ message: messages.transactions.duplicated })
    },
  }
}

export type TransactionForm = ReturnType<typeof useTransactionForm>
