import * as Haptics from 'expo-haptics';
import { runBestEffort } from './bestEffort';

export type HapticPattern = 'light' | 'heavy' | 'success' | 'warning';

export interface HapticsService {
  playHaptic: (pattern: HapticPattern) => void;
}

const PATTERNS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  heavy: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createHapticsService(): HapticsService {
  return { playHaptic: (pattern) => runBestEffort(PATTERNS[pattern]()) };
}
