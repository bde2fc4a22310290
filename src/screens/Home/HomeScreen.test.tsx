import { screen } from '@testing-library/react-native';
import { launchApp, pressTestId, suspendApp } from '../../../test/appDriver';
import { buildDailyWorkouts, buildData, buildWorkout } from '../../../test/builders';
import { MAX_WORKOUT_COUNT } from '../../domain/constants';

const targetRival = { beastBeaten: true, mode: 'target', targetRounds: 14 } as const;

test('a new trainee faces the Beast and is told what wins', async () => {
  await launchApp({ data: buildData() });

  expect(screen.getByText('The Beast')).toBeOnTheScreen();
  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('12');
  expect(screen.getByText(/Finish 13 to win/)).toBeOnTheScreen();
});

test('the target cannot be set before the Beast is beaten', async () => {
  await launchApp({ data: buildData({ workouts: [buildWorkout({ rounds: 12 })] }) });

  expect(screen.queryByRole('button', { name: /Set target/ })).not.toBeOnTheScreen();
});

test('the best score shows its partial reps', async () => {
  await launchApp({
    data: buildData({
      workouts: buildDailyWorkouts([{ rounds: 11, partialReps: 15 }, { rounds: 9 }]),
    }),
  });

  expect(screen.getByLabelText('11 rounds plus 15 reps')).toHaveTextContent('11+15');
});

test('a beaten target stays the rival and a new one is offered', async () => {
  await launchApp({
    data: buildData({ rival: targetRival, workouts: [buildWorkout({ rounds: 15 })] }),
  });

  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('14');
  expect(screen.getByRole('button', { name: /Set a new target/ })).toBeOnTheScreen();
});

test('a last workout that ended early shows "Ended early"', async () => {
  await launchApp({ data: buildData({ workouts: buildDailyWorkouts([{ completed: false }]) }) });

  expect(screen.getByText('Yesterday · vs the Beast · Ended early')).toBeOnTheScreen();
});

test('the week strip marks the days with a workout', async () => {
  await launchApp({ data: buildData({ workouts: [buildWorkout()] }) });

  expect(screen.getAllByLabelText(/: trained$/)).toEqual([
    screen.getByLabelText('Friday: trained'),
  ]);
});

test('the date changes when the app returns on a later day', async () => {
  const services = await launchApp({ data: buildData() });

  await suspendApp(services, 24 * 3600);

  expect(screen.getByText(/Monday,? 11 January/)).toBeOnTheScreen();
});

test('a nickname that looks like a placeholder stays text', async () => {
  await launchApp({ data: buildData({ profile: { nickname: '$t(a){{b}}' } }) });

  expect(screen.getByText('Ready, $t(a){{b}}?')).toBeOnTheScreen();
});

test('Start explains the limit when the history is full', async () => {
  const workouts = buildDailyWorkouts(Array(MAX_WORKOUT_COUNT).fill({ rounds: 1 }));
  await launchApp({ data: buildData({ workouts }) });

  await pressTestId('home-start');

  expect(screen.getByText(/keeps up to 20,000 workouts/)).toBeOnTheScreen();
});
