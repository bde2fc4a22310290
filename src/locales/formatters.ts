import memoize from 'lodash/memoize';
import { type DayKey, getDayKey, getLocalTime, padTwoDigits } from '../domain/dates';
import type { Score } from '../domain/score';
import type { Language } from './languages';

const LOCALES: Record<Language, string> = { en: 'en-GB', ko: 'ko-KR' };

const DATE_STYLES = {
  /** Friday 8 January; 1월 8일 금요일 */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri 8 January; 1월 8일 (금) */
  shortWeekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'long' },
  /** 8 Jan 2027; 2027년 1월 8일 */
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** `dayKey` can also be a month (`YYYY-MM`) or a year (`YYYY`). */
  formatDay: (dayKey: DayKey, style: DateStyle) => string;
  /** The local day of `timestamp`. */
  formatDate: (timestamp: string, style: DateStyle) => string;
  /** The local time of day of `timestamp`. */
  formatTime: (timestamp: string) => string;
  formatNumber: (value: number) => string;
}

function createFormatters(language: Language): Formatters {
  const locale = LOCALES[language];
  // Constructing an Intl formatter is a slow native call on Hermes, so each is built once, on use.
  // Days and times are already local; formatting them in UTC keeps them unchanged.
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getTimeFormat = memoize(
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(() => new Intl.NumberFormat(locale));
  const formatDay = (dayKey: DayKey, style: DateStyle) =>
    getDateFormat(style).format(Date.parse(dayKey));
  return {
    formatDay,
    formatDate: (timestamp, style) => formatDay(getDayKey(timestamp), style),
    formatTime: (timestamp) =>
      getTimeFormat().format(Date.parse(`1970-01-01T${getLocalTime(timestamp)}:00Z`)),
    formatNumber: (value) => getNumberFormat().format(value),
  };
}

export const getFormatters = memoize(createFormatters);

/** `m:ss`, rounded to the nearest second. */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${padTwoDigits(wholeSeconds % 60)}`;
}

/** `12 +15`, or `12` without partial reps. */
export function formatScore({ rounds, partialReps }: Score): string {
  return partialReps > 0 ? `${rounds} +${partialReps}` : String(rounds);
}
