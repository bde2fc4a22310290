import { AppState } from 'react-native';
import { createLifecycleService } from './lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state "%s" is foreground: %s', (status, expected) => {
  const { isForeground } = createLifecycleService();

  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);

  expect(isForeground.getValue()).toBe(expected);
});
