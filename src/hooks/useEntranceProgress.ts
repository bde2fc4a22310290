import { useEffect } from 'react';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useReduceMotion } from '../context/AccessibilityContext';

const SPRING_CONFIG = { damping: 11, stiffness: 170, mass: 0.8 };

interface EntranceOptions {
  delayMs?: number;
  /** Without a duration the value springs, and overshoots 1. */
  durationMs?: number;
}

/** Animates from 0 to 1 on mount; 1 from the first frame under Reduce Motion. */
export function useEntranceProgress({
  delayMs = 0,
  durationMs,
}: EntranceOptions = {}): SharedValue<number> {
  const progress = useSharedValue(useReduceMotion() ? 1 : 0);
  useEffect(() => {
    const animation =
      durationMs === undefined
        ? withSpring(1, SPRING_CONFIG)
        : withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(delayMs, animation));
  }, [progress, delayMs, durationMs]);
  return progress;
}
