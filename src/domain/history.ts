import sortedIndexBy from 'lodash/sortedIndexBy';
import {
  evaluateAchievements,
  findUnlock,
  isFirstBeastWin,
  revokeScoreUnlocks,
} from './achievements';
import { type AppData, INITIAL_DATA } from './appData';
import { MAX_WORKOUT_COUNT } from './constants';
import { addDays, type DayKey, getDayKey } from './dates';
import type { Workout } from './schemas';
import { calculateVerdict, type Score } from './score';

/** Shifts start instants from 1900 onwards to positive numbers of equal length. */
const SORT_KEY_OFFSET_MS = 2e14;

/** Orders by start instant. The id breaks ties, so that the order is the same after a reload. */
function getSortKey(workout: Workout): string {
  return `${Date.parse(workout.startedAt) + SORT_KEY_OFFSET_MS}${workout.id}`;
}

export function sortWorkouts(workouts: readonly Workout[]): Workout[] {
  return workouts
    .map((workout) => ({ workout, key: getSortKey(workout) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ workout }) => workout);
}

export function findWorkout(workouts: readonly Workout[], workoutId: string): Workout | undefined {
  return workouts.findLast((workout) => workout.id === workoutId);
}

export function isHistoryFull(workouts: readonly Workout[]): boolean {
  return workouts.length >= MAX_WORKOUT_COUNT;
}

/** Adds the achievements that the history earns, and the personal rival once the Beast is beaten. */
export function applyEarnedUnlocks(data: AppData): AppData {
  const achievements = evaluateAchievements(data.workouts, data.achievements);
  if (data.rival.beastBeaten || !findUnlock(achievements, 'firstBeastWin')) {
    return { ...data, achievements };
  }
  return { ...data, achievements, rival: { beastBeaten: true, mode: 'best', targetRounds: null } };
}

/** Idempotent: a workout whose id is already in the history is ignored. */
export function addWorkout(data: AppData, workout: Workout): AppData {
  if (findWorkout(data.workouts, workout.id)) return data;
  const workouts = [...data.workouts];
  workouts.splice(sortedIndexBy(workouts, workout, getSortKey), 0, workout);
  return applyEarnedUnlocks({ ...data, workouts });
}

export function deleteWorkout(data: AppData, workoutId: string): AppData {
  return { ...data, workouts: data.workouts.filter((workout) => workout.id !== workoutId) };
}

function updateWorkout(data: AppData, workoutId: string, update: (workout: Workout) => Workout) {
  const workouts = data.workouts.map((workout) =>
    workout.id === workoutId ? update(workout) : workout,
  );
  return { ...data, workouts };
}

export function adjustScore(data: AppData, workoutId: string, score: Score): AppData {
  const { rounds, partialReps } = score;
  const original = findWorkout(data.workouts, workoutId);
  if (!original || (original.rounds === rounds && original.partialReps === partialReps))
    return data;

  const { workouts } = updateWorkout(data, workoutId, (workout) => ({
    ...workout,
    rounds,
    partialReps,
    roundTimes: workout.roundTimes.slice(0, rounds),
    verdict: calculateVerdict({ ...workout, rounds }),
    adjusted: true,
  }));
  const achievements = evaluateAchievements(
    workouts,
    revokeScoreUnlocks(data.achievements, data.workouts, workoutId),
  );
  const isBeastWinRevoked =
    isFirstBeastWin(data.achievements, workoutId) && !findUnlock(achievements, 'firstBeastWin');
  const rival = isBeastWinRevoked ? INITIAL_DATA.rival : data.rival;
  return applyEarnedUnlocks({ ...data, workouts, achievements, rival });
}

/** `note` is an output of NoteSchema; an empty one removes the note. */
export function setNote(data: AppData, workoutId: string, note: string): AppData {
  return updateWorkout(data, workoutId, ({ note: _previousNote, ...workout }) =>
    note === '' ? workout : { ...workout, note },
  );
}

/** UTC offsets span 26 hours, so local days are out of order by less than this many days. */
const MAX_DAY_DISORDER = 2;

/** The local days from `firstDay` onwards that have a workout. Reads only the end of `workouts`. */
export function getWorkoutDaysSince(workouts: readonly Workout[], firstDay: DayKey): Set<DayKey> {
  const boundaryDay = addDays(firstDay, -MAX_DAY_DISORDER);
  const boundaryIndex = workouts.findLastIndex(
    ({ startedAt }) => getDayKey(startedAt) < boundaryDay,
  );
  const days = workouts.slice(boundaryIndex + 1).map(({ startedAt }) => getDayKey(startedAt));
  return new Set(days.filter((day) => day >= firstDay));
}
