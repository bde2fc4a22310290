import { addDays, type DayKey, getDayIndex, padTwoDigits } from './dates';

export const PERIODS = ['day', 'month', 'year'] as const;
export type Period = (typeof PERIODS)[number];

/** `YYYY-MM-DD`, `YYYY-MM` or `YYYY`. Keys of one period sort chronologically as strings. */
export type PeriodKey = string;

const PERIOD_KEY_LENGTHS: Record<Period, number> = { day: 10, month: 7, year: 4 };
const MONTHS_PER_YEAR = 12;

/** `localDate` is a day, or a timestamp in local time. */
export function getPeriodKey(localDate: string, period: Period): PeriodKey {
  return localDate.slice(0, PERIOD_KEY_LENGTHS[period]);
}

/** Consecutive periods differ by 1. */
export function getPeriodIndex(key: PeriodKey, period: Period): number {
  if (period === 'day') return getDayIndex(key);
  const year = Number(key.slice(0, 4));
  return period === 'year' ? year : year * MONTHS_PER_YEAR + Number(key.slice(5, 7)) - 1;
}

export function addPeriods(key: PeriodKey, period: Period, periodCount: number): PeriodKey {
  if (period === 'day') return addDays(key, periodCount);
  const index = getPeriodIndex(key, period) + periodCount;
  if (period === 'year') return String(index);
  return `${Math.floor(index / MONTHS_PER_YEAR)}-${padTwoDigits((index % MONTHS_PER_YEAR) + 1)}`;
}

export function getFirstDay(key: PeriodKey): DayKey {
  return `${key}-01-01`.slice(0, PERIOD_KEY_LENGTHS.day);
}

export function getLastDay(key: PeriodKey, period: Period): DayKey {
  return addDays(getFirstDay(addPeriods(key, period, 1)), -1);
}
