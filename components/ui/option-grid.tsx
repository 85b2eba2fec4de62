import { Pressable, View } from 'react-native'

import { splitIntoChunks } from '@/lib/arrays'

import { IconButton } from './icon-button'
import type { SelectionProps } from './option'
import { Text } from './text'

const COLUMN_COUNT = 3

interface OptionGridProps<Value> extends SelectionProps<Value> {
  /** Names the page of options, between the two arrows. */
  pageTitle: string
  previousLabel: string
  nextLabel: string
  onChangePage(direction: -1 | 1): void
}

/** One page of short options, such as years or months. A description is read, and not shown. */
export function OptionGrid<Value>(props: OptionGridProps<Value>) {
  const { label, options, value, onChange, onChangePage } = props
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          label={props.previousLabel}
          onPress={() => onChangePage(-1)}
        />
        <Text size="heading" isStrong aria-live="polite">
          {props.pageTitle}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={props.nextLabel}
          onPress={() => onChangePage(1)}
        />
      </View>
      <View role="radiogroup" aria-label={label} className="gap-2">
        {splitIntoChunks(options, COLUMN_COUNT).map((rowOptions, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-2">
            {rowOptions.map((option) => (
              <Pressable
                key={String(option.value)}
                role="radio"
                aria-label={option.description ?? option.label}
                aria-checked={option.value === value}
                onPress={() => onChange(option.value)}
                className={`min-h-12 flex-1 items-center justify-center rounded-control active:opacity-60 ${option.value === value ? 'bg-primary' : 'bg-muted'}`}
              >
                <Text isStrong tone={option.value === value ? 'on-fill' : 'foreground'}>
                  {option.label}
                </Text>
              </Pressable>
            ))}
          </View>
        ))}
      </View>
    </>
  )
}
