/** A calendar day without a time zone, as `YYYY-MM-DD`. Its prefixes are the month and the year. */
export type DayKey = string;

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
/** Day index 0 (1970-01-01) is a Thursday, three days after a Monday. */
const EPOCH_WEEKDAY_INDEX = 3;

const TIMESTAMP_PATTERN =
  /^[1-9]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;

/** True for an ISO 8601 timestamp on an existing day that ends in `Z` or a `±hh:mm` offset. */
export function isTimestamp(text: string): boolean {
  if (!TIMESTAMP_PATTERN.test(text)) return false;
  const dayOfMonth = Number(text.slice(8, 10));
  return dayOfMonth <= 28 || new Date(text.slice(0, 10)).getUTCDate() === dayOfMonth;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function formatTimestamp(epochMs: number, offsetMinutes: number): string {
  const localTime = new Date(epochMs + offsetMinutes * MS_PER_MINUTE).toISOString().slice(0, 19);
  const sign = offsetMinutes < 0 ? '-' : '+';
  const magnitude = Math.abs(offsetMinutes);
  return `${localTime}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** Formats `epochMs` with the phone's UTC offset at that instant. */
export function toLocalTimestamp(epochMs: number): string {
  return formatTimestamp(epochMs, -Math.round(new Date(epochMs).getTimezoneOffset()));
}

/** A timestamp with an offset keeps its own local time; one in UTC is read in the phone's zone. */
export function applyLocalOffset(timestamp: string): string {
  return timestamp.endsWith('Z') ? toLocalTimestamp(Date.parse(timestamp)) : timestamp;
}

/** Adds `seconds` and keeps the UTC offset of `timestamp`. */
export function addSeconds(timestamp: string, seconds: number): string {
  const offset = applyLocalOffset(timestamp).slice(-6);
  const magnitude = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(4));
  const offsetMinutes = offset.startsWith('-') ? -magnitude : magnitude;
  return formatTimestamp(Date.parse(timestamp) + seconds * 1000, offsetMinutes);
}

export function getDayKey(timestamp: string): DayKey {
  return applyLocalOffset(timestamp).slice(0, 10);
}

/** The local time of day as `hh:mm`. */
export function getLocalTime(timestamp: string): string {
  return applyLocalOffset(timestamp).slice(11, 16);
}

/** Days since 1970-01-01. Consecutive calendar days differ by 1, also across clock changes. */
export function getDayIndex(dayKey: DayKey): number {
  return Date.parse(dayKey) / MS_PER_DAY;
}

export function addDays(dayKey: DayKey, dayCount: number): DayKey {
  return new Date(Date.parse(dayKey) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Consecutive Monday-to-Sunday weeks differ by 1. */
export function getWeekIndex(dayKey: DayKey): number {
  return Math.floor((getDayIndex(dayKey) + EPOCH_WEEKDAY_INDEX) / DAYS_PER_WEEK);
}

/** The Monday of the week that contains `dayKey`. */
export function getWeekStart(dayKey: DayKey): DayKey {
  const mondayIndex = getWeekIndex(dayKey) * DAYS_PER_WEEK - EPOCH_WEEKDAY_INDEX;
  return addDays(dayKey, mondayIndex - getDayIndex(dayKey));
}

export function getWeekDays(dayKey: DayKey): DayKey[] {
  const monday = getWeekStart(dayKey);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(monday, index));
}
