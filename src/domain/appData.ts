import type { AchievementUnlock, Profile, RivalState, Settings, Workout } from './schemas';

/** Everything that the trainee has saved. Immutable: each change returns a new object. */
export interface AppData {
  profile: Profile | null;
  settings: Settings;
  rival: RivalState;
  /** Ordered by start instant, oldest first. */
  workouts: readonly Workout[];
  /** Unlocked achievements only. */
  achievements: readonly AchievementUnlock[];
}

export const INITIAL_DATA: AppData = {
  profile: null,
  settings: {
    language: 'system',
    theme: 'system',
    onboardingDone: false,
    weightUnit: 'kg',
    soundEnabled: true,
    hapticsEnabled: true,
    lastBackupAt: null,
  },
  rival: { beastBeaten: false, mode: 'beast', targetRounds: null },
  workouts: [],
  achievements: [],
};
