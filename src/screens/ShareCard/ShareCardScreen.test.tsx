import { fireEvent, screen, within } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import { launchApp, press, pressButton } from '../../../test/appDriver';
import { buildData, buildWorkout } from '../../../test/builders';
import type { Profile, Workout } from '../../domain/schemas';
import { darkPalette } from '../../theme/palettes';

const PROFILE_WITH_PHOTO = { photoUri: 'photo.jpg' };

async function openShareCard(workout: Partial<Workout> = {}, profile: Partial<Profile> = {}) {
  const services = await launchApp({
    data: buildData({ profile, workouts: [buildWorkout(workout)] }),
  });
  await pressButton(/^Last workout/);
  await pressButton(/^Share/);
  return services;
}

function getExportCard() {
  return screen.getByTestId('share-card-export', { includeHiddenElements: true });
}

function queryExportPhoto() {
  return within(getExportCard()).queryByTestId('trainee-photo', { includeHiddenElements: true });
}

function getShareButton() {
  return screen.getByRole('button', { name: 'Share' });
}

function toggleSwitch(name: RegExp) {
  return press(screen.getByRole('switch', { name }));
}

test('the card shows the verdict, date, nickname, rival, rounds and estimated calories', async () => {
  await openShareCard({ rounds: 13, partialReps: 5 });

  const card = within(screen.getByTestId('share-card'));
  for (const text of [
    'Win',
    '8 Jan 2027',
    'Jordan',
    'The Beast',
    '13',
    '+5',
    '213 kcal',
    'estimated',
  ]) {
    expect(card.getByText(text)).toBeOnTheScreen();
  }
});

test('the card labels a workout that ended early', async () => {
  await openShareCard({ completed: false });

  expect(getExportCard()).toHaveTextContent(/Ended early/);
});

test('the card never shows the note', async () => {
  await openShareCard({ note: 'band-assisted' });

  expect(getExportCard()).not.toHaveTextContent(/band-assisted/);
});

test('the captured card is dark in the light theme and laid out at 1080 × 1350 pixels', async () => {
  await openShareCard();

  expect(getExportCard()).toHaveStyle({
    backgroundColor: darkPalette.pageGradient[1],
    width: 1080 / PixelRatio.get(),
    height: 1350 / PixelRatio.get(),
  });
});

test('the calories can be hidden', async () => {
  await openShareCard();

  await toggleSwitch(/Show calories/);

  expect(getExportCard()).not.toHaveTextContent(/kcal/);
});

test('the photo can be hidden', async () => {
  await openShareCard({}, PROFILE_WITH_PHOTO);

  await toggleSwitch(/Show my photo/);

  expect(queryExportPhoto()).toBeNull();
  expect(getShareButton()).toBeEnabled();
});

test.each(['load', 'error'])('Share waits for the photo’s %s event', async (eventName) => {
  await openShareCard({}, PROFILE_WITH_PHOTO);
  expect(getShareButton()).toBeDisabled();

  fireEvent(queryExportPhoto()!, eventName);

  expect(getShareButton()).toBeEnabled();
});

test('a photo that failed is loaded again when it is shown again', async () => {
  await openShareCard({}, PROFILE_WITH_PHOTO);
  fireEvent(queryExportPhoto()!, 'error');

  await toggleSwitch(/Show my photo/);
  await toggleSwitch(/Show my photo/);
  fireEvent(queryExportPhoto()!, 'load');

  expect(getShareButton()).toBeEnabled();
});

test('Share opens the share sheet with a 1080 × 1350 image', async () => {
  const { sharing } = await openShareCard();

  await press(getShareButton());

  const [{ fileName, widthPx, heightPx }] = sharing.shareImage.mock.lastCall;
  expect([fileName, widthPx, heightPx]).toEqual(['outround-2027-01-08.png', 1080, 1350]);
});

test('Share is disabled while the share sheet is open', async () => {
  const { sharing } = await openShareCard();
  sharing.shareImage.mockReturnValue(new Promise(() => undefined));

  await press(getShareButton());

  expect(getShareButton()).toBeDisabled();
});

test('unavailable sharing is reported', async () => {
  const { sharing } = await openShareCard();
  sharing.isAvailable.mockResolvedValue(false);

  await press(getShareButton());

  expect(screen.getByRole('alert')).toHaveTextContent('Sharing isn’t available on this device.');
  expect(sharing.shareImage).not.toHaveBeenCalled();
});

test('a failed share shows an error and leaves Share enabled', async () => {
  const { sharing } = await openShareCard();
  sharing.shareImage.mockRejectedValue(new Error('Simulated capture failure'));

  await press(getShareButton());

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be shared/);
  expect(getShareButton()).toBeEnabled();
});
