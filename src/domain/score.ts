import { REPS_PER_ROUND } from './constants';
import type { Verdict, Workout } from './schemas';

const METABOLIC_EQUIVALENT = 8;

export type Score = Pick<Workout, 'rounds' | 'partialReps'>;

export function getTotalReps(score: Score): number {
  return score.rounds * REPS_PER_ROUND + score.partialReps;
}

export function calculateVerdict(
  workout: Pick<Workout, 'completed' | 'rounds' | 'rivalRounds'>,
): Verdict {
  if (!workout.completed || workout.rounds < workout.rivalRounds) return 'chase';
  return workout.rounds > workout.rivalRounds ? 'win' : 'tie';
}

export function estimateCalories(weightKg: number, durationSec: number): number {
  return Math.round((METABOLIC_EQUIVALENT * weightKg * durationSec) / 3600);
}

/** The completed workout with the most reps. `workouts` is oldest first, so the earlier wins a tie. */
export function findBestWorkout(workouts: readonly Workout[]): Workout | undefined {
  let bestWorkout: Workout | undefined;
  let bestReps = -1;
  for (const workout of workouts) {
    const reps = getTotalReps(workout);
    if (workout.completed && reps > bestReps) {
      bestWorkout = workout;
      bestReps = reps;
    }
  }
  return bestWorkout;
}

/** The duration of each round, from the cumulative `roundTimes`. */
export function getRoundDurations(roundTimes: readonly number[]): number[] {
  return roundTimes.map((atSec, index) => atSec - (roundTimes[index - 1] ?? 0));
}

/** The mean duration of the rounds that have a split; null when none has. */
export function getAverageRoundSec(roundTimes: readonly number[]): number | null {
  const lastRoundAtSec = roundTimes.at(-1);
  return lastRoundAtSec === undefined ? null : lastRoundAtSec / roundTimes.length;
}

/** The elapsed seconds at each round of `bestWorkout`: its splits, or an even pace if any is missing. */
export function getBestRoundTimes(bestWorkout: Workout): number[] {
  const { rounds, roundTimes, durationSec } = bestWorkout;
  if (roundTimes.length === rounds) return roundTimes;
  return Array.from({ length: rounds }, (_, index) => ((index + 1) * durationSec) / rounds);
}
