import { View } from 'react-native'

import { ChipGroup } from '@/components/ui/chip'
import { createOptions, type SelectionProps } from '@/components/ui/option'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { EVIDENCE_TYPES, TRANSACTION_TYPES } from '@/lib/ledger'

import type { ListOptions } from '../import-row'

interface ListQuestionsProps {
  askedOptions: (keyof ListOptions)[]
  options: ListOptions
  onChange(options: ListOptions): void
}

/** It stands out until it has an answer. */
function Question<Value>({ hint, ...props }: SelectionProps<Value> & { hint?: string }) {
  return (
    <View>
      <Text size="label" isStrong tone={props.value === null ? 'warning' : 'foreground'}>
        {props.label}
      </Text>
      <ChipGroup {...props} />
      {hint !== undefined && (
        <Text size="caption" tone="muted-foreground">
          {hint}
        </Text>
      )}
    </View>
  )
}

/** Asks what a file leaves open. */
export function ListQuestions({ askedOptions, options, onChange }: ListQuestionsProps) {
  const { ledger, imports } = useI18n().messages
  const { questions, bases, zeroVatHint } = imports.preview
  return (
    <View className="gap-3 px-4 py-3">
      {askedOptions.includes('type') && (
        <Question
          label={questions.type}
          options={createOptions(TRANSACTION_TYPES, ledger.types)}
          value={options.type}
          onChange={(type) => onChange({ ...options, type })}
        />
      )}
      {askedOptions.includes('basis') && (
        <Question
          label={questions.basis}
          options={createOptions(['total', 'supply'] as const, bases)}
          value={options.basis}
          onChange={(basis) => onChange({ ...options, basis })}
        />
      )}
      {askedOptions.includes('zeroVatCategory') && (
        <Question
          label={questions.zeroVatCategory}
          hint={zeroVatHint}
          options={createOptions(['taxable', 'exempt', 'zeroRated'] as const, ledger.taxCategories)}
          value={options.zeroVatCategory}
          onChange={(zeroVatCategory) => onChange({ ...options, zeroVatCategory })}
        />
      )}
      {askedOptions.includes('evidenceType') && (
        <Question
          label={questions.evidenceType}
          options={createOptions(EVIDENCE_TYPES, ledger.evidenceTypes)}
          value={options.evidenceType}
          onChange={(evidenceType) => onChange({ ...options, evidenceType })}
        />
      )}
    </View>
  )
}
