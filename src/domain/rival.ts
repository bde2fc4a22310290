import { BEAST_ROUNDS, WORKOUT_DURATION_SEC } from './constants';
import type { RivalMode, RivalState, Workout } from './schemas';
import { findBestWorkout } from './score';

const DEFAULT_MAX_TARGET = 40;
const MAX_TARGET_ABOVE_BEST = 5;

export interface Rival {
  mode: RivalMode;
  rounds: number;
}

function getBestRounds(workouts: readonly Workout[]): number {
  return findBestWorkout(workouts)?.rounds ?? BEAST_ROUNDS;
}

export function getRival(state: RivalState, workouts: readonly Workout[]): Rival {
  switch (state.mode) {
    case 'beast':
      return { mode: 'beast', rounds: BEAST_ROUNDS };
    case 'best':
      return { mode: 'best', rounds: getBestRounds(workouts) };
    case 'target':
      return { mode: 'target', rounds: state.targetRounds ?? BEAST_ROUNDS };
  }
}

export function getTargetRange(workouts: readonly Workout[]): { min: number; max: number } {
  const min = getBestRounds(workouts);
  return { min, max: min >= DEFAULT_MAX_TARGET ? min + MAX_TARGET_ABOVE_BEST : DEFAULT_MAX_TARGET };
}

export function isTargetBeaten(state: RivalState, bestWorkout: Workout | undefined): boolean {
  return state.mode === 'target' && (bestWorkout?.rounds ?? 0) > (state.targetRounds ?? Infinity);
}

/** Selects `targetRounds` as the rival, or the personal best for null. Requires the Beast unlock. */
export function selectPersonalRival(state: RivalState, targetRounds: number | null): RivalState {
  if (!state.beastBeaten) return state;
  return { beastBeaten: true, mode: targetRounds === null ? 'best' : 'target', targetRounds };
}

/** The slowest whole-second round time that logs `rivalRounds + 1` rounds before 0:00. */
export function getWinningPaceSec(rivalRounds: number): number {
  return Math.ceil(WORKOUT_DURATION_SEC / (rivalRounds + 1)) - 1;
}
