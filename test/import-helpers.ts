import { counterparties, importKeys, transactions } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { DEFAULT_LIST_OPTIONS, type ListOptions } from '@/features/imports/import-row'
import { commitImport, previewImport } from '@/features/imports/import-service'
import { readList } from '@/features/imports/layouts/read-list'
import {
  NO_ANSWERS,
  type ImportAnswers,
  type ImportRequest,
} from '@/features/imports/plan/plan-import'
import { readFiles } from '@/features/imports/read-files'
import { undoLastImport } from '@/features/imports/undo-import-service'
import type { PickedFile } from '@/platform/files'

import type { NamedBytes } from './fake-files'

export type ImportChoices = Partial<ImportAnswers> & { options?: Partial<ListOptions> }

export function toPickedFile({ name, bytes }: NamedBytes): PickedFile {
  return { name, byteCount: bytes.length, readBytes: async () => bytes }
}

/** What the screen builds from picked files. A refused file throws. */
export async function createImportRequest(
  files: NamedBytes[],
  { options, ...answers }: ImportChoices = {},
): Promise<ImportRequest> {
  const { sources, refusals } = await readFiles(files.map(toPickedFile))
  if (refusals.length > 0) throw new Error(`Files were refused: ${JSON.stringify(refusals)}`)
  const lists = sources.map(({ table }) => readList(table, { ...DEFAULT_LIST_OPTIONS, ...options }))
  return { lists, answers: { ...NO_ANSWERS, ...answers } }
}

export async function readFirstList(file: NamedBytes, options?: Partial<ListOptions>) {
  const [list] = (await createImportRequest([file], { options })).lists
  if (!list) throw new Error(`${file.name} must hold a list`)
  return list
}

export async function previewFiles(
  context: ServiceContext,
  files: NamedBytes[],
  choices?: ImportChoices,
) {
  return previewImport(context, await createImportRequest(files, choices))
}

export async function importFiles(
  context: ServiceContext,
  files: NamedBytes[],
  choices?: ImportChoices,
) {
  return commitImport(context, await createImportRequest(files, choices))
}

/** Imports the files with one answer to every doubtful row. */
export async function importAnswering(
  context: ServiceContext,
  files: NamedBytes[],
  isAccepted: boolean,
) {
  const { reviews } = await previewFiles(context, files)
  return importFiles(context, files, {
    reviews: new Map(reviews.map(({ key }) => [key, isAccepted])),
  })
}

export function undoImport(context: ServiceContext) {
  return undoLastImport(context)
}

/** Everything that an import can change, in a fixed order. */
export function readImportedTables({ database }: ServiceContext) {
  return database.read(async (executor) => ({
    transactions: await executor.select().from(transactions).orderBy(transactions.id),
    counterparties: await executor.select().from(counterparties).orderBy(counterparties.id),
    importKeys: await executor.select().from(importKeys).orderBy(importKeys.key),
  }))
}
