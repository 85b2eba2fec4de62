import type { Executor } from '@/db/database'
import type { Settings } from '@/db/schema'
import type { ServiceContext } from '@/db/service-context'
import { getSettings, updateSettings } from '@/features/settings/settings-repository'
import type { UsageEvent } from '@/platform/analytics-sink'

export const MAX_QUEUE_LENGTH = 200
/** The server's limit. */
export const MAX_BATCH_SIZE = 100

export type EventName = UsageEvent['name']
export type EventProps<Name extends EventName> = Extract<UsageEvent, { name: Name }>['props']

export interface QueuedBatch {
  installId: string
  events: UsageEvent[]
}

/** Only enqueueEvent adds to the column. */
export function getQueuedEvents(settings: Settings): UsageEvent[] {
  return settings.analyticsQueue as UsageEvent[]
}

/** Does nothing while the switch is off. A full queue drops its oldest event. */
export function enqueueEvent<Name extends EventName>(
  context: ServiceContext,
  name: Name,
  props: EventProps<Name>,
): Promise<void> {
  const event = { id: context.createId(), name, props, occurredAt: context.getNow().toISOString() }
  return context.database.write(async (executor) => {
    const settings = await getSettings(executor)
    if (!settings.analyticsEnabled) return
    const analyticsQueue = [...getQueuedEvents(settings), event].slice(-MAX_QUEUE_LENGTH)
    await updateSettings(executor, { analyticsQueue })
  })
}

/**
 * Removes the oldest events from the queue. The install counts as having sent them from this
 * moment, because a request that fails on the device may still have reached the server.
 */
export function dequeueBatch(context: ServiceContext): Promise<QueuedBatch | null> {
  return context.database.write(async (executor) => {
    const settings = await getSettings(executor)
    const queue = getQueuedEvents(settings)
    if (queue.length === 0) return null

    await updateSettings(executor, {
      analyticsQueue: queue.slice(MAX_BATCH_SIZE),
      analyticsSent: true,
    })
    return { installId: settings.installId, events: queue.slice(0, MAX_BATCH_SIZE) }
  })
}

/** A new install id keeps a delayed erasure of the old one from deleting later events. */
async function rotateInstallId(context: ServiceContext, executor: Executor): Promise<void> {
  const { installId, analyticsSent, analyticsErasures } = await getSettings(executor)
  await updateSettings(executor, {
    installId: context.createId(),
    analyticsQueue: [],
    analyticsSent: false,
    analyticsErasures: analyticsSent ? [...analyticsErasures, installId] : analyticsErasures,
  })
}

/** Clears the queue, issues a new install id and, if the old one sent events, queues its erasure. */
export function resetAnalytics(context: ServiceContext): Promise<void> {
  return context.database.write((executor) => rotateInstallId(context, executor))
}

/** Turning the switch off also does what resetAnalytics does. Returns the updated settings. */
export function setAnalyticsEnabled(
  context: ServiceContext,
  analyticsEnabled: boolean,
): Promise<Settings> {
  return context.database.write(async (executor) => {
    await updateSettings(executor, { analyticsEnabled })
    if (!analyticsEnabled) await rotateInstallId(context, executor)
    return getSettings(executor)
  })
}

export function completeErasure(context: ServiceContext, installId: string): Promise<void> {
  return context.database.write(async (executor) => {
    const { analyticsErasures } = await getSettings(executor)
    await updateSettings(executor, {
      analyticsErasures: analyticsErasures.filter((pendingId) => pendingId !== installId),
    })
  })
}
