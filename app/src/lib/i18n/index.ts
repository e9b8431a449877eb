import { languages, type Language } from '@live-topic-voting/contract';
import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/ja';
import { initReactI18next } from 'react-i18next';
import { useSettings } from '~/store/settings';
import { translations } from './translations';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: translations[language] }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
});

function speak(language: Language): void {
  moment.locale(language);
  void i18n.changeLanguage(language);
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}

speak(useSettings.getState().language);
useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) speak(language);
});
