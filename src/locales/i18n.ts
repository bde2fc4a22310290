import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { ko } from './ko';
import type { Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/**
 * Hermes has no Intl.PluralRules. Without it i18next selects `_one` for a count of 1 in every
 * language, so the Korean texts define both `_one` and `_other`.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { en: { translation: en }, ko: { translation: ko } },
    initAsync: false,
    // The trainee's text is inserted as it is and never evaluated as a placeholder.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
