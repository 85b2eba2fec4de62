import { pino } from 'pino'

import { parseConfig } from './config.ts'
import { describeError } from './describe-error.ts'
import { startServer } from './server.ts'

const logger = pino()

function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve)
    process.on('SIGTERM', resolve)
  })
}

try {
  const config = parseConfig(process.env)
  logger.level = config.LOG_LEVEL
  const server = await startServer(config, logger)
  const shutdownSignal = waitForShutdownSignal()
  logger.info({ port: server.port }, 'server listening')

  logger.info({ signal: await shutdownSignal }, 'server stopping')
  await server.stop()
  logger.info('server stopped')
} catch (error) {
  logger.fatal(describeError(error))
  process.exitCode = 1
}
