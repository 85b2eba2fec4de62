import { messagesByLanguage } from '@/lib/messages'

/** The lines of 별지 제21호 that the app fills, in form order. `net` is the line marked ㉰. */
export const LINE_SECTIONS = {
  sales: ['1', '3', '4', '5', '6', '9'],
  purchases: ['10', '12', '15', '16', '17', '18'],
  settlement: ['net', '19', '20', '21', '23', '24', '30'],
} as const

export type LineSection = keyof typeof LINE_SECTIONS
export type LineId = (typeof LINE_SECTIONS)[LineSection][number]

export interface ReturnLine {
  /** The supply amount. Null on a line that has only a tax cell. */
  amount: bigint | null
  tax: bigint
}

const TOTAL_LINES: readonly LineId[] = ['9', '16', '18', 'net', '21', '30']

export function isTotalLine(lineId: LineId): boolean {
  return TOTAL_LINES.includes(lineId)
}

/** `(15)`, as Hometax prints it. */
export function formatLineNumber(lineId: LineId): string {
  return lineId === 'net' ? '㉰' : `(${lineId})`
}

/** The label on the form, which exists only in Korean. */
export function getFormLabel(lineId: LineId): string {
  return messagesByLanguage.ko.filing.lines[lineId]
}
