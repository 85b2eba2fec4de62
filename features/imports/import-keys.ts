/**
 * The formats of the rows in `import_keys`. Backups hold these keys, so changing a format makes
 * files that were already imported count as new.
 */

import type { ListKind } from './import-row'

/** Keys that record something about a transaction, and stand for no row of a file. */
type MarkerKind =
  /** The user typed it before a file's row was matched to it. */
  | 'typed'
  /** The list that it came from marked it 불공제. */
  | 'nonDeductible'
  /** The user marked it 불공제 too, so an invoice does not make it deductible. */
  | 'userNonDeductible'
  /** It subtracts card or cash-receipt sales that other entries already include. */
  | 'offset'
  /** It carries the user's answer about such an overlap. */
  | 'answer'

export type KeyKind = ListKind | MarkerKind

const SEPARATOR = ':'

export function buildKey(kind: KeyKind, ...parts: (string | number)[]): string {
  return kind + SEPARATOR + parts.join(SEPARATOR)
}

export function splitKey(key: string): string[] {
  return key.split(SEPARATOR)
}

export function hasKeyOfKind(keys: readonly string[], kind: KeyKind): boolean {
  return keys.some((key) => key.startsWith(kind + SEPARATOR))
}

export function isOffset(keys: readonly string[]): boolean {
  return hasKeyOfKind(keys, 'offset')
}

/** 32-bit FNV-1a. It keeps names and memos out of the keys, and the keys short. */
export function hashText(text: string): string {
  let hash = 0x811c9dc5
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193)
  }
  return (hash >>> 0).toString(36)
}
