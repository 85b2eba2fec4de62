import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { onTestFinished } from 'vitest'

/** The path of a database file, alone in a directory that is removed after the current test. */
export function createTemporaryDatabasePath(): string {
  const directory = mkdtempSync(join(tmpdir(), 'mirisem-test-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  return join(directory, 'mirisem.db')
}
