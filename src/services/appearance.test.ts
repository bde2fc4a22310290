import { Appearance } from 'react-native';
import { createAppearanceService } from './appearance';

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
])('the theme "%s" sets the native scheme "%s"', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createAppearanceService().applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});

test("the system scheme follows the phone's", () => {
  const addChangeListener = jest.spyOn(Appearance, 'addChangeListener');
  const { systemColorScheme } = createAppearanceService();

  jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('dark');
  addChangeListener.mock.lastCall[0]({ colorScheme: 'dark' });

  expect(systemColorScheme.getValue()).toBe('dark');
});
