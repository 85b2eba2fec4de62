import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'

const MAIN_PATH = fileURLToPath(new URL('../src/main.ts', import.meta.url))

export interface ServerProcess {
  url: string
  /** Sends SIGTERM and resolves with the exit code. */
  stop(): Promise<number | null>
}

/** Runs the server as a child process on loopback. Rejects with its last log line if it exits. */
export function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { NODE_ENV: 'production', HOST: '127.0.0.1', PORT: '0', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  const closed = once(child, 'close')

  async function stop() {
    child.kill('SIGTERM')
    await closed
    return child.exitCode
  }

  return new Promise((resolve, reject) => {
    let lastMessage = ''
    createInterface({ input: child.stdout }).on('line', (line) => {
      const entry = JSON.parse(line) as { msg: string; port?: number }
      lastMessage = entry.msg
      if (entry.port) resolve({ url: `http://127.0.0.1:${entry.port}`, stop })
    })
    closed.then(() => reject(new Error(`exit code ${child.exitCode}: ${lastMessage}`)), reject)
  })
}
