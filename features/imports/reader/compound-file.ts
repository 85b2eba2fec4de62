/**
 * Checks the container of an `.xls` file ([MS-CFB]). SheetJS follows its links unchecked: it reads
 * a truncated file as a shorter one, and never returns from a cycle.
 */

import { RefusalError } from '../file-refusal'

const HEADER_OFFSETS = { sectorShift: 30, fatCount: 44, directory: 48, difat: 68, fatIds: 76 }
const HEADER_FAT_ID_COUNT = 109
const DIRECTORY_ENTRY_BYTES = 128
const ENTRY_OFFSETS = { links: 68, firstSector: 116, size: 120 }
/** The left sibling, the right sibling and the child. */
const ENTRY_LINK_COUNT = 3
/** Smaller streams are stored inside the root entry's stream. */
const MIN_SECTOR_STREAM_BYTES = 4096

/**
 * Lists the indexes that are reachable from `startIndex`. A negative link leads nowhere.
 * @throws RefusalError when an index is reached twice, or is not below `indexCount`
 */
function listReachable(
  startIndex: number,
  indexCount: number,
  getLinks: (index: number) => number[],
): number[] {
  const indexes = new Set<number>()
  const pendingIndexes = [startIndex]
  for (const index of pendingIndexes) {
    if (index < 0) continue
    if (index >= indexCount || indexes.has(index)) throw new RefusalError('damaged')
    indexes.add(index)
    pendingIndexes.push(...getLinks(index))
  }
  return [...indexes]
}

/** Throws RefusalError, or RangeError for a read past the end of the file. */
export function assertIntactCompoundFile(bytes: Uint8Array): void {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const readInteger = (offset: number) => view.getInt32(offset, true)
  const readIntegers = (offset: number, count: number) =>
    Array.from({ length: count }, (_, index) => readInteger(offset + 4 * index))

  const sectorBytes = 2 ** view.getUint16(HEADER_OFFSETS.sectorShift, true)
  const sectorCount = Math.ceil(bytes.length / sectorBytes) - 1
  const fatCount = readInteger(HEADER_OFFSETS.fatCount)
  if (![512, 4096].includes(sectorBytes) || fatCount < 1 || fatCount > sectorCount) {
    throw new RefusalError('damaged')
  }
  const getSectorOffset = (sectorId: number) => (sectorId + 1) * sectorBytes
  const readSector = (sectorId: number) => readIntegers(getSectorOffset(sectorId), sectorBytes / 4)

  const fatIds = readIntegers(HEADER_OFFSETS.fatIds, HEADER_FAT_ID_COUNT)
  for (let difatId = readInteger(HEADER_OFFSETS.difat); fatIds.length < fatCount;) {
    const ids = readSector(difatId)
    difatId = ids.pop() ?? -1
    fatIds.push(...ids)
  }
  const nextSectorIds = fatIds.slice(0, fatCount).flatMap(readSector)
  const listChain = (firstSectorId: number) =>
    listReachable(firstSectorId, sectorCount, (sectorId) => [nextSectorIds[sectorId] ?? -1])

  const entryOffsets = listChain(readInteger(HEADER_OFFSETS.directory)).flatMap((sectorId) =>
    Array.from(
      { length: sectorBytes / DIRECTORY_ENTRY_BYTES },
      (_, index) => getSectorOffset(sectorId) + index * DIRECTORY_ENTRY_BYTES,
    ),
  )
  listReachable(0, entryOffsets.length, (entryIndex) => {
    const offset = entryOffsets[entryIndex] ?? 0
    const size = readInteger(offset + ENTRY_OFFSETS.size)
    if (size >= MIN_SECTOR_STREAM_BYTES || (entryIndex === 0 && size > 0)) {
      const chain = listChain(readInteger(offset + ENTRY_OFFSETS.firstSector))
      const storedBytes = chain.reduce(
        (sum, sectorId) => sum + Math.min(sectorBytes, bytes.length - getSectorOffset(sectorId)),
        0,
      )
      if (storedBytes < size) throw new RefusalError('damaged')
    }
    return readIntegers(offset + ENTRY_OFFSETS.links, ENTRY_LINK_COUNT)
  })
}
