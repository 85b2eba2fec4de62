/** Part of `npm run check`: fails when db/schema.ts has a change that no migration holds. */

import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from 'drizzle-kit/api'

import * as schema from '@/db/schema'

const SNAPSHOT_DIRECTORY = path.join(__dirname, '../db/migrations/meta')

async function verifyMigrations(): Promise<void> {
  const snapshotNames = readdirSync(SNAPSHOT_DIRECTORY).filter((name) =>
    name.endsWith('_snapshot.json'),
  )
  const latestPath = path.join(SNAPSHOT_DIRECTORY, snapshotNames.sort().at(-1) ?? '')
  const statements = await generateSQLiteMigration(
    JSON.parse(readFileSync(latestPath, 'utf8')),
    await generateSQLiteDrizzleJson(schema),
  )
  if (statements.length > 0) {
    throw new Error(`The migrations are stale; run npm run db:generate.\n${statements.join('\n')}`)
  }
}

void verifyMigrations()
