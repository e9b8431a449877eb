import {
  defaultSettings,
  languages,
  settingsSchema,
  type Language,
  type Settings,
} from '@live-topic-voting/contract';
import { getLocales } from 'expo-localization';
import { persistedStore } from './persisted';

function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    languages.filter((language) => language === languageCode),
  );
  return spoken[0] ?? defaultSettings.language;
}

export const useSettings = persistedStore('settings', settingsSchema, {
  ...defaultSettings,
  language: deviceLanguage(),
});

export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
}
