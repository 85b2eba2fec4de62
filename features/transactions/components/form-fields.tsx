import { useEffect, useEffectEvent, useRef } from 'react'

import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { AmountInput, type AmountInputHandle } from '@/components/ui/amount-input'
import { ChipGroup } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { createOptions } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { TextInput, type TextInputHandle } from '@/components/ui/text-input'
import { useI18n } from '@/lib/i18n'
import {
  AMOUNT_BASES,
  countCharacters,
  EVIDENCE_TYPES,
  MAX_MEMO_LENGTH,
  TRANSACTION_TYPES,
} from '@/lib/ledger'
import { useScreenSize } from '@/lib/use-screen-size'

import type { FormValues } from '../transaction-form'
import type { TransactionForm } from '../use-transaction-form'
import { CounterpartyField } from './counterparty-field'
import { DateField } from './date-field'
import { SecondaryAction } from './secondary-action'
import { TaxDetailsCard } from './tax-details-card'

export function FormFields({ form }: { form: TransactionForm }) {
  const { common, ledger, transactions } = useI18n().messages
  const { values, errors, changeValues, refusalCount } = form
  const { isNarrow } = useScreenSize()
  const amountRef = useRef<AmountInputHandle>(null)
  const counterpartyRef = useRef<TextInputHandle>(null)
  const memoRef = useRef<TextInputHandle>(null)
  const printedVatRef = useRef<AmountInputHandle>(null)
  const memoLength = countCharacters(values.memo)
  const isUnclaimable = values.type === 'purchase' && values.evidenceType === 'none'
  const getError = (field: keyof FormValues) => errors[field] && transactions.errors[errors[field]]

  // Focusing scrolls the field into view, and with it the reason why Save was refused.
  const focusInvalidField = useEffectEvent(() => {
    if (errors.amount) amountRef.current?.focus()
    else if (errors.counterpartyName) counterpartyRef.current?.focus()
    else if (errors.memo) memoRef.current?.focus()
    else if (errors.printedVat) printedVatRef.current?.focus()
  })
  useEffect(() => focusInvalidField(), [refusalCount])

  return (
    <ScreenScrollView>
      <SegmentedControl
        label={transactions.type}
        options={createOptions(TRANSACTION_TYPES, ledger.types)}
        value={values.type}
        onChange={form.changeType}
      />
      <Field
        label={transactions.amount}
        error={getError('amount')}
        accessory={
          <ChipGroup
            label={transactions.basis}
            options={createOptions(AMOUNT_BASES, transactions.bases)}
            value={values.basis}
            onChange={(basis) => changeValues({ basis })}
          />
        }
      >
        <AmountInput
          ref={amountRef}
          label={transactions.amount}
          autoFocus={values.amount === ''}
          isInvalid={errors.amount !== undefined}
          value={values.amount}
          onChange={(amount) => changeValues({ amount })}
        />
      </Field>
      <CounterpartyField
        ref={counterpartyRef}
        value={values.counterpartyName}
        error={getError('counterpartyName')}
        onChange={(counterpartyName) => changeValues({ counterpartyName })}
      />
      <Field label={ledger.evidence} hint={isUnclaimable ? transactions.noEvidenceHint : undefined}>
        <ChipGroup
          label={ledger.evidence}
          options={createOptions(EVIDENCE_TYPES, {
            ...ledger.evidenceTypes,
            none: transactions.noEvidence,
          })}
          value={values.evidenceType}
          onChange={(evidenceType) => changeValues({ evidenceType })}
        />
      </Field>
      <DateField
        value={values.date}
        error={getError('date')}
        onChange={(date) => changeValues({ date })}
      />
      <Field label={transactions.memo} error={getError('memo')}>
        <TextInput
          ref={memoRef}
          label={transactions.memo}
          placeholder={common.optional}
          returnKeyType="done"
          isInvalid={errors.memo !== undefined}
          value={values.memo}
          onChangeText={(memo) => changeValues({ memo })}
          trailing={
            <Text
              size="caption"
              tone={memoLength > MAX_MEMO_LENGTH ? 'purchase' : 'muted-foreground'}
            >
              {memoLength}/{MAX_MEMO_LENGTH}
            </Text>
          }
        />
      </Field>
      <TaxDetailsCard form={form} printedVatRef={printedVatRef} />
      {isNarrow && <SecondaryAction form={form} />}
    </ScreenScrollView>
  )
}
