import { Pressable, View, type PressableProps } from 'react-native'

import { AmountText } from '@/components/ui/amount-text'
import { Badge } from '@/components/ui/badge'
import { IconTile } from '@/components/ui/icon-tile'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'
import { applySign, type TaxClass } from '@/lib/ledger'
import type { Messages } from '@/lib/messages'
import { formatNumber } from '@/lib/won'
import { useScreenSize } from '@/lib/use-screen-size'

export interface TransactionSummary extends TaxClass {
  date: string
  supplyAmount: number
  vatAmount: number
  isCreditNote: boolean
  counterpartyName: string | null
  memo: string | null
}

interface TransactionRowProps extends Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  transaction: TransactionSummary
  /** Set in lists that span several days. */
  showsDate?: boolean
  onPress?(): void
}

/** The details that change how a transaction is taxed, where they differ from the defaults. */
function listTaxFlags(transaction: TransactionSummary, { ledger }: Messages): string[] {
  return [
    transaction.isCreditNote && ledger.creditNote,
    transaction.taxCategory !== 'taxable' && ledger.taxCategories[transaction.taxCategory],
    transaction.isFixedAsset && ledger.fixedAsset,
  ].filter((label) => label !== false)
}

export function TransactionRow({
  transaction,
  showsDate = false,
  onPress,
  ...accessibilityProps
}: TransactionRowProps) {
  const { messages, formatWon, formatDate } = useI18n()
  const { ledger } = messages
  const { type, evidenceType, isCreditNote } = transaction
  const { isNarrow } = useScreenSize()
  // A shop's daily takings have no counterparty, and go by their memo or type.
  const title = transaction.counterpartyName ?? (transaction.memo || ledger.types[type])
  const details = [
    showsDate && formatDate(transaction.date, 'medium'),
    ledger.types[type],
    transaction.memo,
  ].filter((detail) => detail && detail !== title)
  const amount = formatWon(applySign(transaction.supplyAmount, isCreditNote))
  const vat = formatNumber(applySign(transaction.vatAmount, isCreditNote))
  const evidence = evidenceType === 'taxInvoice' ? null : ledger.evidenceTypes[evidenceType]
  const taxFlags = listTaxFlags(transaction, messages)

  const content = (
    <>
      {!isNarrow && (
        <IconTile name={type === 'sale' ? 'trending-up' : 'cart-outline'} tint={type} />
      )}
      <View className="min-w-0 flex-1">
        <Text isStrong numberOfLines={2}>
          {title}
        </Text>
        {details.length > 0 && (
          <Text size="caption" tone="muted-foreground" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        )}
        {(evidence !== null || taxFlags.length > 0) && (
          <View className="mt-1 flex-row flex-wrap gap-1">
            {evidence !== null && <Badge label={evidence} />}
            {taxFlags.map((label) => (
              <Badge key={label} label={label} tint="warning" />
            ))}
          </View>
        )}
      </View>
      <View className="max-w-[48%] items-end">
        <AmountText tone={type}>{amount}</AmountText>
        <View className="max-w-full flex-row items-center gap-1">
          <Text size="caption" tone="muted-foreground">
            {ledger.vat}
          </Text>
          <AmountText fontSize={12} isStrong={false} tone="muted-foreground">
            {vat}
          </AmountText>
        </View>
      </View>
    </>
  )

  const className = 'min-h-16 flex-row items-center gap-3 px-4 py-2.5'
  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details, evidence, ...taxFlags, amount, `${ledger.vat} ${vat}`]
        .filter(Boolean)
        .join(', ')}
      onPress={() => void onPress()}
      className={`active:bg-muted ${className}`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  )
}
