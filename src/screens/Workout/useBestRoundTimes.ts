import { useMemo } from 'react';
import { getBestRoundTimes } from '../../domain/score';
import { useBestWorkout } from '../../hooks/useBestWorkout';

/** The elapsed seconds at each round of the personal best; null without a completed workout. */
export function useBestRoundTimes(): readonly number[] | null {
  const bestWorkout = useBestWorkout();
  return useMemo(() => (bestWorkout ? getBestRoundTimes(bestWorkout) : null), [bestWorkout]);
}
