import sortBy from 'lodash/sortBy';
import {
  evaluateAchievements,
  findUnlock,
  isFirstBeastWin,
  revokeScoreUnlocks,
} from './achievements';
import { type AppData, INITIAL_DATA } from './appData';
import { MAX_WORKOUT_COUNT } from './constants';
import type { Workout } from './schemas';
import { calculateVerdict, type Score } from './score';

/** Orders by start instant. The id breaks ties, so that the order is the same after a reload. */
export function sortWorkouts(workouts: readonly Workout[]): Workout[] {
  return sortBy(workouts, [({ startedAt }) => Date.parse(startedAt), 'id']);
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
  // Only the workouts that start no earlier than the new one need sorting with it.
  const startMs = Date.parse(workout.startedAt);
  const index = data.workouts.findLastIndex(({ startedAt }) => Date.parse(startedAt) < startMs) + 1;
  const workouts = data.workouts
    .slice(0, index)
    .concat(sortWorkouts([...data.workouts.slice(index), workout]));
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
