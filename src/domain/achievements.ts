import {
  type AchievementDefinition,
  type AchievementId,
  ACHIEVEMENTS,
} from './achievementDefinitions';
import { addSeconds } from './dates';
import type { AchievementUnlock, Workout } from './schemas';

function isCounted(workout: Workout): boolean {
  return workout.completed || workout.rounds > 0;
}

function findEarningWorkout(definition: AchievementDefinition, workouts: readonly Workout[]) {
  const countWorkout = definition.createCounter();
  return workouts.find(
    (workout) => isCounted(workout) && countWorkout(workout) >= definition.threshold,
  );
}

export function findUnlock(
  unlocks: readonly AchievementUnlock[],
  id: AchievementId,
): AchievementUnlock | undefined {
  return unlocks.find((unlock) => unlock.id === id);
}

/** Keeps each known entry of `unlocks` and adds those that `workouts` earn, in display order. */
export function evaluateAchievements(
  workouts: readonly Workout[],
  unlocks: readonly AchievementUnlock[],
): AchievementUnlock[] {
  return ACHIEVEMENTS.flatMap((definition) => {
    const existingUnlock = findUnlock(unlocks, definition.id);
    if (existingUnlock) return existingUnlock;
    const workout = findEarningWorkout(definition, workouts);
    if (!workout) return [];
    const unlockedAt = addSeconds(
      workout.startedAt,
      workout.durationSec + (workout.pausedSec ?? 0),
    );
    return { id: definition.id, unlockedAt, workoutId: workout.id };
  });
}

/** The highest value reached so far, at most `definition.threshold`. */
export function getAchievementProgress(
  definition: AchievementDefinition,
  workouts: readonly Workout[],
): number {
  const countWorkout = definition.createCounter();
  let progress = 0;
  for (const workout of workouts) {
    if (isCounted(workout)) progress = Math.max(progress, countWorkout(workout));
    if (progress >= definition.threshold) return definition.threshold;
  }
  return progress;
}

export function getAchievementsEarnedBy(
  unlocks: readonly AchievementUnlock[],
  workoutId: string,
): AchievementDefinition[] {
  return ACHIEVEMENTS.filter(({ id }) => findUnlock(unlocks, id)?.workoutId === workoutId);
}

export function isFirstBeastWin(unlocks: readonly AchievementUnlock[], workoutId: string): boolean {
  return findUnlock(unlocks, 'firstBeastWin')?.workoutId === workoutId;
}

/**
 * Removes the score-based unlocks of `workoutId`. An unlock that `workouts` cannot earn depends on
 * deleted workouts and stays, because a deletion never revokes one.
 */
export function revokeScoreUnlocks(
  unlocks: readonly AchievementUnlock[],
  workouts: readonly Workout[],
  workoutId: string,
): AchievementUnlock[] {
  const revoked = getAchievementsEarnedBy(unlocks, workoutId).filter(
    (definition) => definition.isScoreBased && findEarningWorkout(definition, workouts),
  );
  return unlocks.filter((unlock) => !revoked.some(({ id }) => id === unlock.id));
}
