import { useState } from 'react'

import { SaveActions } from '@/components/layout/save-actions'
import { ScreenScrollView } from '@/components/layout/screen-scroll-view'
import { StackScreen } from '@/components/layout/stack-screen'
import { Field } from '@/components/ui/field'
import { TextInput } from '@/components/ui/text-input'
import { useToast } from '@/components/ui/toast'
import { useDiscardGuard } from '@/components/ui/use-discard-guard'
import { useServiceMutation, useStorageErrorToast } from '@/db/use-service'
import { formatBusinessNumber } from '@/lib/business-number'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'

import { CounterpartyLoader, type CounterpartyProps } from './components/counterparty-loader'
import { editCounterparty, InvalidCounterpartyError } from './counterparty-service'

function CounterpartyForm({ counterparty }: CounterpartyProps) {
  const { common, counterparties } = useI18n().messages
  const showToast = useToast()
  const showStorageError = useStorageErrorToast()
  const storedNumber = counterparty.businessNumber
    ? formatBusinessNumber(counterparty.businessNumber)
    : ''
  const [name, setName] = useState(counterparty.name)
  const [businessNumber, setBusinessNumber] = useState(storedNumber)
  const [codes, setCodes] = useState<InvalidCounterpartyError['codes']>({})
  const leave = useDiscardGuard(name !== counterparty.name || businessNumber !== storedNumber)

  const mutation = useServiceMutation(editCounterparty, {
    onSuccess() {
      playLightHaptic()
      showToast({ message: common.saved })
      leave()
    },
    onError(error) {
      if (error instanceof InvalidCounterpartyError) setCodes(error.codes)
      else showStorageError(error)
    },
  })

  const footer = (
    <SaveActions
      isSaving={mutation.isPending}
      onSave={() => mutation.mutate({ id: counterparty.id, name, businessNumber })}
      onCancel={leave}
    />
  )

  return (
    <StackScreen title={counterparties.editTitle} footer={footer}>
      <ScreenScrollView>
        <Field label={counterparties.name} error={codes.name && counterparties.errors[codes.name]}>
          <TextInput
            label={counterparties.name}
            autoCorrect={false}
            returnKeyType="done"
            isInvalid={codes.name !== undefined}
            value={name}
            onChangeText={(text) => {
              setName(text)
              setCodes({ ...codes, name: undefined })
            }}
          />
        </Field>
        <Field
          label={counterparties.businessNumber}
          hint={counterparties.businessNumberHint}
          error={codes.businessNumber && counterparties.errors[codes.businessNumber]}
        >
          <TextInput
            label={counterparties.businessNumber}
            placeholder="000-00-00000"
            keyboardType="number-pad"
            isInvalid={codes.businessNumber !== undefined}
            value={businessNumber}
            onChangeText={(text) => {
              setBusinessNumber(text)
              setCodes({ ...codes, businessNumber: undefined })
            }}
          />
        </Field>
      </ScreenScrollView>
    </StackScreen>
  )
}

export function CounterpartyEditScreen() {
  return <CounterpartyLoader Content={CounterpartyForm} />
}
