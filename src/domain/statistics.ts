import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sumBy from 'lodash/sumBy';
import { addDays, applyLocalOffset, type DayKey } from './dates';
import { getFirstDay, getLastDay, getPeriodKey, type Period, type PeriodKey } from './periods';
import type { Workout } from './schemas';
import { findBestWorkout } from './score';

export interface PeriodSummary {
  key: PeriodKey;
  /** Oldest first; includes the workouts that ended early. */
  workouts: Workout[];
  rounds: number;
  calories: number;
}

export interface PersonalBests {
  mostRounds: Workout | undefined;
  fastestFirstRound: { workout: Workout; durationSec: number } | undefined;
  mostWorkoutsInMonth: { month: PeriodKey; workoutCount: number } | undefined;
}

const getRounds = (workout: Workout) => workout.rounds;
const getCalories = (workout: Workout) => workout.calories;

function groupByPeriodKey(workouts: readonly Workout[], period: Period) {
  return groupBy(workouts, ({ startedAt }) => getPeriodKey(applyLocalOffset(startedAt), period));
}

function summarizePeriod(key: PeriodKey, workouts: Workout[] = []): PeriodSummary {
  return {
    key,
    workouts,
    rounds: sumBy(workouts, getRounds),
    calories: sumBy(workouts, getCalories),
  };
}

/** One summary for each period that has a workout, oldest first. */
export function groupWorkoutsByPeriod(
  workouts: readonly Workout[],
  period: Period,
): PeriodSummary[] {
  const groups = groupByPeriodKey(workouts, period);
  return Object.keys(groups)
    .sort()
    .map((key) => summarizePeriod(key, groups[key]));
}

/**
 * A superset of the workouts from `firstDay` to `lastDay`, found by binary search. `workouts` is
 * ordered by instant, and an instant is less than a day from its local time.
 */
export function getWorkoutsAround(
  workouts: readonly Workout[],
  firstDay: DayKey,
  lastDay: DayKey,
): Workout[] {
  const findIndex = (day: DayKey) =>
    sortedIndexBy<Pick<Workout, 'startedAt'>>(workouts, { startedAt: day }, ({ startedAt }) =>
      Date.parse(startedAt),
    );
  return workouts.slice(findIndex(addDays(firstDay, -1)), findIndex(addDays(lastDay, 2)));
}

/** One summary for each of the ascending `keys`, empty periods included. Reads only their range. */
export function summarizePeriods(
  workouts: readonly Workout[],
  period: Period,
  keys: readonly PeriodKey[],
): PeriodSummary[] {
  const [firstKey, lastKey] = [keys[0], keys.at(-1)];
  if (firstKey === undefined || lastKey === undefined) return [];
  const candidates = getWorkoutsAround(
    workouts,
    getFirstDay(firstKey),
    getLastDay(lastKey, period),
  );
  const groups = groupByPeriodKey(candidates, period);
  return keys.map((key) => summarizePeriod(key, groups[key]));
}

/** Counts completed workouts only. The earlier workout or month wins a tie. */
export function findPersonalBests(workouts: readonly Workout[]): PersonalBests {
  const completedWorkouts = workouts.filter((workout) => workout.completed);
  const fastestWorkout = minBy(completedWorkouts, (workout) => workout.roundTimes[0]);
  const durationSec = fastestWorkout?.roundTimes[0];
  const months = groupByPeriodKey(completedWorkouts, 'month');
  const monthCounts = Object.keys(months)
    .sort()
    .map((month) => ({ month, workoutCount: months[month]?.length ?? 0 }));
  return {
    mostRounds: findBestWorkout(workouts),
    fastestFirstRound:
      fastestWorkout && durationSec !== undefined
        ? { workout: fastestWorkout, durationSec }
        : undefined,
    mostWorkoutsInMonth: maxBy(monthCounts, 'workoutCount'),
  };
}
