import { useLocalSearchParams } from 'expo-router'

import { QueryFallback } from '@/components/data/query-fallback'
import { StackScreen } from '@/components/layout/stack-screen'
import { IconButton } from '@/components/ui/icon-button'
import { useServiceQuery } from '@/db/use-service'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { extractDigits } from '@/lib/amount-editing'
import { isValidDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { AMOUNT_BASES } from '@/lib/ledger'
import { getPeriodOfDate } from '@/lib/periods'
import { MAX_AMOUNT_DIGITS } from '@/lib/vat'
import { useToday } from '@/platform/use-today'

import { FormFields } from './components/form-fields'
import { FormFooter } from './components/form-footer'
import { createFormValues, toFormValues, type FormValues } from './transaction-form'
import type { TransactionItem } from './transaction-repository'
import type { TransactionFormParams } from './transaction-routes'
import { readTransaction, readUsualBasis } from './transaction-service'
import { useDeleteTransaction } from './use-delete-transaction'
import { useTransactionForm } from './use-transaction-form'

function Form({ initialValues, stored }: { initialValues: FormValues; stored?: TransactionItem }) {
  const { common, ledger, transactions } = useI18n().messages
  const form = useTransactionForm(initialValues, stored?.id)
  const requestDeletion = useDeleteTransaction(form.leave)

  return (
    <StackScreen
      title={form.isEditing ? transactions.editTitle : transactions.newTitle}
      subtitle={ledger.periodName(getPeriodOfDate(form.values.date))}
      accessory={
        form.isEditing &&
        stored && (
          <IconButton
            icon="trash-outline"
            tone="on-fill"
            label={common.delete}
            onPress={() => requestDeletion(stored)}
          />
        )
      }
      footer={<FormFooter form={form} />}
    >
      <FormFields key={form.draftId} form={form} />
    </StackScreen>
  )
}

/** Read once for each opening: saving or deleting must not replace the form while it closes. */
const READ_ONCE = { staleTime: 'static', gcTime: 0 } as const

function EditForm({ id }: { id: string }) {
  const { transactions } = useI18n().messages
  const query = useServiceQuery(
    ['transaction', id],
    (context) => readTransaction(context, id),
    READ_ONCE,
  )

  if (query.data === null) return <NotFoundScreen />
  if (query.data) return <Form initialValues={toFormValues(query.data)} stored={query.data} />
  return (
    <StackScreen title={transactions.editTitle}>
      <QueryFallback query={query} />
    </StackScreen>
  )
}

function NewForm({ params }: { params: TransactionFormParams }) {
  const { transactions } = useI18n().messages
  const today = useToday()
  const { date = today, amount = '', counterparty = '' } = params
  const usualBasis = useServiceQuery(['usual-basis'], readUsualBasis, READ_ONCE)
  const basis = AMOUNT_BASES.find((value) => value === params.basis) ?? usualBasis.data

  if (!basis) {
    return (
      <StackScreen title={transactions.newTitle}>
        <QueryFallback query={usualBasis} />
      </StackScreen>
    )
  }
  const initialValues = createFormValues(isValidDate(date) ? date : today, {
    amount: extractDigits(amount).slice(0, MAX_AMOUNT_DIGITS),
    basis,
    counterpartyName: counterparty,
  })
  return <Form initialValues={initialValues} />
}

export function TransactionFormScreen() {
  const params = useLocalSearchParams<TransactionFormParams>()
  if (params.id === undefined) return <NewForm params={params} />
  return <EditForm key={params.id} id={params.id} />
}
