import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** Confirms a send or a toggle. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
