import { CLUTCH_DURATION_SEC, WORKOUT_DURATION_SEC } from './constants';
import { calculateLead } from './gauge';
import type { Session } from './schemas';
import { summarizeTaps } from './session';

export type ClockCue = 'halfway' | 'clutch' | 'tick' | 'timeUp';

/** Allows for a late tick. A cue that is older than this no longer describes the timer. */
const MAX_CUE_DELAY_MS = 1500;

const CUE_SCHEDULE: readonly { cue: ClockCue; atSec: number }[] = [
  { cue: 'halfway', atSec: WORKOUT_DURATION_SEC / 2 },
  { cue: 'clutch', atSec: WORKOUT_DURATION_SEC - CLUTCH_DURATION_SEC },
  { cue: 'tick', atSec: WORKOUT_DURATION_SEC - 3 },
  { cue: 'tick', atSec: WORKOUT_DURATION_SEC - 2 },
  { cue: 'tick', atSec: WORKOUT_DURATION_SEC - 1 },
  { cue: 'timeUp', atSec: WORKOUT_DURATION_SEC },
];

/**
 * The latest cue after `previousMs` and up to `currentMs`, unless it is stale. `currentMs` must not
 * be clamped to the workout's duration, or a stale 'timeUp' would appear to be on time.
 */
export function getClockCue(previousMs: number, currentMs: number): ClockCue | null {
  const latest = CUE_SCHEDULE.findLast(({ atSec }) => atSec * 1000 <= currentMs);
  if (!latest) return null;
  const atMs = latest.atSec * 1000;
  return atMs > previousMs && currentMs - atMs <= MAX_CUE_DELAY_MS ? latest.cue : null;
}

/** The elapsed time of `session` at `nowMs`, which can exceed the workout's duration. */
export function getUnclampedElapsedMs(session: Session, nowMs: number): number {
  return session.elapsedMs + (session.isPaused ? 0 : nowMs - session.measuredAtMs);
}

export function hasLoggedRound(previous: Session, current: Session): boolean {
  if (current.taps === previous.taps) return false;
  return summarizeTaps(current.taps).rounds > summarizeTaps(previous.taps).rounds;
}

/**
 * The cue for the round just logged: 'behind' only if the rival ended that round first. It uses
 * the unrounded lead, so it can be 'behind' while the gauge reads "Level".
 */
export function getRoundCue({ taps, rivalRounds, elapsedMs }: Session): 'ahead' | 'behind' {
  return calculateLead(summarizeTaps(taps), rivalRounds, elapsedMs / 1000) < 0 ? 'behind' : 'ahead';
}
