import {
  defaultSettings,
  languages,
  settingsSchema,
  type Language,
  type Settings,
} from '@live-topic-voting/contract';
import { getLocales } from 'expo-localization';
import { persistedStore } from '~/lib/persisted-store';
import { useCredentials } from './credentials';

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

/** A member's changes that their account has yet to acknowledge. */
export const useUnsentSettings = persistedStore<Partial<Settings>>(
  'unsent-settings',
  settingsSchema.partial(),
  {},
);

/** Takes effect at once. A member's change goes on to their account, and a guest's stays here. */
export function changeSettings(changes: Partial<Settings>): void {
  useSettings.setState(changes);
  if (useCredentials.getState().user) useUnsentSettings.setState(changes);
}

/** Takes the account's settings, as they stood after `sent`. What has changed here since then wins. */
export function adoptSettings(account: Settings, sent: Partial<Settings>): void {
  const changedSince: Partial<Settings> = Object.fromEntries(
    Object.entries(useUnsentSettings.getState()).filter(
      ([name, value]) => value !== sent[name as keyof Settings],
    ),
  );
  useUnsentSettings.setState(changedSince, true);
  useSettings.setState({ ...account, ...changedSince });
}

/** For when a member leaves. Whoever holds the phone must still be able to read it. */
export function keepOnlyLookAndLanguage(): void {
  const { theme, language, largeText, reduceMotion } = useSettings.getState();
  useSettings.setState({ ...defaultSettings, theme, language, largeText, reduceMotion });
}
