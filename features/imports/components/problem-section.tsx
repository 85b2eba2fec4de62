import { View } from 'react-native'

import { Card } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { RowProblem } from '../import-row'
import { PagedItems } from './paged-items'

interface ProblemSectionProps {
  problems: RowProblem[]
  /** Set when the preview holds several lists. */
  sourceName: string | null
}

export function ProblemSection({ problems, sourceName }: ProblemSectionProps) {
  const { errors, preview } = useI18n().messages.imports
  if (problems.length === 0) return null
  const title = [sourceName, preview.unreadableRows(problems.length)].filter(Boolean).join(' · ')
  return (
    <Section title={title}>
      <Card>
        <PagedItems
          items={problems}
          renderItem={({ rowNumber, cause, cell }, index) => (
            <View
              key={index}
              accessible
              className={`flex-row items-start gap-2 border-border px-4 py-3 ${index > 0 ? 'border-t' : ''}`}
            >
              <Badge label={errors.row(String(rowNumber))} tint="warning" />
              <View className="min-w-0 flex-1">
                <Text size="label">{errors.problems[cause]}</Text>
                {cell && (
                  <Text size="caption" tone="muted-foreground">
                    {errors.cell(cell.address, cell.text)}
                  </Text>
                )}
              </View>
            </View>
          )}
        />
      </Card>
    </Section>
  )
}
