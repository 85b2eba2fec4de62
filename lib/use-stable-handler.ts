import { useCallback, useLayoutEffect, useRef } from 'react'

/**
 * Returns one function, for the life of the component, that calls the latest `handler`.
 * A button whose handler closes over typed text then need not render on every keystroke.
 */
export function useStableHandler(handler: () => void): () => void {
  const handlerRef = useRef(handler)
  useLayoutEffect(() => {
    handlerRef.current = handler
  })
  return useCallback(() => void handlerRef.current(), [])
}
