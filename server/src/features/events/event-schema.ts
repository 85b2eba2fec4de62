import { z } from 'zod'

const MAX_BATCH_SIZE = 100

const screenSchema = z
  .enum([
    'calculator',
    'calendar',
    'payment',
    'settings',
    'worksheet',
    'import',
    'search',
    'counterparties',
  ])
  .meta({ id: 'Screen' })

// ISO 8601 has a year 0, which PostgreSQL rejects.
const occurredAtSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= '1970', 'must not be before 1970')
  .meta({ description: 'Device time in UTC, with milliseconds; not before 1970' })

function defineEvent<Name extends string, Props extends z.ZodRawShape>(name: Name, props: Props) {
  return z.strictObject({
    id: z.uuid(),
    name: z.literal(name),
    props: z.strictObject(props),
    occurredAt: occurredAtSchema,
  })
}

/** The closed list of events. A property is an enum or a boolean, never free text or a number. */
const eventSchema = z
  .discriminatedUnion('name', [
    defineEvent('app_opened', {}),
    defineEvent('screen_viewed', { screen: screenSchema }),
    defineEvent('calculator_copied', { basis: z.enum(['supply', 'total']) }),
    defineEvent('transaction_saved', { mode: z.enum(['create', 'edit']) }),
    defineEvent('transaction_deleted', {}),
    defineEvent('period_saved', { autoSync: z.boolean() }),
    defineEvent('worksheet_exported', {}),
    defineEvent('import_completed', {}),
    defineEvent('backup_exported', {}),
    defineEvent('backup_restored', {}),
  ])
  .meta({ id: 'UsageEvent' })

export const eventBatchSchema = z
  .strictObject({
    installId: z.uuid(),
    appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
    platform: z.enum(['ios', 'android', 'web']),
    events: z.array(eventSchema).min(1).max(MAX_BATCH_SIZE),
  })
  .meta({ id: 'EventBatch' })

export const installParamsSchema = z.object({ installId: z.uuid() })

export const batchReceiptSchema = z
  .object({
    storedCount: z.int().min(0).meta({ description: 'Events whose id was not stored before' }),
  })
  .meta({ id: 'BatchReceipt' })

export type UsageEvent = z.infer<typeof eventSchema>
export type EventBatch = z.infer<typeof eventBatchSchema>
export type BatchReceipt = z.infer<typeof batchReceiptSchema>
