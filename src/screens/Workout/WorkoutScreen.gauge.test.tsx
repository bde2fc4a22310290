import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { advanceTime, pressTestId } from '../../../test/appDriver';
import { buildData, buildRoundTimes, buildWorkout } from '../../../test/builders';
import { getTimerScale, launchWorkout } from '../../../test/workoutDriver';
import { clutchPalette, darkPalette } from '../../theme/palettes';

function expectGaugeText(text: string) {
  expect(screen.getByTestId('workout-gauge')).toHaveTextContent(text, { exact: false });
}

test.each([
  ['+1.0 ahead', { elapsedSec: 618, roundTimes: buildRoundTimes(7, 88), movementCount: 1 }],
  ['−0.8 behind', { elapsedSec: 380, roundTimes: buildRoundTimes(3, 120) }],
  ['Level', { elapsedSec: 4 }],
  ['Last round 1:28', { elapsedSec: 200, roundTimes: [80, 168] }],
  ['Rival ends round 3 in 1:40', { elapsedSec: 200, roundTimes: [80, 168] }],
  ['Rival ended round 2, 0:12 ago', { elapsedSec: 212, roundTimes: [110] }],
  ['Rival stops at 12', { elapsedSec: 1000, roundTimes: buildRoundTimes(12, 80) }],
])('the gauge reads "%s"', async (expectedText, options) => {
  await launchWorkout(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the gap follows the clock between taps', async () => {
  await launchWorkout({ elapsedSec: 4 });

  await advanceTime(1);

  expectGaugeText('−0.1 behind');
});

test('the projection appears with the first round', async () => {
  await launchWorkout({ elapsedSec: 88 });
  expect(screen.queryByText('On pace for')).not.toBeOnTheScreen();

  await pressTestId('workout-add-round');

  expectGaugeText('On pace for13 rounds');
});

describe('against the personal best', () => {
  const record = buildWorkout({ rounds: 13, roundTimes: buildRoundTimes(13, 90) });
  const data = buildData({ workouts: [record] });

  test.each([
    ['Round 1 of your best took 1:30', []],
    ['Round 7: 14 s ahead of your best', buildRoundTimes(7, 88)],
    ['Round 2: 10 s behind your best', buildRoundTimes(2, 95)],
    ['Round 1: level with your best', [90]],
    ['Round 14 is beyond your best', buildRoundTimes(14, 70)],
  ])('the gauge reads "%s"', async (expectedText, roundTimes) => {
    await launchWorkout({ data, elapsedSec: 1000, roundTimes });

    expectGaugeText(expectedText);
  });

  test('a record with missing splits is raced at its even pace', async () => {
    const workouts = [buildWorkout({ rounds: 15, roundTimes: [50] })];
    await launchWorkout({ data: buildData({ workouts }), elapsedSec: 70, roundTimes: [68] });

    expectGaugeText('Round 1: 12 s ahead of your best');
  });

  test('shows "No best yet" when no completed workout is left', async () => {
    const rival = { beastBeaten: true, mode: 'best', targetRounds: null } as const;
    await launchWorkout({ data: buildData({ rival }) });

    expectGaugeText('No best yet');
  });
});

test('a race against the Beast has no comparison with the best', async () => {
  const data = buildData({ workouts: [buildWorkout({ rounds: 10 })] });
  await launchWorkout({ data, elapsedSec: 100, roundTimes: [90] });

  expect(screen.queryByText(/your best/)).not.toBeOnTheScreen();
});

describe('clutch', () => {
  const darkData = buildData({ settings: { theme: 'dark' } });

  test('the timer does not pulse under Reduce Motion', async () => {
    await launchWorkout({ elapsedSec: 1140 });

    await advanceTime(0.4);

    expect(getTimerScale()).toBe(1);
  });

  test('the palette changes at 1:00', async () => {
    await launchWorkout({ data: darkData, elapsedSec: 1139 });
    expect(screen.getByTestId('workout-gauge')).toHaveStyle({
      backgroundColor: darkPalette.surface,
    });

    await advanceTime(1);

    expect(screen.getByTestId('workout-gauge')).toHaveStyle({
      backgroundColor: clutchPalette.surface,
    });
  });

  test('the status bar is dark in the dark theme too', async () => {
    await launchWorkout({ data: darkData, elapsedSec: 1150 });

    expect(screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.style).toBe('dark');
  });

  test('the reps needed to win replace the projection', async () => {
    const roundTimes = buildRoundTimes(12, 94);
    await launchWorkout({ elapsedSec: 1150, roundTimes, movementCount: 2 });

    expectGaugeText('To win15 more reps');
    expect(screen.queryByText('On pace for')).not.toBeOnTheScreen();
  });

  test('a winning score needs no more reps', async () => {
    await launchWorkout({ elapsedSec: 1150, roundTimes: buildRoundTimes(13, 88) });

    expectGaugeText('Rival beaten');
  });

  test('Pause stops the clock', async () => {
    await launchWorkout({ elapsedSec: 1198 });

    await pressTestId('workout-pause');
    await advanceTime(5);

    expect(screen.getByTestId('workout-timer')).toHaveTextContent('00:02');
  });
});
