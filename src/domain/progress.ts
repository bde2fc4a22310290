import type { Workout } from './schemas';
import { findBestWorkout, getTotalReps } from './score';

export interface BestComparison {
  /** `unranked` is a workout that ended early and is not below the best, which it cannot replace. */
  kind: 'firstScore' | 'newBest' | 'equalBest' | 'belowBest' | 'unranked';
  /** The distance from the best for `newBest` and `belowBest`; otherwise the workout's total. */
  reps: number;
}

/** Compares `workout` with the best of the other `workouts`. */
export function compareWithBest(workout: Workout, workouts: readonly Workout[]): BestComparison {
  const reps = getTotalReps(workout);
  const bestWorkout = findBestWorkout(workouts.filter(({ id }) => id !== workout.id));
  const bestReps = bestWorkout && getTotalReps(bestWorkout);
  if (bestReps !== undefined && reps < bestReps)
    return { kind: 'belowBest', reps: bestReps - reps };
  if (!workout.completed) return { kind: 'unranked', reps };
  if (bestReps === undefined) return { kind: 'firstScore', reps };
  if (reps === bestReps) return { kind: 'equalBest', reps };
  return { kind: 'newBest', reps: reps - bestReps };
}

/** The reps gained on the last completed workout before `workout`; 0 without a gain. */
export function getGainOnPrevious(workout: Workout, workouts: readonly Workout[]): number {
  const workoutIndex = workouts.findLastIndex(({ id }) => id === workout.id);
  const previous = workouts.findLast(({ completed }, index) => completed && index < workoutIndex);
  return previous ? Math.max(0, getTotalReps(workout) - getTotalReps(previous)) : 0;
}
