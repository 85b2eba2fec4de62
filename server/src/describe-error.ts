import { DrizzleQueryError } from 'drizzle-orm'

/** Returns a one-line description of `error` that is safe to log. */
export function describeError(error: unknown): string {
  // Drizzle's own message contains the bound values, including install ids.
  if (error instanceof DrizzleQueryError) return describeError(error.cause)
  // A host name with several addresses fails with one error for each, and no message.
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ')
  return error instanceof Error ? error.message : String(error)
}
