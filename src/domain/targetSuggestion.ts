import clamp from 'lodash/clamp';
import type { RivalState } from './schemas';

/** The active target while `range` still allows it; otherwise one round above the best. */
export function getSuggestedTarget(
  { mode, targetRounds }: RivalState,
  range: { min: number; max: number },
): number {
  const isTargetActive = mode === 'target' && targetRounds !== null && targetRounds >= range.min;
  return clamp(isTargetActive ? targetRounds : range.min + 1, range.min, range.max);
}
