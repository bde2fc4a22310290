import { getRoundDurations } from './score';

/** Halves whose average rounds differ by at most this many seconds count as an even pace. */
const EVEN_PACE_TOLERANCE_SEC = 3;

export type PacingTrend = 'faster' | 'even' | 'slower';

export interface RoundRange {
  /** Round numbers start at 1. Both ends are included. */
  firstRound: number;
  lastRound: number;
  /** Rounded to whole seconds, so that the displayed figures and their difference agree. */
  averageSec: number;
}

export interface Pacing {
  firstHalf: RoundRange;
  secondHalf: RoundRange;
  /** The second half relative to the first. */
  trend: PacingTrend;
  /** The absolute difference between the two averages. */
  differenceSec: number;
}

function getRoundRange(durations: number[], firstRound: number, lastRound: number): RoundRange {
  const range = durations.slice(firstRound - 1, lastRound);
  const totalSec = range.reduce((sum, durationSec) => sum + durationSec, 0);
  return { firstRound, lastRound, averageSec: Math.round(totalSec / range.length) };
}

/**
 * Compares the two halves of the rounds that have a split; an odd count omits the middle round.
 * Null with fewer than two splits, or when a half was logged all at once and so has no duration.
 */
export function analyzePacing(roundTimes: readonly number[]): Pacing | null {
  const halfCount = Math.floor(roundTimes.length / 2);
  if (halfCount === 0) return null;

  const durations = getRoundDurations(roundTimes);
  const firstHalf = getRoundRange(durations, 1, halfCount);
  const secondHalf = getRoundRange(durations, durations.length - halfCount + 1, durations.length);
  if (firstHalf.averageSec === 0 || secondHalf.averageSec === 0) return null;

  const differenceSec = Math.abs(secondHalf.averageSec - firstHalf.averageSec);
  const direction = secondHalf.averageSec < firstHalf.averageSec ? 'faster' : 'slower';
  const trend = differenceSec <= EVEN_PACE_TOLERANCE_SEC ? 'even' : direction;
  return { firstHalf, secondHalf, trend, differenceSec };
}
