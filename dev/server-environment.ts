import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parseEnv } from 'node:util'

/** Returns the settings of dev/server.env, overridden by the environment of this process. */
export function readServerEnvironment(): NodeJS.ProcessEnv {
  const developmentSettings = parseEnv(readFileSync(path.join(__dirname, 'server.env'), 'utf8'))
  return { ...developmentSettings, ...process.env }
}
