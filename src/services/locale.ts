import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { type Language, LANGUAGES } from '../locales/languages';
import { createObservable, type Observable } from './observable';

export interface LocaleService {
  /** The phone's most preferred language among those of the app; English without one. */
  systemLanguage: Observable<Language>;
}

function readSystemLanguage(): Language {
  const supported = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return supported[0] ?? 'en';
}

export function createLocaleService(): LocaleService {
  const systemLanguage = createObservable(readSystemLanguage());
  // Android changes the language without restarting the app.
  AppState.addEventListener('change', () => systemLanguage.setValue(readSystemLanguage()));
  return { systemLanguage };
}
