import { en } from './en';
import { formatDuration, getFormatters } from './formatters';
import { createI18n } from './i18n';
import { ko } from './ko';

function listPlaceholders(texts, path = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/\{\{\w+\}\}/g))].map(
          (placeholder) => `${path}${key} ${placeholder}`,
        )
      : listPlaceholders(value, `${path}${key}.`),
  );
}

test('each Korean text uses only placeholders that the English text is given', () => {
  const koreanPlaceholders = listPlaceholders(ko).filter((entry) => !entry.endsWith('{{count}}'));

  expect(listPlaceholders(en)).toEqual(expect.arrayContaining(koreanPlaceholders));
});

test.each([
  ['en', 1, '1 round'],
  ['en', 0, '0 rounds'],
  ['ko', 1, '1라운드'],
  ['ko', 2, '2라운드'],
])('without Intl.PluralRules, %s formats %i as "%s"', (language, count, expected) => {
  expect(createI18n(language).t('common.rounds', { count })).toBe(expected);
});

test.each([
  ['en', '1 Mar 2026'],
  ['ko', '2026년 3월 1일'],
])('a date in %s is the local day of the workout', (language, expected) => {
  expect(getFormatters(language).formatDate('2026-03-01T23:30:00-08:00', 'dayMonthYear')).toBe(
    expected,
  );
});

test.each([
  [91, '1:31'],
  [59.6, '1:00'],
  [0, '0:00'],
])('%d s is formatted as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
