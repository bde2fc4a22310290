import * as fc from 'fast-check';
import {
  addDays,
  addSeconds,
  getDayIndex,
  getDayKey,
  getLocalTime,
  getWeekDays,
  isTimestamp,
  toLocalTimestamp,
} from './dates';

function setUtcOffset(offsetMinutes) {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-offsetMinutes);
}

afterEach(() => jest.restoreAllMocks());

test.each([
  [9 * 60, '2026-03-01T06:30:00+09:00'],
  [0, '2026-02-28T21:30:00+00:00'],
  [-3.5 * 60, '2026-02-28T18:00:00-03:30'],
])('a timestamp at UTC offset %i minutes is %s', (offsetMinutes, expected) => {
  setUtcOffset(offsetMinutes);

  expect(toLocalTimestamp(Date.parse('2026-02-28T21:30:00Z'))).toBe(expected);
});

test('1 March 06:30 in Seoul counts for 1 March when viewed in Los Angeles', () => {
  setUtcOffset(-8 * 60);

  expect(getDayKey('2026-03-01T06:30:00+09:00')).toBe('2026-03-01');
});

test("a timestamp ending in Z is read in the phone's zone", () => {
  const timestamp = '2026-02-28T21:30:00.000Z';

  expect([getDayKey(timestamp), getLocalTime(timestamp)]).toEqual(['2026-03-01', '06:30']);
});

test('adding seconds keeps the UTC offset', () => {
  expect(addSeconds('2026-12-31T23:50:00-05:00', 1200)).toBe('2027-01-01T00:10:00-05:00');
});

test('a week runs from Monday to Sunday', () => {
  const days = getWeekDays('2027-01-10');

  expect([days[0], days[6]]).toEqual(['2027-01-04', '2027-01-10']);
});

test.each(['2027-01-10T07:00:00Z', '2027-01-10T07:00+09:00', '2028-02-29T07:00:00.123456-08:00'])(
  '%s is a timestamp',
  (text) => {
    expect(isTimestamp(text)).toBe(true);
  },
);

test.each([
  '2027-02-29T07:00:00Z',
  '2027-04-31T07:00:00Z',
  '2027-01-10T07:00:00',
  '2027-01-10',
  '',
])('"%s" is not a timestamp', (text) => {
  expect(isTimestamp(text)).toBe(false);
});

test('a local timestamp denotes its instant in every zone', () => {
  fc.assert(
    fc.property(fc.nat(), fc.integer({ min: -48, max: 56 }), (epochSec, quarterHours) => {
      setUtcOffset(quarterHours * 15);
      expect(Date.parse(toLocalTimestamp(epochSec * 1000))).toBe(epochSec * 1000);
    }),
  );
});

test('adding days moves the day index by the same count', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (dayCount) => {
      expect(getDayIndex(addDays('2027-01-10', dayCount))).toBe(
        getDayIndex('2027-01-10') + dayCount,
      );
    }),
  );
});
