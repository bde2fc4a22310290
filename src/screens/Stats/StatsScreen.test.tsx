import { act, screen } from '@testing-library/react-native';
import {
  launchApp,
  press,
  pressButton,
  pressTestId,
  resizeViewport,
} from '../../../test/appDriver';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../../test/builders';
import type { Workout } from '../../domain/schemas';

const WORKOUTS = [
  buildWorkout({ startedAt: '2026-03-02T07:00:00+09:00', rounds: 8, roundTimes: [62] }),
  buildWorkout({ startedAt: '2026-03-20T07:00:00+09:00', rounds: 9 }),
  ...buildDailyWorkouts([
    { rounds: 4, completed: false },
    { rounds: 11, partialReps: 5 },
  ]),
];

async function openStats(workouts: Workout[] = WORKOUTS) {
  await launchApp({ data: buildData({ workouts }) });
  await pressTestId('tab-stats');
}

async function selectOption(name: string) {
  await press(screen.getByRole('radio', { name }));
}

function getFigures() {
  return screen.getByTestId('stats-figures');
}

test('without a workout there is an empty chart and a hint', async () => {
  await openStats([]);

  expect(screen.getByRole('img', { name: 'Empty chart' })).toBeOnTheScreen();
  expect(screen.getByText(/Finish your first race/)).toBeOnTheScreen();
});

describe('bar chart', () => {
  test.each([
    ['Day', '9 Jan 2027: 1 workout · 11 rounds · 213 estimated kcal'],
    ['Month', 'January 2027: 2 workouts · 15 rounds · 320 estimated kcal'],
    ['Year', '2027: 2 workouts · 15 rounds · 320 estimated kcal'],
  ])('by %s starts on the period of the latest workout', async (period, expected) => {
    await openStats();

    await selectOption(period);

    expect(getFigures()).toHaveAccessibleName(expected);
  });

  test('a tap on a bar shows its figures', async () => {
    await openStats();

    await pressButton(/^8 Jan 2027/);

    expect(getFigures()).toHaveTextContent(/^4rounds/);
  });

  test('a period without a workout shows "No workouts"', async () => {
    await openStats();

    await pressButton(/^7 Jan 2027/);

    expect(getFigures()).toHaveTextContent(/No workouts/);
  });

  test('calories are labelled as an estimate', async () => {
    await openStats();

    await selectOption('Estimated calories');

    expect(getFigures()).toHaveTextContent(/^213estimated kcal/);
  });

  test('paging back stops at the first workout', async () => {
    await openStats();
    await selectOption('Month');

    await pressButton('Earlier');

    expect(getFigures()).toHaveAccessibleName(/^March 2026/);
    expect(screen.getByRole('button', { name: 'Earlier' })).toBeDisabled();
  });

  test('paging forward stops at today', async () => {
    await openStats();

    expect(screen.getByRole('button', { name: 'Later' })).toBeDisabled();
  });

  test('a shorter period opens inside the selected one', async () => {
    await openStats();
    await selectOption('Year');
    await pressButton(/^2026/);

    await selectOption('Day');

    expect(getFigures()).toHaveAccessibleName(/^20 Mar 2026/);
  });

  test('a workout after today can be reached', async () => {
    await openStats([buildWorkout({ startedAt: '2027-01-11T00:30:00+14:00' })]);

    expect(getFigures()).toHaveAccessibleName(/^11 Jan 2027: 1 workout/);
  });

  test.each([
    [320, 5],
    [390, 7],
  ])('a screen %i dp wide shows %i bars', async (width, barCount) => {
    await openStats();

    await act(async () => resizeViewport(width, 800));

    expect(screen.getAllByRole('button', { name: /^\d+ Jan 2027:/ })).toHaveLength(barCount);
  });
});

test('Compare recent describes the last 10 workouts', async () => {
  await openStats(
    buildDailyWorkouts(Array.from({ length: 11 }, (_, index) => ({ rounds: index + 1 }))),
  );

  expect(screen.getByRole('img', { name: /Recent workouts/ })).toHaveAccessibleName(
    /Beast’s 12 rounds\. 31 Dec: 2 rounds;.*9 Jan: 11 rounds\.$/,
  );
});

describe('personal bests', () => {
  test.each([
    ['Most rounds, 11 rounds plus 5 reps, 9 Jan 2027', /^9 Jan 2027 · started/],
    ['Fastest first round, 1:02, 2 Mar 2026', /^2 Mar 2026 · started/],
  ])('"%s" opens its workout', async (name, expected) => {
    await openStats();

    await pressButton(name);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('the best month opens in the bar chart', async () => {
    await openStats();

    await pressButton('Most workouts in a month, 2, March 2026');

    expect(getFigures()).toHaveAccessibleName(/^March 2026: 2 workouts/);
  });

  test('ask for a full workout when all ended early', async () => {
    await openStats([buildWorkout({ completed: false })]);

    expect(screen.getByText(/Finish a full 20 minutes/)).toBeOnTheScreen();
  });
});

test('the heatmap counts the active days of the last 16 weeks', async () => {
  await openStats();

  expect(screen.getByRole('img', { name: /last 16 weeks: 2 active days/ })).toBeOnTheScreen();
});
