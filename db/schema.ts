import { customType, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { LANGUAGE_SETTINGS } from '@/lib/language'
import {
  AMOUNT_BASES,
  BUSINESS_TYPES,
  EVIDENCE_TYPES,
  TAX_CATEGORIES,
  TRANSACTION_TYPES,
} from '@/lib/ledger'

/** A sum of amounts can exceed 2^53, and the drivers read INTEGER as a JavaScript number. */
const bigintText = customType<{ data: bigint; driverData: string }>({
  dataType: () => 'text',
  toDriver: String,
  fromDriver: BigInt,
})

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull()

export const counterparties = sqliteTable(
  'counterparties',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    // The three keys are derived from the name by getNameKeys.
    nameKey: text('name_key').notNull().unique(),
    nameJamo: text('name_jamo').notNull(),
    nameInitials: text('name_initials').notNull(),
    lastUsedAt: text('last_used_at').notNull(),
    useCount: integer('use_count').notNull(),
    businessNumber: text('business_number'),
  },
  (table) => [index('counterparties_last_used_at').on(table.lastUsedAt)],
)

export const transactions = sqliteTable(
  'transactions',
  {
    id: text('id').primaryKey(),
    date: text('date').notNull(),
    type: text('type', { enum: TRANSACTION_TYPES }).notNull(),
    supplyAmount: integer('supply_amount').notNull(),
    vatAmount: integer('vat_amount').notNull(),
    totalAmount: integer('total_amount').notNull(),
    enteredBasis: text('entered_basis', { enum: AMOUNT_BASES }).notNull(),
    counterpartyId: text('counterparty_id').references(() => counterparties.id),
    memo: text('memo'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    evidenceType: text('evidence_type', { enum: EVIDENCE_TYPES }).notNull().default('taxInvoice'),
    taxCategory: text('tax_category', { enum: TAX_CATEGORIES }).notNull().default('taxable'),
    isFixedAsset: flag('is_fixed_asset').default(false),
    isCreditNote: flag('is_credit_note').default(false),
  },
  (table) => [
    index('transactions_date').on(table.date),
    index('transactions_counterparty_date').on(table.counterpartyId, table.date),
  ],
)

export const vatPeriods = sqliteTable('vat_periods', {
  id: text('id').primaryKey(),
  year: integer('year').notNull(),
  half: integer('half').$type<1 | 2>().notNull(),
  autoSync: flag('auto_sync'),
  manualSalesSupply: bigintText('manual_sales_supply'),
  manualPurchaseSupply: bigintText('manual_purchase_supply'),
  preliminaryPaid: integer('preliminary_paid').notNull().default(0),
  updatedAt: text('updated_at').notNull(),
})

export const vatReturns = sqliteTable('vat_returns', {
  id: text('id').primaryKey(),
  businessType: text('business_type', { enum: BUSINESS_TYPES }).notNull(),
  claimsCardCredit: flag('claims_card_credit'),
  claimsEFilingCredit: flag('claims_e_filing_credit'),
  otherInputTax: integer('other_input_tax').notNull(),
  otherCredit: integer('other_credit').notNull(),
  isEarlyRefund: flag('is_early_refund'),
})

/** Which rows of imported files a transaction stands for. */
export const importKeys = sqliteTable(
  'import_keys',
  {
    key: text('key').primaryKey(),
    transactionId: text('transaction_id')
      .notNull()
      .references(() => transactions.id, { onDelete: 'cascade' }),
  },
  (table) => [index('import_keys_transaction').on(table.transactionId)],
)

/** What undoes the last import or restore, as JSON chunks in the format of that feature. */
export const undoChunks = sqliteTable('undo_chunks', {
  id: integer('id').primaryKey(),
  operation: text('operation', { enum: ['import', 'restore'] }).notNull(),
  content: text('content').notNull(),
})

/** Holds one row. */
export const settings = sqliteTable('settings', {
  id: integer('id').primaryKey(),
  installId: text('install_id').notNull(),
  language: text('language', { enum: LANGUAGE_SETTINGS }).notNull().default('system'),
  lastBackupAt: text('last_backup_at'),
  /** When the oldest change that is in no backup was made. */
  changedSinceBackupAt: text('changed_since_backup_at'),
  lastSaleEvidence: text('last_sale_evidence', { enum: EVIDENCE_TYPES }),
  analyticsEnabled: flag('analytics_enabled').default(false),
  analyticsQueue: text('analytics_queue', { mode: 'json' }).notNull().default([]),
  analyticsSent: flag('analytics_sent').default(false),
  analyticsErasures: text('analytics_erasures', { mode: 'json' })
    .$type<string[]>()
    .notNull()
    .default([]),
})

export type Counterparty = typeof counterparties.$inferSelect
export type Transaction = typeof transactions.$inferSelect
export type VatPeriod = typeof vatPeriods.$inferSelect
export type VatReturn = typeof vatReturns.$inferSelect
export type ImportKey = typeof importKeys.$inferSelect
export type Settings = typeof settings.$inferSelect
