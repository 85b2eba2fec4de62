import { View } from 'react-native'

import { MISSING_VALUE } from '@/components/data/metric-tile'
import { AmountText } from '@/components/ui/amount-text'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { applySign } from '@/lib/ledger'

import { deriveAmounts } from '../transaction-form'
import type { TransactionForm } from '../use-transaction-form'

export function FormFooter({ form }: { form: TransactionForm }) {
  const { messages, formatWon } = useI18n()
  const { common, ledger, transactions } = messages
  const { values } = form
  const { supplyAmount, vatAmount, totalAmount } = deriveAmounts(values)
  const columns = [
    { testID: 'form-supply', label: ledger.supply, amount: supplyAmount, align: 'items-start' },
    { testID: 'form-vat', label: ledger.vat, amount: vatAmount, align: 'items-center' },
    { testID: 'form-total', label: ledger.total, amount: totalAmount, align: 'items-end' },
  ]

  return (
    <>
      <View className="flex-row gap-2 rounded-control bg-muted px-3 py-1.5">
        {columns.map(({ testID, label, amount, align }) => (
          <View key={testID} accessible className={`min-w-0 flex-1 justify-between ${align}`}>
            <Text size="caption" tone="muted-foreground">
              {label}
            </Text>
            <AmountText testID={testID}>
              {values.amount === ''
                ? MISSING_VALUE
                : formatWon(applySign(amount, values.isCreditNote))}
            </AmountText>
          </View>
        ))}
      </View>
      <View className="flex-row gap-2">
        <Button variant="secondary" label={common.cancel} onPress={form.leave} />
        <Button
          variant="secondary"
          className="shrink"
          label={form.isEditing ? transactions.duplicate : transactions.saveAndAddAnother}
          isDisabled={form.isSaving}
          onPress={form.isEditing ? form.duplicateToToday : form.saveAndAddAnother}
        />
        <Button
          className="grow"
          label={common.save}
          isBusy={form.isSaving}
          onPress={form.saveAndLeave}
        />
      </View>
    </>
  )
}
