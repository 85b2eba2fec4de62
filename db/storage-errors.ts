const DISK_FULL_PATTERN = /database or disk is full|SQLITE_FULL|ENOSPC|no space|enough space/i

/** Reads the innermost cause, because Drizzle's own message holds the user's bound values. */
export function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false
  if ('cause' in error && error.cause) return isDiskFullError(error.cause)
  return 'message' in error && DISK_FULL_PATTERN.test(String(error.message))
}
