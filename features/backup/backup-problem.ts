import type { Messages } from '@/lib/messages'
import { formatNumber } from '@/lib/won'

import type { BackupList } from './backup-format'

type BackupMessages = Messages['backup']

const MAX_EXCERPT_LENGTH = 40

export interface FileProblem {
  cause: keyof BackupMessages['fileProblems']
}

export interface FieldProblem {
  cause: keyof BackupMessages['fieldProblems']
  field: string
  value?: unknown
  /** Absent for a top-level field. */
  record?: { list: BackupList; index: number }
}

export type BackupProblem = FileProblem | FieldProblem

/** The message leaves out the value, which may be the user's data. */
export class InvalidBackupError extends Error {
  readonly problem: BackupProblem

  constructor(problem: BackupProblem) {
    super(`The backup is invalid: ${problem.cause}`)
    this.problem = problem
  }
}

function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text
}

function formatValue(value: unknown): string {
  if (Array.isArray(value)) return '[…]'
  if (typeof value === 'object' && value !== null) return '{…}'
  return typeof value === 'string' ? `“${truncateText(value)}”` : String(value)
}

/** The second line of a refusal: the record, counted from 1, and the cause. */
export function describeProblem(problem: BackupProblem, messages: BackupMessages): string {
  if (!('field' in problem)) return messages.fileProblems[problem.cause]

  const { cause, field, value, record } = problem
  const description = messages.fieldProblems[cause](truncateText(field), formatValue(value))
  if (!record) return description
  return `${messages.recordNames[record.list](formatNumber(record.index + 1))}: ${description}`
}
