import type { Counterparty } from '@/db/schema'
import { formatBusinessNumber } from '@/lib/business-number'
import { MAX_NAME_LENGTH } from '@/lib/ledger'
import { getNameKey } from '@/lib/names'

import type { ImportRow } from '../import-row'
import { shortenText } from '../layouts/convert-entry'

export type CounterpartyIdentity = Pick<Counterparty, 'id' | 'name' | 'nameKey' | 'businessNumber'>
type RowParty = Pick<ImportRow, 'counterpartyName' | 'businessNumber'>

const LEGAL_FORM = /\((주|유|사|재|합)\)|주식회사|유한회사/g

/** People type 한빛상사 for what Hometax calls (주)한빛상사. */
function stripLegalForm(nameKey: string): string {
  return nameKey.replace(LEGAL_FORM, '')
}

/** The stored counterparties, and those that an import adds or gives a business number. */
export class CounterpartyDirectory {
  readonly createdIds = new Set<string>()
  readonly numberedIds = new Set<string>()
  private readonly byId = new Map<string, CounterpartyIdentity>()
  private readonly byNameKey = new Map<string, CounterpartyIdentity>()
  private readonly byNumber = new Map<string, CounterpartyIdentity>()
  private readonly createId: () => string

  constructor(stored: CounterpartyIdentity[], createId: () => string) {
    this.createId = createId
    stored.forEach((counterparty) => this.register(counterparty))
  }

  getById(id: string | null): CounterpartyIdentity | undefined {
    return id === null ? undefined : this.byId.get(id)
  }

  /** How a row's counterparty relates to the one with this id. */
  compareParty(row: RowParty, id: string | null): 'agree' | 'conflict' | 'unknown' {
    const stored = this.getById(id)
    if (!stored) return 'unknown'
    if (row.businessNumber && stored.businessNumber) {
      return row.businessNumber === stored.businessNumber ? 'agree' : 'conflict'
    }
    const rowName = stripLegalForm(getNameKey(row.counterpartyName ?? ''))
    return rowName === stripLegalForm(stored.nameKey) ? 'agree' : 'unknown'
  }

  /** Finds the counterparty by number, then by name, or creates it. Two numbers never share one. */
  resolveId({ counterpartyName, businessNumber }: RowParty): string | null {
    const numbered = businessNumber ? this.byNumber.get(businessNumber) : undefined
    if (numbered) return numbered.id
    const name = counterpartyName ?? (businessNumber && formatBusinessNumber(businessNumber))
    if (!name) return null

    const named = this.byNameKey.get(getNameKey(name))
    if (!named) return this.create(name, businessNumber)
    if (!businessNumber) return named.id
    if (named.businessNumber) {
      return this.create(this.getUniqueName(name, businessNumber), businessNumber)
    }
    this.register({ ...named, businessNumber })
    this.numberedIds.add(named.id)
    return named.id
  }

  private getUniqueName(name: string, businessNumber: string): string {
    for (let attempt = 1; ; attempt += 1) {
      const suffix = ` (${formatBusinessNumber(businessNumber)})${attempt > 1 ? attempt : ''}`
      const uniqueName = shortenText(name, MAX_NAME_LENGTH - suffix.length) + suffix
      if (!this.byNameKey.has(getNameKey(uniqueName))) return uniqueName
    }
  }

  private create(name: string, businessNumber: string | null): string {
    const id = this.createId()
    this.register({ id, name, nameKey: getNameKey(name), businessNumber })
    this.createdIds.add(id)
    return id
  }

  private register(counterparty: CounterpartyIdentity): void {
    this.byId.set(counterparty.id, counterparty)
    this.byNameKey.set(counterparty.nameKey, counterparty)
    if (counterparty.businessNumber) this.byNumber.set(counterparty.businessNumber, counterparty)
  }
}
