import { View } from 'react-native'

import { MISSING_VALUE } from '@/components/data/metric-tile'
import { SaveActions } from '@/components/layout/save-actions'
import { AmountText, getReadableWidth } from '@/components/ui/amount-text'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { applySign } from '@/lib/ledger'
import { useScreenSize } from '@/lib/use-screen-size'

import { deriveAmounts } from '../transaction-form'
import type { TransactionForm } from '../use-transaction-form'
import { SecondaryAction } from './secondary-action'

export function FormFooter({ form }: { form: TransactionForm }) {
  const { messages, formatWon } = useI18n()
  const { common, ledger, transactions } = messages
  const { values } = form
  const { supplyAmount, vatAmount, totalAmount } = deriveAmounts(values)
  const { isNarrow } = useScreenSize()
  const supplyLabel = isNarrow ? transactions.bases.supply : ledger.supply
  const toText = (amount: number) =>
    values.amount === '' ? MISSING_VALUE : formatWon(applySign(amount, values.isCreditNote))
  const columns = [
    { testID: 'form-supply', label: supplyLabel, text: toText(supplyAmount), align: 'items-start' },
    { testID: 'form-vat', label: ledger.vat, text: toText(vatAmount), align: 'items-center' },
    { testID: 'form-total', label: ledger.total, text: toText(totalAmount), align: 'items-end' },
  ]

  return (
    <>
      <View className="flex-row flex-wrap gap-x-2 rounded-control bg-muted px-3 py-1.5">
        {columns.map(({ testID, label, text, align }) => (
          <View
            key={testID}
            accessible
            className={`flex-1 ${align}`}
            style={{ minWidth: getReadableWidth(text) }}
          >
            <Text size="caption" tone="muted-foreground" numberOfLines={1}>
              {label}
            </Text>
            <AmountText testID={testID}>{text}</AmountText>
          </View>
        ))}
      </View>
      {isNarrow ? (
        <SaveActions isSaving={form.isSaving} onSave={form.saveAndLeave} onCancel={form.leave} />
      ) : (
        <View className="flex-row gap-2">
          <Button variant="secondary" label={common.cancel} onPress={form.leave} />
          <SecondaryAction form={form} />
          <Button
            className="grow"
            label={common.save}
            isBusy={form.isSaving}
            onPress={form.saveAndLeave}
          />
        </View>
      )}
    </>
  )
}
