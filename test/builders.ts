import { type AppData, INITIAL_DATA } from '../src/domain/appData';
import { addDays } from '../src/domain/dates';
import { applyEarnedUnlocks, sortWorkouts } from '../src/domain/history';
import type { Profile, Session, Settings, Workout } from '../src/domain/schemas';
import { calculateVerdict, estimateCalories } from '../src/domain/score';
import { advanceSession, logTap, startSession } from '../src/domain/session';

/** Sunday 10 January 2027, 10:00 in Seoul. */
export const NOW_MS = Date.parse('2027-01-10T10:00:00+09:00');

/** A completed, evenly paced workout against the Beast, whose other fields follow `overrides`. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  const {
    startedAt = '2027-01-08T18:00:00+09:00',
    rounds = 10,
    completed = true,
    rivalRounds = 12,
  } = overrides;
  const { durationSec = completed ? 1200 : 600, weightUsedKg = 80 } = overrides;
  return {
    id: `workout-${startedAt}`,
    startedAt,
    durationSec,
    completed,
    rounds,
    partialReps: 0,
    roundTimes: Array.from({ length: rounds }, (_, index) =>
      Math.floor(((index + 1) * durationSec * 0.9) / rounds),
    ),
    rivalMode: 'beast',
    rivalRounds,
    verdict: calculateVerdict({ completed, rounds, rivalRounds }),
    calories: estimateCalories(weightUsedKg, durationSec),
    weightUsedKg,
    ...overrides,
  };
}

/** One workout for each entry of `overrides`, on consecutive days that end on 9 January 2027. */
export function buildDailyWorkouts(overrides: Partial<Workout>[]): Workout[] {
  return overrides.map((override, index) =>
    buildWorkout({
      startedAt: `${addDays('2027-01-10', index - overrides.length)}T18:00:00+09:00`,
      ...override,
    }),
  );
}

interface DataOverrides extends Partial<Omit<AppData, 'profile' | 'settings'>> {
  profile?: Partial<Profile>;
  settings?: Partial<Settings>;
}

/** The data of a trainee who has finished onboarding, with the unlocks that the workouts earn. */
export function buildData({
  profile,
  settings,
  workouts = [],
  ...overrides
}: DataOverrides = {}): AppData {
  return applyEarnedUnlocks({
    ...INITIAL_DATA,
    profile: {
      nickname: 'Jordan',
      photoUri: null,
      weightKg: 80,
      createdAt: '2026-12-01T09:00:00+09:00',
      ...profile,
    },
    settings: { ...INITIAL_DATA.settings, onboardingDone: true, ...settings },
    workouts: sortWorkouts(workouts),
    ...overrides,
  });
}

interface SessionOptions {
  data?: AppData;
  elapsedSec?: number;
  roundTimes?: number[];
  /** Movement steps logged after the last round. */
  movementCount?: number;
}

/** A running session that has reached `elapsedSec` at NOW_MS. */
export function buildSession({
  data = buildData(),
  elapsedSec = 0,
  roundTimes = [],
  movementCount = 0,
}: SessionOptions = {}): Session {
  const startMs = NOW_MS - elapsedSec * 1000;
  let session = startSession(data, 'active-workout', startMs);
  for (const atSec of roundTimes)
    session = logTap(advanceSession(session, startMs + atSec * 1000), 'round');
  for (let step = 0; step < movementCount; step += 1) session = logTap(session, 'movement');
  return advanceSession(session, NOW_MS);
}

/** A session of evenly paced `rounds` whose time is up, so that the app launches into its Result. */
export function buildSessionAtTimeUp({
  rounds,
  ...options
}: Pick<SessionOptions, 'data' | 'movementCount'> & { rounds: number }): Session {
  const { roundTimes } = buildWorkout({ rounds });
  return buildSession({ ...options, elapsedSec: 1200, roundTimes });
}

/** The elapsed seconds at each of `roundCount` rounds of `paceSec`. */
export function buildRoundTimes(roundCount: number, paceSec: number): number[] {
  return Array.from({ length: roundCount }, (_, index) => (index + 1) * paceSec);
}
