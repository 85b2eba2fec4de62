import { describeError } from '../src/describe-error.ts'
import { createTemporaryDatabase } from './temporary-database.ts'

/** Ends the run with one line, instead of one failure for each test, if PostgreSQL is unusable. */
export async function setup(): Promise<void> {
  try {
    const database = await createTemporaryDatabase()
    await database.drop()
  } catch (error) {
    console.error(describeError(error))
    process.exit(1)
  }
}
