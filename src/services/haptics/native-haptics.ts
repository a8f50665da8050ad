import { Vibration } from 'react-native';
import type { HapticPattern, Haptics } from './haptics';

/** Alternating pause and vibration durations, starting with a pause. */
const PATTERN_DURATIONS_MS: Record<HapticPattern, number[]> = {
  read: [0, 30],
  success: [0, 40, 70, 40],
  refusal: [0, 200, 100, 200],
};

export const nativeHaptics: Haptics = {
  playPattern: pattern => Vibration.vibrate(PATTERN_DURATIONS_MS[pattern]),
};
