/** `npm run dev`: starts the analytics server, then Expo with this command's arguments. */
import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'

import { startAnalyticsServer } from './analytics-server'
import { findLanAddress } from './lan-address'
import { readServerEnvironment } from './server-environment'

/** Loads a sample year into an empty ledger. Every other option goes to Expo. */
const SAMPLE_OPTION = '--sample'

function getApiUrl(listenHost: string | undefined, port: number): string {
  const host = listenHost === '0.0.0.0' ? findLanAddress(networkInterfaces()) : listenHost
  return `http://${host || '127.0.0.1'}:${port}`
}

/** Runs Expo on this terminal, which it needs for the QR code, and returns its exit code. */
async function runExpo(apiUrl: string | undefined): Promise<number> {
  const expoOptions = process.argv.slice(2).filter((option) => option !== SAMPLE_OPTION)
  const expoArguments = [require.resolve('expo/bin/cli'), 'start', ...expoOptions]
  const sampleData = process.argv.includes(SAMPLE_OPTION) ? '1' : undefined
  const expo = spawn(process.execPath, expoArguments, {
    cwd: __dirname,
    env: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_SAMPLE_DATA: sampleData, ...process.env },
    stdio: 'inherit',
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => expo.kill(signal))
  }
  await once(expo, 'exit')
  return expo.exitCode ?? 0
}

async function startDevelopment(): Promise<void> {
  const environment = readServerEnvironment()
  const server = await startAnalyticsServer(environment).catch((error: Error) => {
    console.warn(`The app runs without the analytics server. ${error.message}`)
    return undefined
  })
  const apiUrl = server && getApiUrl(environment.HOST, server.port)
  if (apiUrl) console.log(`Analytics server: ${apiUrl}`)

  process.exitCode = await runExpo(apiUrl)
  await server?.stop()
}

void startDevelopment()
