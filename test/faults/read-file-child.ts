/** Reads a file as a picked one, and prints the outcome. Arguments: `backup` or `spreadsheet`, path. */

import { readFileSync, statSync } from 'node:fs'

import { InvalidBackupError } from '@/features/backup/backup-problem'
import { prepareRestore } from '@/features/backup/restore-service'
import { readFiles } from '@/features/imports/read-files'
import { readBackupText, type PickedFile } from '@/platform/files'
import { createFakeFiles } from '@/test/fake-files'
import { createTestContext } from '@/test/test-context'

export interface ReadOutcome {
  refusalCause: string | undefined
  peakResidentMegabytes: number
}

async function findBackupRefusal(file: PickedFile): Promise<string | undefined> {
  const store = { ...createFakeFiles().backupStore, pick: () => readBackupText(file) }
  try {
    await prepareRestore(await createTestContext(), store)
  } catch (error) {
    if (error instanceof InvalidBackupError) return error.problem.cause
    throw error
  }
}

async function readFile(kind: string, path: string): Promise<ReadOutcome> {
  const file = {
    name: path,
    byteCount: statSync(path).size,
    readBytes: async () => readFileSync(path),
  }
  const refusalCause =
    kind === 'backup' ? await findBackupRefusal(file) : (await readFiles([file])).refusals[0]?.cause
  return { refusalCause, peakResidentMegabytes: process.resourceUsage().maxRSS / 1024 }
}

const [kind = '', path = ''] = process.argv.slice(2)
void readFile(kind, path).then((outcome) => console.log(JSON.stringify(outcome)))
