import { useRef } from 'react'
import { Pressable } from 'react-native'
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'

import { TransactionRow } from '@/components/data/transaction-row'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { useThemeColors } from '@/lib/use-theme-colors'

import type { TransactionItem } from '../transaction-repository'
import { openTransactionForm } from '../transaction-routes'

interface SwipeableTransactionRowProps {
  transaction: TransactionItem
  onDelete(transaction: TransactionItem): Promise<void>
}

export function SwipeableTransactionRow({ transaction, onDelete }: SwipeableTransactionRowProps) {
  const { common } = useI18n().messages
  const colors = useThemeColors()
  const swipeableRef = useRef<SwipeableMethods>(null)

  async function requestDeletion() {
    await onDelete(transaction)
    swipeableRef.current?.close()
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.card }}
      renderRightActions={() => (
        <Pressable
          role="button"
          aria-label={common.delete}
          className="w-20 items-center justify-center gap-0.5 bg-danger active:opacity-80"
          onPress={requestDeletion}
        >
          <Icon name="trash-outline" tone="on-fill" />
          <Text size="caption" isStrong tone="on-fill">
            {common.delete}
          </Text>
        </Pressable>
      )}
    >
      <TransactionRow
        transaction={transaction}
        onPress={() => openTransactionForm({ id: transaction.id })}
        // Screen readers cannot swipe the row.
        accessibilityActions={[{ name: 'delete', label: common.delete }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void requestDeletion()
        }}
      />
    </Swipeable>
  )
}
