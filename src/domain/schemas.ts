import * as v from 'valibot';
import {
  MAX_LOGGED_ROUNDS,
  MAX_NICKNAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
  REPS_PER_ROUND,
  WORKOUT_DURATION_SEC,
} from './constants';
import { isTimestamp } from './dates';
import { countCodePoints, normalizeText } from './text';

const MAX_ID_LENGTH = 128;
/** A target can exceed the best score, so a rival can exceed MAX_LOGGED_ROUNDS. */
const MAX_RIVAL_ROUNDS = 9999;
const MAX_CALORIES = 100_000;
const MAX_PAUSED_SEC = 10 ** 10;

function createNumberSchema(min: number, max: number) {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

function createIntegerSchema(min: number, max: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createTextSchema(minLength: number, maxLength: number) {
  return v.pipe(
    v.string(),
    v.transform(normalizeText),
    v.minLength(minLength),
    v.check(
      (text) => countCodePoints(text) <= maxLength,
      `Expected at most ${maxLength} code points`,
    ),
  );
}

export const TimestampSchema = v.pipe(
  v.string(),
  v.check(isTimestamp, 'Expected an ISO 8601 timestamp with a UTC offset'),
);
/** Narrower than TimestampSchema, so that a time derived from a start is always a valid timestamp. */
const StartTimestampSchema = v.pipe(
  TimestampSchema,
  v.check(
    (timestamp) => timestamp >= '1900' && timestamp < '3000',
    'Expected a year from 1900 to 2999',
  ),
);
export const NicknameSchema = createTextSchema(1, MAX_NICKNAME_LENGTH);
export const NoteSchema = createTextSchema(0, MAX_NOTE_LENGTH);
export const WeightKgSchema = createNumberSchema(MIN_WEIGHT_KG, MAX_WEIGHT_KG);
const IdSchema = v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_ID_LENGTH));
const RivalModeSchema = v.picklist(['beast', 'best', 'target']);
const RivalRoundsSchema = createIntegerSchema(0, MAX_RIVAL_ROUNDS);
const ElapsedSecSchema = createNumberSchema(0, WORKOUT_DURATION_SEC);

export const ProfileSchema = v.object({
  nickname: NicknameSchema,
  /** A file name relative to the photo directory, whose absolute path can change on update. */
  photoUri: v.nullable(v.string()),
  weightKg: v.nullable(WeightKgSchema),
  createdAt: TimestampSchema,
});

export const SettingsSchema = v.object({
  language: v.picklist(['ko', 'en', 'system']),
  theme: v.picklist(['light', 'dark', 'system']),
  onboardingDone: v.boolean(),
  weightUnit: v.optional(v.picklist(['kg', 'lb']), 'kg'),
  soundEnabled: v.optional(v.boolean(), true),
  hapticsEnabled: v.optional(v.boolean(), true),
  lastBackupAt: v.nullish(TimestampSchema, null),
});

export const RivalStateSchema = v.pipe(
  v.object({
    beastBeaten: v.boolean(),
    mode: RivalModeSchema,
    targetRounds: v.nullable(RivalRoundsSchema),
  }),
  v.forward(
    v.check(
      (rival) => rival.mode !== 'target' || rival.targetRounds !== null,
      'Expected targetRounds when mode is "target"',
    ),
    ['targetRounds'],
  ),
);

function hasValidSplits(workout: { rounds: number; roundTimes: number[]; durationSec: number }) {
  let previousSec = 0;
  for (const atSec of workout.roundTimes) {
    if (atSec < previousSec) return false;
    previousSec = atSec;
  }
  // durationSec may be rounded down while the splits keep their fractions.
  return workout.roundTimes.length <= workout.rounds && previousSec < workout.durationSec + 1;
}

export const WorkoutSchema = v.pipe(
  v.object({
    id: IdSchema,
    startedAt: StartTimestampSchema,
    durationSec: ElapsedSecSchema,
    completed: v.boolean(),
    rounds: createIntegerSchema(0, MAX_LOGGED_ROUNDS),
    partialReps: createIntegerSchema(0, REPS_PER_ROUND - 1),
    /** Seconds elapsed at each logged round. Rounds added by an adjustment have no entry. */
    roundTimes: v.array(v.number()),
    rivalMode: RivalModeSchema,
    rivalRounds: RivalRoundsSchema,
    verdict: v.picklist(['win', 'tie', 'chase']),
    calories: createNumberSchema(0, MAX_CALORIES),
    weightUsedKg: WeightKgSchema,
    pausedSec: v.optional(createNumberSchema(0, MAX_PAUSED_SEC)),
    usedDefaultWeight: v.optional(v.boolean()),
    adjusted: v.optional(v.boolean()),
    note: v.optional(NoteSchema),
  }),
  v.forward(
    v.check(
      (workout) => hasValidSplits(workout),
      'Expected at most one split a round, non-decreasing and within durationSec',
    ),
    ['roundTimes'],
  ),
);

export const AchievementUnlockSchema = v.object({
  id: v.string(),
  unlockedAt: TimestampSchema,
  workoutId: v.nullable(IdSchema),
});

const TapEventSchema = v.object({
  type: v.picklist(['round', 'movement']),
  atSec: ElapsedSecSchema,
});

export const SessionSchema = v.object({
  workoutId: IdSchema,
  startedAt: StartTimestampSchema,
  rivalMode: RivalModeSchema,
  rivalRounds: RivalRoundsSchema,
  weightKg: v.nullable(WeightKgSchema),
  /** The wall-clock time at which elapsedMs and pausedMs were measured. */
  measuredAtMs: v.number(),
  elapsedMs: createNumberSchema(0, WORKOUT_DURATION_SEC * 1000),
  pausedMs: createNumberSchema(0, MAX_PAUSED_SEC * 1000),
  isPaused: v.boolean(),
  taps: v.array(TapEventSchema),
});

export type Profile = v.InferOutput<typeof ProfileSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type RivalState = v.InferOutput<typeof RivalStateSchema>;
export type RivalMode = RivalState['mode'];
export type Workout = v.InferOutput<typeof WorkoutSchema>;
export type Verdict = Workout['verdict'];
export type AchievementUnlock = v.InferOutput<typeof AchievementUnlockSchema>;
export type TapEvent = v.InferOutput<typeof TapEventSchema>;
export type Session = v.InferOutput<typeof SessionSchema>;
