import { useRef, useState } from 'react'

import { useToast } from '@/components/ui/toast'
import { useI18n } from '@/lib/i18n'
import { yieldToRenderer } from '@/lib/yield-to-renderer'
import { usePlatformServices } from '@/platform/platform-services'

import { readFiles, type ReadFiles } from './read-files'

/** Picks files and reads them. A cancelled pick does nothing. */
export function useFilePicker(onRead: (files: ReadFiles) => void) {
  const labels = useI18n().messages.imports
  const { spreadsheetStore } = usePlatformServices()
  const showToast = useToast()
  const [progress, setProgress] = useState<number | null>(null)
  const isRunning = useRef(false)

  function showProgress(fraction: number) {
    setProgress(fraction)
    return yieldToRenderer()
  }

  async function pickFiles() {
    if (isRunning.current) return
    isRunning.current = true
    try {
      const files = await spreadsheetStore.pick()
      if (files.length > 0) onRead(await readFiles(files, showProgress))
    } catch {
      showToast({ isError: true, message: labels.pickFailed, detail: labels.pickFailedDetail })
    }
    setProgress(null)
    isRunning.current = false
  }

  return { progress, pickFiles }
}
