import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function playLightHaptic(): void {
  // A phone without a haptic engine rejects, and the action has succeeded all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined)
}
