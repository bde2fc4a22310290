export const WORKOUT_DURATION_SEC = 1200;
export const CLUTCH_DURATION_SEC = 60;
export const BEAST_ROUNDS = 12;

export const MOVEMENTS = [
  { id: 'pullUps', reps: 5 },
  { id: 'pushUps', reps: 10 },
  { id: 'squats', reps: 15 },
] as const;
export type Movement = (typeof MOVEMENTS)[number];
export type MovementId = Movement['id'];
export const REPS_PER_ROUND = 30;

export const DEFAULT_WEIGHT_KG = 70;
export const MIN_WEIGHT_KG = 30;
export const MAX_WEIGHT_KG = 250;

/** Text limits count Unicode code points. */
export const MAX_NICKNAME_LENGTH = 20;
export const MAX_NOTE_LENGTH = 200;

/** Bounds the size of one stored workout; far above any real score. */
export const MAX_LOGGED_ROUNDS = 999;
export const MAX_ADJUSTED_ROUNDS = 99;
/** Applies to the history and to a backup alike, so that every history can be restored. */
export const MAX_WORKOUT_COUNT = 20_000;
