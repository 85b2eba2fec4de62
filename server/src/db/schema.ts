import { index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core'

export const events = pgTable(
  'events',
  {
    id: uuid('id').primaryKey(),
    installId: uuid('install_id').notNull(),
    appVersion: text('app_version').notNull(),
    platform: text('platform').notNull(),
    name: text('name').notNull(),
    props: jsonb('props').notNull(),
    occurredAt: timestamp('occurred_at', { withTimezone: true }).notNull(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    index('events_install_id_index').on(table.installId),
    index('events_received_at_index').on(table.receivedAt),
  ],
)
