import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { createDisplayService } from './display';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const display = createDisplayService();

test('keep-awake is released under the tag that activated it', () => {
  display.setKeepAwake(true);
  display.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledWith(
    ...jest.mocked(activateKeepAwakeAsync).mock.lastCall,
  );
});

test('allowing rotation unlocks the orientation', () => {
  display.setRotationAllowed(true);

  expect(unlockAsync).toHaveBeenCalled();
});

test('preventing rotation uses the lock that notched iPhones accept', () => {
  display.setRotationAllowed(false);

  expect(lockAsync).toHaveBeenCalledWith(OrientationLock.PORTRAIT_UP);
});
