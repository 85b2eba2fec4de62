import { Pressable, useWindowDimensions, View } from 'react-native'

import { AmountText } from '@/components/ui/amount-text'
import { Text } from '@/components/ui/text'
import { useCopyAmount } from '@/components/ui/use-copy-amount'
import { useI18n } from '@/lib/i18n'
import { measureAmountWidth } from '@/lib/text-width'
import { useFontScale } from '@/lib/use-font-scale'
import { formatNumber } from '@/lib/won'

const FIGURE_FONT_SIZE = 14
const CELL_PADDING = 12
const MIN_CELL_WIDTH = 64
const MIN_LABEL_WIDTH = 124
/** The page margins and the card's borders. */
const TABLE_INSET = 34
/** Part of the text: an icon at the column's edge would read as `>` before the figure. */
const LINK_SUFFIX = '\u00a0›'

export interface FigureColumns {
  /** The header and the width of each column of figures. */
  columns: { title: string; width: number }[]
  /** The figures leave no room for the label, and go below it. */
  isStacked: boolean
}

/** Sizes each column to its widest figure, so that figures align and keep their size. */
export function useFigureColumns(columns: { title: string; amounts: bigint[] }[]): FigureColumns {
  const fontScale = useFontScale()
  const tableWidth = useWindowDimensions().width - TABLE_INSET
  const sized = columns.map(({ title, amounts }) => {
    const widestText = amounts.reduce(
      (widest, amount) => Math.max(widest, measureAmountWidth(formatNumber(amount))),
      0,
    )
    const width = Math.ceil(widestText * FIGURE_FONT_SIZE * fontScale) + CELL_PADDING + 4
    return { title, width: Math.max(width, MIN_CELL_WIDTH * fontScale) }
  })
  const figuresWidth = sized.reduce((sum, { width }) => sum + width, 0)
  return { columns: sized, isStacked: tableWidth - figuresWidth < MIN_LABEL_WIDTH * fontScale }
}

export function FigureHeader({ title, layout }: { title: string; layout: FigureColumns }) {
  return (
    <View className="flex-row items-center bg-muted py-2 pl-3">
      <Text role="heading" size="caption" isStrong tone="muted-foreground" className="grow pr-2">
        {title}
      </Text>
      {layout.columns.map((column) => (
        <View key={column.title} className="shrink items-end pr-3" style={{ width: column.width }}>
          <Text size="caption" isStrong tone="muted-foreground">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  )
}

interface FigureRowProps {
  label: string
  caption?: string
  layout: FigureColumns
  /** One for each column. The last is the tax. */
  figures: bigint[]
  isTotal?: boolean
  /** Makes the label a link to the transactions behind the figures. */
  onOpen?(): void
  taxTestID?: string
}

function RowLabel({ label, caption, layout, isTotal, onOpen }: FigureRowProps) {
  const { filing } = useI18n().messages
  const position = layout.isStacked ? 'justify-end pt-2.5' : 'justify-center py-1.5'
  const className = `shrink grow pl-3 pr-1 ${position}`
  const content = (
    <>
      <Text size="label" isStrong={isTotal} tone={onOpen ? 'sale' : 'foreground'}>
        {onOpen ? `${label}${LINK_SUFFIX}` : label}
      </Text>
      {caption !== undefined && (
        <Text size="micro" tone="muted-foreground">
          {caption}
        </Text>
      )}
    </>
  )

  if (!onOpen) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={filing.showTransactions(caption ? `${label}, ${caption}` : label)}
      onPress={() => onOpen()}
      className={`min-h-11 active:bg-muted ${className}`}
    >
      {content}
    </Pressable>
  )
}

/** A label and its figures. Tapping a figure copies it. */
export function FigureRow(props: FigureRowProps) {
  const { label, layout, figures, isTotal = false, taxTestID } = props
  const { filing } = useI18n().messages
  const copyAmount = useCopyAmount()

  return (
    <View className={layout.isStacked ? 'flex-col' : 'flex-row'}>
      <RowLabel {...props} />
      <View className={`max-w-full flex-row justify-end ${layout.isStacked ? 'pl-3' : 'pl-0'}`}>
        {layout.columns.map(({ title, width }, index) => {
          const figure = figures[index] ?? 0n
          const isTax = index === layout.columns.length - 1
          return (
            <Pressable
              key={title}
              role="button"
              aria-label={filing.copyFigure(label, title, formatNumber(figure))}
              onPress={() => void copyAmount(figure)}
              className={`min-h-11 shrink items-end pr-3 active:bg-muted ${layout.isStacked ? 'justify-start pt-1.5' : 'justify-center'}`}
              style={{ width }}
            >
              <AmountText
                testID={isTax ? taxTestID : undefined}
                fontSize={FIGURE_FONT_SIZE}
                isStrong={figure !== 0n && (isTax || isTotal)}
                tone={figure === 0n ? 'muted-foreground' : 'foreground'}
              >
                {formatNumber(figure)}
              </AmountText>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
