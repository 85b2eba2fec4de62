/** Lets the screen paint before a long synchronous step. Android pauses it in the background. */
export function yieldToRenderer(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve))
}
