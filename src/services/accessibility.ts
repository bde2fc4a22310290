import { AccessibilityInfo, Dimensions } from 'react-native';
import { runBestEffort } from './bestEffort';
import { createObservable, type Observable } from './observable';

export interface AccessibilityService {
  isReduceMotionEnabled: Observable<boolean>;
  /** The system text size as a multiplier; 1 is the default size. */
  fontScale: Observable<number>;
  /** Speaks `message` if a screen reader is running. */
  announce: (message: string) => void;
}

export function createAccessibilityService(): AccessibilityService {
  const isReduceMotionEnabled = createObservable(false);
  runBestEffort(AccessibilityInfo.isReduceMotionEnabled().then(isReduceMotionEnabled.setValue));
  AccessibilityInfo.addEventListener('reduceMotionChanged', isReduceMotionEnabled.setValue);

  const fontScale = createObservable(Dimensions.get('window').fontScale);
  Dimensions.addEventListener('change', ({ window }) => fontScale.setValue(window.fontScale));

  return {
    isReduceMotionEnabled,
    fontScale,
    announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  };
}
