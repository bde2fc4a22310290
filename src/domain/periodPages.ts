import { type DayKey, getDayKey } from './dates';
import {
  addPeriods,
  getFirstDay,
  getLastDay,
  getPeriodIndex,
  getPeriodKey,
  type Period,
  type PeriodKey,
} from './periods';
import type { Workout } from './schemas';
import { getWorkoutsAround, type PeriodSummary, summarizePeriods } from './statistics';

export interface PeriodPageQuery {
  period: Period;
  /** The page is the one that contains this day. */
  day: DayKey;
  today: DayKey;
  pageSize: number;
}

/** Both ends are included. */
export interface PeriodRange {
  firstKey: PeriodKey;
  lastKey: PeriodKey;
}

export interface PeriodPage {
  /** `pageSize` consecutive periods, oldest first, empty ones included. */
  summaries: PeriodSummary[];
  /** The periods of the adjacent page; null when the history does not reach that page. */
  previousRange: PeriodRange | null;
  nextRange: PeriodRange | null;
}

function getSortedDays(workouts: readonly Workout[]): DayKey[] {
  return workouts.map(({ startedAt }) => getDayKey(startedAt)).sort();
}

/** The earliest and latest local day, which after travel need not be those of the end workouts. */
export function getDayRange(workouts: readonly Workout[], fallbackDay: DayKey) {
  const getDaysAround = (workout: Workout | undefined) => {
    const day = workout ? getDayKey(workout.startedAt) : fallbackDay;
    return getSortedDays(getWorkoutsAround(workouts, day, day));
  };
  return {
    firstDay: getDaysAround(workouts[0])[0] ?? fallbackDay,
    lastDay: getDaysAround(workouts.at(-1)).at(-1) ?? fallbackDay,
  };
}

/**
 * The day that stands for the periods from `firstKey` to `lastKey`: the last one with a workout,
 * otherwise today if they include it, otherwise their last day.
 */
export function getRepresentativeDay(
  workouts: readonly Workout[],
  { period, today }: Pick<PeriodPageQuery, 'period' | 'today'>,
  { firstKey, lastKey }: PeriodRange,
): DayKey {
  const firstDay = getFirstDay(firstKey);
  const lastDay = getLastDay(lastKey, period);
  const isInRange = (day: DayKey) => day >= firstDay && day <= lastDay;
  const days = getSortedDays(getWorkoutsAround(workouts, firstDay, lastDay));
  return days.findLast(isInRange) ?? (isInRange(today) ? today : lastDay);
}

/** Pages are aligned so that one ends with today's period. They span the history and today. */
export function getPeriodPage(workouts: readonly Workout[], query: PeriodPageQuery): PeriodPage {
  const { period, day, today, pageSize } = query;
  const todayKey = getPeriodKey(today, period);
  const getPageIndex = (pageDay: DayKey) => {
    const periodIndex = getPeriodIndex(getPeriodKey(pageDay, period), period);
    return Math.ceil((periodIndex - getPeriodIndex(todayKey, period)) / pageSize);
  };
  const getKey = (pageIndex: number, index: number) =>
    addPeriods(todayKey, period, (pageIndex - 1) * pageSize + index + 1);
  const getRange = (pageIndex: number) => ({
    firstKey: getKey(pageIndex, 0),
    lastKey: getKey(pageIndex, pageSize - 1),
  });

  const { firstDay, lastDay } = getDayRange(workouts, today);
  const pageIndex = getPageIndex(day);
  const keys = Array.from({ length: pageSize }, (_, index) => getKey(pageIndex, index));
  return {
    summaries: summarizePeriods(workouts, period, keys),
    previousRange: pageIndex > Math.min(0, getPageIndex(firstDay)) ? getRange(pageIndex - 1) : null,
    nextRange: pageIndex < Math.max(0, getPageIndex(lastDay)) ? getRange(pageIndex + 1) : null,
  };
}
