import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Settings } from '../domain/schemas';
import type { ColorScheme } from '../theme/palettes';
import { runBestEffort } from './bestEffort';
import { createObservable, type Observable } from './observable';

export interface AppearanceService {
  /** The phone's scheme, valid while the applied theme is "system". */
  systemColorScheme: Observable<ColorScheme>;
  /** Applies `theme` to native UI such as the keyboard and the share sheet. */
  applyTheme: (theme: Settings['theme']) => void;
  setBackgroundColor: (color: string) => void;
  hideSplashScreen: () => void;
}

function readColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

export function createAppearanceService(): AppearanceService {
  runBestEffort(SplashScreen.preventAutoHideAsync());
  const systemColorScheme = createObservable(readColorScheme());
  Appearance.addChangeListener(() => systemColorScheme.setValue(readColorScheme()));
  return {
    systemColorScheme,
    applyTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    setBackgroundColor: (color) => runBestEffort(SystemUI.setBackgroundColorAsync(color)),
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
