import { screen } from '@testing-library/react-native';
import { launchApp, pressButton, pressTestId } from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';

const dataWithTie = buildData({ workouts: [buildWorkout({ rounds: 12 })] });

async function openAchievements(data = dataWithTie) {
  await launchApp({ data });
  await pressTestId('tab-achievements');
}

test('the grid has 20 achievements', async () => {
  await openAchievements(buildData());

  expect(screen.getAllByTestId('achievement-tile')).toHaveLength(20);
});

test('five hidden achievements reveal nothing, to screen readers either', async () => {
  await openAchievements(buildData());

  const hiddenTiles = screen.getAllByLabelText('Hidden achievement');

  expect(hiddenTiles).toHaveLength(5);
  for (const tile of hiddenTiles) expect(tile).toHaveTextContent(/^.?\?\?\?Hidden$/);
});

test('an earned hidden achievement shows its name and date', async () => {
  await openAchievements();

  expect(screen.getByLabelText('Dead heat, Unlocked 8 Jan 2027')).toHaveTextContent(/8 Jan 2027/);
});

test('a locked achievement shows its progress', async () => {
  await openAchievements();

  expect(screen.getByRole('button', { name: /^15 rounds, Locked/ })).toHaveTextContent(/12 of 15/);
});

test('the summary counts the unlocks and names the nearest achievement', async () => {
  await openAchievements();

  expect(screen.getByLabelText('3 of 20 unlocked. Next: 15 rounds')).toBeOnTheScreen();
});

test('the sheet describes an achievement', async () => {
  await openAchievements();

  await pressButton(/^Clutch/);

  expect(screen.getByText('Log a round in the final 60 seconds.')).toBeOnTheScreen();
});

test('the sheet opens the workout that earned the achievement', async () => {
  await openAchievements();

  await pressButton(/^Dead heat/);
  await pressButton('View the workout');

  expect(screen.getByTestId('detail-delete')).toBeOnTheScreen();
});

test('the sheet offers no workout once that is deleted', async () => {
  await openAchievements({ ...dataWithTie, workouts: [] });

  await pressButton(/^Dead heat/);

  expect(screen.getByText('Unlocked 8 Jan 2027')).toBeOnTheScreen();
  expect(screen.queryByText('View the workout')).not.toBeOnTheScreen();
});
