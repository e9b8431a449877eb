import type { Language } from '@live-topic-voting/contract';

/** Each in its own language, so that it can be found from any other. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  ja: '日本語',
};
