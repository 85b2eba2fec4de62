import { useLocalSearchParams } from 'expo-router'

import { QueryFallback } from '@/components/data/query-fallback'
import { StackScreen } from '@/components/layout/stack-screen'
import { IconButton } from '@/components/ui/icon-button'
import { useServiceQuery } from '@/db/use-service'
import { NotFoundScreen } from '@/features/shell/not-found-screen'
import { extractDigits } from '@/lib/amount-editing'
import { isValidDate } from '@/lib/dates'
import { useI18n } from '@/lib/i18n'
import { getPeriodOfDate } from '@/lib/periods'
import { MAX_AMOUNT_DIGITS } from '@/lib/vat'
import { useToday } from '@/platform/use-today'

import { FormFields } from './components/form-fields'
import { FormFooter } from './components/form-footer'
import { createFormValues, toFormValues, type FormValues } from './transaction-form'
import type { TransactionItem } from './transaction-repository'
import type { TransactionFormParams } from './transaction-routes'
import { readTransaction } from './transaction-service'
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

function EditForm({ id }: { id: string }) {
  const { transactions } = useI18n().messages
  // Read once for each opening: saving or deleting must not replace the form while it closes.
  const query = useServiceQuery(['transaction', id], (context) => readTransaction(context, id), {
    staleTime: 'static',
    gcTime: 0,
  })

  if (query.data === null) return <NotFoundScreen />
  if (query.data) return <Form initialValues={toFormValues(query.data)} stored={query.data} />
  return (
    <StackScreen title={transactions.editTitle}>
      <QueryFallback query={query} />
    </StackScreen>
  )
}

export function TransactionFormScreen() {
  const today = useToday()
  const {
    id,
    date = today,
    amount = '',
    basis,
    counterparty = '',
  } = useLocalSearchParams<TransactionFormParams>()

  if (id !== undefined) return <EditForm key={id} id={id} />
  const initialValues = createFormValues(isValidDate(date) ? date : today, {
    amount: extractDigits(amount).slice(0, MAX_AMOUNT_DIGITS),
    basis: basis === 'total' ? 'total' : 'supply',
    counterpartyName: counterparty,
  })
  return <Form initialValues={initialValues} />
}
