import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'
import { Keyboard, ScrollView } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { Field } from '@/components/ui/field'
import { Text } from '@/components/ui/text'
import { TextInput, type TextInputHandle } from '@/components/ui/text-input'
import { useServiceQuery } from '@/db/use-service'
import { suggestCounterparties } from '@/features/counterparties/counterparty-usage-service'
import { useI18n } from '@/lib/i18n'
import { splitNameAtMatch } from '@/lib/names'

function SuggestionChip(props: { name: string; typedText: string; onPress(): void }) {
  const [prefix, match, suffix] = splitNameAtMatch(props.name, props.typedText)
  return (
    <Chip label={props.name} onPress={props.onPress}>
      {prefix}
      <Text size="label" isStrong tone="sale">
        {match}
      </Text>
      {suffix}
    </Chip>
  )
}

interface CounterpartyFieldProps {
  value: string
  onChange(name: string): void
  error: string | undefined
  ref: React.Ref<TextInputHandle>
}

export function CounterpartyField({ value, onChange, error, ref }: CounterpartyFieldProps) {
  const { common, ledger } = useI18n().messages
  const [selectionCount, setSelectionCount] = useState(0)
  const { data = [] } = useServiceQuery(
    ['counterparty-suggestions', value],
    (context) => suggestCounterparties(context, value),
    { placeholderData: keepPreviousData },
  )
  const suggestions = data.filter(({ name }) => name !== value)

  function selectSuggestion(name: string) {
    Keyboard.dismiss()
    // A new input takes the name, so that a syllable being composed is not appended to it.
    setSelectionCount(selectionCount + 1)
    onChange(name)
  }

  return (
    <Field label={ledger.counterparty} error={error}>
      <TextInput
        key={selectionCount}
        ref={ref}
        label={ledger.counterparty}
        placeholder={common.optional}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        isInvalid={error !== undefined}
        value={value}
        onChangeText={onChange}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          className="-mx-4"
          contentContainerClassName="gap-1.5 px-4"
        >
          {suggestions.map(({ id, name }) => (
            <SuggestionChip
              key={id}
              name={name}
              typedText={value}
              onPress={() => selectSuggestion(name)}
            />
          ))}
        </ScrollView>
      )}
    </Field>
  )
}
