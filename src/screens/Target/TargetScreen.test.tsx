import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, readStoredData } from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';

const workouts = [buildWorkout({ rounds: 13 })];

async function openTarget(data = buildData({ workouts })) {
  const services = await launchApp({ data });
  await pressButton(/Set target/);
  return services;
}

test('the stepper runs from the best to 40', async () => {
  await openTarget();

  expect(screen.getByLabelText('Target rounds')).toHaveAccessibilityValue({ min: 13, max: 40 });
});

test('the pace follows the target', async () => {
  await openTarget();

  await pressButton('Increase Target rounds');

  expect(screen.getByLabelText('1:14 per round to win')).toBeOnTheScreen();
});

test('Save makes the target the rival on Home', async () => {
  await openTarget();

  await pressButton('Increase Target rounds');
  await pressButton('Save');

  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('15');
});

test('"Race my best" replaces the target with the best', async () => {
  await openTarget(
    buildData({ workouts, rival: { beastBeaten: true, mode: 'target', targetRounds: 20 } }),
  );

  await pressButton('Race my best');

  expect(screen.getByTestId('home-rival-rounds')).toHaveTextContent('13');
});

test('Back keeps the rival', async () => {
  const services = await openTarget();

  await pressButton('Increase Target rounds');
  await pressButton('Back');

  expect((await readStoredData(services)).rival.mode).toBe('best');
});

test('the target is not compared with a best when no workout is left', async () => {
  await openTarget(buildData({ rival: { beastBeaten: true, mode: 'best', targetRounds: null } }));

  expect(screen.queryByText(/your best/)).not.toBeOnTheScreen();
});
