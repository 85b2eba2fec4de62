import { useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { Card } from '@/components/layout/card'
import { TabScreen } from '@/components/layout/tab-screen'
import { AmountInput, type AmountInputHandle } from '@/components/ui/amount-input'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Field } from '@/components/ui/field'
import { IconButton } from '@/components/ui/icon-button'
import { createOptions } from '@/components/ui/option'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { useCopyAmount } from '@/components/ui/use-copy-amount'
import { useAnalytics } from '@/features/analytics/use-analytics'
import { openTransactionForm } from '@/features/transactions/transaction-routes'
import { useI18n } from '@/lib/i18n'
import { spellWonInKorean } from '@/lib/korean-amount'
import { AMOUNT_BASES, type AmountBasis } from '@/lib/ledger'
import { calculateAmounts } from '@/lib/vat'
import { useScreenSize } from '@/lib/use-screen-size'

import { Keypad } from './components/keypad'
import { ResultRow } from './components/result-row'

export function CalculatorScreen() {
  const { calculator, common, ledger } = useI18n().messages
  const analytics = useAnalytics()
  const copyAmount = useCopyAmount()
  const inputRef = useRef<AmountInputHandle>(null)
  const [basis, setBasis] = useState<AmountBasis>('supply')
  const [amount, setAmount] = useState('')
  const result = amount === '' ? undefined : calculateAmounts(Number(amount), basis)
  const clearAmount = () => setAmount('')
  // On a short screen, recording moves to the header to leave room for the keypad.
  const { isShort } = useScreenSize()
  const recordAction = {
    icon: 'add-circle-outline',
    label: calculator.record,
    isDisabled: Number(amount) === 0,
    onPress: () => openTransactionForm({ amount, basis }),
  } as const

  function copyResult(resultAmount: number) {
    void copyAmount(resultAmount)
    analytics.track('calculator_copied', { basis })
  }

  return (
    <TabScreen
      title={calculator.title}
      accessory={
        <View className="flex-row items-center gap-1">
          <Badge label={calculator.rate} tint="sale" />
          {isShort && <IconButton tone="sale" iconSize={26} {...recordAction} />}
        </View>
      }
    >
      <ScrollView
        className="grow-0"
        keyboardShouldPersistTaps="always"
        contentContainerClassName={isShort ? 'gap-1.5 px-4' : 'gap-3 px-4 pt-2'}
      >
        <SegmentedControl
          label={calculator.mode}
          options={createOptions(AMOUNT_BASES, calculator.modes)}
          value={basis}
          onChange={setBasis}
        />
        <Field
          label={calculator.inputLabels[basis]}
          hint={result ? spellWonInKorean(Number(amount)) : ' '}
        >
          <AmountInput
            ref={inputRef}
            testID="calculator-input"
            variant="hero"
            label={calculator.inputLabels[basis]}
            value={amount}
            onChange={setAmount}
            trailing={
              result && (
                <IconButton
                  icon="close-circle"
                  tone="muted-foreground"
                  label={common.clear}
                  onPress={clearAmount}
                />
              )
            }
          />
        </Field>
        <Card isDivided>
          <ResultRow
            testID="calculator-supply"
            label={ledger.supply}
            amount={result?.supplyAmount}
            isAnswer={basis === 'total'}
            onCopy={copyResult}
          />
          <ResultRow
            testID="calculator-vat"
            label={ledger.vat}
            amount={result?.vatAmount}
            onCopy={copyResult}
          />
          <ResultRow
            testID="calculator-total"
            label={ledger.total}
            amount={result?.totalAmount}
            isAnswer={basis === 'supply'}
            onCopy={copyResult}
          />
        </Card>
      </ScrollView>
      <View className="grow justify-end px-4 py-2">
        {!isShort && (
          <View className="grow justify-center pb-2">
            <Button variant="link" {...recordAction} />
          </View>
        )}
        <Keypad
          onDigits={(digits) => inputRef.current?.insertDigits(digits)}
          onBackspace={() => inputRef.current?.deleteBackward()}
          onClear={clearAmount}
        />
      </View>
    </TabScreen>
  )
}
