import { isolated, languages, type Language } from '@live-topic-voting/contract';
import { createInstance } from 'i18next';
import moment from 'moment';
import 'moment/locale/es';
import 'moment/locale/ja';
import { initReactI18next } from 'react-i18next';
import { translations } from './translations';

export const i18n = createInstance({
  resources: Object.fromEntries(
    languages.map((language) => [language, { translation: translations[language] }]),
  ),
  fallbackLng: 'en',
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // Any value may be a member's text, which must not reorder the sentence that it is put into.
  interpolation: { escape: isolated },
}).use(initReactI18next);

/** Sets the language of sentences, dates and the web page. Nothing is translated before the first call. */
export function speak(language: Language): void {
  moment.locale(language);
  void (i18n.isInitialized ? i18n.changeLanguage(language) : i18n.init({ lng: language }));
  if (typeof document !== 'undefined') document.documentElement.lang = language;
}
