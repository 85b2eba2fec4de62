import { Fragment, useMemo } from 'react'

import { TransactionRow } from '@/components/data/transaction-row'
import { Card, Divider } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { useI18n } from '@/lib/i18n'

import type { ImportList } from '../layouts/read-list'
import { PagedItems } from './paged-items'

/** The rows as they were read, so that the user can compare them with the file. */
export function RowSection({ lists }: { lists: ImportList[] }) {
  const labels = useI18n().messages.imports.preview
  const rows = useMemo(() => lists.flatMap((list) => list.rows), [lists])
  if (rows.length === 0) return null
  return (
    <Section title={labels.rowsTitle}>
      <Card>
        <PagedItems
          items={rows}
          renderItem={({ content, counterpartyName }, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <TransactionRow showsDate transaction={{ ...content, counterpartyName }} />
            </Fragment>
          )}
        />
      </Card>
    </Section>
  )
}
