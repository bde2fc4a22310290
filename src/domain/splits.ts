import { WORKOUT_DURATION_SEC } from './constants';
import { calculateLead } from './gauge';
import type { Workout } from './schemas';
import { getBestRoundTimes, getRoundDurations, type Score } from './score';

export interface Split {
  /** Starts at 1. */
  round: number;
  /** Whole seconds, so that the displayed time and `gainSec` agree. */
  durationSec: number;
  /** Seconds faster than the rival's pace, negative when slower; null when the rival has no pace. */
  gainSec: number | null;
  /** True for the first of the fastest rounds, when there is more than one round to compare. */
  isFastest: boolean;
}

export interface LeadPoint {
  atSec: number;
  /** Rounds ahead of the rival's even pace; negative when behind. */
  leadRounds: number;
}

/** The rival's time for one round, in whole seconds; null for a rival of 0 rounds. */
export function getRivalPaceSec(rivalRounds: number): number | null {
  return rivalRounds === 0 ? null : Math.round(WORKOUT_DURATION_SEC / rivalRounds);
}

export function getSplits({ roundTimes, rivalRounds }: Workout): Split[] {
  const durations = getRoundDurations(roundTimes);
  const fastestIndex = durations.length > 1 ? durations.indexOf(Math.min(...durations)) : -1;
  const rivalPaceSec = getRivalPaceSec(rivalRounds);
  return durations.map(Math.round).map((durationSec, index) => ({
    round: index + 1,
    durationSec,
    gainSec: rivalPaceSec === null ? null : rivalPaceSec - durationSec,
    isFastest: index === fastestIndex,
  }));
}

function getLeadPoint(atSec: number, score: Score, rivalRounds: number): LeadPoint {
  return { atSec, leadRounds: calculateLead(score, rivalRounds, atSec) };
}

/** The lead when `workout` ended, partial reps included. */
export function getFinalLead(workout: Workout): LeadPoint {
  return getLeadPoint(workout.durationSec, workout, workout.rivalRounds);
}

/** The lead at the start, at each round that has a split, and at the end. */
export function getLeadCurve(workout: Workout): LeadPoint[] {
  const points = [0, ...workout.roundTimes].map((atSec, rounds) =>
    getLeadPoint(atSec, { rounds, partialReps: 0 }, workout.rivalRounds),
  );
  return [...points, getFinalLead(workout)];
}

/** The lead that `bestWorkout` would have had over a rival of `rivalRounds`. */
export function getBestLeadCurve(bestWorkout: Workout, rivalRounds: number): LeadPoint[] {
  return getLeadCurve({ ...bestWorkout, rivalRounds, roundTimes: getBestRoundTimes(bestWorkout) });
}
