import { spawn } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { createInterface } from 'node:readline'

const SERVER_DIRECTORY = path.join(__dirname, '../server')
const PINO_WARN_LEVEL = 40

interface LogEntry {
  level: number
  msg: string
  port?: number
}

export interface AnalyticsServer {
  port: number
  stop(): Promise<void>
}

/**
 * Runs the server from source with `environment`, and prints its warnings and errors. If it
 * cannot start, rejects with one line that says what to do.
 */
export function startAnalyticsServer(environment: NodeJS.ProcessEnv): Promise<AnalyticsServer> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    return Promise.reject(new Error('Its packages are missing. Run `npm ci --prefix server`.'))
  }

  const child = spawn(process.execPath, ['src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    // The port is read from a log entry at the info level.
    env: { ...environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const closed = new Promise<void>((resolve) => child.on('close', () => resolve()))
  process.on('exit', () => child.kill())

  async function stop(): Promise<void> {
    child.kill()
    await closed
  }

  return new Promise((resolve, reject) => {
    let isListening = false
    let lastMessage = 'It failed to load'

    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line) as LogEntry
      lastMessage = entry.msg
      if (entry.port) {
        isListening = true
        resolve({ port: entry.port, stop })
      } else if (isListening && entry.level >= PINO_WARN_LEVEL) {
        console.error(line)
      }
    })
    child.on('close', () => reject(new Error(`${lastMessage}. ${getRemedy(lastMessage)}`)))
  })
}

function getRemedy(failureMessage: string): string {
  if (failureMessage.includes('DATABASE_URL')) {
    return 'Start PostgreSQL and run dev/create-database.sql, or set DATABASE_URL.'
  }
  if (failureMessage.includes('EADDRINUSE')) return 'Set PORT to a free port.'
  return 'See docs/server.md.'
}
