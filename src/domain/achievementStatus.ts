import maxBy from 'lodash/maxBy';
import { type AchievementDefinition, ACHIEVEMENTS } from './achievementDefinitions';
import { findUnlock, getAchievementProgress } from './achievements';
import type { AchievementUnlock, Workout } from './schemas';

export type AchievementStatus = { definition: AchievementDefinition } & (
  | { kind: 'unlocked'; unlock: AchievementUnlock }
  | { kind: 'locked'; progress: number }
  | { kind: 'hidden' }
);

/** The status of every achievement, in display order. */
export function getAchievementStatuses(
  workouts: readonly Workout[],
  unlocks: readonly AchievementUnlock[],
): AchievementStatus[] {
  return ACHIEVEMENTS.map((definition) => {
    const unlock = findUnlock(unlocks, definition.id);
    if (unlock) return { definition, kind: 'unlocked', unlock };
    if (definition.hidden) return { definition, kind: 'hidden' };
    return { definition, kind: 'locked', progress: getAchievementProgress(definition, workouts) };
  });
}

/** The visible locked achievement that is nearest to its threshold; the first one in a tie. */
export function findNextAchievement(
  statuses: readonly AchievementStatus[],
): AchievementDefinition | undefined {
  const lockedStatuses = statuses.filter((status) => status.kind === 'locked');
  return maxBy(lockedStatuses, ({ progress, definition }) => progress / definition.threshold)
    ?.definition;
}
