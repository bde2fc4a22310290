import { buildData, buildWorkout } from '../../test/builders';
import { ACHIEVEMENTS } from './achievementDefinitions';
import { findNextAchievement, getAchievementStatuses } from './achievementStatus';

const { workouts, achievements } = buildData({ workouts: [buildWorkout({ rounds: 12 })] });
const statuses = getAchievementStatuses(workouts, achievements);

function findStatus(id: string) {
  return statuses.find(({ definition }) => definition.id === id);
}

test('a locked achievement has its progress', () => {
  expect(findStatus('rounds15')).toMatchObject({ kind: 'locked', progress: 12 });
});

test('a locked hidden achievement has no progress', () => {
  expect(findStatus('comebackWin')).toEqual({ kind: 'hidden', definition: expect.anything() });
});

test('an earned hidden achievement is unlocked', () => {
  expect(findStatus('firstTie')?.kind).toBe('unlocked');
});

test('the next achievement is the one nearest to its threshold', () => {
  expect(findNextAchievement(statuses)?.id).toBe('rounds15');
});

test('the next achievement of an empty history is the first one', () => {
  expect(findNextAchievement(getAchievementStatuses([], []))?.id).toBe('firstWorkout');
});

test('a hidden achievement is never the next one', () => {
  const visibleUnlocks = ACHIEVEMENTS.filter(({ hidden }) => !hidden).map(({ id }) => ({
    id,
    unlockedAt: '2027-01-08T18:20:00+09:00',
    workoutId: null,
  }));

  expect(findNextAchievement(getAchievementStatuses([], visibleUnlocks))).toBeUndefined();
});
