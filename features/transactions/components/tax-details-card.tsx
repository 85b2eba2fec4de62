import { View } from 'react-native'

import { Divider } from '@/components/layout/card'
import { CollapsibleCard } from '@/components/layout/collapsible-card'
import { AmountInput, type AmountInputHandle } from '@/components/ui/amount-input'
import { ChipGroup } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { createOptions } from '@/components/ui/option'
import { SwitchRow } from '@/components/ui/switch-row'
import { useI18n } from '@/lib/i18n'
import { hasVat } from '@/lib/ledger'

import { deriveAmounts, listTaxCategories } from '../transaction-form'
import type { TransactionForm } from '../use-transaction-form'

interface TaxDetailsCardProps {
  form: TransactionForm
  printedVatRef: React.Ref<AmountInputHandle>
}

export function TaxDetailsCard({ form, printedVatRef }: TaxDetailsCardProps) {
  const { ledger, transactions } = useI18n().messages
  const { values, errors, changeValues } = form
  const vatError = errors.printedVat && transactions.errors[errors.printedVat]
  const summary = [
    ledger.taxCategories[values.taxCategory],
    values.isFixedAsset && ledger.fixedAsset,
    values.isCreditNote && ledger.creditNote,
    values.printedVat !== '' && transactions.printedVatSummary,
  ]

  return (
    <CollapsibleCard
      title={transactions.taxDetails}
      summary={summary.filter(Boolean).join(' · ')}
      isForcedOpen={vatError !== undefined}
    >
      <View className="gap-3 px-4 py-3">
        <Field
          label={transactions.taxCategory}
          hint={transactions.taxCategoryHelp[values.taxCategory]}
        >
          <ChipGroup
            label={transactions.taxCategory}
            options={createOptions(listTaxCategories(values.type), ledger.taxCategories)}
            value={values.taxCategory}
            onChange={(taxCategory) => changeValues({ taxCategory })}
          />
        </Field>
        {hasVat(values.taxCategory) && (
          <Field
            label={transactions.printedVat}
            hint={transactions.printedVatHint}
            error={vatError}
          >
            <AmountInput
              ref={printedVatRef}
              label={transactions.printedVat}
              isInvalid={vatError !== undefined}
              placeholderValue={String(deriveAmounts(values).vatAmount)}
              value={values.printedVat}
              onChange={(printedVat) => changeValues({ printedVat })}
            />
          </Field>
        )}
      </View>
      {values.type === 'purchase' && (
        <>
          <Divider />
          <SwitchRow
            label={ledger.fixedAsset}
            description={transactions.fixedAssetHelp}
            value={values.isFixedAsset}
            onChange={(isFixedAsset) => changeValues({ isFixedAsset })}
          />
        </>
      )}
      <Divider />
      <SwitchRow
        label={ledger.creditNote}
        description={transactions.creditNoteHelp}
        value={values.isCreditNote}
        onChange={(isCreditNote) => changeValues({ isCreditNote })}
      />
    </CollapsibleCard>
  )
}
