import { Button } from '@/components/ui/button'
import { useI18n } from '@/lib/i18n'

import type { TransactionForm } from '../use-transaction-form'

/** In the footer or, where three buttons do not fit there, after the fields. */
export function SecondaryAction({ form }: { form: TransactionForm }) {
  const { transactions } = useI18n().messages
  return (
    <Button
      variant="secondary"
      className="shrink"
      label={form.isEditing ? transactions.duplicate : transactions.saveAndAddAnother}
      isDisabled={form.isSaving}
      onPress={form.isEditing ? form.duplicateToToday : form.saveAndAddAnother}
    />
  )
}
