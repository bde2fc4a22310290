import * as Haptics from 'expo-haptics';
import { runBestEffort } from './bestEffort';

export type HapticPattern = 'light' | 'heavy' | 'success';

export interface HapticsService {
  playHaptic: (pattern: HapticPattern) => void;
}

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function createHapticsService(): HapticsService {
  return { playHaptic: (pattern) => runBestEffort(PATTERNS[pattern]()) };
}
