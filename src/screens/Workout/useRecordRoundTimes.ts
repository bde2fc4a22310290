import { useMemo } from 'react';
import { getRecordRoundTimes } from '../../domain/score';
import { useBestWorkout } from '../../hooks/useBestWorkout';

/** The elapsed seconds at each round of the personal best; null without a completed workout. */
export function useRecordRoundTimes(): readonly number[] | null {
  const bestWorkout = useBestWorkout();
  return useMemo(() => (bestWorkout ? getRecordRoundTimes(bestWorkout) : null), [bestWorkout]);
}
