import { createContext, type PropsWithChildren, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { type Formatters, getFormatters } from '../locales/formatters';
import { createI18n } from '../locales/i18n';
import { useAppState } from './AppDataContext';
import { useObservable, useServices } from './ServicesContext';

const FormattersContext = createContext<Formatters>(getFormatters('en'));

export function LanguageProvider({ children }: PropsWithChildren) {
  const setting = useAppState((state) => state.data.settings.language);
  const systemLanguage = useObservable(useServices().locale.systemLanguage);
  const language = setting === 'system' ? systemLanguage : setting;
  // An instance for each language changes every text in the same render as the setting.
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={getFormatters(language)}>{children}</FormattersContext>
    </I18nextProvider>
  );
}

export function useFormatters(): Formatters {
  return use(FormattersContext);
}
