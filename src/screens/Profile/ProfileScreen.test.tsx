import { fireEvent, screen } from '@testing-library/react-native';
import {
  launchApp,
  press,
  pressButton,
  pressSystemBack,
  pressTestId,
  readStoredData,
  restartApp,
} from '../../../test/appDriver';
import { buildData } from '../../../test/builders';
import {
  createFakeServices,
  ENCODED_PHOTO,
  type FakeServices,
} from '../../../test/fakes/fakeServices';
import { INITIAL_DATA } from '../../domain/appData';

function openSetup(services?: FakeServices) {
  const settings = { ...INITIAL_DATA.settings, onboardingDone: true };
  return launchApp({ data: { ...INITIAL_DATA, settings }, services });
}

async function openEditor(data = buildData(), services?: FakeServices) {
  const launchedServices = await launchApp({ data, services });
  await pressTestId('tab-settings');
  await pressTestId('settings-profile');
  return launchedServices;
}

function typeText(field: 'nickname' | 'weight', text: string) {
  fireEvent.changeText(screen.getByTestId(`profile-${field}`), text);
}

async function selectUnit(name: string) {
  await press(screen.getByRole('radio', { name }));
}

function queryPhotos() {
  return screen.queryAllByTestId('trainee-photo', { includeHiddenElements: true });
}

describe('setup', () => {
  test('Save is disabled, without an error, until a nickname is entered', async () => {
    await openSetup();

    expect(screen.getByTestId('profile-save')).toBeDisabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('Save stores the profile and opens Home', async () => {
    const services = await openSetup();
    typeText('nickname', ' 철수💪 ');
    typeText('weight', '72,5');

    await pressTestId('profile-save');

    expect(screen.getByTestId('home-start')).toBeOnTheScreen();
    const expectedProfile = { nickname: '철수💪', weightKg: 72.5, photoUri: null };
    expect((await readStoredData(services)).profile).toMatchObject(expectedProfile);
  });
});

describe('fields', () => {
  test('a nickname of spaces is refused', async () => {
    await openSetup();

    typeText('nickname', '   ');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a nickname.');
    expect(screen.getByTestId('profile-save')).toBeDisabled();
  });

  test('a 21st character shows an error and stays in the field', async () => {
    await openSetup();

    typeText('nickname', '가'.repeat(21));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 20 characters or fewer.');
    expect(screen.getByTestId('profile-nickname')).toHaveDisplayValue('가'.repeat(21));
  });

  test.each([
    ['kg', 'Enter a weight from 30 to 250 kg.'],
    ['lb', 'Enter a weight from 66.2 to 551.1 lb.'],
  ] as const)('an invalid weight names the range in %s', async (weightUnit, expectedError) => {
    await openEditor(buildData({ settings: { weightUnit } }));

    typeText('weight', '29,9');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
    expect(screen.getByTestId('profile-save')).toBeDisabled();
  });

  test('a number typed before choosing lb is saved in lb', async () => {
    await openEditor();
    typeText('weight', '233');
    await selectUnit('lb');

    await pressTestId('profile-save');

    expect(screen.getByText('233 lb · Edit profile')).toBeOnTheScreen();
  });

  test('changing the unit converts an untouched weight', async () => {
    await openEditor();

    await selectUnit('lb');

    expect(screen.getByTestId('profile-weight')).toHaveDisplayValue('176.4');
  });

  test('an untouched weight is saved unchanged', async () => {
    const services = await openEditor(buildData({ settings: { weightUnit: 'lb' } }));
    typeText('nickname', 'Sam');

    await pressTestId('profile-save');

    expect((await readStoredData(services)).profile).toMatchObject({
      nickname: 'Sam',
      weightKg: 80,
    });
  });

  test('clearing the weight removes it', async () => {
    const services = await openEditor();
    typeText('weight', '');

    await pressTestId('profile-save');

    expect((await readStoredData(services)).profile?.weightKg).toBeNull();
  });
});

describe('photo', () => {
  test.each([
    ['Choose photo', 'gallery'],
    ['Take photo', 'camera'],
  ])('%s stores the re-encoded photo on Save', async (buttonName, source) => {
    const services = await openEditor();
    await pressButton(buttonName);

    await pressTestId('profile-save');

    expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith(source);
    expect([...services.photoStore.files.values()]).toEqual([ENCODED_PHOTO]);
  });

  test('the photo still shows after the document directory moves', async () => {
    const services = await openEditor();
    await pressButton('Choose photo');
    await pressTestId('profile-save');

    services.photoStore.directoryUri = 'file:///moved';
    await restartApp(services);

    expect(queryPhotos()[0]).toHaveProp('source', { uri: 'file:///moved/photo-1.jpg' });
  });

  test('removing the photo deletes its file on Save', async () => {
    const services = createFakeServices();
    const photoUri = await services.photoStore.savePhoto(ENCODED_PHOTO);
    await openEditor(buildData({ profile: { photoUri } }), services);
    await pressButton('Remove photo');

    await pressTestId('profile-save');

    expect(services.photoStore.files.size).toBe(0);
  });

  test('a denied permission is explained and the initial stays', async () => {
    const services = await openEditor();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/doesn’t have permission/);
    expect(queryPhotos()).toHaveLength(0);
  });

  test('a cancelled pick shows no message', async () => {
    const services = await openEditor();
    services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Choose photo');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    ['pickPhoto', /couldn’t be opened/],
    ['encodePhoto', /couldn’t be read/],
  ] as const)('a failure of %s is shown', async (method, expectedMessage) => {
    const services = await openEditor();
    services.photoPicker[method].mockRejectedValue(new Error('Simulated failure'));

    await pressButton('Take photo');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('a failed save is shown and keeps the form', async () => {
    const services = await openSetup();
    services.photoStore.shouldFail = (operation) => operation === 'savePhoto';
    typeText('nickname', 'Sam');
    await pressButton('Choose photo');

    await pressTestId('profile-save');

    expect(screen.getByRole('alert')).toHaveTextContent(/photo couldn’t be saved/);
    expect(screen.getByTestId('profile-nickname')).toHaveDisplayValue('Sam');
  });

  test('a photo picked before Android destroyed the activity is recovered', async () => {
    const services = createFakeServices();
    services.photoPicker.getPendingPhoto.mockResolvedValue({ status: 'picked', uri: 'file:///a' });

    await openSetup(services);

    expect(queryPhotos()[0]).toHaveProp('source', {
      uri: `data:image/jpeg;base64,${ENCODED_PHOTO}`,
    });
  });
});

describe('leaving', () => {
  test('without edits, Back asks nothing', async () => {
    await openEditor();

    await pressButton('Back');

    expect(screen.getByTestId('settings-profile')).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    await openEditor();
    typeText('nickname', 'Sam');
    await pressSystemBack();

    await pressButton('Keep editing');

    expect(screen.getByTestId('profile-nickname')).toHaveDisplayValue('Sam');
  });

  test('Discard returns to Settings with the saved profile', async () => {
    await openEditor();
    typeText('nickname', 'Sam');
    await pressButton('Back');

    await pressButton('Discard');

    expect(screen.getByTestId('settings-profile')).toHaveTextContent(/Jordan/);
  });
});
