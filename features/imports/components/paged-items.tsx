import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/button'
import { useI18n } from '@/lib/i18n'

const FIRST_PAGE_SIZE = 6
const PAGE_SIZE = 25

interface PagedItemsProps<Item> {
  items: readonly Item[]
  renderItem(item: Item, index: number): ReactNode
}

/** Renders the first items of a list that may hold thousands, and more on request. */
export function PagedItems<Item>({ items, renderItem }: PagedItemsProps<Item>) {
  const labels = useI18n().messages.imports.preview
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE)
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="link"
          label={labels.showMore(items.length - visibleCount)}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  )
}
