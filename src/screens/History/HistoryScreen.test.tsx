import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressTestId,
  readStoredData,
} from '../../../test/appDriver';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../../test/builders';
import type { Workout } from '../../domain/schemas';

async function openHistory(workouts: Workout[]) {
  const services = await launchApp({ data: buildData({ workouts }) });
  await pressTestId('tab-history');
  return services;
}

function getRow(name: RegExp) {
  return screen.getByRole('button', { name });
}

async function startSwipe(row: ReturnType<typeof getRow>) {
  fireEvent(row, 'swipeableOpenStartDrag');
  await advanceTime(0);
}

test('an empty history offers to start a workout', async () => {
  await openHistory([]);

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('workouts are listed newest first', async () => {
  await openHistory(buildDailyWorkouts([{ rounds: 9 }, { rounds: 11 }]));

  const [firstRow, secondRow] = screen.getAllByTestId('history-row');

  expect(firstRow).toHaveTextContent(/11 rounds/);
  expect(secondRow).toHaveTextContent(/9 rounds/);
});

test('a row names the date, score, verdict and rival', async () => {
  await openHistory([buildWorkout({ rounds: 13, partialReps: 5 })]);

  expect(screen.getByTestId('history-row')).toHaveAccessibleName(
    /^Friday,? 8 January, 13 rounds plus 5 reps, Win, vs the Beast · 12$/,
  );
});

test('a workout that ended early shows "Ended early"', async () => {
  await openHistory([buildWorkout({ completed: false })]);

  expect(screen.getByTestId('history-row')).toHaveTextContent(/Ended early/);
});

test('only a workout with a note is marked', async () => {
  await openHistory(buildDailyWorkouts([{ rounds: 9, note: 'band-assisted' }, { rounds: 11 }]));

  expect(getRow(/has a note/)).toHaveTextContent(/9 rounds/);
});

test('each month has a header with its totals', async () => {
  await openHistory([
    buildWorkout({ startedAt: '2026-12-31T23:50:00+09:00', rounds: 8 }),
    ...buildDailyWorkouts([{ rounds: 9 }, { rounds: 4, completed: false }]),
  ]);

  expect(screen.getByRole('heading', { name: /January 2027/ })).toHaveTextContent(
    /2 workouts · 13 rounds/,
  );
  expect(screen.getByRole('heading', { name: /December 2026/ })).toHaveTextContent(
    /1 workout · 8 rounds/,
  );
});

test('a long history renders only its first rows', async () => {
  await openHistory(buildDailyWorkouts(Array(3650).fill({ rounds: 1 })));

  expect(screen.getAllByTestId('history-row').length).toBeLessThan(20);
});

test('a tap opens the workout', async () => {
  await openHistory([buildWorkout()]);

  await pressTestId('history-row');

  expect(screen.getByText('Round splits')).toBeOnTheScreen();
});

test('the touch that swipes a row does not open it', async () => {
  await openHistory([buildWorkout()]);

  await startSwipe(screen.getByTestId('history-row'));
  await pressTestId('history-row');

  expect(screen.queryByText('Round splits')).not.toBeOnTheScreen();
});

test('a tap on a swiped row does not open it', async () => {
  await openHistory([buildWorkout()]);
  await startSwipe(screen.getByTestId('history-row'));

  fireEvent(screen.getByTestId('history-row'), 'startShouldSetResponderCapture');
  await pressTestId('history-row');

  expect(screen.queryByText('Round splits')).not.toBeOnTheScreen();
});

test('a swipe, Delete and a confirmation remove the workout', async () => {
  const workouts = buildDailyWorkouts([{ rounds: 9 }, { rounds: 11 }]);
  const services = await openHistory(workouts);

  await startSwipe(getRow(/^Saturday/));
  await pressButton('Delete');
  await pressTestId('dialog-confirm');

  expect(screen.getByTestId('history-row')).toHaveTextContent(/9 rounds/);
  expect((await readStoredData(services)).workouts).toEqual([workouts[0]]);
});

test('cancelling the confirmation keeps the workout', async () => {
  await openHistory([buildWorkout()]);

  await startSwipe(screen.getByTestId('history-row'));
  await pressButton('Delete');
  await pressTestId('dialog-cancel');

  expect(screen.getByTestId('history-row')).toBeOnTheScreen();
});

test('a screen reader deletes through an action of the row', async () => {
  await openHistory([buildWorkout()]);

  fireEvent(screen.getByTestId('history-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await pressTestId('dialog-confirm');

  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

test('the confirmation warns before the personal best is deleted', async () => {
  await openHistory([buildWorkout()]);

  await startSwipe(screen.getByTestId('history-row'));
  await pressButton('Delete');

  expect(screen.getByText('This workout is your personal best.')).toBeOnTheScreen();
});
