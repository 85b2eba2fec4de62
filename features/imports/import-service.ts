import type { Executor } from '@/db/database'
import { insertRows } from '@/db/insert-rows'
import { counterparties } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'
import { counterpartySchema } from '@/features/counterparties/counterparty-schema'
import { getMonth } from '@/lib/dates'
import { getNameKeys } from '@/lib/names'

import { listCounterpartiesByIds, updateCounterparties, writeChanges } from './import-repository'
import type { ProgressListener } from './import-repository'
import { getDateRange } from './import-summary'
import { readOffsetMemos } from './offset-service'
import type { CounterpartyDirectory } from './plan/counterparty-directory'
import { collectChanges, LedgerDraft, type DraftEntry } from './plan/ledger-draft'
import { isAnswerKey } from './plan/overlap-answer'
import { planImport, type ImportPlan, type ImportRequest } from './plan/plan-import'
import { readSnapshot } from './snapshot-repository'
import { saveUndoRecord, type ImportSummary, type UndoRecord } from './undo-record'

function listRows({ lists }: ImportRequest) {
  return lists.flatMap((list) => list.rows.concat(list.emptiedRows))
}

/** The dry run: what commitImport would do with the same request. It writes nothing. */
export async function previewImport(
  context: ServiceContext,
  request: ImportRequest,
): Promise<ImportPlan> {
  const { snapshot, memos } = await context.database.read(async (executor) => ({
    snapshot: await readSnapshot(executor, listRows(request)),
    memos: await readOffsetMemos(context, executor),
  }))
  // These ids are never stored, and a real one costs a native call.
  let idCount = 0
  const createDraftId = () => `draft-${(idCount += 1)}`
  return planImport(
    new LedgerDraft(snapshot, context.getNow().toISOString(), createDraftId),
    request,
    memos,
  )
}

function countNewUses(entries: DraftEntry[]): Map<string, number> {
  const useCounts = new Map<string, number>()
  for (const { transaction, stored } of entries) {
    const id = transaction.counterpartyId
    if (id && id !== stored?.transaction.counterpartyId) {
      useCounts.set(id, (useCounts.get(id) ?? 0) + 1)
    }
  }
  return useCounts
}

async function writeCounterparties(
  executor: Executor,
  directory: CounterpartyDirectory,
  useCounts: Map<string, number>,
  lastUsedAt: string,
): Promise<Pick<UndoRecord, 'createdCounterparties' | 'changedCounterparties'>> {
  const storedIds = [...useCounts.keys(), ...directory.numberedIds]
  const changes = (await listCounterpartiesByIds(executor, storedIds)).map((before) => {
    const businessNumber = directory.getById(before.id)?.businessNumber ?? null
    const useCount = before.useCount + (useCounts.get(before.id) ?? 0)
    return { before, after: { ...before, businessNumber, useCount, lastUsedAt } }
  })
  await updateCounterparties(
    executor,
    changes.map(({ after }) => after),
  )

  const created = [...directory.createdIds].map((id) => {
    const { name, businessNumber } = directory.getById(id) ?? {}
    const useCount = useCounts.get(id) ?? 0
    const record = counterpartySchema.parse({ id, name, businessNumber, lastUsedAt, useCount })
    return { ...record, ...getNameKeys(record.name) }
  })
  await insertRows(executor, counterparties, created)

  return {
    createdCounterparties: created.map(({ id, name }) => ({ id, name })),
    changedCounterparties: changes.map(({ before, after }) => ({
      id: before.id,
      addedUseCount: after.useCount - before.useCount,
      addedBusinessNumber: before.businessNumber ? null : after.businessNumber,
      previousLastUsedAt: before.lastUsedAt,
    })),
  }
}

/**
 * Plans the import again and writes it, in one database transaction. An import that changes
 * nothing leaves the previous one to undo.
 */
export function commitImport(
  context: ServiceContext,
  request: ImportRequest,
  onProgress?: ProgressListener,
): Promise<ImportSummary> {
  const importedAt = context.getNow().toISOString()
  const rows = listRows(request)
  const endDate = getDateRange(rows)?.endDate

  return writeLedger(context, async (executor) => {
    const draft = new LedgerDraft(await readSnapshot(executor, rows), importedAt, context.createId)
    const memos = await readOffsetMemos(context, executor)
    const { addedCount, updatedCount, hasChanges } = planImport(draft, request, memos)
    const lastMonth = endDate ? getMonth(endDate) : null
    const summary = { importedAt, addedCount, updatedCount, lastMonth }
    if (!hasChanges) return summary

    const entries = draft.listChangedEntries()
    const changes = collectChanges(entries)
    const counterpartyRecord = await writeCounterparties(
      executor,
      draft.counterparties,
      countNewUses(entries),
      importedAt,
    )
    await writeChanges(executor, changes, onProgress)
    await saveUndoRecord(executor, summary, {
      createdIds: changes.created.map(({ id }) => id),
      changed: entries.flatMap(({ stored, isDeleted }) => (stored && !isDeleted ? [stored] : [])),
      deleted: entries.flatMap(({ stored, isDeleted }) => (stored && isDeleted ? [stored] : [])),
      addedAnswerKeys: changes.addedKeys.map(({ key }) => key).filter(isAnswerKey),
      ...counterpartyRecord,
    })
    return summary
  })
}
