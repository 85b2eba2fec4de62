export type RefusalCause =
  | 'empty'
  | 'noRows'
  | 'unknownLayout'
  | 'unknownEncoding'
  | 'damaged'
  | 'unclosedQuote'
  | 'passwordProtected'
  | 'tooLarge'
  | 'tooLargeUnpacked'
  | 'tooManyRows'
  | 'repeatedColumn'
  | 'scaledAmounts'
  | 'inaccessible'

export interface FileRefusal {
  fileName: string
  cause: RefusalCause
  /** The row number or column header that the cause refers to. */
  subject: string
}

/** The whole file cannot be read. A single unreadable row is a RowProblem instead. */
export class RefusalError extends Error {
  readonly refusalCause: RefusalCause
  readonly subject: string

  constructor(refusalCause: RefusalCause, subject = '') {
    super(`The file was refused with cause ${refusalCause}`)
    this.refusalCause = refusalCause
    this.subject = subject
  }
}
