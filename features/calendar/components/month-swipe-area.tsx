import type { PropsWithChildren } from 'react'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

const ACTIVATION_DISTANCE = 16
const SWIPE_DISTANCE = 56
/** The grid follows the finger at this fraction of its movement. */
const DRAG_RATIO = 0.3
const SETTLE_DURATION_MS = 180

interface MonthSwipeAreaProps {
  /** Called with 1 for a swipe to the left, and -1 for one to the right. */
  onShift(monthCount: number): void
}

export function MonthSwipeArea({ onShift, children }: PropsWithChildren<MonthSwipeAreaProps>) {
  const offset = useSharedValue(0)
  const gesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: ({ translationX }) => {
      offset.set(translationX * DRAG_RATIO)
    },
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= SWIPE_DISTANCE) {
        scheduleOnRN(onShift, translationX < 0 ? 1 : -1)
        // The new month enters from the other side.
        offset.set(-offset.get())
      }
      offset.set(withTiming(0, { duration: SETTLE_DURATION_MS }))
    },
  })
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={style}>{children}</Animated.View>
    </GestureDetector>
  )
}
