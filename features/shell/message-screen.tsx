import type { ComponentProps } from 'react'
import { ScrollView } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { Button } from '@/components/ui/button'

interface MessageScreenProps extends ComponentProps<typeof EmptyState> {
  actionLabel: string
  onAction(): void
}

/** A whole screen that says what went wrong and offers one way on. */
export function MessageScreen({ actionLabel, onAction, ...message }: MessageScreenProps) {
  return (
    <ScrollView className="flex-1 bg-background" contentContainerClassName="grow py-16">
      <EmptyState {...message}>
        <Button label={actionLabel} onPress={onAction} />
      </EmptyState>
    </ScrollView>
  )
}
