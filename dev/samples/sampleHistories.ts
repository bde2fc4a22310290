import { type AppData, INITIAL_DATA } from '../../src/domain/appData';
import { MOVEMENTS, WORKOUT_DURATION_SEC } from '../../src/domain/constants';
import { toLocalTimestamp } from '../../src/domain/dates';
import { applyEarnedUnlocks } from '../../src/domain/history';
import type { Workout } from '../../src/domain/schemas';
import { findBestWorkout } from '../../src/domain/score';
import { advanceSession, finishSession, logTap, startSession } from '../../src/domain/session';

export interface SampleOptions {
  workoutCount: number;
  /** The mean number of days from one workout to the next. */
  intervalDays: number;
  /** The rounds that the trainee can do at the start and at the end of the history. */
  initialRounds: number;
  finalRounds: number;
  seed: number;
}

export const SAMPLES = {
  beginner: { workoutCount: 4, intervalDays: 2.5, initialRounds: 6, finalRounds: 8, seed: 1 },
  regular: { workoutCount: 64, intervalDays: 2.8, initialRounds: 9, finalRounds: 15.5, seed: 2 },
  tenYears: { workoutCount: 3650, intervalDays: 1, initialRounds: 8, finalRounds: 24, seed: 3 },
} satisfies Record<string, SampleOptions>;
export type SampleName = keyof typeof SAMPLES;

const EARLY_END_PROBABILITY = 0.06;

/** The Park–Miller generator; returns numbers between 0 and 1. */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

function simulateWorkout(
  data: AppData,
  id: string,
  startMs: number,
  ability: number,
  getRandom: () => number,
): Workout {
  const endSec =
    getRandom() < EARLY_END_PROBABILITY ? 400 + getRandom() * 500 : WORKOUT_DURATION_SEC;
  const getRoundSec = (atSec: number) => {
    const fatigue = 0.82 + (0.36 * atSec) / WORKOUT_DURATION_SEC;
    return (WORKOUT_DURATION_SEC / ability) * fatigue * (0.94 + 0.12 * getRandom());
  };
  let session = startSession(data, id, startMs);
  for (let atSec = getRoundSec(0); atSec < endSec; atSec += getRoundSec(atSec)) {
    session = logTap(advanceSession(session, startMs + atSec * 1000), 'round');
  }
  const movementCount = Math.floor(getRandom() * MOVEMENTS.length);
  for (let step = 0; step < movementCount; step += 1) session = logTap(session, 'movement');
  return finishSession(advanceSession(session, startMs + endSec * 1000));
}

/** A history that ends on the day before `nowMs`. The same options give the same scores. */
export function createSampleData(options: SampleOptions, nowMs: number): AppData {
  const { workoutCount, intervalDays, initialRounds, finalRounds, seed } = options;
  const getRandom = createRandom(seed);
  const getStartMs = (index: number) => {
    const start = new Date(nowMs);
    start.setDate(start.getDate() - 1 - Math.round((workoutCount - 1 - index) * intervalDays));
    return start.setHours(getRandom() < 0.5 ? 7 : 18, Math.floor(getRandom() * 60), 0, 0);
  };

  // The rival depends only on the best workout, so `data` carries that one and the loop stays linear.
  let data: AppData = {
    ...INITIAL_DATA,
    profile: {
      nickname: 'Jordan',
      photoUri: null,
      weightKg: 80,
      createdAt: toLocalTimestamp(getStartMs(0)),
    },
    settings: { ...INITIAL_DATA.settings, onboardingDone: true },
  };
  const workouts: Workout[] = [];
  for (let index = 0; index < workoutCount; index += 1) {
    const trend = initialRounds + (finalRounds - initialRounds) * (index / workoutCount) ** 0.8;
    const ability = trend + 2 * getRandom() - 1;
    const workout = simulateWorkout(
      data,
      `sample-${seed}-${index}`,
      getStartMs(index),
      ability,
      getRandom,
    );
    workouts.push(workout);
    if (findBestWorkout([...data.workouts, workout]) === workout) {
      data = applyEarnedUnlocks({ ...data, workouts: [workout] });
    }
  }
  return applyEarnedUnlocks({ ...data, workouts, achievements: [] });
}
