import { useMemo } from 'react';
import { useAppData } from '../context/AppDataContext';
import { findWorkout } from '../domain/history';
import type { Workout } from '../domain/schemas';

/** Undefined once the workout is deleted. */
export function useWorkout(workoutId: string): Workout | undefined {
  const workouts = useAppData('workouts');
  return useMemo(() => findWorkout(workouts, workoutId), [workouts, workoutId]);
}
