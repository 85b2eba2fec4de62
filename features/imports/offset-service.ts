import type { Executor } from '@/db/database'
import type { ServiceContext } from '@/db/service-context'

import { writeChanges } from './import-repository'
import { collectChanges, LedgerDraft } from './plan/ledger-draft'
import { reconcileOverlaps, type OffsetMemos } from './plan/reconcile-overlaps'
import { readMonthsSnapshot } from './snapshot-repository'

/** Recomputes the offsets of `months` under the stored answers, in the caller's transaction. */
export async function refreshOffsets(
  context: ServiceContext,
  executor: Executor,
  months: string[],
  memos: OffsetMemos,
): Promise<void> {
  const snapshot = await readMonthsSnapshot(executor, months)
  const draft = new LedgerDraft(snapshot, context.getNow().toISOString(), context.createId)
  reconcileOverlaps(draft, new Set(months), new Map(), memos)
  await writeChanges(executor, collectChanges(draft.listChangedEntries()))
}
