import { parse } from 'papaparse';
import { buildDailyWorkouts, buildWorkout } from '../../test/builders';
import type { Workout } from '../domain/schemas';
import { createI18n } from '../locales/i18n';
import { serializeCsv } from './csv';

const { t } = createI18n('en');

function parseRows(text: string) {
  return parse<Record<string, string>>(text, { header: true }).data;
}

function exportRow(overrides: Partial<Workout>) {
  return parseRows(serializeCsv([buildWorkout(overrides)], 'kg', t))[0];
}

test('a row holds the figures of its workout', () => {
  const row = exportRow({
    startedAt: '2027-01-08T06:30:00-08:00',
    completed: false,
    rounds: 2,
    partialReps: 15,
    roundTimes: [80.4, 170.6],
    pausedSec: 12.2,
  });

  expect(row).toEqual({
    Date: '2027-01-08',
    'Start time': '06:30',
    Rounds: '2',
    'Extra reps': '15',
    'Total reps': '75',
    Result: 'Chase',
    Rival: 'The Beast',
    'Rival rounds': '12',
    'Duration (s)': '600',
    'Paused (s)': '12',
    'Ended early': 'Yes',
    'Score adjusted': 'No',
    'Estimated calories (kcal)': '107',
    'Weight (kg)': '80',
    'Default weight': 'No',
    'Time at each round (s)': '80 | 171',
    Note: '',
  });
});

test('the file starts with a byte order mark', () => {
  expect(serializeCsv([buildWorkout()], 'kg', t)).toMatch(/^\uFEFFDate,/);
});

test('the header and each workout are separated by CRLF', () => {
  expect(serializeCsv(buildDailyWorkouts([{}, {}]), 'kg', t).split('\r\n')).toHaveLength(3);
});

test('headers and values follow the language', () => {
  const [row] = parseRows(serializeCsv([buildWorkout({ rounds: 13 })], 'kg', createI18n('ko').t));

  expect(row).toMatchObject({ 결과: '승리', '추정 칼로리(kcal)': '213' });
});

test('the weight follows the unit', () => {
  expect(parseRows(serializeCsv([buildWorkout()], 'lb', t))[0]?.['Weight (lb)']).toBe('176.4');
});

test('a note keeps its commas, quotes and line breaks', () => {
  const note = '밴드, "red"\n2세트';

  expect(exportRow({ note })?.Note).toBe(note);
});

test.each(['=1+1', '+5 kg vest', '-2 rounds', '@gym', '=1+1\nsecond line', '＝1+1'])(
  'the note %j is exported as text',
  (note) => {
    expect(exportRow({ note })?.Note).toBe(`'${note}`);
  },
);
