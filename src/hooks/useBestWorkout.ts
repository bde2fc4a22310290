import { useMemo } from 'react';
import { useAppData } from '../context/AppDataContext';
import type { Workout } from '../domain/schemas';
import { findBestWorkout } from '../domain/score';

export function useBestWorkout(): Workout | undefined {
  const workouts = useAppData('workouts');
  return useMemo(() => findBestWorkout(workouts), [workouts]);
}
