import { View } from 'react-native'

import { MISSING_VALUE } from '@/components/data/metric-tile'
import { AmountText } from '@/components/ui/amount-text'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { useScreenSize } from '@/lib/use-screen-size'

interface ResultRowProps {
  label: string
  amount: number | undefined
  /** Marks the figure that the chosen direction asks for. */
  isAnswer?: boolean
  onCopy(amount: number): void
  testID: string
}

export function ResultRow({ label, amount, isAnswer = false, onCopy, testID }: ResultRowProps) {
  const { messages, formatWon } = useI18n()
  const labelTone = isAnswer ? 'sale' : 'muted-foreground'
  const fullHeightClass = isAnswer ? 'min-h-14' : 'min-h-12'
  const heightClass = useScreenSize().isShort ? 'min-h-11' : fullHeightClass
  return (
    <View
      className={`flex-row items-center pl-4 pr-1 ${isAnswer ? 'bg-sale-muted' : 'bg-card'} ${heightClass}`}
    >
      <Text isStrong={isAnswer} tone={labelTone} className="grow pr-3">
        {label}
      </Text>
      <AmountText
        testID={testID}
        fontSize={isAnswer ? 24 : 16}
        tone={isAnswer ? 'sale' : 'foreground'}
      >
        {amount === undefined ? MISSING_VALUE : formatWon(amount)}
      </AmountText>
      <IconButton
        icon="copy-outline"
        iconSize={19}
        tone={labelTone}
        label={messages.calculator.copy(label)}
        isDisabled={amount === undefined}
        onPress={() => amount !== undefined && onCopy(amount)}
      />
    </View>
  )
}
