/** How counterparty names are compared and searched. */

import { disassemble, getChoseong } from 'es-hangul'

const SYLLABLES = /[가-힣]+/g
const SYLLABLE_OR_VOWEL = /[가-힣ㅏ-ㅣ]/
const ALL_BUT_LONE_JAMO = /[^ㄱ-ㅣ]+/g

export interface NameKeys {
  /** Names with the same key are one counterparty. */
  nameKey: string
  /** Syllables spelled out, so that a syllable still being composed matches: ㅎㅏㄴㅂㅣㅊ. */
  nameJamo: string
  /** Syllables reduced to their initial consonants: ㅎㅂ. */
  nameInitials: string
}

export interface NameQuery {
  field: 'nameJamo' | 'nameInitials'
  text: string
}

export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s/g, '')
}

/** NFKC would turn lone consonants into conjoining jamo, so those stay as typed. */
function getSearchText(text: string): string {
  return text.replace(ALL_BUT_LONE_JAMO, getNameKey)
}

export function getNameKeys(name: string): NameKeys {
  const searchText = getSearchText(name)
  return {
    nameKey: getNameKey(name),
    nameJamo: disassemble(searchText),
    nameInitials: searchText.replace(SYLLABLES, (syllables) => getChoseong(syllables)),
  }
}

/** A name matches when its `field` contains `text`. Empty text matches every name. */
export function parseNameQuery(typedText: string): NameQuery {
  const searchText = getSearchText(typedText)
  return {
    field: SYLLABLE_OR_VOWEL.test(searchText) ? 'nameJamo' : 'nameInitials',
    text: disassemble(searchText),
  }
}

/** Splits a name around the characters that match the typed text, for highlighting. */
export function splitNameAtMatch(name: string, typedText: string): [string, string, string] {
  const query = parseNameQuery(typedText)
  const characters = Array.from(name.normalize('NFC'))
  const keys = characters.map((character) => getNameKeys(character)[query.field])
  const matchOffset = keys.join('').indexOf(query.text)
  if (query.text === '' || matchOffset === -1) return [name, '', '']

  const characterIndexByOffset = keys.flatMap((key, index) => key.split('').map(() => index))
  const startIndex = characterIndexByOffset[matchOffset] ?? 0
  const endIndex = (characterIndexByOffset[matchOffset + query.text.length - 1] ?? 0) + 1
  return [
    characters.slice(0, startIndex).join(''),
    characters.slice(startIndex, endIndex).join(''),
    characters.slice(endIndex).join(''),
  ]
}
