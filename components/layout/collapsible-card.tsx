import { useState, type PropsWithChildren } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'

import { Card, Divider } from './card'

interface CollapsibleCardProps {
  title: string
  /** What the hidden content currently says. */
  summary?: string
  /** Keeps the content visible, for example while it holds an error. */
  isForcedOpen?: boolean
}

export function CollapsibleCard({
  title,
  summary,
  isForcedOpen = false,
  children,
}: PropsWithChildren<CollapsibleCardProps>) {
  const [isOpen, setIsOpen] = useState(false)
  if (isForcedOpen && !isOpen) setIsOpen(true)

  return (
    <Card>
      <Pressable
        role="button"
        aria-label={summary ? `${title}, ${summary}` : title}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-12 flex-row items-center gap-2 px-4 py-3 active:bg-muted"
      >
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Text isStrong className="max-w-full">
            {title}
          </Text>
          {summary !== undefined && (
            <Text size="caption" tone="muted-foreground" className="max-w-full">
              {summary}
            </Text>
          )}
        </View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} />
      </Pressable>
      {isOpen && <Divider />}
      {isOpen && children}
    </Card>
  )
}
