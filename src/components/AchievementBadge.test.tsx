import { ACHIEVEMENTS } from '../domain/achievementDefinitions';
import { ACHIEVEMENT_ICONS } from './AchievementBadge';

test('each achievement has its own icon', () => {
  expect(new Set(Object.values(ACHIEVEMENT_ICONS)).size).toBe(ACHIEVEMENTS.length);
});
