import { View } from 'react-native'

import { TransactionRow, type TransactionSummary } from '@/components/data/transaction-row'
import { Card } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useI18n } from '@/lib/i18n'

import type { RowReview } from '../plan/apply-list'
import { Note } from './list-notes'
import { PagedItems } from './paged-items'

/** Fewer reviews than this are quicker to answer one by one. */
const MIN_BULK_ANSWER_COUNT = 3

interface ReviewSectionProps {
  reason: RowReview['reason']
  reviews: RowReview[]
  /** The user's latest answers, which the dry run may not have caught up with. */
  answers: ReadonlyMap<string, boolean>
  onAnswer(keys: string[], isAccepted: boolean): void
}

function CaptionedRow({ caption, row }: { caption: string; row: TransactionSummary }) {
  return (
    <View>
      <Text size="micro" isStrong tone="muted-foreground" className="z-10 -mb-1.5 px-4 pt-2.5">
        {caption}
      </Text>
      <TransactionRow showsDate transaction={row} />
    </View>
  )
}

/** The rows that are doubtful for one reason, each beside the transaction that it would change. */
export function ReviewSection({ reason, reviews, answers, onAnswer }: ReviewSectionProps) {
  const { imports, ledger } = useI18n().messages
  const labels = imports.preview
  if (reviews.length === 0) return null
  const { title, accept, decline } = labels.reviews[reason]
  const options = [
    { value: true, label: accept },
    { value: false, label: decline },
  ]
  const getAnswer = (review: RowReview) => answers.get(review.key) ?? review.isAccepted
  const distinctAnswers = new Set(reviews.map(getAnswer))

  return (
    <Section title={title}>
      {reviews.length >= MIN_BULK_ANSWER_COUNT && (
        <Card className="gap-1.5 px-4 py-3">
          <Text size="label" isStrong>
            {labels.answerAll(reviews.length)}
          </Text>
          <SegmentedControl
            label={labels.answerAll(reviews.length)}
            options={options}
            value={distinctAnswers.size === 1 ? distinctAnswers.has(true) : null}
            onChange={(isAccepted) =>
              onAnswer(
                reviews.map(({ key }) => key),
                isAccepted,
              )
            }
          />
        </Card>
      )}
      <PagedItems
        items={reviews}
        renderItem={(review) => (
          <Card key={review.key}>
            <CaptionedRow caption={labels.inFile} row={review.incoming} />
            <View className="mx-4 h-px bg-border" />
            <CaptionedRow
              caption={review.isFromOtherList ? labels.inOtherFile : labels.inLedger}
              row={review.stored}
            />
            <View className="gap-2 px-4 pb-3">
              <SegmentedControl
                label={[title, review.incoming.counterpartyName, review.incoming.date].join(' ')}
                options={options}
                value={getAnswer(review)}
                onChange={(isAccepted) => onAnswer([review.key], isAccepted)}
              />
              {review.changedCategory && getAnswer(review) && (
                <Note
                  kind="warning"
                  text={labels.changedCategory(ledger.taxCategories[review.changedCategory])}
                />
              )}
            </View>
          </Card>
        )}
      />
    </Section>
  )
}
