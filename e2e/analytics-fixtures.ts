import { execFile, spawn } from 'node:child_process'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { promisify } from 'node:util'

import type { TemporaryDatabase } from '../server/test/temporary-database.ts'
import { test as base } from './fixtures'

const EXPORT_TIMEOUT_MS = 600_000

interface WorkerFixtures {
  serverDatabase: TemporaryDatabase
  apiUrl: string
  /** An export of the preview with EXPO_PUBLIC_API_URL, which is inlined at build time. */
  exportDirectory: string
  previewUrl: string
}

async function exportPreview(apiUrl: string, outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: path.join(__dirname, '../dev'), env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl } },
  )
}

/** Serves `directory` on a free loopback port. */
async function serveDirectory(directory: string) {
  const child = spawn(
    'serve',
    [
      directory,
      '--single',
      '--no-clipboard',
      '--no-request-logging',
      '--listen',
      'tcp://127.0.0.1:0',
    ],
    {
      env: { ...process.env, NO_UPDATE_CHECK: '1' },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  )
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/[\w.]+:\d+/.exec(line)?.[0]
    if (url) return { url, stop: () => child.kill() }
  }
  throw new Error(`serve exited without listening for directory ${directory}`)
}

/** A page on a preview that posts to the real server, which writes to a temporary database. */
export const test = base.extend<object, WorkerFixtures>({
  serverDatabase: [
    async ({}, runTests) => {
      // The server's helpers are ES modules, and this file is loaded as CommonJS.
      const { createTemporaryDatabase } = await import('../server/test/temporary-database.ts')
      const database = await createTemporaryDatabase()
      await runTests(database)
      await database.drop()
    },
    { scope: 'worker' },
  ],

  apiUrl: [
    async ({ serverDatabase }, runTests) => {
      const { spawnServer } = await import('../server/test/server-process.ts')
      const server = await spawnServer({ DATABASE_URL: serverDatabase.url, CORS_ORIGIN: '*' })
      await runTests(server.url)
      await server.stop()
    },
    { scope: 'worker' },
  ],

  exportDirectory: [
    async ({ apiUrl }, runTests) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'mirisem-preview-'))
      await exportPreview(apiUrl, directory)
      await runTests(directory)
      await rm(directory, { recursive: true })
    },
    { scope: 'worker', timeout: EXPORT_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({ exportDirectory }, runTests) => {
      const server = await serveDirectory(exportDirectory)
      await runTests(server.url)
      server.stop()
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewUrl }, runTest) => runTest(previewUrl),
})
