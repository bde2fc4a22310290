import type { AppData } from './appData';
import {
  CLUTCH_DURATION_SEC,
  DEFAULT_WEIGHT_KG,
  MAX_LOGGED_ROUNDS,
  MOVEMENTS,
  WORKOUT_DURATION_SEC,
} from './constants';
import { toLocalTimestamp } from './dates';
import { getRival } from './rival';
import type { Session, TapEvent, Workout } from './schemas';
import { calculateVerdict, estimateCalories, type Score } from './score';

const WORKOUT_DURATION_MS = WORKOUT_DURATION_SEC * 1000;

export interface TapSummary extends Score {
  /** The index in MOVEMENTS of the movement that the next step logs. */
  movementIndex: number;
  /** Whole seconds elapsed at each completed round. */
  roundTimes: number[];
}

export function startSession(data: AppData, workoutId: string, nowMs: number): Session {
  const rival = getRival(data.rival, data.workouts);
  return {
    workoutId,
    startedAt: toLocalTimestamp(nowMs),
    rivalMode: rival.mode,
    rivalRounds: rival.rounds,
    weightKg: data.profile?.weightKg ?? null,
    measuredAtMs: nowMs,
    elapsedMs: 0,
    pausedMs: 0,
    isPaused: false,
    taps: [],
  };
}

/**
 * Adds the wall-clock time since `measuredAtMs` to the elapsed or the paused time. A clock that
 * moved back adds nothing and becomes the new reference, so the timer neither rises nor freezes.
 * The other functions here act at the time to which the session was last advanced.
 */
export function advanceSession(session: Session, nowMs: number): Session {
  const deltaMs = Math.max(0, nowMs - session.measuredAtMs);
  if (session.isPaused) {
    return { ...session, measuredAtMs: nowMs, pausedMs: session.pausedMs + deltaMs };
  }
  const elapsedMs = Math.min(WORKOUT_DURATION_MS, session.elapsedMs + deltaMs);
  return { ...session, measuredAtMs: nowMs, elapsedMs };
}

/** Whole seconds, rounded down. */
export function getElapsedSeconds(session: Session): number {
  return Math.floor(session.elapsedMs / 1000);
}

/** Whole seconds as the timer shows them: 0 only once the time is up. */
export function getRemainingSeconds(session: Session): number {
  return WORKOUT_DURATION_SEC - getElapsedSeconds(session);
}

export function isTimeUp(session: Session): boolean {
  return session.elapsedMs >= WORKOUT_DURATION_MS;
}

export function isClutch(session: Session): boolean {
  return getRemainingSeconds(session) <= CLUTCH_DURATION_SEC;
}

export function summarizeTaps(taps: readonly TapEvent[]): TapSummary {
  const roundTimes: number[] = [];
  let movementIndex = 0;
  for (const tap of taps) {
    movementIndex += 1;
    if (tap.type === 'round' || movementIndex === MOVEMENTS.length) {
      roundTimes.push(Math.floor(tap.atSec));
      movementIndex = 0;
    }
  }
  const partialReps = MOVEMENTS.slice(0, movementIndex).reduce((sum, { reps }) => sum + reps, 0);
  return { rounds: roundTimes.length, partialReps, movementIndex, roundTimes };
}

export function logTap(session: Session, type: TapEvent['type']): Session {
  if (session.isPaused || isTimeUp(session)) return session;
  if (summarizeTaps(session.taps).rounds >= MAX_LOGGED_ROUNDS) return session;
  return { ...session, taps: [...session.taps, { type, atSec: session.elapsedMs / 1000 }] };
}

export function undoTap(session: Session): Session {
  return isTimeUp(session) ? session : { ...session, taps: session.taps.slice(0, -1) };
}

export function setPaused(session: Session, isPaused: boolean): Session {
  return { ...session, isPaused };
}

/** The record of `session`: completed if the time is up, otherwise ended early. */
export function finishSession(session: Session): Workout {
  const { rounds, partialReps, roundTimes } = summarizeTaps(session.taps);
  const { rivalMode, rivalRounds } = session;
  const completed = isTimeUp(session);
  const durationSec = getElapsedSeconds(session);
  const weightUsedKg = session.weightKg ?? DEFAULT_WEIGHT_KG;
  return {
    id: session.workoutId,
    startedAt: session.startedAt,
    durationSec,
    completed,
    rounds,
    partialReps,
    roundTimes,
    rivalMode,
    rivalRounds,
    verdict: calculateVerdict({ completed, rounds, rivalRounds }),
    calories: estimateCalories(weightUsedKg, durationSec),
    weightUsedKg,
    pausedSec: Math.round(session.pausedMs / 1000),
    usedDefaultWeight: session.weightKg === null,
  };
}
