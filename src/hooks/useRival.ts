import { useMemo } from 'react';
import { useAppData } from '../context/AppDataContext';
import { getRival, type Rival } from '../domain/rival';

/** The rival of the next workout. */
export function useRival(): Rival {
  const rivalState = useAppData('rival');
  const workouts = useAppData('workouts');
  return useMemo(() => getRival(rivalState, workouts), [rivalState, workouts]);
}
