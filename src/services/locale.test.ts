import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createLocaleService } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

function setLanguageCodes(languageCodes) {
  jest.mocked(getLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

test.each([
  [['ko', 'en'], 'ko'],
  [['ja', 'ko'], 'ko'],
  [['fr'], 'en'],
])('the preferences %j select %s', (languageCodes, expected) => {
  setLanguageCodes(languageCodes);

  expect(createLocaleService().systemLanguage.getValue()).toBe(expected);
});

test('the language is read again when the app returns', () => {
  setLanguageCodes(['en']);
  const { systemLanguage } = createLocaleService();

  setLanguageCodes(['ko']);
  jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(systemLanguage.getValue()).toBe('ko');
});
