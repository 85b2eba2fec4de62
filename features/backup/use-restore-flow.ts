import { useQueryClient } from '@tanstack/react-query'
import { useRef, useState } from 'react'

import { useToast } from '@/components/ui/toast'
import type { ServiceContext } from '@/db/service-context'
import { refreshQueries, useServiceContext, useStorageErrorToast } from '@/db/use-service'
import { playLightHaptic } from '@/lib/haptics'
import { useI18n } from '@/lib/i18n'
import { yieldToRenderer } from '@/lib/yield-to-renderer'

import type { ProgressListener } from './backup-format'
import { describeProblem, InvalidBackupError } from './backup-problem'

export type RestoreStep<Plan> =
  | { name: 'idle' | 'starting' }
  | { name: 'checking' | 'restoring'; fraction: number }
  | { name: 'confirming'; plan: Plan; respond(isConfirmed: boolean): void }

interface RestoreFlowOptions<Plan> {
  /** Returns null when there is nothing to confirm. */
  preparePlan(context: ServiceContext, onProgress: ProgressListener): Promise<Plan | null>
  applyPlan(context: ServiceContext, plan: Plan, onProgress: ProgressListener): Promise<void>
  successMessage: string
  failureMessage: string
}

/**
 * Checks, asks and then replaces the ledger: the steps of both a restore and its undo.
 * It is not a mutation, whose cached result would keep the whole backup in memory.
 */
export function useRestoreFlow<Plan>(options: RestoreFlowOptions<Plan>) {
  const labels = useI18n().messages.backup
  const context = useServiceContext()
  const queryClient = useQueryClient()
  const showToast = useToast()
  const showStorageError = useStorageErrorToast()
  const [step, setStep] = useState<RestoreStep<Plan>>({ name: 'idle' })
  const isRunning = useRef(false)

  async function runSteps() {
    const plan = await options.preparePlan(context, (fraction) => {
      setStep({ name: 'checking', fraction })
      return yieldToRenderer()
    })
    if (plan === null) return

    const isConfirmed = await new Promise<boolean>((respond) =>
      setStep({ name: 'confirming', plan, respond }),
    )
    if (!isConfirmed) return

    // No timer here: the screen paints while SQLite works on its own thread, and Android pauses
    // timers in the background, which would hold the transaction open.
    setStep({ name: 'restoring', fraction: 0 })
    await options.applyPlan(context, plan, (fraction) => setStep({ name: 'restoring', fraction }))
    await refreshQueries(queryClient)
    playLightHaptic()
    showToast({ message: options.successMessage })
  }

  function showFailure(error: unknown) {
    if (!(error instanceof InvalidBackupError)) {
      showStorageError(error, options.failureMessage)
      return
    }
    const detail = describeProblem(error.problem, labels)
    showToast({ isError: true, message: labels.invalidBackup, detail })
  }

  async function start() {
    if (isRunning.current) return
    isRunning.current = true
    setStep({ name: 'starting' })
    await runSteps().catch(showFailure)
    setStep({ name: 'idle' })
    isRunning.current = false
  }

  return { step, start }
}
