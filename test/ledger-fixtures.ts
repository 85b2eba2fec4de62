import { counterparties, transactions } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { TAX_DETAIL_DEFAULTS } from '@/features/transactions/transaction-schema'
import { saveTransaction, type TransactionInput } from '@/features/transactions/transaction-service'
import { hasVat } from '@/lib/ledger'
import { calculateAmounts, calculateAmountsWithVat } from '@/lib/vat'

export type TransactionFields = Partial<Omit<TransactionInput, 'totalAmount'>>

/** Saves a sale of 100,000 on 2026-12-15, with the VAT at 10%, unless `fields` say otherwise. */
export function saveFields(context: ServiceContext, fields: TransactionFields = {}) {
  const { supplyAmount = 100_000, taxCategory = 'taxable' } = fields
  const usualVat = hasVat(taxCategory) ? calculateAmounts(supplyAmount, 'supply').vatAmount : 0
  return saveTransaction(context, {
    id: context.createId(),
    date: '2026-12-15',
    type: 'sale',
    enteredBasis: 'supply',
    counterpartyName: null,
    memo: null,
    ...TAX_DETAIL_DEFAULTS,
    ...fields,
    ...calculateAmountsWithVat(supplyAmount, 'supply', fields.vatAmount ?? usualVat),
  })
}

/** Like saveFields, and returns only the transaction. */
export async function addTransaction(context: ServiceContext, fields?: TransactionFields) {
  return (await saveFields(context, fields)).transaction
}

export function readAllTransactions({ database }: ServiceContext) {
  return database.read(async (executor) =>
    executor.select().from(transactions).orderBy(transactions.date, transactions.id),
  )
}

export function readAllCounterparties({ database }: ServiceContext) {
  return database.read(async (executor) =>
    executor.select().from(counterparties).orderBy(counterparties.name),
  )
}
