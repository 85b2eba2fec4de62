import { View } from 'react-native'

import { CollapsibleCard } from '@/components/layout/collapsible-card'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

export function FileGuides() {
  const labels = useI18n().messages.imports
  return (
    <Section title={labels.guidesTitle}>
      {labels.guides.map(({ title, steps }) => (
        <CollapsibleCard key={title} title={title}>
          <View className="gap-2 px-4 py-3">
            {steps.map((step, index) => (
              <View key={step} className="flex-row items-start gap-2">
                <Badge label={String(index + 1)} tint="sale" />
                <Text size="label" className="flex-1">
                  {step}
                </Text>
              </View>
            ))}
          </View>
        </CollapsibleCard>
      ))}
      <Text size="caption" tone="muted-foreground">
        {labels.guidesNote}
      </Text>
    </Section>
  )
}
