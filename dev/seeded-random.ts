/** A linear congruential generator: the same seed gives the same numbers on every platform. */
export function createRandom(seed: number) {
  let state = seed >>> 0
  const nextFraction = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32
  const nextInteger = (minimum: number, maximum: number) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1))
  const nextHex = () => nextInteger(0, 0xffff).toString(16).padStart(4, '0')

  return {
    nextFraction,
    /** Both bounds are included. */
    nextInteger,
    pickItem: <Item>(items: readonly Item[]) => items[nextInteger(0, items.length - 1)] as Item,
    nextUuid: () => 'xx-x-4y-8y-xxx'.replace(/x/g, nextHex).replace(/y/g, () => nextHex().slice(1)),
  }
}

export type Random = ReturnType<typeof createRandom>
