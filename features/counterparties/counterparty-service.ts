import type { Executor } from '@/db/database'
import type { Counterparty } from '@/db/schema'
import { writeLedger, type ServiceContext } from '@/db/service-context'
import { BUSINESS_NUMBER_PATTERN, hasValidCheckDigit } from '@/lib/business-number'
import type { Messages } from '@/lib/messages'
import { getNameKeys } from '@/lib/names'

import {
  findCounterparty,
  findCounterpartyByName,
  findCounterpartyByNumber,
  listCounterpartyPage,
  replaceCounterparty,
  updateCounterparty,
  type CounterpartyFilter,
} from './counterparty-repository'
import { counterpartySchema } from './counterparty-schema'

export const COUNTERPARTY_PAGE_SIZE = 50

type ErrorCode = keyof Messages['counterparties']['errors']

/** The two fields as the user typed them. */
export interface CounterpartyEdit {
  id: string
  name: string
  businessNumber: string
}

export class InvalidCounterpartyError extends Error {
  constructor(readonly codes: { name?: ErrorCode; businessNumber?: ErrorCode }) {
    super(`Invalid counterparty fields: ${JSON.stringify(codes)}`)
  }
}

export function readCounterparty(
  context: ServiceContext,
  id: string,
): Promise<Counterparty | null> {
  return context.database.read(async (executor) => (await findCounterparty(executor, id)) ?? null)
}

export function readCounterpartyPage(
  context: ServiceContext,
  filter: CounterpartyFilter,
  afterNameKey: string,
): Promise<Counterparty[]> {
  return context.database.read((executor) =>
    listCounterpartyPage(executor, filter, { afterNameKey, limit: COUNTERPARTY_PAGE_SIZE }),
  )
}

async function getCounterparty(executor: Executor, id: string): Promise<Counterparty> {
  const counterparty = await findCounterparty(executor, id)
  if (!counterparty) throw new Error(`id must name a counterparty, received ${id}`)
  return counterparty
}

async function validateName(executor: Executor, id: string, name: string) {
  if (name === '') return 'nameRequired'
  if (!counterpartySchema.shape.name.safeParse(name).success) return 'nameTooLong'
  const owner = await findCounterpartyByName(executor, name)
  return owner && owner.id !== id ? 'nameTaken' : undefined
}

/** A number that came from a file is kept as it is, so only a changed one is checked. */
async function validateNumber(executor: Executor, stored: Counterparty, digits: string | null) {
  if (digits === null || digits === stored.businessNumber) return undefined
  if (!BUSINESS_NUMBER_PATTERN.test(digits)) return 'numberIncomplete'
  if (!hasValidCheckDigit(digits)) return 'numberInvalid'
  return (await findCounterpartyByNumber(executor, digits)) ? 'numberTaken' : undefined
}

/** @throws InvalidCounterpartyError with a code for each refused field */
export function editCounterparty(context: ServiceContext, edit: CounterpartyEdit): Promise<void> {
  const name = edit.name.trim()
  const businessNumber = edit.businessNumber.normalize('NFKC').replace(/[\s-]/g, '') || null

  return writeLedger(context, async (executor) => {
    const stored = await getCounterparty(executor, edit.id)
    const codes = {
      name: await validateName(executor, edit.id, name),
      businessNumber: await validateNumber(executor, stored, businessNumber),
    } as const
    if (codes.name || codes.businessNumber) throw new InvalidCounterpartyError(codes)
    await updateCounterparty(executor, edit.id, { name, ...getNameKeys(name), businessNumber })
  })
}

/** Two different business numbers are two businesses. */
export function canMerge(source: Counterparty, target: Counterparty): boolean {
  const numbers = [source.businessNumber, target.businessNumber]
  return source.id !== target.id && (numbers.includes(null) || numbers[0] === numbers[1])
}

/** The target keeps its name, and takes the source's transactions and business number. */
export function mergeCounterparties(
  context: ServiceContext,
  { sourceId, targetId }: { sourceId: string; targetId: string },
): Promise<void> {
  return writeLedger(context, async (executor) => {
    const source = await getCounterparty(executor, sourceId)
    const target = await getCounterparty(executor, targetId)
    if (!canMerge(source, target)) {
      throw new Error(`sourceId ${sourceId} and targetId ${targetId} cannot be merged`)
    }
    await replaceCounterparty(executor, sourceId, targetId)
    await updateCounterparty(executor, targetId, {
      businessNumber: target.businessNumber ?? source.businessNumber,
      useCount: target.useCount + source.useCount,
      lastUsedAt: source.lastUsedAt > target.lastUsedAt ? source.lastUsedAt : target.lastUsedAt,
    })
  })
}
