import { MAX_LOGGED_ROUNDS, REPS_PER_ROUND, WORKOUT_DURATION_SEC } from './constants';
import type { Session, TapEvent } from './schemas';
import { getTotalReps, type Score } from './score';
import { getElapsedSeconds, summarizeTaps } from './session';

export type Standing = 'ahead' | 'level' | 'behind';

export interface Gap {
  standing: Standing;
  /** The absolute difference in rounds, rounded to one decimal. */
  rounds: number;
}

export type SplitComparison =
  | { kind: 'noBest' }
  | { kind: 'firstRound'; seconds: number }
  | { kind: 'beyond'; round: number }
  | { kind: Standing; round: number; seconds: number };

function getStanding(lead: number): Standing {
  if (lead === 0) return 'level';
  return lead > 0 ? 'ahead' : 'behind';
}

/** Trainee progress minus rival pace, in rounds. Dividing last keeps exact halves exact. */
export function calculateLead(score: Score, rivalRounds: number, elapsedSec: number): number {
  const scaledLead =
    getTotalReps(score) * WORKOUT_DURATION_SEC - rivalRounds * elapsedSec * REPS_PER_ROUND;
  return scaledLead / (REPS_PER_ROUND * WORKOUT_DURATION_SEC);
}

export function roundLead(leadRounds: number): Gap {
  const rounds = Math.round(Math.abs(leadRounds) * 10) / 10;
  return { standing: getStanding(Math.sign(leadRounds) * rounds), rounds };
}

export function calculateGap(score: Score, rivalRounds: number, elapsedSec: number): Gap {
  return roundLead(calculateLead(score, rivalRounds, elapsedSec));
}

/** The gap at the second that the timer shows. */
export function getSessionGap(session: Session): Gap {
  return calculateGap(summarizeTaps(session.taps), session.rivalRounds, getElapsedSeconds(session));
}

/** Marker positions from 0 to 1, where 1 is the winning score or the trainee's, if that is higher. */
export function getMarkerPositions(score: Score, rivalRounds: number, elapsedSec: number) {
  const progress = getTotalReps(score) / REPS_PER_ROUND;
  const trackRounds = Math.max(rivalRounds + 1, progress);
  return {
    trainee: progress / trackRounds,
    rival: (rivalRounds * elapsedSec) / WORKOUT_DURATION_SEC / trackRounds,
  };
}

/** The final rounds at the pace up to the last tap. Null before the first round or at time 0. */
export function getProjectedRounds(taps: readonly TapEvent[]): number | null {
  const score = summarizeTaps(taps);
  const lastTapSec = taps.at(-1)?.atSec ?? 0;
  if (score.rounds === 0 || lastTapSec === 0) return null;
  const rounds = (getTotalReps(score) * WORKOUT_DURATION_SEC) / (REPS_PER_ROUND * lastTapSec);
  return Math.min(MAX_LOGGED_ROUNDS, Math.floor(rounds));
}

/** The reps left to one whole round more than the rival; 0 once that round is logged. */
export function getRepsToWin(score: Score, rivalRounds: number): number {
  return Math.max(0, (rivalRounds + 1) * REPS_PER_ROUND - getTotalReps(score));
}

/** The whole second at which the rival ends `round` (1-based); null beyond `rivalRounds`. */
export function getRivalRoundEndSec(round: number, rivalRounds: number): number | null {
  return round > rivalRounds ? null : Math.ceil((round * WORKOUT_DURATION_SEC) / rivalRounds);
}

/** Compares the last entry of `roundTimes` with the same round of the best workout, if there is one. */
export function compareSplitWithBest(
  roundTimes: readonly number[],
  bestRoundTimes: readonly number[] | null,
): SplitComparison {
  if (!bestRoundTimes) return { kind: 'noBest' };
  const round = Math.max(1, roundTimes.length);
  const bestSec = bestRoundTimes[round - 1];
  if (bestSec === undefined) return { kind: 'beyond', round };
  const loggedSec = roundTimes.at(-1);
  if (loggedSec === undefined) return { kind: 'firstRound', seconds: bestSec };
  const leadSec = Math.round(bestSec - loggedSec);
  return { kind: getStanding(leadSec), round, seconds: Math.abs(leadSec) };
}
