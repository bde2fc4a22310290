import sumBy from 'lodash/sumBy';
import { addDays, type DayKey, DAYS_PER_WEEK, getWeekStart } from './dates';
import type { Workout } from './schemas';
import { summarizePeriods } from './statistics';

export const ACTIVITY_WEEK_COUNT = 16;
export const MAX_ACTIVITY_LEVEL = 4;

export interface ActivityDay {
  day: DayKey;
  /** 0 without a workout; otherwise 1 to MAX_ACTIVITY_LEVEL, by rounds relative to the top day. */
  level: number;
}

export interface Activity {
  /** Consecutive days from a Monday to today, or to a later workout in the current week. */
  days: ActivityDay[];
  activeDayCount: number;
  workoutCount: number;
  rounds: number;
}

/** The last ACTIVITY_WEEK_COUNT weeks, the current one included. */
export function summarizeActivity(workouts: readonly Workout[], today: DayKey): Activity {
  const firstDay = addDays(getWeekStart(today), -(ACTIVITY_WEEK_COUNT - 1) * DAYS_PER_WEEK);
  const keys = Array.from({ length: ACTIVITY_WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstDay, index),
  );
  const summaries = summarizePeriods(workouts, 'day', keys);
  const activeDays = summaries.filter((summary) => summary.workouts.length > 0);
  const topRounds = Math.max(1, ...activeDays.map((summary) => summary.rounds));
  const getLevel = (rounds: number) =>
    Math.max(1, Math.round((MAX_ACTIVITY_LEVEL * rounds) / topRounds));
  const lastIndex = summaries.findLastIndex(
    (summary) => summary.key === today || summary.workouts.length > 0,
  );
  return {
    days: summaries.slice(0, lastIndex + 1).map((summary) => ({
      day: summary.key,
      level: summary.workouts.length > 0 ? getLevel(summary.rounds) : 0,
    })),
    activeDayCount: activeDays.length,
    workoutCount: sumBy(activeDays, (summary) => summary.workouts.length),
    rounds: sumBy(activeDays, (summary) => summary.rounds),
  };
}
