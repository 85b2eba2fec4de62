import { getMonth } from '@/lib/dates'

import type { ImportList } from '../layouts/read-list'
import { applyList, type RowOutcomes, type RowReview } from './apply-list'
import type { LedgerDraft } from './ledger-draft'
import type { OverlapAnswer } from './overlap-answer'
import { reconcileOverlaps, type OffsetMemos, type OverlapQuestion } from './reconcile-overlaps'

/** What the user chose in the preview. A question that is not here keeps its preselection. */
export interface ImportAnswers {
  /** By row key, whether its review is accepted. */
  reviews: ReadonlyMap<string, boolean>
  /** By question id. */
  overlaps: ReadonlyMap<string, OverlapAnswer>
}

export const NO_ANSWERS: ImportAnswers = { reviews: new Map(), overlaps: new Map() }

export interface ImportRequest {
  lists: ImportList[]
  answers: ImportAnswers
}

export interface ImportPlan {
  /** Rows that resemble nothing in the ledger. */
  newCount: number
  /** Rows that were imported before, or that an earlier list of this import holds. */
  knownCount: number
  reviews: RowReview[]
  overlaps: OverlapQuestion[]
  /** The new rows, and the matches that the user adds as new. */
  addedCount: number
  /** The accepted reviews. */
  updatedCount: number
  hasChanges: boolean
}

/** Applies the request to `draft`, and returns what the preview shows about it. */
export function planImport(
  draft: LedgerDraft,
  request: ImportRequest,
  memos: OffsetMemos,
): ImportPlan {
  const { lists, answers } = request
  const outcomes: RowOutcomes = { newCount: 0, knownCount: 0, reviewsByKey: new Map() }
  for (const list of lists) applyList(draft, list, answers.reviews, outcomes)
  const reviews = [...outcomes.reviewsByKey.values()]

  // A match can move a sale into the next month, which changes the month that it left.
  const touchedSales = [
    ...lists.flatMap((list) => [...list.rows, ...list.emptiedRows]).map((row) => row.content),
    ...reviews.map((review) => review.stored),
  ].filter(({ type }) => type === 'sale')
  const months = new Set(touchedSales.map(({ date }) => getMonth(date)))
  const overlaps = reconcileOverlaps(draft, months, {
    answers: answers.overlaps,
    memos,
    isShown: true,
  })

  const declinedMatches = reviews.filter(
    ({ reason, isAccepted }) => reason === 'match' && !isAccepted,
  )
  return {
    newCount: outcomes.newCount,
    knownCount: outcomes.knownCount,
    reviews,
    overlaps,
    addedCount: outcomes.newCount + declinedMatches.length,
    updatedCount: reviews.filter((review) => review.isAccepted).length,
    hasChanges: draft.listChangedEntries().length > 0,
  }
}
